import { z } from 'zod';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const MAX_TIMESTAMP_LENGTH = 40;

/** An ISO 8601 date and time with `Z` or a UTC offset. */
export const timestampSchema = z.iso.datetime({ offset: true }).max(MAX_TIMESTAMP_LENGTH);

import type { Coordinates } from '@waft/core';
import { z } from 'zod';

/** EPA writes a blank as null, `""` or spaces, and an id or a code as a string or a number. */
export const textFieldSchema = z.union([z.string(), z.number(), z.null()]).transform((value) =>
  String(value ?? '')
    .replaceAll('&amp;', '&')
    .replace(/\s+/g, ' ')
    .trim(),
);

export const requiredTextFieldSchema = textFieldSchema.pipe(z.string().min(1));

/** For a field whose absence from the layer does not make the row unusable. */
export const optionalTextFieldSchema = textFieldSchema.default('');

export const flagFieldSchema = optionalTextFieldSchema.transform((value) => value === 'Y');

/** EPA writes an unknown position as null or as 0. */
export function readPosition(lat: number | null, lon: number | null): Coordinates | null {
  return lat && lon ? { lat, lon } : null;
}

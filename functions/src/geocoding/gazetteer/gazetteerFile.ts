import type { Coordinates } from '@waft/core';
import { z } from 'zod';

export interface Town extends Coordinates {
  /** The match key of `name` or of an alias. A town has one entry per key. */
  key: string;
  name: string;
  stateCode: string;
  /** The population, adjusted to how well the name is known. */
  prominence: number;
  /** Set when mail is addressed to the town and its center is known. */
  zip?: string;
}

export interface ZipCode extends Coordinates {
  /** The five digits. */
  key: string;
  townName: string;
  stateCode: string;
  /** False for a ZIP code of PO boxes or of one organization. */
  hasArea: boolean;
}

/**
 * `towns` and `zipCodes` are sorted by `key`. The rows are not validated: the same build writes
 * them from these types, and validation would slow every cold start.
 */
export const gazetteerFileSchema = z.object({
  towns: z.custom<Town[]>(Array.isArray),
  zipCodes: z.custom<ZipCode[]>(Array.isArray),
  countryKeys: z.custom<string[]>(Array.isArray),
  foreignCityKeys: z.custom<string[]>(Array.isArray),
});

export type GazetteerFile = z.infer<typeof gazetteerFileSchema>;

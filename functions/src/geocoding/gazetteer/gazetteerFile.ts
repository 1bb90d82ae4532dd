import { coordinatesSchema } from '@waft/core';
import { z } from 'zod';

const townSchema = coordinatesSchema.extend({
  /** The match key of `name` or of an alias. A town has one entry per key. */
  key: z.string(),
  name: z.string(),
  stateCode: z.string(),
  /** The population, reduced for names that few people search for. */
  prominence: z.number(),
});

const zipCodeSchema = coordinatesSchema.extend({
  /** The five digits. */
  key: z.string(),
  townName: z.string(),
  stateCode: z.string(),
  /** False for a ZIP code of PO boxes or of one organization. */
  hasArea: z.boolean(),
});

/** `towns` and `zipCodes` are sorted by `key`. */
export const gazetteerFileSchema = z.object({
  towns: z.array(townSchema),
  zipCodes: z.array(zipCodeSchema),
  foreignPlaceKeys: z.array(z.string()),
});

export type Town = z.infer<typeof townSchema>;
export type ZipCode = z.infer<typeof zipCodeSchema>;
export type GazetteerFile = z.infer<typeof gazetteerFileSchema>;

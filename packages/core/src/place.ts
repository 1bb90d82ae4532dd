import { z } from 'zod';
import { coordinatesSchema } from './geometry';

export const MIN_QUERY_LENGTH = 3;
export const MAX_QUERY_LENGTH = 200;

export const placeSchema = coordinatesSchema.extend({
  id: z.string(),
  label: z.string(),
  kind: z.enum(['city', 'address', 'zip', 'current']),
  /** Town, state and ZIP of an `address`, for output that must not reveal the street. */
  localityLabel: z.string().optional(),
});

export type Place = z.infer<typeof placeSchema>;

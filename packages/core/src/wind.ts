import { z } from 'zod';
import { timestampSchema } from './time';

const windReadingSchema = z.object({
  speedMph: z.number().nonnegative(),
  observedAt: timestampSchema,
  stationName: z.string(),
  stationDistanceMiles: z.number().nonnegative(),
});

/** `directionDeg` is the direction that the wind blows from, clockwise from true north. */
export const windSchema = z.discriminatedUnion('state', [
  windReadingSchema.extend({
    state: z.literal('directional'),
    directionDeg: z.int().min(0).max(359),
  }),
  windReadingSchema.extend({ state: z.enum(['calm', 'variable']), directionDeg: z.null() }),
]);

export type Wind = z.infer<typeof windSchema>;

import { z } from 'zod';
import { timestampSchema } from './time';

const unavailableLayerSchema = z.object({
  status: z.literal('unavailable'),
  reason: z.enum(['source_failed', 'not_configured', 'no_station_nearby', 'no_monitor_nearby']),
});

export function createLayerResultSchema<DataSchema extends z.ZodType>(dataSchema: DataSchema) {
  return z.discriminatedUnion('status', [
    z.object({ status: z.literal('ok'), data: dataSchema, fetchedAt: timestampSchema }),
    unavailableLayerSchema,
  ]);
}

export type UnavailableLayer = z.infer<typeof unavailableLayerSchema>;
export type UnavailableReason = UnavailableLayer['reason'];
/** `fetchedAt` is the time at which the source returned `data`. */
export type LayerResult<Data> = { status: 'ok'; data: Data; fetchedAt: string } | UnavailableLayer;

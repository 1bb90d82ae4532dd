import { METERS_PER_MILE, timestampSchema } from '@waft/core';
import { z } from 'zod';
import { compareByObservedAt } from '../compareByObservedAt';
import { parseRows } from '../parseRows';

const MPH_FACTORS_BY_UNIT = { 'km_h-1': 1000 / METERS_PER_MILE, 'm_s-1': 3600 / METERS_PER_MILE };
/** Above the strongest surface wind on record, in either unit. */
const MAX_SPEED_VALUE = 500;
/** Rejected, questioned and bad. */
const FAILED_QUALITY_FLAGS = ['X', 'Q', 'B'];

/** Removes a namespace such as `wmoUnit:` or `qc:`. */
const codeSchema = z.string().transform((code) => code.replace(/^\w+:/, ''));

const observationSchema = z.object({
  properties: z.object({
    timestamp: timestampSchema,
    windSpeed: z.object({
      value: z.number().min(0).max(MAX_SPEED_VALUE).nullable(),
      unitCode: codeSchema.pipe(z.enum(['km_h-1', 'm_s-1'])),
      qualityControl: codeSchema.nullish(),
    }),
    windDirection: z.object({
      value: z.number().min(0).max(360).nullable(),
      qualityControl: codeSchema.nullish(),
    }),
  }),
});

/** `directionDeg` is as NWS reports it: north is 360, and 0 or null is no direction. */
export const windReadingSchema = z.object({
  observedAt: timestampSchema,
  speedMph: z.number(),
  directionDeg: z.number().nullable(),
});

export type WindReading = z.infer<typeof windReadingSchema>;

/** Returns the NWS observations that have a speed and passed quality control, oldest first. */
export function parseWindReadings(features: readonly unknown[]): WindReading[] {
  return parseRows(features, observationSchema)
    .flatMap(({ properties: { timestamp, windSpeed, windDirection } }) => {
      const hasFailedQualityControl = FAILED_QUALITY_FLAGS.some(
        (flag) => flag === windSpeed.qualityControl || flag === windDirection.qualityControl,
      );
      if (windSpeed.value === null || hasFailedQualityControl) return [];
      return {
        observedAt: new Date(timestamp).toISOString(),
        speedMph: Number((windSpeed.value * MPH_FACTORS_BY_UNIT[windSpeed.unitCode]).toFixed(1)),
        directionDeg: windDirection.value,
      };
    })
    .sort(compareByObservedAt);
}

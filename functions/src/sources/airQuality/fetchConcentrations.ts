import {
  coordinatesSchema,
  HOUR_MS,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
  type BoundingBox,
} from '@waft/core';
import { addHours } from 'date-fns/addHours';
import { z } from 'zod';
import { compareByObservedAt } from '../compareByObservedAt';
import { parseRows } from '../parseRows';
import { fetchAirNowRows, type AirNowRequestOptions } from './fetchAirNowRows';
import { pollutantCodeSchema } from './pollutants';

/** The newest published hour started 80 to 140 minutes ago. */
const LOOKBACK_MS = 3 * HOUR_MS;
const BOX_DECIMAL_COUNT = 3;
const UNIT_LABELS = { 'UG/M3': 'µg/m³', PPB: 'ppb', PPM: 'ppm' };

/** `Value` and `AQI` are -999 when missing. `UTC` is the start of the hour, without a `Z`. */
const rowSchema = z.object({
  Latitude: latitudeSchema,
  Longitude: longitudeSchema,
  UTC: z
    .string()
    .transform((hour) => `${hour}:00Z`)
    .pipe(timestampSchema),
  Parameter: pollutantCodeSchema,
  Unit: z.enum(['UG/M3', 'PPB', 'PPM']),
  Value: z.number(),
  AQI: z.int().nullable().default(null),
  SiteName: z.string().nullable().default(null),
  AgencyName: z.string().nullable().default(null),
  FullAQSCode: z.string().nullable().default(null),
  IntlAQSCode: z.string().nullable().default(null),
});

/** The concentration of one pollutant at one monitor. `observedAt` is the end of the hour. */
export const concentrationSchema = coordinatesSchema.extend({
  pollutantCode: pollutantCodeSchema,
  value: z.number(),
  unit: z.string(),
  aqi: z.int().nullable(),
  observedAt: timestampSchema,
  monitorIds: z.array(z.string()),
  monitorName: z.string().nullable(),
  agency: z.string().nullable(),
});

export type Concentration = z.infer<typeof concentrationSchema>;

function formatUtcHour(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 'YYYY-MM-DDTHH'.length);
}

function formatBox({ west, south, east, north }: BoundingBox): string {
  return [Math.max(west, -180), south, Math.min(east, 180), north]
    .map((degrees) => degrees.toFixed(BOX_DECIMAL_COUNT))
    .join(',');
}

function toConcentration(row: z.infer<typeof rowSchema>): Concentration {
  return {
    lat: row.Latitude,
    lon: row.Longitude,
    pollutantCode: row.Parameter,
    value: row.Value,
    unit: UNIT_LABELS[row.Unit],
    aqi: row.AQI !== null && row.AQI >= 0 ? row.AQI : null,
    observedAt: addHours(row.UTC, 1).toISOString(),
    monitorIds: [row.FullAQSCode, row.IntlAQSCode].filter((id) => id !== null),
    monitorName: row.SiteName,
    agency: row.AgencyName,
  };
}

/** Returns the newest valid concentration of each pollutant at each monitor in `box`. */
export async function fetchConcentrations(
  options: AirNowRequestOptions,
  box: BoundingBox,
): Promise<Concentration[]> {
  const nowMs = options.now.getTime();
  const rows = await fetchAirNowRows(options, '/aq/data/', {
    BBOX: formatBox(box),
    startDate: formatUtcHour(nowMs - LOOKBACK_MS),
    endDate: formatUtcHour(nowMs),
    parameters: 'OZONE,PM25,PM10,CO,NO2,SO2',
    dataType: 'B',
    monitorType: '2',
    verbose: '1',
  });

  const concentrations = parseRows(rows, rowSchema)
    .filter((row) => row.Value >= 0)
    .map(toConcentration)
    .sort(compareByObservedAt);
  const newestByKey = new Map(
    concentrations.map((item) => [`${item.lat}:${item.lon}:${item.pollutantCode}`, item]),
  );
  return [...newestByKey.values()];
}

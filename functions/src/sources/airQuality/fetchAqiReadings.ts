import { timestampSchema, type Coordinates } from '@waft/core';
import { z } from 'zod';
import { parseRows } from '../parseRows';
import { fetchAirNowRows, type AirNowRequestOptions } from './fetchAirNowRows';
import { parseObservationTime } from './parseObservationTime';
import { pollutantCodeSchema } from './pollutants';

const labelPartSchema = z.string().trim().catch('');

/** A row whose AQI is null or -1 has no value, whatever its category says, and is rejected. */
const rowSchema = z.object({
  parameterName: pollutantCodeSchema,
  nowcastAQI: z.int().nonnegative(),
  dateObserved: labelPartSchema,
  hourObserved: labelPartSchema,
  localTimeZone: labelPartSchema,
  siteID: z.string().nullable().default(null),
  siteName: z.string().nullable().default(null),
  reportingAgency: z.string().nullable().default(null),
});

/** The current AQI of one pollutant, from the monitor that AirNow chose. */
export const aqiReadingSchema = z.object({
  pollutantCode: pollutantCodeSchema,
  aqi: z.int(),
  /** Null when AirNow's time label is unusable. `fetchedAt` is then its upper bound. */
  observedAt: timestampSchema.nullable(),
  fetchedAt: timestampSchema,
  monitorId: z.string().nullable(),
  monitorName: z.string().nullable(),
  agency: z.string().nullable(),
});

export type AqiReading = z.infer<typeof aqiReadingSchema>;

export async function fetchAqiReadings(
  options: AirNowRequestOptions,
  { lat, lon }: Coordinates,
): Promise<AqiReading[]> {
  const rows = await fetchAirNowRows(options, '/aq/observation/current/ziplatlong/', {
    latitude: String(lat),
    longitude: String(lon),
  });
  return parseRows(rows, rowSchema).map((row) => ({
    pollutantCode: row.parameterName,
    aqi: row.nowcastAQI,
    observedAt: parseObservationTime(row, lon, options.now),
    fetchedAt: options.now.toISOString(),
    monitorId: row.siteID,
    monitorName: row.siteName,
    agency: row.reportingAgency,
  }));
}

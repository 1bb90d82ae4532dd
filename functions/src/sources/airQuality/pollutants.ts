import { z } from 'zod';

/** AirNow's pollutant codes, in display order. */
export const pollutantCodeSchema = z.enum(['PM2.5', 'PM10', 'OZONE', 'NO2', 'SO2', 'CO']);

export type PollutantCode = z.infer<typeof pollutantCodeSchema>;

/** The pollutants from which AirNow computes the current AQI. */
export const NOWCAST_POLLUTANT_CODES: readonly PollutantCode[] = ['PM2.5', 'PM10', 'OZONE'];

export function getPollutantName(code: PollutantCode): string {
  return code === 'OZONE' ? 'Ozone' : code;
}

import { z } from 'zod';
import { timestampSchema } from './time';

const HAZARDOUS_CATEGORY = { name: 'Hazardous', maxAqi: 500, color: '#7E0023' } as const;

/** EPA's categories and official colors, in ascending order. */
export const AQI_CATEGORIES = [
  { name: 'Good', maxAqi: 50, color: '#00E400' },
  { name: 'Moderate', maxAqi: 100, color: '#FFFF00' },
  { name: 'Unhealthy for Sensitive Groups', maxAqi: 150, color: '#FF7E00' },
  { name: 'Unhealthy', maxAqi: 200, color: '#FF0000' },
  { name: 'Very Unhealthy', maxAqi: 300, color: '#8F3F97' },
  HAZARDOUS_CATEGORY,
] as const;

const pollutantSchema = z.object({
  /** `PM2.5`, `PM10`, `Ozone`, `NO2`, `SO2` or `CO`. */
  name: z.string(),
  value: z.number(),
  /** `µg/m³`, `ppb` or `ppm`; `AQI` when the concentration is unavailable. */
  unit: z.string(),
  monitorName: z.string().nullable(),
  monitorDistanceMiles: z.number().nullable(),
});

export const airQualitySchema = z.object({
  aqi: z.int().nonnegative(),
  category: z.string(),
  pollutants: z.array(pollutantSchema),
  observedAt: timestampSchema,
  reportingAgencies: z.array(z.string()),
});

export type AqiCategory = (typeof AQI_CATEGORIES)[number];
export type Pollutant = z.infer<typeof pollutantSchema>;
export type AirQuality = z.infer<typeof airQualitySchema>;

/** An `aqi` above 500 occurs in wildfire smoke and is Hazardous. */
export function getAqiCategory(aqi: number): AqiCategory {
  return AQI_CATEGORIES.find(({ maxAqi }) => aqi <= maxAqi) ?? HAZARDOUS_CATEGORY;
}

import { z } from 'zod';
import { coordinatesSchema } from './geometry';

export const FACILITY_CATEGORIES = [
  'wastewater',
  'landfill',
  'farm_animal',
  'paper_mill',
  'rendering',
  'refinery',
  'asphalt',
  'brewery_distillery',
  'food_processing',
  'other',
] as const;

export const facilityCategorySchema = z.enum(FACILITY_CATEGORIES);

export const facilitySchema = coordinatesSchema.extend({
  id: z.string(),
  name: z.string(),
  category: facilityCategorySchema,
  address: z.string(),
  programs: z.array(z.string()),
  recordUrl: z.string(),
  /** EPA states a positional accuracy worse than 1 km. */
  isLocationApproximate: z.boolean(),
});

export type FacilityCategory = z.infer<typeof facilityCategorySchema>;
export type Facility = z.infer<typeof facilitySchema>;

import { z } from 'zod';
import { coordinatesSchema } from './geometry';

export const contaminatedSiteSchema = coordinatesSchema.extend({
  id: z.string(),
  name: z.string(),
  type: z.enum(['superfund', 'brownfield']),
  status: z.string(),
  address: z.string(),
  recordUrl: z.string(),
});

export type ContaminatedSite = z.infer<typeof contaminatedSiteSchema>;
export type SiteType = ContaminatedSite['type'];

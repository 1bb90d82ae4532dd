import { z } from 'zod';

/** The value of `extra.firebase` in the Expo config. */
export const firebaseOptionsSchema = z.object({
  apiKey: z.string(),
  projectId: z.string(),
  appId: z.string(),
});

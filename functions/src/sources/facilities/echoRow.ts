import { latitudeSchema, longitudeSchema } from '@waft/core';
import { z } from 'zod';
import {
  flagFieldSchema,
  optionalTextFieldSchema,
  requiredTextFieldSchema,
  textFieldSchema,
} from '../epa/epaFields';

const codeListSchema = textFieldSchema.transform((codes): string[] => codes.match(/\d+/g) ?? []);

/** The keys are also the `outFields` of the query. */
export const echoRowSchema = z.object({
  REGISTRY_ID: requiredTextFieldSchema,
  FAC_NAME: requiredTextFieldSchema,
  FAC_STREET: optionalTextFieldSchema,
  FAC_CITY: optionalTextFieldSchema,
  FAC_STATE: optionalTextFieldSchema,
  FAC_LAT: latitudeSchema.nullable(),
  FAC_LONG: longitudeSchema.nullable(),
  FAC_ACCURACY_METERS: z.number().nullish(),
  FAC_COLLECTION_METHOD: textFieldSchema.optional(),
  FAC_NAICS_CODES: codeListSchema,
  FAC_SIC_CODES: codeListSchema,
  AIR_FLAG: flagFieldSchema,
  NPDES_FLAG: flagFieldSchema,
  RCRA_FLAG: flagFieldSchema,
  SDWIS_FLAG: flagFieldSchema,
  TRI_FLAG: flagFieldSchema,
  GHG_FLAG: flagFieldSchema,
});

export type EchoRow = z.infer<typeof echoRowSchema>;

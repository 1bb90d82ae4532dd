import { latitudeSchema, longitudeSchema } from '@waft/core';
import { z } from 'zod';
import { flagFieldSchema, optionalTextFieldSchema, textFieldSchema } from '../epa/epaFields';

/** A row of Cleanups in My Community. The keys are also the `outFields` of the query. */
export const cimcRowSchema = z.object({
  PRIMARY_NAME: textFieldSchema,
  LOCATION_ADDRESS: optionalTextFieldSchema,
  CITY_NAME: optionalTextFieldSchema,
  STATE_CODE: optionalTextFieldSchema,
  LATITUDE: latitudeSchema.nullable(),
  LONGITUDE: longitudeSchema.nullable(),
  MAP_SYMBOL_CODE: optionalTextFieldSchema,
  EPA_ID: textFieldSchema,
  SF_SITE_ID: textFieldSchema,
  SF_SITE_NAME: optionalTextFieldSchema,
  BF_PROPERTY_ID: textFieldSchema,
  BF_PROPERTY_NAME: optionalTextFieldSchema,
  BF_READY_FOR_REUSE_IND: flagFieldSchema,
  BF_CLEANUP_IND: flagFieldSchema,
  BF_RLF_GRANT_IND: flagFieldSchema,
  BF_RLF_PILOT_IND: flagFieldSchema,
  BF_ASSESS_IND: flagFieldSchema,
  BF_ASSESS_PILOT_IND: flagFieldSchema,
  BF_TBA_IND: flagFieldSchema,
});

export type CimcRow = z.infer<typeof cimcRowSchema>;

import { z } from 'zod';
import { airQualitySchema } from './airQuality';
import { facilitySchema } from './facility';
import { areaSchema, coordinatesSchema } from './geometry';
import { createLayerResultSchema } from './layerResult';
import { MAX_QUERY_LENGTH, placeSchema } from './place';
import { flagReasonSchema, observationSchema, reportIdSchema, smellReportSchema } from './report';
import { contaminatedSiteSchema } from './site';
import { windSchema } from './wind';

export const FUNCTIONS_REGION = 'us-central1';

/** The callable protocol encodes an absent payload as `null`. */
const emptySchema = z.object({}).nullish();

const schemasByCallable = {
  submitReport: {
    request: observationSchema.extend({ id: reportIdSchema, ...coordinatesSchema.shape }),
    response: z.object({ report: smellReportSchema }),
  },
  listReports: {
    request: areaSchema,
    response: z.object({ reports: z.array(smellReportSchema), truncated: z.boolean() }),
  },
  listMyReports: {
    request: emptySchema,
    response: z.object({ reports: z.array(smellReportSchema) }),
  },
  flagReport: {
    request: z.object({ reportId: reportIdSchema, reason: flagReasonSchema }),
    response: emptySchema,
  },
  removeReport: { request: z.object({ reportId: reportIdSchema }), response: emptySchema },
  deleteContributorData: { request: emptySchema, response: emptySchema },
  geocode: {
    request: z.object({ query: z.string().max(MAX_QUERY_LENGTH) }),
    response: z.object({ places: z.array(placeSchema), addressSearchUnavailable: z.boolean() }),
  },
  reverseGeocode: {
    request: coordinatesSchema,
    response: z.object({ isInCoverage: z.boolean(), label: z.string().nullable() }),
  },
  listFacilities: {
    request: areaSchema,
    response: createLayerResultSchema(z.array(facilitySchema)),
  },
  listSites: {
    request: areaSchema,
    response: createLayerResultSchema(z.array(contaminatedSiteSchema)),
  },
  getWind: { request: coordinatesSchema, response: createLayerResultSchema(windSchema) },
  getWindHistory: {
    request: coordinatesSchema,
    response: createLayerResultSchema(z.array(windSchema)),
  },
  getAirQuality: {
    request: coordinatesSchema,
    response: createLayerResultSchema(airQualitySchema),
  },
};

type SchemasByCallable = typeof schemasByCallable;

export type CallableName = keyof SchemasByCallable;
export type RequestOf<Name extends CallableName> = z.infer<SchemasByCallable[Name]['request']>;
export type ResponseOf<Name extends CallableName> = z.infer<SchemasByCallable[Name]['response']>;

/** The mapped type lets generic code index the contract by `Name` without a cast. */
export const CALLABLE_CONTRACT: {
  [Name in CallableName]: {
    request: z.ZodType<RequestOf<Name>>;
    response: z.ZodType<ResponseOf<Name>>;
  };
} = schemasByCallable;

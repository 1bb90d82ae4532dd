import { getDistanceMiles, METERS_PER_MILE, type Coordinates } from '@waft/core';
import { z } from 'zod';
import { parseWhere, type Row } from './parseWhere';

const MAX_RECORD_COUNT = 1000;

export interface FakeLayer {
  fields: readonly string[];
  latitudeField: string;
  longitudeField: string;
  rows: readonly Row[];
}

const attributeQuerySchema = z.strictObject({
  f: z.literal('json'),
  where: z.string(),
  outFields: z.string(),
  returnGeometry: z.literal('false'),
  orderByFields: z.string(),
  resultOffset: z.coerce.number().int().nonnegative(),
  resultRecordCount: z.coerce.number().int().positive(),
});

const distanceQuerySchema = attributeQuerySchema.extend({
  geometry: z
    .string()
    .transform((text) => text.split(',').map(Number))
    .pipe(z.tuple([z.number().min(-180).max(180), z.number().min(-90).max(90)])),
  geometryType: z.literal('esriGeometryPoint'),
  spatialRel: z.literal('esriSpatialRelIntersects'),
  inSR: z.literal('4326'),
  distance: z.coerce.number().positive(),
  units: z.literal('esriSRUnit_Meter'),
});

const querySchema = z.union([distanceQuerySchema, attributeQuerySchema]);

type Query = z.infer<typeof querySchema>;

function isWithinDistance(position: Coordinates, query: Query): boolean {
  if (!('geometry' in query)) return true;
  const [lon, lat] = query.geometry;
  return getDistanceMiles({ lat, lon }, position) * METERS_PER_MILE <= query.distance;
}

function getPosition(layer: FakeLayer, row: Row): Coordinates {
  return { lat: Number(row[layer.latitudeField]), lon: Number(row[layer.longitudeField]) };
}

function runQuery(layer: FakeLayer, query: Query) {
  const outFields = query.outFields === '*' ? layer.fields : query.outFields.split(',');
  const unknownField = [...outFields, query.orderByFields].find(
    (field) => !layer.fields.includes(field),
  );
  if (unknownField !== undefined) throw new SyntaxError(`Unknown field: ${unknownField}.`);

  const collator = new Intl.Collator('en', { numeric: true });
  const getSortKey = (row: Row) => String(row[query.orderByFields]);
  const matches = layer.rows
    .map((row, index): Row => ({ OBJECTID: index + 1, ...row }))
    .filter((row) => isWithinDistance(getPosition(layer, row), query))
    .filter(parseWhere(query.where, layer.fields))
    .sort((first, second) => collator.compare(getSortKey(first), getSortKey(second)));

  const endIndex = query.resultOffset + Math.min(query.resultRecordCount, MAX_RECORD_COUNT);
  return {
    features: matches.slice(query.resultOffset, endIndex).map((row) => ({
      attributes: Object.fromEntries(outFields.map((field) => [field, row[field] ?? null])),
    })),
    ...(endIndex < matches.length && { exceededTransferLimit: true }),
  };
}

/** Answers an ArcGIS `query`. Like ArcGIS, it reports an invalid one inside an HTTP 200. */
export function queryFakeLayer(layer: FakeLayer, parameters: URLSearchParams): Response {
  try {
    return Response.json(runQuery(layer, querySchema.parse(Object.fromEntries(parameters))));
  } catch (error) {
    if (!(error instanceof SyntaxError || error instanceof z.ZodError)) throw error;
    return Response.json({
      error: { code: 400, message: 'Invalid query parameters.', details: [error.message] },
    });
  }
}

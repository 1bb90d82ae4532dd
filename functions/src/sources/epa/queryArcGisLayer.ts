import { METERS_PER_MILE, type Coordinates } from '@waft/core';
import { z } from 'zod';
import { buildUrl } from '../buildUrl';
import type { FetchJson } from '../client/createFetchJson';
import type { Source } from '../client/Source';
import { SourceError } from '../client/SourceError';

const PAGE_SIZE = 1000;
const MAX_PAGE_COUNT = 10;

export interface Circle {
  center: Coordinates;
  radiusMiles: number;
}

export interface ArcGisQuery {
  source: Source;
  layerUrl: string;
  where: string;
  outFields: string;
  orderByFields: string;
  /** Without it, the whole layer is queried. */
  circle?: Circle;
}

const responseSchema = z.union([
  z.object({ error: z.object({ code: z.number() }) }),
  z.object({ features: z.array(z.unknown()), exceededTransferLimit: z.boolean().optional() }),
]);

const featureSchema = z.object({ attributes: z.record(z.string(), z.unknown()) });

function parsePage(body: unknown) {
  const response = responseSchema.parse(body);
  if ('error' in response) {
    throw new SourceError(`The ArcGIS error code is ${response.error.code}.`, response.error.code);
  }
  return response;
}

/** A feature without attributes becomes an empty row, which every row schema rejects. */
function extractRow(feature: unknown): Record<string, unknown> {
  const attributes = featureSchema.safeParse(feature).data?.attributes ?? {};
  return Object.fromEntries(
    Object.entries(attributes).map(([field, value]) => [field.toUpperCase(), value]),
  );
}

function buildCircleParameters({ center, radiusMiles }: Circle): Record<string, string> {
  return {
    geometry: `${center.lon},${center.lat}`,
    geometryType: 'esriGeometryPoint',
    spatialRel: 'esriSpatialRelIntersects',
    inSR: '4326',
    distance: String(Math.ceil(radiusMiles * METERS_PER_MILE)),
    units: 'esriSRUnit_Meter',
  };
}

function buildPageUrl(query: ArcGisQuery, pageIndex: number): URL {
  return buildUrl(`${query.layerUrl}/query`, {
    f: 'json',
    ...(query.circle && buildCircleParameters(query.circle)),
    where: query.where,
    outFields: query.outFields,
    returnGeometry: 'false',
    orderByFields: query.orderByFields,
    resultOffset: String(pageIndex * PAGE_SIZE),
    resultRecordCount: String(PAGE_SIZE),
  });
}

/** Returns the rows of all pages with upper-case field names. One failed page fails the query. */
export async function queryArcGisLayer(
  fetchJson: FetchJson,
  query: ArcGisQuery,
  signal: AbortSignal,
): Promise<unknown[]> {
  const rows: unknown[] = [];
  for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex += 1) {
    const url = buildPageUrl(query, pageIndex);
    const page = await fetchJson({ source: query.source, url, signal, parse: parsePage });
    rows.push(...page.features.map(extractRow));
    if (!page.exceededTransferLimit) return rows;
  }
  throw new SourceError(`The result has more than ${MAX_PAGE_COUNT} pages.`);
}

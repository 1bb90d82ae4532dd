import type { FetchJson } from '../client/createFetchJson';
import { catchSourceError, SourceError } from '../client/SourceError';
import { ARCGIS_ONLINE, ARCGIS_ONLINE_URL } from '../epa/epaSources';
import { queryArcGisLayer, type ArcGisQuery, type Circle } from '../epa/queryArcGisLayer';
import { cimcRowSchema } from './cimcRow';
import { parseCleanups, type Cleanup } from './parseCleanups';

const INVALID_QUERY_STATUS = 400;

const CIMC_QUERY: ArcGisQuery = {
  source: ARCGIS_ONLINE,
  layerUrl: `${ARCGIS_ONLINE_URL}/Cleanups_in_my_Community_Sites/FeatureServer/0`,
  where: "BF_PROPERTY_ID IS NOT NULL OR SF_SITE_ID <> ''",
  outFields: Object.keys(cimcRowSchema.shape).join(','),
  orderByFields: 'OBJECTID',
};

export async function fetchCleanups(
  fetchJson: FetchJson,
  circle: Circle,
  signal: AbortSignal,
): Promise<Cleanup[]> {
  const query = { ...CIMC_QUERY, circle };
  const result = await catchSourceError(queryArcGisLayer(fetchJson, query, signal));
  if (!(result instanceof SourceError)) return parseCleanups(result);
  if (result.status !== INVALID_QUERY_STATUS) throw result;

  // One renamed field in `outFields` invalidates the whole query.
  return parseCleanups(await queryArcGisLayer(fetchJson, { ...query, outFields: '*' }, signal));
}

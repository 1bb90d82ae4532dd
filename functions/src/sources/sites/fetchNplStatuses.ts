import { z } from 'zod';
import type { FetchJson } from '../client/createFetchJson';
import { SourceError } from '../client/SourceError';
import { requiredTextFieldSchema } from '../epa/epaFields';
import { ARCGIS_ONLINE, ARCGIS_ONLINE_URL } from '../epa/epaSources';
import { queryArcGisLayer, type ArcGisQuery } from '../epa/queryArcGisLayer';
import { parseRows } from '../parseRows';

const NPL_QUERY: ArcGisQuery = {
  source: ARCGIS_ONLINE,
  layerUrl: `${ARCGIS_ONLINE_URL}/Superfund_National_Priorities_List_(NPL)_Sites_with_Status_Information/FeatureServer/0`,
  where: '1=1',
  outFields: '*',
  orderByFields: 'Site_EPA_ID',
};

const nplRowSchema = z.object({
  SITE_EPA_ID: requiredTextFieldSchema,
  STATUS: requiredTextFieldSchema,
});

/** EPA's status text by EPA id. */
export const nplStatusesSchema = z.record(z.string(), z.string());

export type NplStatuses = z.infer<typeof nplStatusesSchema>;

/** Fetches the whole National Priorities List (NPL), about 1,840 sites. */
export async function fetchNplStatuses(
  fetchJson: FetchJson,
  signal: AbortSignal,
): Promise<NplStatuses> {
  const rows = parseRows(await queryArcGisLayer(fetchJson, NPL_QUERY, signal), nplRowSchema);
  if (rows.length === 0) throw new SourceError('The NPL layer has no rows.');
  return Object.fromEntries(rows.map((row) => [row.SITE_EPA_ID, row.STATUS]));
}

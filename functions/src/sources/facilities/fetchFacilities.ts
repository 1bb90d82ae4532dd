import type { Facility } from '@waft/core';
import type { FetchJson } from '../client/createFetchJson';
import { queryArcGisLayer, type ArcGisQuery } from '../epa/queryArcGisLayer';
import { mergeDuplicateFacilities } from './mergeDuplicateFacilities';
import { parseFacilities } from './parseFacilities';

export async function fetchFacilities(
  fetchJson: FetchJson,
  query: Required<ArcGisQuery>,
  signal: AbortSignal,
): Promise<Facility[]> {
  const rows = await queryArcGisLayer(fetchJson, query, signal);
  return mergeDuplicateFacilities(parseFacilities(rows));
}

import { getDistanceMiles } from '@waft/core';
import type { EpaRows } from './createFakeEpa';
import type { Row } from './parseWhere';
import {
  HOUSTON_SEARCH_AREA,
  readDenverReportRows,
  readHoustonSearchRows,
} from './recordings/readEchoRestRows';
import { readInventoryRows } from './recordings/readInventoryRows';
import { readSiteRows } from './recordings/readSiteRows';
import { buildSampleEchoRows } from './samples/sampleFacilities';
import { buildSampleSiteRows } from './samples/sampleSites';

function isInHoustonSearch(row: Row): boolean {
  const position = { lat: Number(row.FAC_LAT), lon: Number(row.FAC_LONG) };
  return getDistanceMiles(HOUSTON_SEARCH_AREA, position) <= HOUSTON_SEARCH_AREA.radiusMiles;
}

/** Rows recorded from ECHO take precedence; the older inventories fill the rest of each metro. */
function readEchoRows(recordingsDirectory: string): Row[] {
  const rows = [
    ...readHoustonSearchRows(recordingsDirectory),
    ...readDenverReportRows(recordingsDirectory),
  ];
  const registryIds = new Set(rows.map((row) => row.REGISTRY_ID));
  const inventoryRows = readInventoryRows(recordingsDirectory).filter(
    (row) => !registryIds.has(row.REGISTRY_ID) && !isInHoustonSearch(row),
  );
  return [...rows, ...inventoryRows];
}

/** Returns the recorded rows under `recordingsDirectory`, or the invented ones without it. */
export function loadEpaRows(recordingsDirectory?: string): EpaRows {
  return recordingsDirectory
    ? { echoRows: readEchoRows(recordingsDirectory), ...readSiteRows(recordingsDirectory) }
    : { echoRows: buildSampleEchoRows(), ...buildSampleSiteRows() };
}

import type { Facility } from '@waft/core';
import { toTitleCase } from '../../text/toTitleCase';
import { buildUrl } from '../buildUrl';
import { readPosition } from '../epa/epaFields';
import { formatAddress } from '../epa/formatAddress';
import { parseRows } from '../parseRows';
import { classifyFacility } from './classifyFacility';
import { echoRowSchema, type EchoRow } from './echoRow';

const FACILITY_REPORT_URL = 'https://echo.epa.gov/detailed-facility-report';
const MAX_EXACT_ACCURACY_METERS = 1000;
const ZIP_CENTROID_ACCURACY_METERS = 10_000;
const CENTROID_METHOD_PATTERN = /(zip code|county|state)\W+centroid/i;

const PROGRAMS = [
  { flag: 'AIR_FLAG', label: 'Clean Air Act permit' },
  { flag: 'NPDES_FLAG', label: 'Clean Water Act permit' },
  { flag: 'RCRA_FLAG', label: 'Hazardous waste program (RCRA)' },
  { flag: 'SDWIS_FLAG', label: 'Safe Drinking Water Act system' },
  { flag: 'TRI_FLAG', label: 'Toxics Release Inventory reporter' },
  { flag: 'GHG_FLAG', label: 'Greenhouse gas reporter' },
] as const;

/** ECHO places a facility without a known position at the center of its ZIP, county or state. */
function isPlacedAtCentroid(row: EchoRow): boolean {
  // The fallback layer is not known to have the method field.
  return row.FAC_COLLECTION_METHOD === undefined
    ? (row.FAC_ACCURACY_METERS ?? 0) >= ZIP_CENTROID_ACCURACY_METERS
    : CENTROID_METHOD_PATTERN.test(row.FAC_COLLECTION_METHOD);
}

function toFacility(row: EchoRow): Facility | null {
  const position = readPosition(row.FAC_LAT, row.FAC_LONG);
  const category = classifyFacility({
    name: row.FAC_NAME,
    naicsCodes: row.FAC_NAICS_CODES,
    sicCodes: row.FAC_SIC_CODES,
  });
  if (!position || !category || isPlacedAtCentroid(row)) return null;

  return {
    id: row.REGISTRY_ID,
    name: toTitleCase(row.FAC_NAME),
    category,
    address: formatAddress(row.FAC_STREET, row.FAC_CITY, row.FAC_STATE),
    ...position,
    programs: PROGRAMS.filter(({ flag }) => row[flag]).map(({ label }) => label),
    recordUrl: buildUrl(FACILITY_REPORT_URL, { fid: row.REGISTRY_ID }).href,
    isLocationApproximate: (row.FAC_ACCURACY_METERS ?? 0) > MAX_EXACT_ACCURACY_METERS,
  };
}

/** Returns the ECHO rows that have a category and a real position. Duplicates remain. */
export function parseFacilities(rows: readonly unknown[]): Facility[] {
  return parseRows(rows, echoRowSchema).flatMap((row) => toFacility(row) ?? []);
}

import { contaminatedSiteSchema, type ContaminatedSite, type Coordinates } from '@waft/core';
import { z } from 'zod';
import { toTitleCase } from '../../text/toTitleCase';
import { buildUrl } from '../buildUrl';
import { readPosition } from '../epa/epaFields';
import { formatAddress } from '../epa/formatAddress';
import { parseRows } from '../parseRows';
import { cimcRowSchema, type CimcRow } from './cimcRow';

const SUPERFUND_PROFILE_URL = 'https://cumulis.epa.gov/supercpad/cursites/csitinfo.cfm';
const BROWNFIELD_PROFILE_URL_PREFIX = 'https://cimc.epa.gov/ords/cimc/f?p=CIMC:31::::Y,31:P31_ID:';
const SUPERFUND_SITE_ID_LENGTH = 7;
/** `S` is a Superfund site on the NPL and `SN` one that is not. A row can combine symbols. */
const NPL_SYMBOL_PATTERN = /S(?!N)/;

/** One place in the Superfund inventory, the brownfields program, or both. */
export const cleanupSchema = z.object({
  superfundSite: contaminatedSiteSchema.omit({ status: true }).nullable(),
  hasNplSymbol: z.boolean(),
  brownfield: contaminatedSiteSchema.nullable(),
});

export type Cleanup = z.infer<typeof cleanupSchema>;

type Location = Coordinates & { address: string };

/** A grant indicator records funding, not finished work. */
function getBrownfieldStatus(row: CimcRow): string {
  if (row.BF_READY_FOR_REUSE_IND) return 'Reported ready for reuse';
  if (row.BF_CLEANUP_IND || row.BF_RLF_GRANT_IND || row.BF_RLF_PILOT_IND) return 'Cleanup funded';
  if (row.BF_ASSESS_IND || row.BF_ASSESS_PILOT_IND || row.BF_TBA_IND) return 'Assessment funded';
  return "In EPA's brownfields program";
}

function toBrownfield(row: CimcRow, location: Location): ContaminatedSite | null {
  if (!row.BF_PROPERTY_ID) return null;
  return {
    id: row.BF_PROPERTY_ID,
    name: toTitleCase(row.BF_PROPERTY_NAME || row.PRIMARY_NAME || 'Unnamed brownfield'),
    type: 'brownfield',
    status: getBrownfieldStatus(row),
    recordUrl: BROWNFIELD_PROFILE_URL_PREFIX + row.BF_PROPERTY_ID,
    ...location,
  };
}

function toSuperfundSite(row: CimcRow, location: Location): Cleanup['superfundSite'] {
  if (!row.SF_SITE_ID || !row.EPA_ID) return null;
  const siteId = row.SF_SITE_ID.padStart(SUPERFUND_SITE_ID_LENGTH, '0');
  return {
    id: row.EPA_ID,
    name: toTitleCase(row.SF_SITE_NAME || row.PRIMARY_NAME || 'Unnamed Superfund site'),
    type: 'superfund',
    recordUrl: buildUrl(SUPERFUND_PROFILE_URL, { id: siteId }).href,
    ...location,
  };
}

export function parseCleanups(rows: readonly unknown[]): Cleanup[] {
  return parseRows(rows, cimcRowSchema).flatMap((row) => {
    const position = readPosition(row.LATITUDE, row.LONGITUDE);
    if (!position) return [];
    const address = formatAddress(row.LOCATION_ADDRESS, row.CITY_NAME, row.STATE_CODE);
    const location = { ...position, address };
    return {
      superfundSite: toSuperfundSite(row, location),
      hasNplSymbol: NPL_SYMBOL_PATTERN.test(row.MAP_SYMBOL_CODE),
      brownfield: toBrownfield(row, location),
    };
  });
}

import { join } from 'node:path';
import { z } from 'zod';
import type { Row } from '../parseWhere';
import { readJsonRecording } from './readRecording';

/** The recording has the Superfund site id only where its profile link contains one. */
const UNKNOWN_SITE_ID = '0000000';

const NPL_STATUSES_BY_CODE: Record<string, string> = {
  F: 'NPL Site',
  P: 'Proposed NPL Site',
  D: 'Deleted NPL Site',
};

const GRANTS_BY_FIELD = {
  BF_CLEANUP_IND: 'cleanup',
  BF_RLF_GRANT_IND: 'rlf_grant',
  BF_RLF_PILOT_IND: 'rlf_pilot',
  BF_ASSESS_IND: 'assessment',
  BF_ASSESS_PILOT_IND: 'assessment_pilot',
  BF_TBA_IND: 'targeted_assessment',
};

const textSchema = z.string().nullable().default(null);

const siteSchema = z.object({
  id: z.string(),
  name: textSchema,
  address: textSchema,
  city: textSchema,
  state: textSchema,
  lat: z.number().nullable().default(null),
  lon: z.number().nullable().default(null),
  npl_status_code: z.string().default(''),
  profile_url: z.string().default(''),
});

const indicatorsSchema = z.object({
  id: z.string(),
  ready: textSchema,
  grants: z.array(z.string()).default([]),
});

type Site = z.infer<typeof siteSchema>;

function readSites<Value>(recordingsDirectory: string, fileName: string, schema: z.ZodType<Value>) {
  const filePath = join(recordingsDirectory, 'epa/data/sites', fileName);
  return readJsonRecording(filePath, z.object({ sites: z.array(schema) })).sites;
}

function toLocationFields(site: Site): Row {
  return {
    PRIMARY_NAME: site.name,
    LOCATION_ADDRESS: site.address,
    CITY_NAME: site.city,
    STATE_CODE: site.state,
    LATITUDE: site.lat,
    LONGITUDE: site.lon,
  };
}

function toSuperfundRow(site: Site): Row {
  return {
    ...toLocationFields(site),
    MAP_SYMBOL_CODE: site.npl_status_code in NPL_STATUSES_BY_CODE ? 'S' : 'SN',
    EPA_ID: site.id,
    SF_SITE_ID: /\bid=(\d{7})/.exec(site.profile_url)?.[1] ?? UNKNOWN_SITE_ID,
    SF_SITE_NAME: site.name,
  };
}

function toBrownfieldRow(site: Site, indicators?: z.infer<typeof indicatorsSchema>): Row {
  const grantFields = Object.entries(GRANTS_BY_FIELD).map(([field, grant]): [string, string] => [
    field,
    indicators?.grants.includes(grant) ? 'Y' : 'N',
  ]);
  return {
    ...toLocationFields(site),
    SF_SITE_ID: '',
    BF_PROPERTY_ID: Number(site.id.replace('ACRES-', '')),
    BF_PROPERTY_NAME: site.name,
    BF_READY_FOR_REUSE_IND: indicators?.ready ?? null,
    ...Object.fromEntries(grantFields),
  };
}

/** Constructs CIMC and NPL rows from EPA records that were saved under other field names. */
export function readSiteRows(recordingsDirectory: string): { cimcRows: Row[]; nplRows: Row[] } {
  const superfundSites = readSites(recordingsDirectory, 'superfund-national.json', siteSchema);
  const brownfields = readSites(recordingsDirectory, 'brownfields-three-metros.json', siteSchema);
  const indicators = readSites(
    recordingsDirectory,
    'cimc-flags-three-metros.json',
    indicatorsSchema,
  );
  const indicatorsById = new Map(indicators.map((record) => [record.id, record]));

  return {
    cimcRows: [
      ...superfundSites.map(toSuperfundRow),
      ...brownfields.map((site) => toBrownfieldRow(site, indicatorsById.get(site.id))),
    ],
    nplRows: superfundSites.flatMap((site) => {
      const status = NPL_STATUSES_BY_CODE[site.npl_status_code];
      return status ? { Site_EPA_ID: site.id, Site_Name: site.name, Status: status } : [];
    }),
  };
}

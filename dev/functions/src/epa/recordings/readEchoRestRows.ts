import { join } from 'node:path';
import { z } from 'zod';
import type { Row } from '../parseWhere';
import { joinCodes } from './joinCodes';
import { readJsonRecording } from './readRecording';

/** The recorded search holds every ECHO facility in this area. */
export const HOUSTON_SEARCH_AREA = { lat: 29.720659, lon: -95.261996, radiusMiles: 5 } as const;

const FLAG_FIELDS_BY_SYSTEM = {
  'ICIS-Air': 'AIR_FLAG',
  'ICIS-NPDES': 'NPDES_FLAG',
  RCRAInfo: 'RCRA_FLAG',
  TRI: 'TRI_FLAG',
  GHGRP: 'GHG_FLAG',
};

const recordSchema = z.record(z.string(), z.string().nullable());

const searchSchema = z.object({ Results: z.object({ Facilities: z.array(recordSchema) }) });

const facilityReportSchema = z.object({
  Results: z.object({
    Permits: z.tuple([recordSchema], recordSchema),
    NAICS: z.object({ Sources: z.array(z.object({ NAICSCodes: z.array(recordSchema) })) }),
    SIC: z.object({ Sources: z.array(z.object({ SICCodes: z.array(recordSchema) })) }),
  }),
});

/** The recording has no program flags. */
export function readHoustonSearchRows(recordingsDirectory: string): Row[] {
  const filePath = join(recordingsDirectory, 'epa/data/echo-rest/get_qid-houston-5mi.json');
  return readJsonRecording(filePath, searchSchema).Results.Facilities.map((facility) => ({
    REGISTRY_ID: facility.RegistryID ?? null,
    FAC_NAME: facility.FacName ?? null,
    FAC_STREET: facility.FacStreet ?? null,
    FAC_CITY: facility.FacCity ?? null,
    FAC_STATE: facility.FacState ?? null,
    FAC_LAT: Number(facility.FacLat),
    FAC_LONG: Number(facility.FacLong),
    FAC_NAICS_CODES: facility.FacNAICSCodes ?? null,
    FAC_SIC_CODES: facility.FacSICCodes ?? null,
    FAC_ACTIVE_FLAG: facility.FacActiveFlag ?? null,
  }));
}

function readFacilityReportRow(filePath: string): Row {
  const { Permits, NAICS, SIC } = readJsonRecording(filePath, facilityReportSchema).Results;
  const [registryRecord] = Permits;
  const flags = Object.entries(FLAG_FIELDS_BY_SYSTEM).map(([system, field]): [string, string] => [
    field,
    Permits.some(({ EPASystem }) => EPASystem === system) ? 'Y' : 'N',
  ]);
  return {
    REGISTRY_ID: registryRecord.SourceID ?? null,
    FAC_NAME: registryRecord.FacilityName ?? null,
    FAC_STREET: registryRecord.FacilityStreet ?? null,
    FAC_CITY: registryRecord.FacilityCity ?? null,
    FAC_STATE: registryRecord.FacilityState ?? null,
    FAC_LAT: Number(registryRecord.Latitude),
    FAC_LONG: Number(registryRecord.Longitude),
    FAC_ACCURACY_METERS: Number(registryRecord.AccuracyValue),
    FAC_COLLECTION_METHOD: registryRecord.CollectDesc ?? null,
    FAC_NAICS_CODES: joinCodes(
      NAICS.Sources.flatMap((source) => source.NAICSCodes).map((code) => code.NAICSCode),
    ),
    FAC_SIC_CODES: joinCodes(
      SIC.Sources.flatMap((source) => source.SICCodes).map((code) => code.SICCode),
    ),
    FAC_ACTIVE_FLAG: 'Y',
    ...Object.fromEntries(flags),
  };
}

export function readDenverReportRows(recordingsDirectory: string): Row[] {
  return ['suncor', 'metro-wastewater'].map((name) =>
    readFacilityReportRow(
      join(recordingsDirectory, `epa/data/echo-rest/get_dfr-denver-${name}.json`),
    ),
  );
}

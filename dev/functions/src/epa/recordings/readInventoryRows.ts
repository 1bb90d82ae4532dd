import { join } from 'node:path';
import type { Row } from '../parseWhere';
import { joinCodes } from './joinCodes';
import { readCsvRecording } from './readRecording';

// The inventories identify a facility by a program id, which stands in for an unknown registry id.

function getFilePath(recordingsDirectory: string, fileName: string): string {
  return join(recordingsDirectory, 'epa/data/facilities', fileName);
}

export function readEmitterRows2020(recordingsDirectory: string): Row[] {
  const filePath = getFilePath(recordingsDirectory, 'nei2020-denver-adams.csv');
  const columns = ['facility_id', 'facility_name', 'latitude', 'longitude', 'naics'] as const;
  return readCsvRecording(filePath, columns).map((record) => ({
    REGISTRY_ID: record.facility_id,
    FAC_NAME: record.facility_name,
    FAC_STATE: 'CO',
    FAC_LAT: Number(record.latitude),
    FAC_LONG: Number(record.longitude),
    FAC_NAICS_CODES: record.naics,
    FAC_SIC_CODES: null,
    AIR_FLAG: 'Y',
  }));
}

const COLUMNS_2017 = [
  'FacilityID',
  'FacilityName',
  'City',
  'State',
  'Latitude',
  'Longitude',
  'NAICS',
] as const;

function toRow2017(record: Record<(typeof COLUMNS_2017)[number], string>): Row {
  return {
    REGISTRY_ID: record.FacilityID,
    FAC_NAME: record.FacilityName,
    FAC_CITY: record.City,
    FAC_STATE: record.State,
    FAC_LAT: Number(record.Latitude),
    FAC_LONG: Number(record.Longitude),
    FAC_NAICS_CODES: record.NAICS,
  };
}

function readEmitterRows2017(recordingsDirectory: string): Row[] {
  const filePath = getFilePath(recordingsDirectory, 'nei2017-three-metros.csv');
  return readCsvRecording(filePath, [...COLUMNS_2017, 'Address']).map((record) => ({
    ...toRow2017(record),
    FAC_STREET: record.Address,
    AIR_FLAG: 'Y',
  }));
}

function readDischargerRows2017(recordingsDirectory: string): Row[] {
  const filePath = getFilePath(recordingsDirectory, 'dmr2017-three-metros.csv');
  return readCsvRecording(filePath, [...COLUMNS_2017, 'SIC']).map((record) => ({
    ...toRow2017(record),
    FAC_SIC_CODES: record.SIC,
    NPDES_FLAG: 'Y',
  }));
}

/** Constructs ECHO rows from EPA's air and water inventories, one per registry id, all active. */
export function readInventoryRows(recordingsDirectory: string): Row[] {
  const idFilePath = getFilePath(recordingsDirectory, 'frs-ids-three-metros.csv');
  const registryIdsByProgramId = new Map(
    readCsvRecording(idFilePath, ['FacilityID', 'FRS_ID']).map((ids) => [
      ids.FacilityID,
      ids.FRS_ID,
    ]),
  );

  const rowsById = new Map<string, Row>();
  for (const row of [
    ...readDischargerRows2017(recordingsDirectory),
    ...readEmitterRows2017(recordingsDirectory),
    ...readEmitterRows2020(recordingsDirectory),
  ]) {
    const programId = String(row.REGISTRY_ID);
    const registryId = registryIdsByProgramId.get(programId) ?? programId;
    const previousRow = rowsById.get(registryId);
    rowsById.set(registryId, {
      ...previousRow,
      ...row,
      REGISTRY_ID: registryId,
      FAC_NAICS_CODES: joinCodes([previousRow?.FAC_NAICS_CODES, row.FAC_NAICS_CODES]),
      FAC_SIC_CODES: joinCodes([previousRow?.FAC_SIC_CODES, row.FAC_SIC_CODES]),
      FAC_ACTIVE_FLAG: 'Y',
    });
  }
  return [...rowsById.values()];
}

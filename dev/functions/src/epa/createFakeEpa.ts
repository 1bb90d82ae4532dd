import type { FakeHost } from '../createFakeFetch';
import type { Row } from './parseWhere';
import { queryFakeLayer, type FakeLayer } from './queryFakeLayer';

const ARCGIS_ONLINE_URL = 'https://services.arcgis.com/cJ9YHowT8TU7DUyn/arcgis/rest/services';

// prettier-ignore
export const ECHO_FIELDS = [
  'OBJECTID', 'REGISTRY_ID', 'FAC_NAME', 'FAC_STREET', 'FAC_CITY', 'FAC_STATE', 'FAC_ZIP',
  'FAC_LAT', 'FAC_LONG', 'FAC_ACCURACY_METERS', 'FAC_COLLECTION_METHOD', 'FAC_NAICS_CODES',
  'FAC_SIC_CODES', 'FAC_ACTIVE_FLAG', 'AIR_FLAG', 'NPDES_FLAG', 'RCRA_FLAG', 'SDWIS_FLAG',
  'TRI_FLAG', 'GHG_FLAG',
];

// prettier-ignore
const CIMC_FIELDS = [
  'OBJECTID', 'PRIMARY_NAME', 'REGISTRY_ID', 'LOCATION_ADDRESS', 'CITY_NAME', 'STATE_CODE',
  'LATITUDE', 'LONGITUDE', 'MAP_SYMBOL_CODE', 'EPA_ID', 'SF_SITE_ID', 'SF_SITE_NAME',
  'SF_NPL_CODE', 'SAA_SITE', 'BF_PROPERTY_ID', 'BF_PROPERTY_NAME', 'BF_READY_FOR_REUSE_IND',
  'BF_CLEANUP_IND', 'BF_RLF_GRANT_IND', 'BF_RLF_PILOT_IND', 'BF_ASSESS_IND',
  'BF_ASSESS_PILOT_IND', 'BF_TBA_IND',
];

const NPL_FIELDS = ['Site_EPA_ID', 'Site_Name', 'Status', 'Latitude', 'Longitude'];

/** Rows under EPA's field names. A field that a row lacks is served as null. */
export interface EpaRows {
  echoRows: readonly Row[];
  cimcRows: readonly Row[];
  nplRows: readonly Row[];
}

function toLowerCaseFields(row: Row): Row {
  return Object.fromEntries(
    Object.entries(row).map(([field, value]) => [field.toLowerCase(), value]),
  );
}

/** Answers for ECHO's map server and for EPA's ArcGIS Online account. */
export function createFakeEpa({ echoRows, cimcRows, nplRows }: EpaRows): FakeHost {
  const layersByUrl: Record<string, FakeLayer> = {
    'https://echogeo.epa.gov/arcgis/rest/services/ECHO/Facilities/MapServer/0/query': {
      fields: ECHO_FIELDS,
      latitudeField: 'FAC_LAT',
      longitudeField: 'FAC_LONG',
      rows: echoRows,
    },
    [`${ARCGIS_ONLINE_URL}/ECHO_All_Media_Facilities/FeatureServer/0/query`]: {
      fields: ECHO_FIELDS.map((field) => field.toLowerCase()),
      latitudeField: 'fac_lat',
      longitudeField: 'fac_long',
      rows: echoRows.map(toLowerCaseFields),
    },
    [`${ARCGIS_ONLINE_URL}/Cleanups_in_my_Community_Sites/FeatureServer/0/query`]: {
      fields: CIMC_FIELDS,
      latitudeField: 'LATITUDE',
      longitudeField: 'LONGITUDE',
      rows: cimcRows,
    },
    [`${ARCGIS_ONLINE_URL}/Superfund_National_Priorities_List_(NPL)_Sites_with_Status_Information/FeatureServer/0/query`]:
      { fields: NPL_FIELDS, latitudeField: 'Latitude', longitudeField: 'Longitude', rows: nplRows },
  };

  return (request) => {
    const { origin, pathname, searchParams } = new URL(request.url);
    const layer = layersByUrl[origin + pathname];
    return layer
      ? queryFakeLayer(layer, searchParams)
      : Response.json({ error: { code: 400, message: 'Invalid URL', details: [] } });
  };
}

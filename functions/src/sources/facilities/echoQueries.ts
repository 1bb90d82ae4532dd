import { ARCGIS_ONLINE, ARCGIS_ONLINE_URL, ECHO_MAP_SERVER } from '../epa/epaSources';
import type { ArcGisQuery } from '../epa/queryArcGisLayer';
import { echoRowSchema } from './echoRow';

/**
 * A coarse filter that must pass every row that `classifyFacility` accepts. The URL must stay under
 * 2,000 characters, so one pattern covers several codes.
 */
// prettier-ignore
const LIKE_PATTERNS_BY_FIELD = {
  FAC_NAICS_CODES: [
    '112%', '% 112%', '311%', '% 311%', '%22132%', '%5622%', '%3121%', '%3221%', '%3241%',
    '%3251%', '%3253%', '%3161%', '%321114%', '%33111%',
  ],
  FAC_SIC_CODES: [
    '02%', '% 02%', '20%', '% 20%', '%495%', '%26_1%', '%2911%', '%295%', '%286%', '%287%',
    '%2491%', '%3111%', '%3312%',
  ],
  FAC_NAME: ['%WWT%', '%WPCP%', '%STP', '%WASTEWATER%', '%SEWAGE%', '%WATER RECL%', '%LANDFILL%', '%LDFL%'],
};

function buildWhere(formatField: (field: string) => string): string {
  const conditions = Object.entries(LIKE_PATTERNS_BY_FIELD).flatMap(([field, patterns]) =>
    patterns.map((pattern) => `${formatField(field)} LIKE '${pattern}'`),
  );
  return `${formatField('FAC_ACTIVE_FLAG')}='Y' AND (${conditions.join(' OR ')})`;
}

export const PRIMARY_ECHO_QUERY: ArcGisQuery = {
  source: ECHO_MAP_SERVER,
  layerUrl: 'https://echogeo.epa.gov/arcgis/rest/services/ECHO/Facilities/MapServer/0',
  where: buildWhere((field) => field),
  outFields: Object.keys(echoRowSchema.shape).join(','),
  orderByFields: 'OBJECTID',
};

/** This layer's field list is unpublished and one unknown name fails a query, hence `*`. */
export const FALLBACK_ECHO_QUERY: ArcGisQuery = {
  source: ARCGIS_ONLINE,
  layerUrl: `${ARCGIS_ONLINE_URL}/ECHO_All_Media_Facilities/FeatureServer/0`,
  where: buildWhere((field) => field.toLowerCase()),
  outFields: '*',
  orderByFields: 'registry_id',
};

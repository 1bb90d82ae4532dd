import { getDestination } from '@waft/core';
import { DENVER, HOUSTON, PITTSBURGH, type SampleCity } from '../../sampleCities';
import type { Row } from '../parseWhere';

const FIRST_SITE_ID = 9_900_001;
const FIRST_PROPERTY_ID = 9_950_001;

type SampleSite = [
  city: SampleCity,
  distanceMiles: number,
  bearingDeg: number,
  name: string,
  street: string,
  status: string | null,
];

/** Invented. `status` is that of the NPL layer; a site without one must not become a pin. */
// prettier-ignore
const SUPERFUND_SITES: SampleSite[] = [
  [DENVER,     1.3, 322, 'RUSTY LANTERN SMELTER',     '5100 SLAG ST',    'NPL Site'],
  [DENVER,     3.8, 180, 'CABOOSE LANE DRUM FIRE',    '12 CABOOSE LN',   null],
  [PITTSBURGH, 4.2, 285, 'SOOT HOLLOW TAR PITS',      '600 PITCH RD',    'Deleted NPL Site'],
  [HOUSTON,    2.8,  20, 'MUDBUG BAYOU PLATING',      '3400 CHROME ST',  'NPL Site'],
  [HOUSTON,    6.1, 160, 'PELICAN YARD SOLVENT PLUME', '7100 DRUM RD',   'Proposed NPL Site'],
];

/** Invented. `status` is the indicator field that is set. */
// prettier-ignore
const BROWNFIELDS: SampleSite[] = [
  [DENVER,     1.6, 198, 'FORMER BRASS BUTTON LAUNDRY', '3500 STARCH ST',    'BF_READY_FOR_REUSE_IND'],
  [DENVER,     3.3,  98, 'OLD SWITCHBACK RAIL YARD',    '4000 CABOOSE LN',   'BF_CLEANUP_IND'],
  [DENVER,     4.5, 352, 'LAST CHANCE FILLING STATION', '8800 PUMP RD',      'BF_ASSESS_IND'],
  [DENVER,     4.4, 182, 'BENT NAIL LUMBER YARD',       '600 SAWDUST AVE',   null],
  [DENVER,     7.0, 230, 'HUBCAP HILL SALVAGE',         '1900 FENDER BLVD',  'BF_TBA_IND'],
  [PITTSBURGH, 2.6, 100, 'FORMER RIVET ROW FOUNDRY',    '4200 LADLE ST',     'BF_READY_FOR_REUSE_IND'],
  [PITTSBURGH, 1.7, 340, 'OLD TROLLEY BARN',            '900 CATENARY AVE',  'BF_ASSESS_IND'],
  [HOUSTON,    1.8, 230, 'FORMER BOLL WEEVIL GIN',      '1100 BALE ST',      'BF_CLEANUP_IND'],
  [HOUSTON,    3.4, 145, 'OLD DERRICK PIPE YARD',       '5200 CASING RD',    'BF_ASSESS_IND'],
];

function buildLocationFields([city, distanceMiles, bearingDeg, name, street]: SampleSite): Row {
  const { lat, lon } = getDestination(city, distanceMiles, bearingDeg);
  return {
    PRIMARY_NAME: name,
    LOCATION_ADDRESS: street,
    CITY_NAME: city.name,
    STATE_CODE: city.stateCode,
    LATITUDE: lat,
    LONGITUDE: lon,
  };
}

export function buildSampleSiteRows(): { cimcRows: Row[]; nplRows: Row[] } {
  const cimcRows: Row[] = [];
  const nplRows: Row[] = [];
  for (const [index, site] of SUPERFUND_SITES.entries()) {
    const [city, , , name, , status] = site;
    const siteId = String(FIRST_SITE_ID + index);
    const epaId = `${city.stateCode}X00${siteId}`;
    cimcRows.push({
      ...buildLocationFields(site),
      MAP_SYMBOL_CODE: status ? 'S' : 'SN',
      EPA_ID: epaId,
      SF_SITE_ID: siteId,
      SF_SITE_NAME: name,
    });
    if (status) nplRows.push({ Site_EPA_ID: epaId, Site_Name: name, Status: status });
  }
  for (const [index, site] of BROWNFIELDS.entries()) {
    const [, , , name, , indicatorField] = site;
    cimcRows.push({
      ...buildLocationFields(site),
      SF_SITE_ID: '',
      BF_PROPERTY_ID: FIRST_PROPERTY_ID + index,
      BF_PROPERTY_NAME: name,
      ...(indicatorField && { [indicatorField]: 'Y' }),
    });
  }
  return { cimcRows, nplRows };
}

import { getDestination } from '@waft/core';
import { DENVER, HOUSTON, PITTSBURGH, type SampleCity } from '../../sampleCities';
import type { Row } from '../parseWhere';

const FIRST_REGISTRY_ID = 990_000_000_001;

type SampleFacility = [
  city: SampleCity,
  distanceMiles: number,
  bearingDeg: number,
  name: string,
  street: string,
  naicsCodes: string | null,
  sicCodes: string | null,
  programs: string,
  overrides?: Row,
];

const ZIP_CENTROID = { FAC_COLLECTION_METHOD: 'Zip Code Centroid', FAC_ACCURACY_METERS: 10_000 };

/** Every name and street is invented. */
// prettier-ignore
const SAMPLE_FACILITIES: SampleFacility[] = [
  [DENVER, 1.3,  20, 'HERON BEND WWTP',                '6100 OUTFALL RD',     null,           '4952', 'AIR NPDES'],
  [DENVER, 1.5, 140, 'WAGTAIL PET FOODS',              '4400 KIBBLE WAY',     '311111',       '2047', 'AIR TRI'],
  [DENVER, 1.7, 255, 'TIN MAGPIE BREWING CO',          '310 MASH TUN ST',     '312120',       '2082', 'AIR'],
  [DENVER, 2.4,  75, 'JACKALOPE FLATS REFINERY',       '5800 FLARE STACK RD', '32411 486910', '2911', 'AIR NPDES RCRA TRI GHG'],
  [DENVER, 2.5, 315, 'TALLOW CREEK RENDERING',         '720 KETTLE LN',       '311613',       '2077', 'AIR NPDES'],
  [DENVER, 2.7, 195, 'DROWSY MARMOT COFFEE ROASTERS',  '88 CHAFF ST',         '311920',       '2095', 'AIR'],
  [DENVER, 2.9, 355, 'BLACKTOP BUTTE ASPHALT',         '7300 AGGREGATE DR',   '324121',       '2951', 'AIR NPDES'],
  [DENVER, 3.1, 120, 'FOLDED CRANE PAPER MILL',        '2900 PULP AVE',       '322130',       '2631', 'AIR NPDES GHG'],
  [DENVER, 3.2,  40, 'TUMBLEWEED MESA LANDFILL',       '8000 TIPPING RD',     '562212',       '4953', 'AIR GHG'],
  [DENVER, 3.3, 280, 'SECOND SPRING COMPOST',          '150 WINDROW CT',      '325314',       '2875', 'NPDES'],
  [DENVER, 3.4, 235, 'RISING MOON BAKERY',             '2200 SOURDOUGH AVE',  '311812',       '2051', 'AIR'],
  [DENVER, 3.5, 160, 'COPPER OWL DISTILLERY',          '960 BARREL ST',       '312140',       '2085', 'AIR'],
  [DENVER, 4.2,  90, 'LAZY ANVIL STOCKYARDS',          '9100 CORRAL RD',      '112112',       '0211', 'NPDES'],
  [DENVER, 4.3, 330, 'SLATE WREN ROOFING',             '7700 SHINGLE BLVD',   '324122',       '2952', 'AIR RCRA TRI'],
  [DENVER, 4.4, 210, 'GOPHER GULCH LANDFILL',          '500 LINER LN',        null,           '4953', 'AIR NPDES'],
  [DENVER, 4.5,  15, 'SPECKLED HEN EGG FARM',          '9400 ROOST RD',       '112310',       '0252', 'NPDES', { FAC_ACCURACY_METERS: 2500 }],
  [DENVER, 4.6, 300, 'OTTER SLOUGH WATER RECLAMATION', '6800 CLARIFIER DR',   '221320',       '4952', 'NPDES'],
  [DENVER, 4.7,  62, 'TIE AND TIMBER WOOD TREATING',   '8600 CREOSOTE WAY',   '321114',       '2491', 'AIR RCRA'],
  [DENVER, 4.75, 258, 'SMOKE RING MEAT PACKING',       '3300 BRISKET ST',     '311611',       '2011', 'AIR NPDES TRI'],
  [DENVER, 4.8, 135, 'PICKLED PIKA CANNERY',           '1200 BRINE AVE',      '311421',       '2035', 'NPDES'],
  [DENVER, 6.5,  30, 'CLOVER BELL DAIRY',              '11000 CREAMERY RD',   '112120',       '0241', 'NPDES SDWIS'],
  [DENVER, 7.4, 180, 'CATTAIL REACH WWTF',             '2700 DIGESTER DR',    '22132',        '4952', 'AIR NPDES'],
  [DENVER, 8.2, 270, 'THIRSTY BIGHORN BREWERY',        '45 HOPYARD LN',       '312120',       '2082', 'AIR NPDES'],
  [DENVER, 9.1,  75, 'LONG HORIZON LANDFILL',          '15000 BERM RD',       '562212',       '4953', 'AIR GHG'],
  // These four must not become pins.
  [DENVER, 1.0, 300, 'HERON BEND LIFT STATION 4',      '90 WET WELL CT',      null,           '4952', 'NPDES'],
  [DENVER, 2.0, 100, 'OUTFALL RD WWTP PAVING',         '6000 OUTFALL RD',     '237310',       '1611', 'NPDES'],
  [DENVER, 0.1,   0, 'WANDERING GOAT CREAMERY',        'PO BOX 12',           '311513',       '2022', 'AIR', ZIP_CENTROID],
  [DENVER, 3.0, 220, 'OLD SADDLE TANNERY',             '14 HIDE ST',          '316110',       '3111', 'RCRA', { FAC_ACTIVE_FLAG: null }],

  [PITTSBURGH, 1.4,  55, 'CROOKED INCLINE BREWING',    '2100 LAGER ST',       '312120',       '2082', 'AIR'],
  [PITTSBURGH, 1.9, 150, 'THREE DUMPLINGS FOODS',      '700 DOUGH WAY',       '311412',       '2038', 'AIR'],
  [PITTSBURGH, 3.2, 315, 'TOWBOAT POINT WWTP',         '3000 OUTFALL RD',     null,           '4952', 'AIR NPDES'],
  [PITTSBURGH, 3.6,  40, 'POTHOLE HOLLOW ASPHALT',     '5400 AGGREGATE DR',   '324121',       '2951', 'AIR'],
  [PITTSBURGH, 3.9, 120, 'EMBER RUN COKE WORKS',       '1 OVEN BATTERY RD',   '324199',       '3312', 'AIR NPDES RCRA TRI GHG'],
  [PITTSBURGH, 4.4, 240, 'GROUNDHOG KNOB LANDFILL',    '800 TIPPING RD',      '562212',       '4953', 'AIR GHG'],
  [PITTSBURGH, 6.8, 305, 'BARGE ISLAND RENDERING',     '40 KETTLE LN',        '311613',       '2077', 'AIR NPDES'],
  [PITTSBURGH, 7.9, 115, 'CINDER BEND STEEL',          '1300 FURNACE AVE',    '331110',       '3312', 'AIR NPDES TRI GHG'],

  [HOUSTON, 1.5, 110, 'NIGHT HERON COFFEE ROASTERS',   '3900 CHAFF ST',       '311920',       '2095', 'AIR'],
  [HOUSTON, 2.1, 330, 'ARMADILLO MOON BREWING',        '1500 MASH TUN ST',    '312120',       '2082', 'AIR'],
  [HOUSTON, 3.0,  70, 'CRAWDAD BAYOU WWTP',            '2500 OUTFALL RD',     '221320',       '4952', 'AIR NPDES'],
  [HOUSTON, 3.7, 200, 'HOT SKILLET ASPHALT',           '6200 AGGREGATE DR',   '324121',       '2951', 'AIR NPDES'],
  [HOUSTON, 4.5, 115, 'SPOONBILL CHANNEL REFINERY',    '9700 FLARE STACK RD', '324110',       '2911', 'AIR NPDES RCRA TRI GHG'],
  [HOUSTON, 4.7,  25, 'GUMBO FLATS LANDFILL',          '5700 TIPPING RD',     '562212',       '4953', 'AIR GHG'],
  [HOUSTON, 7.2, 100, 'BRACKISH POINT CHEMICALS',      '12000 SOLVENT BLVD',  '325199',       '2869', 'AIR RCRA TRI'],
  [HOUSTON, 8.8, 120, 'LOBLOLLY LANDING PAPER MILL',   '100 PULP AVE',        '322120',       '2621', 'AIR NPDES'],
];

export function buildSampleEchoRows(): Row[] {
  return SAMPLE_FACILITIES.map((facility, index) => {
    const [
      city,
      distanceMiles,
      bearingDeg,
      name,
      street,
      naicsCodes,
      sicCodes,
      programs,
      overrides,
    ] = facility;
    const { lat, lon } = getDestination(city, distanceMiles, bearingDeg);
    return {
      REGISTRY_ID: String(FIRST_REGISTRY_ID + index),
      FAC_NAME: name,
      FAC_STREET: street,
      FAC_CITY: city.name,
      FAC_STATE: city.stateCode,
      FAC_LAT: lat,
      FAC_LONG: lon,
      FAC_ACCURACY_METERS: 30,
      FAC_COLLECTION_METHOD: 'ADDRESS MATCHING-HOUSE NUMBER',
      FAC_NAICS_CODES: naicsCodes,
      FAC_SIC_CODES: sicCodes,
      FAC_ACTIVE_FLAG: 'Y',
      ...Object.fromEntries(programs.split(' ').map((program) => [`${program}_FLAG`, 'Y'])),
      ...overrides,
    };
  });
}

import { buildCimcRow, DENVER } from '../../../test/sources/sourceFactories';
import { parseCleanups } from './parseCleanups';
import { selectSites } from './selectSites';

const EPA_ID = 'COX000000001';
const SUPERFUND_FIELDS = { EPA_ID, SF_SITE_ID: '801646', MAP_SYMBOL_CODE: 'S' };
const SUPERFUND_ROW = buildCimcRow({ ...SUPERFUND_FIELDS, BF_PROPERTY_ID: null });

function selectSitesFromRows(rows, nplStatuses = { [EPA_ID]: 'NPL Site' }) {
  return selectSites(parseCleanups(rows), nplStatuses);
}

test('maps an NPL site, with a link by its seven-digit site id', () => {
  expect(selectSitesFromRows([SUPERFUND_ROW])).toEqual([
    {
      id: EPA_ID,
      name: 'Rusty Lantern Smelter',
      type: 'superfund',
      status: 'On the National Priorities List',
      address: '5100 Slag St, Denver, CO',
      ...DENVER,
      recordUrl: 'https://cumulis.epa.gov/supercpad/cursites/csitinfo.cfm?id=0801646',
    },
  ]);
});

test('links a brownfield by its property id', () => {
  expect(selectSitesFromRows([buildCimcRow()])).toMatchObject([
    {
      type: 'brownfield',
      recordUrl: 'https://cimc.epa.gov/ords/cimc/f?p=CIMC:31::::Y,31:P31_ID:4321',
    },
  ]);
});

test.each([
  ['Proposed NPL Site', 'Proposed for the National Priorities List'],
  ['Deleted NPL Site', 'Removed from the National Priorities List'],
  ['Renamed Status', 'Status unavailable'],
])('labels the NPL status %j as %j', (nplStatus, status) => {
  expect(selectSitesFromRows([SUPERFUND_ROW], { [EPA_ID]: nplStatus })).toMatchObject([{ status }]);
});

test.each([
  [{ BF_READY_FOR_REUSE_IND: 'Y', BF_CLEANUP_IND: 'Y' }, 'Reported ready for reuse'],
  [{ BF_RLF_GRANT_IND: 'Y', BF_ASSESS_IND: 'Y' }, 'Cleanup funded'],
  [{ BF_TBA_IND: 'Y' }, 'Assessment funded'],
  [{ BF_READY_FOR_REUSE_IND: 'N' }, "In EPA's brownfields program"],
])('labels a brownfield with %j as %j', (indicators, status) => {
  expect(selectSitesFromRows([buildCimcRow(indicators)])).toMatchObject([{ status }]);
});

test('hides a Superfund site that is not on the NPL', () => {
  expect(selectSitesFromRows([SUPERFUND_ROW], {})).toEqual([]);
});

test.each([
  ['superfund', { [EPA_ID]: 'NPL Site' }],
  ['brownfield', {}],
])('shows a row in both programs as %s when the NPL is %j', (type, nplStatuses) => {
  expect(selectSitesFromRows([buildCimcRow(SUPERFUND_FIELDS)], nplStatuses)).toMatchObject([
    { type },
  ]);
});

test.each([
  ['S', 1],
  ['RS', 1],
  ['SN', 0],
  ['R', 0],
])('without the NPL layer, the map symbol %s gives %i sites', (symbol, siteCount) => {
  expect(selectSitesFromRows([{ ...SUPERFUND_ROW, MAP_SYMBOL_CODE: symbol }], null)).toHaveLength(
    siteCount,
  );
});

test.each([
  ['a repeated id', { BF_PROPERTY_ID: ' 4321 ' }],
  ['a row without a position', { BF_PROPERTY_ID: 5, LATITUDE: null }],
  ['a malformed row', { BF_PROPERTY_ID: 5, LATITUDE: 'north' }],
])('skips %s', (_case, overrides) => {
  expect(selectSitesFromRows([buildCimcRow(), buildCimcRow(overrides)])).toHaveLength(1);
});

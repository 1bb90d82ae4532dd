import { buildEchoRow, DENVER } from '../../../test/sources/sourceFactories';
import { parseFacilities } from './parseFacilities';

test('maps a row to a facility', () => {
  const row = buildEchoRow({ AIR_FLAG: 'Y', NPDES_FLAG: 'Y', RCRA_FLAG: 'N', TRI_FLAG: null });

  expect(parseFacilities([row])).toEqual([
    {
      id: '990000000101',
      name: 'Heron Bend WWTP',
      category: 'wastewater',
      address: '6100 Outfall Rd, Denver, CO',
      ...DENVER,
      programs: ['Clean Air Act permit', 'Clean Water Act permit'],
      recordUrl: 'https://echo.epa.gov/detailed-facility-report?fid=990000000101',
      isLocationApproximate: false,
    },
  ]);
});

test('skips a malformed row', () => {
  expect(parseFacilities([buildEchoRow({ FAC_LAT: 'north' }), buildEchoRow()])).toHaveLength(1);
});

test.each(['County Centroid', 'Zip Code Centroid', 'STATE CENTROID'])(
  'draws none of five facilities placed by %s',
  (method) => {
    const rows = ['1', '2', '3', '4', '5'].map((id) =>
      buildEchoRow({ REGISTRY_ID: id, FAC_COLLECTION_METHOD: method }),
    );

    expect(parseFacilities(rows)).toEqual([]);
  },
);

test('recognizes a centroid by its accuracy when the layer has no method field', () => {
  const row = buildEchoRow({ FAC_COLLECTION_METHOD: undefined, FAC_ACCURACY_METERS: 10_000 });

  expect(parseFacilities([row])).toEqual([]);
});

test.each([null, 0])('drops a row whose coordinates are %s', (degrees) => {
  expect(parseFacilities([buildEchoRow({ FAC_LAT: degrees, FAC_LONG: degrees })])).toEqual([]);
});

test.each([
  [null, false],
  [1000, false],
  [17_483, true],
])(
  'with an accuracy of %s m isLocationApproximate is %s',
  (accuracyMeters, isLocationApproximate) => {
    const row = buildEchoRow({ FAC_ACCURACY_METERS: accuracyMeters, FAC_COLLECTION_METHOD: null });

    expect(parseFacilities([row])).toMatchObject([{ isLocationApproximate }]);
  },
);

test.each([
  [null, 'Denver, CO'],
  ['UNKNOWN', 'Denver, CO'],
  [' 1ST  &amp; MAIN ', '1st & Main, Denver, CO'],
])('formats the street %j as %j', (street, address) => {
  expect(parseFacilities([buildEchoRow({ FAC_STREET: street })])).toMatchObject([{ address }]);
});

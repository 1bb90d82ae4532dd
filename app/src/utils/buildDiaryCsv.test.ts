import fc from 'fast-check';
import { parse } from 'papaparse';
import { buildOwnReport, buildWind } from '../../test/support/factories';
import { buildDiaryCsv } from './buildDiaryCsv';

function exportRow(overrides) {
  return parse(buildDiaryCsv([buildOwnReport(overrides)]), {
    header: true,
    delimiter: ',',
    newline: '\r\n',
  }).data[0];
}

test('starts with a byte order mark', () => {
  expect(buildDiaryCsv([])).toMatch(/^\uFEFFLocal time,/);
});

test('uses the offset at which the report was made, not the current time zone', () => {
  expect(
    exportRow({ observedAt: '2027-01-09T19:00:00.000Z', utcOffsetMinutes: 600 }),
  ).toMatchObject({
    'Local time': '2027-01-10 05:00',
    'UTC offset': 'UTC+10:00',
  });
});

test.each([
  [null, ['', '', '']],
  [buildWind({ state: 'calm', directionDeg: null, speedMph: 0 }), ['Calm', '', '0']],
  [buildWind({ directionDeg: 0, speedMph: 10 }), ['N', '0', '10']],
])('writes the wind columns of row %#', (wind, expectedCells) => {
  expect(Object.values(exportRow({ wind })).slice(-3)).toEqual(expectedCells);
});

test('any place label stays one cell that cannot run as a formula', () => {
  const labelArbitrary = fc.string({ unit: fc.constantFrom(...'=+-@\t\r\n ,";ña1') });

  fc.assert(
    fc.property(labelArbitrary, (placeLabel) => {
      const row = exportRow({ placeLabel });

      expect([placeLabel, `'${placeLabel}`]).toContain(row.Place);
      expect(row.Place).not.toMatch(/^\s*[=+\-@]/);
    }),
    { seed: 1 },
  );
});

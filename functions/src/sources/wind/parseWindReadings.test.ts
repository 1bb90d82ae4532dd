import { buildNwsObservation, DENVER } from '../../../test/sources/sourceFactories';
import { parseWindReadings } from './parseWindReadings';
import { toWind } from './toWind';

function parseLatestWind(observations) {
  return toWind(parseWindReadings(observations).at(-1), { ...DENVER, name: 'Airfield' }, DENVER);
}

test.each([
  ['a null direction as variable', { direction: null }, ['variable', null, 10]],
  ['direction 0 with a speed as variable', { direction: 0 }, ['variable', null, 10]],
  ['speed 0 as calm', { speed: 0, direction: 0 }, ['calm', null, 0]],
  ['speed 0 with a direction as calm', { speed: 0, direction: 342 }, ['calm', null, 0]],
  ['a speed under 0.5 mph as calm', { speed: 0.5 }, ['calm', null, 0]],
  ['direction 360 as 0', { direction: 360 }, ['directional', 0, 10]],
  ['direction 359.6 as 0', { direction: 359.6 }, ['directional', 0, 10]],
  ['meters per second', { speed: 10, unitCode: 'unit:m_s-1' }, ['directional', 90, 22.4]],
])('reads %s', (_case, fields, [state, directionDeg, speedMph]) => {
  expect(parseLatestWind([buildNwsObservation(fields)])).toMatchObject({
    state,
    directionDeg,
    speedMph,
  });
});

test.each([
  ['a null speed', { speed: null }],
  ['a rejected speed', { speedQuality: 'X' }],
  ['a questioned speed', { speedQuality: 'qc:Q' }],
  ['a bad direction', { directionQuality: 'B' }],
  ['an unknown unit', { unitCode: 'wmoUnit:furlong' }],
  ['a malformed speed', { speed: 'fast' }],
])('uses the previous row when the newest has %s', (_case, fields) => {
  const observations = [
    buildNwsObservation(fields),
    buildNwsObservation({ ageMinutes: 15, direction: 200 }),
  ];

  expect(parseLatestWind(observations)).toMatchObject({
    directionDeg: 200,
    observedAt: '2027-01-09T19:15:00.000Z',
  });
});

test('finds the newest row in any order', () => {
  const observations = [20, 5, 30].map((ageMinutes) => buildNwsObservation({ ageMinutes }));

  expect(parseLatestWind(observations).observedAt).toBe('2027-01-09T19:25:00.000Z');
});

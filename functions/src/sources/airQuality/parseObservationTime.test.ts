import { parseObservationTime } from './parseObservationTime';

const NOW = new Date('2027-07-10T07:30:00Z');

function parseLabel(label, lon) {
  const [dateObserved, hourObserved, localTimeZone] = label.split(' ');
  return parseObservationTime({ dateObserved, hourObserved, localTimeZone }, lon, NOW);
}

test.each([
  ['daylight time', '2027-07-09 18:00 PDT', -118, '2027-07-10T01:00:00.000Z'],
  ['standard time', '2027-07-09 9:00 MST', -112, '2027-07-09T16:00:00.000Z'],
  ['ADT in Alaska', '2027-07-09 18:00 ADT', -150, '2027-07-10T02:00:00.000Z'],
  ['ADT in the Atlantic', '2027-07-09 18:00 ADT', -66, '2027-07-09T21:00:00.000Z'],
  ['Chamorro time', '2027-07-10 17:00 ChST', 145, '2027-07-10T07:00:00.000Z'],
  ['24:00', '2027-07-09 24:00 PDT', -118, '2027-07-10T07:00:00.000Z'],
  ['00:00 with the date it starts', '2027-07-10 00:00 PDT', -118, '2027-07-10T07:00:00.000Z'],
  ['00:00 with the date it ends', '2027-07-09 00:00 PDT', -118, '2027-07-10T07:00:00.000Z'],
])('converts %s', (_case, label, lon, expected) => {
  expect(parseLabel(label, lon)).toBe(expected);
});

test.each([
  ['an unknown zone', '2027-07-09 18:00 XYZ'],
  ['a future time', '2027-07-10 01:00 PDT'],
  ['a missing hour', '2027-07-09  PDT'],
  ['a missing date', ' 18:00 PDT'],
])('returns null for %s', (_case, label) => {
  expect(parseLabel(label, -118)).toBeNull();
});

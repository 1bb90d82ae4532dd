import { formatAddress } from './formatAddress';

test.each([
  ['trailing commas', '5025 2nd Ave.,', 'Pittsburgh,'],
  ['the state in city', '5025 2nd Ave.', 'Pittsburgh, PA.'],
  ['the state and ZIP code in city', '5025 2ND AVE.', 'PITTSBURGH, PA 15207'],
  ['the whole address in street', '5025 2nd Ave., Pittsburgh, PA. 15207', 'PITTSBURGH'],
])('names each part once for a row with %s', (_case, street, city) => {
  expect(formatAddress(street, city, 'PA')).toBe('5025 2nd Ave., Pittsburgh, PA');
});

test('keeps the other comma-separated parts of street', () => {
  expect(formatAddress('550 CLINTON DRIVE, GATE 1', 'GALENA PARK', 'TX')).toBe(
    '550 Clinton Drive, Gate 1, Galena Park, TX',
  );
});

test('keeps a state route, which starts with the state code', () => {
  expect(formatAddress('TX 225', 'PASADENA', 'TX')).toBe('TX 225, Pasadena, TX');
});

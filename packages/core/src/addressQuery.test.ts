import fc from 'fast-check';
import { extractLocalityQuery, isStreetAddressQuery, normalizeStreetAddress } from './addressQuery';

fc.configureGlobal({ seed: 80216, numRuns: 500 });

describe('isStreetAddressQuery', () => {
  test.each([
    '4600 Humboldt',
    ' 4600, humboldt st',
    '221B Baker St',
    '221-B Baker St',
    '123 1/2 Elm St',
    '123½ Elm St',
    '350 5th Ave',
    '37-01 Main St',
    'N64W23760 Main St',
    'W156 N11500 Pilgrim Rd',
    'W5678 County Road B',
    '28W500 Roosevelt Rd',
    'Apt 4, 4600 Humboldt St',
    '12345 Ventura Blvd',
    '12345 E Colfax',
    '12345 Broadway, Denver, CO',
    '12345 Broadway 80216',
    '29 Palms Ave',
  ])('accepts %j', (query) => {
    expect(isStreetAddressQuery(query)).toBe(true);
  });

  test.each([
    '',
    'Denver',
    'Main St',
    '5th Ave',
    '4600',
    '80216',
    '80216-1234',
    '80216 1234',
    '80216 USA',
    '80216 Denver',
    '80216-1234 Denver',
    '80216, Denver, CO, USA',
    '63101 St Louis',
    '06103 Hartford CT',
    '10001 New York, NY',
    'Denver, CO 80216',
    '29 Palms',
    '29 Palms, CA 92277',
    '1000 Oaks',
    'PO Box 12, Denver, CO',
    'M5V 3L9',
    'N1 9GU',
  ])('rejects %j', (query) => {
    expect(isStreetAddressQuery(query)).toBe(false);
  });
});

describe('extractLocalityQuery', () => {
  test.each([
    ['4600 Humboldt St, Denver, CO 80216', '80216'],
    ['4600 Humboldt St 80216-1234 U.S.A.', '80216'],
    ['100 Biscayne Blvd Miami FL 33132', '33132'],
    ['4600 Humboldt St, Denver, CO', 'Denver, CO'],
    ['4600 Humboldt St Denver, CO', 'Denver, CO'],
    ['4600 humboldt st denver co', 'denver co'],
    ['4600 Humboldt St, Denver, CO 802', 'Denver, CO 802'],
    ['4600 Humboldt St Apt 4B Denver CO', 'Denver CO'],
    ['4600 Humboldt St., #4, Denver, CO', 'Denver, CO'],
    ['1600 Pennsylvania Ave. N.W. Washington D.C.', 'Washington DC'],
    ['350 Broadway New York NY', 'New York NY'],
    ['37-01 31st Ave Astoria NY', 'Astoria NY'],
    ['N64W23760 Main St Sussex WI', 'Sussex WI'],
    ['451 S 1300 E Salt Lake City UT', 'Salt Lake City UT'],
    ['500 County Road 12 Brighton CO', 'Brighton CO'],
    ['100 N St Clair St Chicago IL', 'Chicago IL'],
    ['100 Main St St Louis MO', 'St Louis MO'],
    ['1 Main St Ste Genevieve MO', 'Ste Genevieve MO'],
    ['1 Main St West Hartford CT', 'West Hartford CT'],
    ['12 Old Lane Rd, Denver', 'Denver'],
  ])('reduces %j to %j', (query, expectedLocality) => {
    expect(extractLocalityQuery(query)).toBe(expectedLocality);
  });

  test.each([
    'Denver, CO 80216',
    '4600 Humboldt',
    '4600 Humboldt St',
    '4600 Humboldt St, De',
    '12345 Ventura Blvd',
    '100 Martin Luther King Dr',
    '123 Main St Apt 12345',
  ])('returns null for %j', (query) => {
    expect(extractLocalityQuery(query)).toBeNull();
  });

  test('finds the town after any house number, street and unit', () => {
    const addressArbitrary = fc.record({
      houseNumber: fc.constantFrom('7', '221B', '12345', '37-01', '123 1/2', 'N64W23760'),
      street: fc.constantFrom('Main St', 'N. Elm Street', '5th Ave NW', 'County Road 12'),
      unit: fc.constantFrom('', 'Apt 4B', 'Apt. #4', '# 12', 'Suite 200', 'Unit C', '2nd Floor'),
      town: fc.constantFrom('Denver CO', 'St Louis', 'North Las Vegas Nevada', 'Hartford CT'),
      country: fc.constantFrom('', 'USA', 'United States'),
      separator: fc.constantFrom(' ', ',', ', ', ' ,  ', '\n'),
    });

    fc.assert(
      fc.property(addressArbitrary, ({ houseNumber, street, unit, town, country, separator }) => {
        const query = [`${houseNumber} ${street}`, unit, town, country].join(separator);

        expect(extractLocalityQuery(query)).toBe(town);
      }),
    );
  });

  test('never returns a street address, which would wait for Census', () => {
    const wordArbitrary = fc.constantFrom('12', '80216', 'Main', 'St', ',', 'Denver', 'CO', 'Apt');

    fc.assert(
      fc.property(fc.array(wordArbitrary), (words) => {
        const locality = extractLocalityQuery(`4600 ${words.join(' ')}`);

        expect(isStreetAddressQuery(locality ?? '')).toBe(false);
      }),
    );
  });
});

describe('normalizeStreetAddress', () => {
  test.each([
    '  4600  Humboldt St.,Denver ,CO ',
    '4600 Humboldt St\nDenver, CO',
    '4600 Humboldt St, Apt. 4B, Denver, CO',
    '4600 Humboldt St #4 Denver, CO',
    '4600 Humboldt St, Denver, CO, United States',
  ])('normalizes %j', (query) => {
    expect(normalizeStreetAddress(query)).toBe('4600 Humboldt St, Denver, CO');
  });
});

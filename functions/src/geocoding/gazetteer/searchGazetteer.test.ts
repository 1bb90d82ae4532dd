import { getGazetteer } from '../../../test/getGazetteer';
import { MAX_SUGGESTION_COUNT, searchGazetteer } from './searchGazetteer';

const searchPlaces = (query) => searchGazetteer(getGazetteer(), query);
const searchLabels = (query) => searchPlaces(query).map(({ label }) => label);

describe('towns', () => {
  test('returns a town at its center', () => {
    expect(searchPlaces('Pittsburgh, PA')).toEqual([
      {
        id: 'city:Pittsburgh, PA',
        kind: 'city',
        label: 'Pittsburgh, PA',
        lat: 40.4406,
        lon: -79.9959,
      },
    ]);
  });

  test.each([
    ['  PITTSBURGH   pa ', 'Pittsburgh, PA'],
    ['pittsburgh,pa.', 'Pittsburgh, PA'],
    ['Pittsburgh Pennsylvania', 'Pittsburgh, PA'],
    ['Pittsburgh, PA, U.S.A.', 'Pittsburgh, PA'],
    ['Denver, Colorado, United States', 'Denver, CO'],
    ['Portland Maine', 'Portland, ME'],
    ['Springfield, Mass.', 'Springfield, MA'],
    ['Charleston W. Va.', 'Charleston, WV'],
    ['Jamestown N Dakota', 'Jamestown, ND'],
    ['Las Vegas, N.M.', 'Las Vegas, NM'],
    ['Kansas City Kansas', 'Kansas City, KS'],
    ['Washington, D.C.', 'Washington, DC'],
    ['Washington PA', 'Washington, PA'],
    ['St Louis', 'St. Louis, MO'],
    ['saint louis', 'St. Louis, MO'],
    ['stlouis', 'St. Louis, MO'],
    ['Ft. Worth', 'Fort Worth, TX'],
    ['Mt Vernon NY', 'Mount Vernon, NY'],
    ['W Palm Beach', 'West Palm Beach, FL'],
    ['Winston Salem', 'Winston-Salem, NC'],
    ['O’Fallon', "O'Fallon, MO"],
    ['coeur d alene', "Coeur d'Alene, ID"],
    ['Mc Allen', 'McAllen, TX'],
    ['Mayaguez', 'Mayagüez, PR'],
    ['San José', 'San Jose, CA'],
    ['Dededo, Guam', 'Dededo, GU'],
    ['Woodlands TX', 'The Woodlands, TX'],
    ['near Denver', 'Denver, CO'],
    ['downtown Denver', 'Denver, CO'],
    ['Squirrel Hill, Pittsburgh, PA', 'Pittsburgh, PA'],
  ])('reads %j as %s', (query, expectedLabel) => {
    expect(searchLabels(query)[0]).toBe(expectedLabel);
  });

  test.each([
    ['NYC', 'New York, NY'],
    ['new york city', 'New York, NY'],
    ['LA CA', 'Los Angeles, CA'],
    ['L.A.', 'Los Angeles, CA'],
    ['D.C.', 'Washington, DC'],
    ['Philly', 'Philadelphia, PA'],
    ['Utqiaġvik', 'Barrow, AK'],
    ['Bay Area', 'San Francisco, CA'],
    ['Minneapolis St Paul', 'Minneapolis, MN'],
    ['Vegas', 'Las Vegas, NV'],
    ['The Bronx', 'Bronx, NY'],
    ['29 Palms', 'Twentynine Palms, CA'],
  ])('resolves the alias %j to %s', (query, expectedLabel) => {
    expect(searchLabels(query)[0]).toBe(expectedLabel);
  });

  test.each([
    ['Pit', 'Pittsburgh, PA'],
    ['Pitts', 'Pittsburgh, PA'],
    ['Pitts GA', 'Pitts, GA'],
    ['Portland', 'Portland, OR'],
    ['Springfield', 'Springfield, MO'],
    ['Jackson', 'Jackson, MS'],
    ['Hunt, TX', 'Hunt, TX'],
    ['new york', 'New York, NY'],
    ['Washington', 'Washington, DC'],
    ['Manhattan', 'Manhattan, NY'],
    ['Sain', 'St. Louis, MO'],
    ['Port St', 'Port St. Lucie, FL'],
    ['College St', 'College Station, TX'],
    ['Denver C', 'Denver, CO'],
    ['India', 'Indianapolis, IN'],
    ['Frances', 'Francestown, NH'],
    ['Russia', 'Russia, OH'],
    ['South B', 'South Bend, IN'],
  ])('ranks the best match of %j first: %s', (query, expectedLabel) => {
    expect(searchLabels(query)[0]).toBe(expectedLabel);
  });

  test.each([
    ['Texas', 'Houston, TX'],
    ['Colorado', 'Denver, CO'],
    ['Wyoming', 'Cheyenne, WY'],
    ['Washington State', 'Seattle, WA'],
    ['Puerto Rico', 'San Juan, PR'],
    ['Massach', 'Boston, MA'],
  ])('offers the largest city of the state %j: %s', (query, expectedLabel) => {
    expect(searchLabels(query)[0]).toBe(expectedLabel);
  });

  test.each([
    ['Pittsburg PA', 'Pittsburgh, PA'],
    ['Cincinatti', 'Cincinnati, OH'],
    ['Tuscon', 'Tucson, AZ'],
    ['Chicgo', 'Chicago, IL'],
    ['Philidelphia', 'Philadelphia, PA'],
    ['Cleaveland', 'Cleveland, OH'],
    ['Huston', 'Houston, TX'],
    ['Rino NV', 'Reno, NV'],
    ['Protland, Maine', 'Portland, ME'],
    ['Denver Colorodo', 'Denver, CO'],
    ['Californa', 'Los Angeles, CA'],
  ])('corrects %j to %s', (query, expectedLabel) => {
    expect(searchLabels(query)[0]).toBe(expectedLabel);
  });

  test('does not read a state code as the start of another state', () => {
    expect(searchLabels('Jackson MI')).toEqual(['Jackson, MI']);
  });

  test('prefers a town to a neighborhood of the same name and state', () => {
    expect(searchPlaces('Bridgeport, IL')[0].lat).toBeCloseTo(38.7, 1);
  });

  test('limits the number of suggestions', () => {
    expect(searchPlaces('San')).toHaveLength(MAX_SUGGESTION_COUNT);
  });
});

describe('ZIP codes', () => {
  test.each([
    '80216',
    ' 80216 ',
    '80216-1234',
    '80216 1234',
    '802161234',
    '80216-12',
    'zip code 80216',
    'CO 80216',
    '80216 Denver',
    'Denver, CO 80216',
    'denver co80216',
    'denver co 80216 usa',
    'RiNo 80216',
  ])('reads %j as 80216', (query) => {
    expect(searchLabels(query)).toEqual(['Denver, CO 80216']);
  });

  test.each([
    ['02134', 'Allston, MA 02134'],
    ['2134', 'Allston, MA 02134'],
    ['Boston MA 2134', 'Allston, MA 02134'],
    ['Portland 4101', 'Portland, ME 04101'],
    ['84048', 'Lehi, UT 84048'],
    ['00901', 'San Juan, PR 00901'],
    ['Birmingham 35203', 'Birmingham, AL 35203'],
    ['29 Palms CA 92277', 'Twentynine Palms, CA 92277'],
  ])('reads %j as %s', (query, expectedLabel) => {
    expect(searchLabels(query)[0]).toBe(expectedLabel);
  });

  test.each(['802', 'Denver CO 8'])('completes %j, skipping the PO boxes of 80201', (query) => {
    expect(searchLabels(query).slice(0, 2)).toEqual(['Denver, CO 80202', 'Denver, CO 80203']);
  });

  test('offers both the ZIP code and the town when their states differ', () => {
    expect(searchLabels('Denver CO 90210')).toEqual(['Beverly Hills, CA 90210', 'Denver, CO']);
  });

  test.each([
    ['80216', 39.7877, -104.9611],
    ['15213', 40.4356, -79.9641],
    ['10001', 40.7507, -73.9973],
    ['00901', 18.4666, -66.108],
    ['96813', 21.3165, -157.8451],
    ['99501', 61.22, -149.8578],
    ['99701', 64.8378, -147.7164],
    ['23233', 37.6438, -77.6294],
    ['80201', 39.7392, -104.9847],
    ['44181', 41.4995, -81.6954],
  ])('locates %s at %d, %d', (zip, lat, lon) => {
    expect(searchPlaces(zip)).toMatchObject([{ id: `zip:${zip}`, kind: 'zip', lat, lon }]);
  });
});

describe('no results', () => {
  test.each([
    'Paris, France',
    'Toronto, ON',
    'Toronto, Ontario',
    'Pickering, ON',
    'Vancouver BC',
    'London UK',
    'London, England',
    'Salem, India',
    'Tokyo',
    'Mexico City',
    'Germany',
    'France',
    'M5V 3L9',
    'SW1A 1AA',
    '75001 Paris, France',
    'Sydney NSW 2000',
    'Москва',
  ])('returns nothing for the foreign place %j', (query) => {
    expect(searchPlaces(query)).toEqual([]);
  });

  test.each(['', 'LA', ' NY ', '80'])('returns nothing for %j, under 3 characters', (query) => {
    expect(searchPlaces(query)).toEqual([]);
  });

  test.each(['00000', '123456', '...', '🙂🙂', 'asdfgh', 'USA', 'constructor'])(
    'returns nothing for %j, which is no place',
    (query) => {
      expect(searchPlaces(query)).toEqual([]);
    },
  );
});

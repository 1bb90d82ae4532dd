import { MAX_QUERY_LENGTH, placeSchema } from '@waft/core';
import fc from 'fast-check';
import { getGazetteer } from '../../../test/getGazetteer';
import { parsePlaceQuery } from './parsePlaceQuery';
import { searchGazetteer } from './searchGazetteer';
import { STATE_NAMES_BY_CODE } from './stateNames';

fc.configureGlobal({ seed: 80216, numRuns: 300 });

const { towns, zipCodes } = getGazetteer();
const searchPlaces = (query) => searchGazetteer(getGazetteer(), query);
const pickElement = (items) => fc.nat(items.length - 1).map((index) => items[index]);

const styleArbitrary = fc.record({
  separator: fc.constantFrom(' ', '  ', ',', ', ', ' , ', '. ', '\t', '\u00a0'),
  country: fc.constantFrom('', 'US', 'USA', 'U.S.A.', 'United States of America'),
  isUpperCase: fc.boolean(),
});

function formatQuery(parts, { separator, country, isUpperCase }) {
  const query = [...parts, country].join(separator);
  return isUpperCase ? query.toUpperCase() : query.toLowerCase();
}

test('letter case, separators and a trailing country do not change the parsed query', () => {
  fc.assert(
    fc.property(pickElement(zipCodes), styleArbitrary, ({ townName, stateCode, key }, style) => {
      const query = formatQuery([townName, stateCode, key], style);

      expect(parsePlaceQuery(query)).toEqual(parsePlaceQuery(`${townName}, ${stateCode} ${key}`));
    }),
  );
});

test('a town comes first for its name and the name of its state', () => {
  fc.assert(
    fc.property(pickElement(towns), styleArbitrary, ({ name, stateCode }, style) => {
      const query = formatQuery([name, STATE_NAMES_BY_CODE[stateCode][0]], style);

      expect(searchPlaces(query)[0].label).toBe(`${name}, ${stateCode}`);
    }),
  );
});

test('"town state ZIP+4" gives the same result as the ZIP code', () => {
  fc.assert(
    fc.property(pickElement(zipCodes), styleArbitrary, ({ townName, stateCode, key }, style) => {
      const query = formatQuery([townName, stateCode, `${key}-1234`], style);

      expect(searchPlaces(query)).toEqual(searchPlaces(key));
    }),
  );
});

test('a large city is suggested after any one letter of its name is replaced', () => {
  const cities = towns.filter(({ name, prominence }) => prominence > 100_000 && /^\w+$/.test(name));
  const letterArbitrary = fc.constantFrom(...'abcdefghijklmnopqrstuvwxyz');

  fc.assert(
    fc.property(pickElement(cities), fc.nat(), letterArbitrary, (city, offset, letter) => {
      const misspelledName = [...city.name].with(offset % city.name.length, letter).join('');

      const places = searchPlaces(`${misspelledName}, ${city.stateCode}`);

      expect(places.map(({ label }) => label)).toContain(`${city.name}, ${city.stateCode}`);
    }),
  );
});

test('any text gives valid places', () => {
  const queryArbitrary = fc.oneof(
    fc.string({ maxLength: MAX_QUERY_LENGTH }),
    fc.string({ unit: 'binary', maxLength: MAX_QUERY_LENGTH }),
    fc.stringMatching(/^[a-z0-9 ]{3,6}$/),
  );

  fc.assert(
    fc.property(queryArbitrary, (query) => {
      expect(placeSchema.array().safeParse(searchPlaces(query)).error).toBeUndefined();
    }),
  );
});

import { ECHO_FIELDS } from '../../../../dev/functions/src/epa/createFakeEpa';
import { parseWhere } from '../../../../dev/functions/src/epa/parseWhere';
import { buildEchoRow } from '../../../test/sources/sourceFactories';
import { classifyFacility } from './classifyFacility';
import { PRIMARY_ECHO_QUERY } from './echoQueries';

const matchesWhere = parseWhere(PRIMARY_ECHO_QUERY.where, ECHO_FIELDS);

function isRequested({ name, naicsCodes, sicCodes }) {
  return matchesWhere(
    buildEchoRow({
      FAC_NAME: name,
      FAC_NAICS_CODES: naicsCodes.join(' '),
      FAC_SIC_CODES: sicCodes.join(' '),
    }),
  );
}

const NAMED_CASES = [
  ['OAK MOBILE HOME PARK WWTP', 'wastewater'],
  ['OAK WWTF', 'wastewater'],
  ['OAK RUN WPCP', 'wastewater'],
  ['OAK BORO STP', 'wastewater'],
  ['OAK WASTEWATER TREATMENT PLANT', 'wastewater'],
  ['OAK SEWAGE TREATMENT PLANT', 'wastewater'],
  ['OAK WATER RECLAMATION FACILITY', 'wastewater'],
  ['OAK LANDFILL', 'landfill'],
  ['OAK VALLEY LDFL', 'landfill'],
];

describe.each([
  ['rendering', '311613', '2077'],
  ['paper_mill', '322120', '2621'],
  ['refinery', '32411', '2911'],
  ['asphalt', '324122', '2952'],
  ['brewery_distillery', '312140', '2085'],
  ['food_processing', '311920', '2095'],
  ['farm_animal', '112210', '0213'],
  ['wastewater', '22132', '4952'],
  ['other', '331110', '4953'],
])('%s', (category, naicsCode, sicCode) => {
  test(`matches NAICS ${naicsCode}`, () => {
    expect(classifyFacility({ name: 'PLANT', naicsCodes: [naicsCode], sicCodes: [] })).toBe(
      category,
    );
  });

  test(`matches SIC ${sicCode}`, () => {
    expect(classifyFacility({ name: 'PLANT', naicsCodes: [], sicCodes: [sicCode] })).toBe(category);
  });
});

test.each(NAMED_CASES)('classifies %s by its name as %s', (name, category) => {
  expect(classifyFacility({ name, naicsCodes: [], sicCodes: ['6515'] })).toBe(category);
});

test.each([
  ['NAICS 562212', 'OAK DISPOSAL', ['562212'], [], 'landfill'],
  ['a named landfill that also treats sewage', 'OAK LANDFILL', [], ['4952', '4953'], 'landfill'],
  ['NAICS before SIC', 'PLANT', ['311920'], ['2085'], 'food_processing'],
  ['a plant with a construction code', 'PLANT', [], ['1629', '2911'], 'refinery'],
  ['a code among others', 'PLANT', ['221122', '22132', '23799'], ['4931'], 'wastewater'],
])('classifies %s', (_case, name, naicsCodes, sicCodes, category) => {
  expect(classifyFacility({ name, naicsCodes, sicCodes })).toBe(category);
});

test.each([
  ['a construction permit', 'OAK WWTP EXPANSION', ['237110'], ['1623']],
  ['a construction permit with a filler code', 'OAK WWTP EXPANSION', ['999999'], ['1623']],
  ['a road project', 'PROJECT NO STP 2020 059', [], []],
  ['a lift station', 'OAK LIFT STATION 4', [], ['4952']],
  ['a storm sewer', 'CITY OF OAK MS4', ['221320'], []],
  ['a residence', 'LOT 4 RESIDENCE', [], ['4952']],
  ['a residence with animals', 'LOT 4 RESIDENCE', [], ['0272']],
  ['a single-residence plant', 'LOT 4 SRSTP', [], ['4952']],
  ['a single-residence plant in two words', 'LOT 4 SR STP', [], []],
  ['a small-flow plant', 'LOT 4 SFTF', [], ['4952']],
  ['a private household', 'LOT 4 WWTP', [], ['8811']],
  ['311 inside another code', 'PLANT', ['493110'], []],
  ['soft drinks and ice', 'PLANT', [], ['2086', '2097']],
  ['a row without codes', 'PLANT', [], []],
])('drops %s', (_case, name, naicsCodes, sicCodes) => {
  expect(classifyFacility({ name, naicsCodes, sicCodes })).toBeNull();
});

describe('the where clause', () => {
  const listCodes = (digitCount) =>
    Array.from({ length: 10 ** digitCount }, (_, code) => String(code).padStart(digitCount, '0'));

  test.each(NAMED_CASES)('requests %s', (name) => {
    expect(isRequested({ name, naicsCodes: [], sicCodes: [] })).toBe(true);
  });

  test.each([
    ['naicsCodes', [...listCodes(5), '311613', '321114', '324199', '562212'], '999999'],
    ['sicCodes', listCodes(4), '9999'],
  ])(
    'requests every accepted value of %s, first or later in the list',
    (field, allCodes, fillerCode) => {
      const buildIndustry = (codes) => ({
        name: 'PLANT',
        naicsCodes: [],
        sicCodes: [],
        [field]: codes,
      });
      const acceptedCodes = allCodes.filter((code) => classifyFacility(buildIndustry([code])));

      const missedCodeLists = acceptedCodes
        .flatMap((code) => [[code], [fillerCode, code]])
        .filter((codes) => !isRequested(buildIndustry(codes)));

      expect(acceptedCodes).not.toEqual([]);
      expect(missedCodeLists).toEqual([]);
    },
  );
});

import { readRecordedJson } from '../../../test/sources/recordings';
import { parseCensusResponse } from './parseCensusResponse';

const readRecording = (fileName) => readRecordedJson(`weather-geocoding/data/census/${fileName}`);

test.each([
  [
    'match_oneline.json',
    '4600 Silver Hill Rd, Washington, DC 20233',
    38.84598652130676,
    -76.92743610939091,
  ],
  [
    'match_geographies.json',
    '61 Pierce St NE, Washington, DC 20002',
    38.90463075528,
    -77.007137273111,
  ],
  [
    'match_structured_2017.json',
    '1600 Pennsylvania Ave NW, Washington, DC 20502',
    38.898754,
    -77.03535,
  ],
])('parses %s as %s', (fileName, label, lat, lon) => {
  expect(parseCensusResponse(readRecording(fileName))).toMatchObject([
    { kind: 'address', label, lat, lon },
  ]);
});

test('merges the two matches of multi_match_2017.json, which are 140 m apart', () => {
  expect(parseCensusResponse(readRecording('multi_match_2017.json'))).toMatchObject([
    {
      label: '1600 Pennsylvania Ave NW, Washington, DC 20037',
      localityLabel: 'Washington, DC 20037',
    },
  ]);
});

test('parses no_match.json as no places', () => {
  expect(parseCensusResponse(readRecording('no_match.json'))).toEqual([]);
});

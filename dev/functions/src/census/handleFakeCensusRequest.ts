import { z } from 'zod';
import type { FakeHost } from '../createFakeFetch';
import { DENVER, HOUSTON, PITTSBURGH } from '../sampleCities';

const ENDPOINT_PATH = '/geocoder/locations/onelineaddress';
const BLOCK_SIZE = 100;
const ABBREVIATION_BY_STREET_TYPE = new Map([
  ['AVENUE', 'AVE'],
  ['BOULEVARD', 'BLVD'],
  ['STREET', 'ST'],
]);

/** The coordinates are approximate. */
// prettier-ignore
const SAMPLE_ADDRESSES = [
  { number: 4600, name: 'HUMBOLDT', type: 'ST', city: DENVER, zip: '80216', lat: 39.7803, lon: -104.9686 },
  { number: 3500, name: 'BRIGHTON', type: 'BLVD', city: DENVER, zip: '80216', lat: 39.7706, lon: -104.9786 },
  { number: 1701, name: 'WYNKOOP', type: 'ST', city: DENVER, zip: '80202', lat: 39.753, lon: -104.9997 },
  { number: 414, name: 'GRANT', type: 'ST', city: PITTSBURGH, zip: '15219', lat: 40.4382, lon: -79.9972 },
  { number: 4400, name: 'FORBES', type: 'AVE', city: PITTSBURGH, zip: '15213', lat: 40.4437, lon: -79.9508 },
  { number: 901, name: 'BAGBY', type: 'ST', city: HOUSTON, zip: '77002', lat: 29.7603, lon: -95.3699 },
  { number: 9700, name: 'MANCHESTER', type: 'ST', city: HOUSTON, zip: '77012', lat: 29.7196, lon: -95.2557 },
];

type SampleAddress = (typeof SAMPLE_ADDRESSES)[number];

const querySchema = z.strictObject({
  address: z.string().min(1).max(100),
  benchmark: z.literal('Public_AR_Current'),
  format: z.literal('json'),
});

/** Like Census, requires the number and the street, and then the ZIP code or the city. */
function isMatch({ number, name, type, city, zip }: SampleAddress, address: string): boolean {
  const words = address
    .toUpperCase()
    .split(/\W+/)
    .map((word) => ABBREVIATION_BY_STREET_TYPE.get(word) ?? word);
  const hasStreet = words.join(' ').startsWith(`${number} ${name} ${type} `);
  return hasStreet && (words.includes(zip) || words.includes(city.name));
}

function toAddressMatch({ number, name, type, city, zip, lat, lon }: SampleAddress) {
  const blockStart = number - (number % BLOCK_SIZE);
  return {
    matchedAddress: `${number} ${name} ${type}, ${city.name}, ${city.stateCode}, ${zip}`,
    coordinates: { x: lon, y: lat },
    tigerLine: { side: 'L', tigerLineId: `${zip}${number}` },
    addressComponents: {
      fromAddress: String(blockStart),
      toAddress: String(blockStart + BLOCK_SIZE - 1),
      preQualifier: '',
      preDirection: '',
      preType: '',
      streetName: name,
      suffixType: type,
      suffixDirection: '',
      suffixQualifier: '',
      city: city.name,
      state: city.stateCode,
      zip,
    },
  };
}

export const handleFakeCensusRequest: FakeHost = (request) => {
  const { pathname, searchParams } = new URL(request.url);
  if (pathname !== ENDPOINT_PATH) return new Response('Not Found', { status: 404 });

  const query = querySchema.safeParse(Object.fromEntries(searchParams));
  if (!query.success) {
    return Response.json({ errors: [z.prettifyError(query.error)] }, { status: 400 });
  }

  const { address, benchmark } = query.data;
  const matches = SAMPLE_ADDRESSES.filter((sample) => isMatch(sample, address));
  return Response.json({
    result: {
      input: { address: { address }, benchmark: { benchmarkName: benchmark } },
      addressMatches: matches.map(toAddressMatch),
    },
  });
};

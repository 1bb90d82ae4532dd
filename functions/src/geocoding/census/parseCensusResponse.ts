import {
  getDistanceMiles,
  latitudeSchema,
  longitudeSchema,
  METERS_PER_MILE,
  type Place,
} from '@waft/core';
import { z } from 'zod';
import { parseRows } from '../../sources/parseRows';
import { toTitleCase } from '../../text/toTitleCase';
import { formatZipLabel } from '../placeLabels';

const DUPLICATE_DISTANCE_MILES = 200 / METERS_PER_MILE;

const responseSchema = z.object({ result: z.object({ addressMatches: z.array(z.unknown()) }) });
const matchSchema = z.object({
  matchedAddress: z.string().min(1),
  coordinates: z.object({ x: longitudeSchema, y: latitudeSchema }),
  addressComponents: z.object({ city: z.string(), state: z.string(), zip: z.string() }),
});

function toAddressPlace(match: z.infer<typeof matchSchema>): Place {
  const { city, state, zip } = match.addressComponents;
  // `addressComponents` has the block's number range but not the house number.
  const street = match.matchedAddress.replace(/,.*/, '');
  const localityLabel = formatZipLabel(toTitleCase(city), state, zip);
  const label = `${toTitleCase(street)}, ${localityLabel}`;
  const { x: lon, y: lat } = match.coordinates;
  return { id: `address:${label}`, kind: 'address', label, localityLabel, lat, lon };
}

function isDuplicate(first: Place, second: Place): boolean {
  return first.id === second.id || getDistanceMiles(first, second) <= DUPLICATE_DISTANCE_MILES;
}

/** Returns the distinct matches of a Census geocoder response, in its order. */
export function parseCensusResponse(body: unknown): Place[] {
  const { addressMatches } = responseSchema.parse(body).result;
  const places = parseRows(addressMatches, matchSchema).map(toAddressPlace);
  return places.filter(
    (place, index) => !places.slice(0, index).some((earlier) => isDuplicate(earlier, place)),
  );
}

import {
  extractLocalityQuery,
  isStreetAddressQuery,
  type RequestOf,
  type ResponseOf,
} from '@waft/core';
import { catchSourceError, SourceError } from '../sources/client/SourceError';
import { searchAddresses } from './census/searchAddresses';
import { isZipWithItsTown } from './gazetteer/isZipWithItsTown';
import { searchGazetteer } from './gazetteer/searchGazetteer';
import type { GeocodingContext } from './GeocodingContext';

/** A street address that Census does not match, or cannot answer, gives its ZIP code or town. */
export async function geocode(
  { getGazetteer, sourceClient }: GeocodingContext,
  { query }: RequestOf<'geocode'>,
): Promise<ResponseOf<'geocode'>> {
  const gazetteer = getGazetteer();
  if (!isStreetAddressQuery(query) || isZipWithItsTown(gazetteer, query)) {
    return { places: searchGazetteer(gazetteer, query), addressSearchUnavailable: false };
  }

  const result = await catchSourceError(searchAddresses(sourceClient, query));
  const addressSearchUnavailable = result instanceof SourceError;
  if (!addressSearchUnavailable && result.length > 0) {
    return { places: result, addressSearchUnavailable };
  }

  const localityQuery = extractLocalityQuery(query);
  const places = localityQuery === null ? [] : searchGazetteer(gazetteer, localityQuery);
  return { places, addressSearchUnavailable };
}

import {
  extractLocalityQuery,
  isStreetAddressQuery,
  type RequestOf,
  type ResponseOf,
} from '@waft/core';
import { catchSourceError, SourceError } from '../sources/client/SourceError';
import { searchAddresses } from './census/searchAddresses';
import { searchGazetteer } from './gazetteer/searchGazetteer';
import type { GeocodingContext } from './GeocodingContext';

/** A street address that Census does not match, or cannot answer, gives its ZIP code or town. */
export async function geocode(
  { getGazetteer, sourceClient }: GeocodingContext,
  { query }: RequestOf<'geocode'>,
): Promise<ResponseOf<'geocode'>> {
  const addresses = isStreetAddressQuery(query)
    ? await catchSourceError(searchAddresses(sourceClient, query))
    : [];
  const addressSearchUnavailable = addresses instanceof SourceError;
  if (!addressSearchUnavailable && addresses.length > 0) {
    return { places: addresses, addressSearchUnavailable };
  }
  const places = searchGazetteer(getGazetteer(), extractLocalityQuery(query) ?? query);
  return { places, addressSearchUnavailable };
}

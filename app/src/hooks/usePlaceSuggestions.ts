import { keepPreviousData, useQuery } from '@tanstack/react-query';
import {
  extractLocalityQuery,
  isStreetAddressQuery,
  MIN_QUERY_LENGTH,
  type Place,
} from '@waft/core';
import { useDebounce } from 'use-debounce';
import { buildQuery } from '@/services/queries';
import { useIsOnline } from './useIsOnline';
import { useRuntime } from './useRuntime';

const DEBOUNCE_MS = 150;
/** A street address costs a Census request, so it waits for a longer pause in typing. */
const ADDRESS_DEBOUNCE_MS = 500;

export interface PlaceSuggestions {
  status: 'idle' | 'offline' | 'loading' | 'failed' | 'ready';
  /** While `status` is `loading`, these can be the results for earlier text. */
  places: Place[];
  isAddressSearchUnavailable: boolean;
  retry: () => void;
}

function useGeocodeQuery(text: string, debounceMs: number) {
  const { api } = useRuntime();
  const [query] = useDebounce(text, debounceMs);
  const result = useQuery({
    ...buildQuery(api, 'geocode', query.length >= MIN_QUERY_LENGTH ? { query } : null),
    placeholderData: keepPreviousData,
  });
  return {
    data: query.length >= MIN_QUERY_LENGTH ? result.data : undefined,
    isLoading: query !== text || result.isPending || result.isPlaceholderData,
    isError: result.isError,
    retry: () => void result.refetch(),
  };
}

/** Results are keyed by their text, so a late response never replaces a newer one. */
export function usePlaceSuggestions(input: string): PlaceSuggestions {
  const isOnline = useIsOnline();
  const text = input.trim();
  const fullQuery = useGeocodeQuery(
    text,
    isStreetAddressQuery(text) ? ADDRESS_DEBOUNCE_MS : DEBOUNCE_MS,
  );
  // The town or ZIP of an address is a separate request, which does not wait for Census.
  const localityQuery = useGeocodeQuery(extractLocalityQuery(text) ?? '', DEBOUNCE_MS);

  const empty = { places: [], isAddressSearchUnavailable: false, retry: fullQuery.retry };
  const localityPlaces = localityQuery.data?.places ?? [];
  const places = fullQuery.data?.places ?? [];

  if (!isOnline) return { ...empty, status: 'offline' };
  if (text.length < MIN_QUERY_LENGTH) return { ...empty, status: 'idle' };
  if (fullQuery.isLoading)
    return {
      ...empty,
      status: 'loading',
      places: localityPlaces.length > 0 ? localityPlaces : places,
    };
  if (fullQuery.isError) return { ...empty, status: 'failed', places: localityPlaces };
  return {
    ...empty,
    status: 'ready',
    places,
    isAddressSearchUnavailable: fullQuery.data?.addressSearchUnavailable ?? false,
  };
}

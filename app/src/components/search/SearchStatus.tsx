import { COVERAGE_MESSAGE, MIN_QUERY_LENGTH } from '@waft/core';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { TextButton } from '@/components/ui/TextButton';
import type { PlaceSuggestions } from '@/hooks/usePlaceSuggestions';

interface SearchStatusProps {
  suggestions: PlaceSuggestions;
  hasRecentSearches: boolean;
}

/** Says why suggestions are missing or incomplete. */
export function SearchStatus({ suggestions, hasRecentSearches }: SearchStatusProps) {
  const { status, places, isAddressSearchUnavailable, retry } = suggestions;

  if (status === 'loading')
    return <SkeletonRows label="Searching" rowCount={places.length > 0 ? 1 : 4} />;
  if (status === 'offline') {
    const nextStep = hasRecentSearches
      ? 'Recent searches still work.'
      : 'You can still move the map by hand.';
    return (
      <Notice
        tone="warning"
        icon="cloud-offline-outline"
        message={`You’re offline, so there are no suggestions. ${nextStep}`}
      />
    );
  }
  if (status === 'failed' || isAddressSearchUnavailable) {
    const message =
      status === 'failed'
        ? 'Search isn’t responding. Check your connection.'
        : 'Street address search is unavailable right now. Cities and ZIP codes still work.';
    return (
      <Notice tone="warning" message={message}>
        <TextButton label="Try again" icon="refresh" color="warning" onPress={retry} />
      </Notice>
    );
  }
  if (status === 'ready' && places.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title="No match. Try a city or ZIP."
        message={COVERAGE_MESSAGE}
      />
    );
  }
  if (status === 'idle' && !hasRecentSearches) {
    return (
      <EmptyState
        icon="map-outline"
        title="Look up any place in the US"
        message={`Type at least ${MIN_QUERY_LENGTH} characters of a city, street address or ZIP code.`}
      />
    );
  }
  return null;
}

import { useQuery } from '@tanstack/react-query';
import type { Coordinates } from '@waft/core';
import type { LocationRemedy } from '@/content/locationProblems';
import { useRootNavigation } from '@/navigation/routes';
import { locateDevice, type LocationResult } from '@/services/location.service';
import { buildLocalityQuery } from '@/services/queries';
import { useLinking } from './useLinking';
import { useLocationPermission } from './useLocationPermission';
import { useRuntime } from './useRuntime';

function getPreciseCoordinates(result: LocationResult | undefined): Coordinates | null {
  return result?.problem === null ? result.coordinates : null;
}

/** The location of a new report: the placed pin, or a fix taken on mount and on each foreground. */
export function useReportLocation(placedCoordinates: Coordinates | null) {
  const navigation = useRootNavigation();
  const { api, dependencies } = useRuntime();
  const { requestPermission } = useLocationPermission();
  const { openSystemSettings } = useLinking();
  const fixQuery = useQuery({
    queryKey: ['reportLocation'],
    queryFn: () => locateDevice(dependencies.location),
    enabled: placedCoordinates === null,
    networkMode: 'always',
  });

  const isLocating = placedCoordinates === null && fixQuery.isFetching;
  const fix = fixQuery.isSuccess && !isLocating ? fixQuery.data : undefined;
  const coordinates = placedCoordinates ?? getPreciseCoordinates(fix);
  const { data: locality } = useQuery(buildLocalityQuery(api, coordinates));

  async function waitForCoordinates(): Promise<Coordinates | null> {
    if (!isLocating) return coordinates;
    const result = await fixQuery.refetch({ cancelRefetch: false });
    return result.isSuccess ? getPreciseCoordinates(result.data) : null;
  }

  function applyRemedy(remedy: LocationRemedy) {
    // After a failed prompt too, the next fix reports the problem that remains.
    const refetchFix = () => void fixQuery.refetch();
    if (remedy === 'open_settings') openSystemSettings();
    else if (remedy === 'request_permission') requestPermission().then(refetchFix, refetchFix);
    else refetchFix();
  }

  function openPinPlacement() {
    navigation.navigate('PlacePin', {
      initialCenter: placedCoordinates ?? fix?.coordinates ?? null,
    });
  }

  return {
    isPlaced: placedCoordinates !== null,
    isLocating,
    problem: coordinates || isLocating ? null : (fix?.problem ?? 'no_fix'),
    placeLabel: locality?.label ?? null,
    isOutsideCoverage: locality?.isInCoverage === false,
    waitForCoordinates,
    applyRemedy,
    openPinPlacement,
  };
}

export type ReportLocation = ReturnType<typeof useReportLocation>;

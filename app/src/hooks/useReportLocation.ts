import { useQuery } from '@tanstack/react-query';
import type { Coordinates } from '@waft/core';
import { Linking } from 'react-native';
import type { LocationRemedy } from '@/content/locationProblems';
import { locateDevice, type LocationResult } from '@/services/location.service';
import { buildLocalityQuery } from '@/services/queries';
import { useLocationPermission } from './useLocationPermission';
import { useRuntime } from './useRuntime';

function getPreciseCoordinates(result: LocationResult | undefined): Coordinates | null {
  return result?.problem === null ? result.coordinates : null;
}

/** The location of a new report: the placed pin, or a fix taken on mount and on each foreground. */
export function useReportLocation(placedCoordinates: Coordinates | null) {
  const { api, dependencies } = useRuntime();
  const { requestPermission } = useLocationPermission();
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

  async function applyRemedy(remedy: LocationRemedy) {
    if (remedy === 'open_settings') return Linking.openSettings();
    if (remedy === 'request_permission') await requestPermission();
    await fixQuery.refetch();
  }

  return {
    isPlaced: placedCoordinates !== null,
    isLocating,
    problem: coordinates || isLocating ? null : (fix?.problem ?? 'no_fix'),
    placeLabel: locality?.label ?? null,
    isOutsideCoverage: locality?.isInCoverage === false,
    waitForCoordinates,
    applyRemedy,
  };
}

export type ReportLocation = ReturnType<typeof useReportLocation>;

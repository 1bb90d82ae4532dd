import { useMutation } from '@tanstack/react-query';
import type { Coordinates } from '@waft/core';
import { useEffect } from 'react';
import { LOCATION_PROBLEM_CONTENT, LOCATION_REMEDY_LABELS } from '@/content/locationProblems';
import { locateDevice, type LocationProblem } from '@/services/location.service';
import { createUnlabeledCenter } from '@/stores/map.store';
import { isInArea } from '@/utils/mapItem';
import { useAreaData } from './useAreaData';
import { useLinking } from './useLinking';
import { useLocationPermission } from './useLocationPermission';
import { useRuntime } from './useRuntime';

/** Centers the map on the device: on request, and unasked when the map has no area yet. */
export function useMyLocation() {
  const { stores, dependencies } = useRuntime();
  const { area, isShowingCache } = useAreaData();
  const { openSystemSettings } = useLinking();
  const { isGranted, requestPermission } = useLocationPermission();

  const { mutate: showMyLocation, isPending: isLocating } = useMutation({
    mutationFn: async () => {
      const targetBeforeFix = stores.map.getState().cameraTarget;
      if (!isGranted) await requestPermission();
      const { problem, coordinates } = await locateDevice(dependencies.location);
      if (!coordinates) return showProblem(problem);
      // A search made while waiting for the fix takes precedence.
      if (stores.map.getState().cameraTarget === targetBeforeFix) showPosition(coordinates);
    },
    onError: () => showProblem('no_fix'),
  });

  function showPosition(coordinates: Coordinates): void {
    const isInCachedArea = isShowingCache && isInArea(coordinates, area);
    if (isInCachedArea) stores.map.setState({ cameraTarget: { ...coordinates, zoom: 'street' } });
    else stores.map.showArea(createUnlabeledCenter(coordinates));
  }

  function showProblem(problem: LocationProblem): void {
    const { message, remedy } = LOCATION_PROBLEM_CONTENT[problem];
    stores.toast.showToast({
      tone: 'warning',
      message,
      action: {
        label: LOCATION_REMEDY_LABELS[remedy],
        onPress: remedy === 'open_settings' ? openSystemSettings : showMyLocation,
      },
    });
  }

  useEffect(() => {
    if (isGranted && !stores.map.getState().center) showMyLocation();
  }, [isGranted, stores, showMyLocation]);

  return { showMyLocation, isLocating };
}

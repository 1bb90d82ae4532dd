import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { LOCATION_PROBLEM_CONTENT, LOCATION_REMEDY_LABELS } from '@/content/locationProblems';
import { locateDevice, type LocationProblem } from '@/services/location.service';
import { createUnlabeledCenter } from '@/stores/map.store';
import { useLocationPermission } from './useLocationPermission';
import { useRuntime } from './useRuntime';

/** Centers the map on the device: on request, and unasked when the map has no area yet. */
export function useMyLocation() {
  const { stores, dependencies } = useRuntime();
  const { isGranted, requestPermission } = useLocationPermission();

  const { mutate: showMyLocation, isPending: isLocating } = useMutation({
    mutationFn: async () => {
      const centerBeforeFix = stores.map.getState().center;
      if (!isGranted) await requestPermission();
      const { problem, coordinates } = await locateDevice(dependencies.location);
      if (!coordinates) return showProblem(problem);
      // A search made while waiting for the fix takes precedence.
      if (stores.map.getState().center === centerBeforeFix)
        stores.map.showArea(createUnlabeledCenter(coordinates));
    },
    onError: () => showProblem('no_fix'),
  });

  function showProblem(problem: LocationProblem): void {
    const { message, remedy } = LOCATION_PROBLEM_CONTENT[problem];
    stores.toast.showToast({
      tone: 'warning',
      message,
      action: {
        label: LOCATION_REMEDY_LABELS[remedy],
        onPress: remedy === 'open_settings' ? () => void Linking.openSettings() : showMyLocation,
      },
    });
  }

  useEffect(() => {
    if (isGranted && !stores.map.getState().center) showMyLocation();
  }, [isGranted, stores, showMyLocation]);

  return { showMyLocation, isLocating };
}

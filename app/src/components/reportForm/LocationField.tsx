import { COVERAGE_MESSAGE } from '@waft/core';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { PressableRow } from '@/components/ui/PressableRow';
import { TextButton } from '@/components/ui/TextButton';
import type { ReportLocation } from '@/hooks/useReportLocation';

function getTitle({ isLocating, problem, placeLabel, isPlaced }: ReportLocation): string {
  if (isLocating) return 'Finding your location…';
  if (problem) return 'Choose a location';
  if (placeLabel) return isPlaced ? `Pin near ${placeLabel}` : `Near ${placeLabel}`;
  return isPlaced ? 'Where you placed the pin' : 'Your current location';
}

export function LocationField({
  location,
  onClearPin,
}: {
  location: ReportLocation;
  onClearPin: () => void;
}) {
  return (
    <>
      <PressableRow
        leading={<Icon name="location-outline" />}
        title={getTitle(location)}
        titleColor={location.isOutsideCoverage ? 'error' : 'primary'}
        subtitle={
          location.isOutsideCoverage ? COVERAGE_MESSAGE : 'Shared to about 300 m, never exact'
        }
        onPress={location.openPinPlacement}
      />
      {location.isPlaced && (
        <View className="-mt-2 items-start pl-8">
          <TextButton label="Use my location instead" onPress={onClearPin} />
        </View>
      )}
    </>
  );
}

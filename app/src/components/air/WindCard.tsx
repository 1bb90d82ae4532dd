import type { Coordinates, Wind } from '@waft/core';
import { View } from 'react-native';
import { LayerPlaceholder } from '@/components/layout/LayerPlaceholder';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { formatWindDirection, formatWindSpeed } from '@/utils/formatConditions';
import { formatMiles } from '@/utils/formatDistance';
import type { LayerState } from '@/utils/layerState';
import { ReadingCard } from './ReadingCard';
import { WindArrow } from './WindArrow';
import { WindHistorySection } from './WindHistorySection';

function CurrentWind({ wind }: { wind: Wind }) {
  const isCalm = wind.state === 'calm';
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text size="2xl" weight="bold">
            {isCalm ? 'Calm' : formatWindSpeed(wind)}
          </Text>
          <Text weight="medium">
            {isCalm ? 'Smells can linger in still air.' : formatWindDirection(wind)}
          </Text>
        </View>
        <View className="h-14 w-14 items-center justify-center rounded-full bg-inset">
          <WindArrow wind={wind} size={30} />
        </View>
      </View>
      <Text size="sm" color="secondary">
        Station {formatMiles(wind.stationDistanceMiles)} away · {wind.stationName}
      </Text>
    </View>
  );
}

export function WindCard({ layer, center }: { layer: LayerState<Wind>; center: Coordinates }) {
  if (layer.status === 'none_nearby') {
    return (
      <ReadingCard title="Wind now" reading={null}>
        <EmptyState
          icon="compass-outline"
          title="No wind station nearby"
          message="Try a larger town in the region."
        />
      </ReadingCard>
    );
  }
  return (
    <ReadingCard title="Wind now" reading={layer.data}>
      {layer.data ? (
        <CurrentWind wind={layer.data} />
      ) : (
        <LayerPlaceholder title="Wind" layer={layer} />
      )}
      {layer.data && <WindHistorySection center={center} />}
    </ReadingCard>
  );
}

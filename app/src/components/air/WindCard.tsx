import type { Wind } from '@waft/core';
import { View } from 'react-native';
import { LayerPlaceholder } from '@/components/layout/LayerPlaceholder';
import { Text } from '@/components/ui/Text';
import { formatWindDirection, formatWindSpeed } from '@/utils/formatConditions';
import { formatMiles } from '@/utils/formatDistance';
import type { LayerState } from '@/utils/layerState';
import { NoneNearbyState } from './NoneNearbyState';
import { ReadingCard } from './ReadingCard';
import { WindArrow } from './WindArrow';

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

function WindContent({ layer }: { layer: LayerState<Wind> }) {
  if (layer.status === 'none_nearby')
    return <NoneNearbyState icon="compass-outline" title="No wind station nearby" />;
  return layer.data ? (
    <CurrentWind wind={layer.data} />
  ) : (
    <LayerPlaceholder title="Wind" layer={layer} />
  );
}

export function WindCard({ layer }: { layer: LayerState<Wind> }) {
  return (
    <ReadingCard title="Wind" reading={layer.data}>
      <WindContent layer={layer} />
    </ReadingCard>
  );
}

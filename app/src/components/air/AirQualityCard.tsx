import type { AirQuality } from '@waft/core';
import { View } from 'react-native';
import { LayerPlaceholder } from '@/components/layout/LayerPlaceholder';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { formatAirQualityCredit } from '@/utils/formatConditions';
import type { LayerState } from '@/utils/layerState';
import { AqiDot } from './AqiDot';
import { AqiScale } from './AqiScale';
import { NoneNearbyState } from './NoneNearbyState';
import { PollutantList } from './PollutantList';
import { ReadingCard } from './ReadingCard';

function AirQualityContent({ layer }: { layer: LayerState<AirQuality> }) {
  const airQuality = layer.data;
  if (layer.status === 'none_nearby') {
    return <NoneNearbyState icon="speedometer-outline" title="No monitor nearby" />;
  }
  if (!airQuality) return <LayerPlaceholder title="Air quality" layer={layer} />;

  return (
    <>
      <View className="flex-row items-center gap-3">
        <Text size="2xl" weight="bold">
          {airQuality.aqi}
        </Text>
        <View className="shrink flex-row items-center gap-1.5 rounded-card bg-inset px-2.5 py-1.5">
          <AqiDot aqi={airQuality.aqi} />
          <Text size="sm" weight="semibold" className="shrink">
            {airQuality.category}
          </Text>
        </View>
      </View>
      <AqiScale aqi={airQuality.aqi} />
      <PollutantList pollutants={airQuality.pollutants} />
      <Notice message="These readings do not measure odor. Air can smell bad on a good day." />
      <Text size="xs" color="secondary">
        Preliminary data from {formatAirQualityCredit(airQuality)}.
      </Text>
    </>
  );
}

export function AirQualityCard({ layer }: { layer: LayerState<AirQuality> }) {
  return (
    <ReadingCard title="Air quality index" reading={layer.data}>
      <AirQualityContent layer={layer} />
    </ReadingCard>
  );
}

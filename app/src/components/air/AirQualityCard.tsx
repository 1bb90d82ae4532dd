import type { AirQuality, Pollutant } from '@waft/core';
import { View } from 'react-native';
import { LayerPlaceholder } from '@/components/layout/LayerPlaceholder';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { formatAirQualityCredit } from '@/utils/formatConditions';
import { formatMiles } from '@/utils/formatDistance';
import type { LayerState } from '@/utils/layerState';
import { AqiDot } from './AqiDot';
import { AqiScale } from './AqiScale';
import { ReadingCard } from './ReadingCard';

const POLLUTANT_LABELS: Record<string, string> = {
  'PM2.5': 'Fine particles (PM2.5)',
  PM10: 'Coarse particles (PM10)',
  NO2: 'Nitrogen dioxide',
  SO2: 'Sulfur dioxide',
  CO: 'Carbon monoxide',
};

function PollutantRow({ name, value, unit, monitorName, monitorDistanceMiles }: Pollutant) {
  const distance =
    monitorDistanceMiles === null ? null : `${formatMiles(monitorDistanceMiles)} away`;
  const monitor = [monitorName, distance].filter(Boolean).join(' · ');
  return (
    <View accessible className="border-b border-border py-2.5">
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Text>{POLLUTANT_LABELS[name] ?? name}</Text>
        <Text weight="semibold">{unit === 'AQI' ? `AQI ${value}` : `${value} ${unit}`}</Text>
      </View>
      {monitor !== '' && (
        <Text size="xs" color="secondary">
          {monitor}
        </Text>
      )}
    </View>
  );
}

function AirQualityContent({ layer }: { layer: LayerState<AirQuality> }) {
  const airQuality = layer.data;
  if (layer.status === 'none_nearby') {
    return (
      <EmptyState
        icon="speedometer-outline"
        title="No monitor nearby"
        message="Air quality isn’t measured around here. Try a larger town in the region."
      />
    );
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
      <View>
        <AqiScale aqi={airQuality.aqi} />
        {airQuality.pollutants.map((pollutant) => (
          <PollutantRow key={pollutant.name} {...pollutant} />
        ))}
      </View>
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

import type { Pollutant } from '@waft/core';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { formatMiles } from '@/utils/formatDistance';

const POLLUTANT_LABELS: Record<string, string> = {
  'PM2.5': 'Fine particles (PM2.5)',
  PM10: 'Coarse particles (PM10)',
  NO2: 'Nitrogen dioxide',
  SO2: 'Sulfur dioxide',
  CO: 'Carbon monoxide',
};

function formatMonitor({ monitorName, monitorDistanceMiles }: Pollutant): string {
  const distance =
    monitorDistanceMiles === null ? null : `${formatMiles(monitorDistanceMiles)} away`;
  return [monitorName, distance].filter(Boolean).join(' · ');
}

function PollutantRow({ name, value, unit }: Pollutant) {
  return (
    <View
      accessible
      className="flex-row flex-wrap justify-between gap-x-2 border-b border-border py-2.5"
    >
      <Text>{POLLUTANT_LABELS[name] ?? name}</Text>
      <Text weight="semibold">{unit === 'AQI' ? `AQI ${value}` : `${value} ${unit}`}</Text>
    </View>
  );
}

/** Groups the readings under the monitor that took them. */
export function PollutantList({ pollutants }: { pollutants: Pollutant[] }) {
  return [...new Set(pollutants.map(formatMonitor))].map((monitor) => (
    <View key={monitor}>
      {monitor !== '' && (
        <Text size="sm" color="secondary">
          {monitor}
        </Text>
      )}
      {pollutants
        .filter((pollutant) => formatMonitor(pollutant) === monitor)
        .map((pollutant) => (
          <PollutantRow key={pollutant.name} {...pollutant} />
        ))}
    </View>
  ));
}

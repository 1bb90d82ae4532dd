import type { ReactNode } from 'react';
import { AqiDot } from '@/components/air/AqiDot';
import { WindArrow } from '@/components/air/WindArrow';
import { ChipRow } from '@/components/ui/ChipRow';
import { useAreaData } from '@/hooks/useAreaData';
import { useNow } from '@/hooks/useNow';
import { useRootNavigation } from '@/navigation/routes';
import { formatAirQualityLayer, formatWindLayer } from '@/utils/formatConditions';
import type { LayerState } from '@/utils/layerState';
import { LoadingMapChip, MapChip, RetryMapChip } from './MapChip';

interface ConditionChipProps {
  layer: LayerState<unknown>;
  label: string;
  loadingLabel: string;
  leading: ReactNode;
}

function ConditionChip({ layer, label, loadingLabel, leading }: ConditionChipProps) {
  const navigation = useRootNavigation();
  if (layer.status === 'loading') return <LoadingMapChip label={loadingLabel} />;
  if (layer.status === 'unavailable') return <RetryMapChip label={label} onRetry={layer.retry} />;
  return (
    <MapChip
      label={label}
      leading={leading}
      hint="Opens the Air tab"
      onPress={() => navigation.navigate('Tabs', { screen: 'Air' })}
    />
  );
}

export function ConditionChips() {
  const { wind, airQuality } = useAreaData();
  const nowMs = useNow();
  return (
    <ChipRow>
      <ConditionChip
        layer={wind}
        label={formatWindLayer(wind, nowMs)}
        loadingLabel="Loading wind"
        leading={wind.data && <WindArrow wind={wind.data} />}
      />
      <ConditionChip
        layer={airQuality}
        label={formatAirQualityLayer(airQuality, nowMs)}
        loadingLabel="Loading air quality"
        leading={airQuality.data && <AqiDot aqi={airQuality.data.aqi} />}
      />
    </ChipRow>
  );
}

import { ChipRow } from '@/components/ui/ChipRow';
import { LAYER_TITLES } from '@/content/mapLabels';
import { getItemLayer, useAreaData } from '@/hooks/useAreaData';
import { useSettings } from '@/hooks/useSettings';
import { isLayerEnabled } from '@/stores/settings.store';
import { MAP_LAYERS } from '@/utils/mapItem';
import { RetryMapChip } from './MapChip';

export function FailedLayerChips() {
  const areaData = useAreaData();
  const { settings } = useSettings();
  const failedLayers = MAP_LAYERS.filter(
    (layer) => isLayerEnabled(settings, layer) && getItemLayer(areaData, layer).hasFailed,
  );
  if (failedLayers.length === 0) return null;

  return (
    <ChipRow>
      {failedLayers.map((layer) => (
        <RetryMapChip
          key={layer}
          label={`${LAYER_TITLES[layer]} Unavailable`}
          onRetry={getItemLayer(areaData, layer).retry}
        />
      ))}
    </ChipRow>
  );
}

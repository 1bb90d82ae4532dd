import { useIsFocused } from '@react-navigation/native';
import type { Coordinates } from '@waft/core';
import { View } from 'react-native';
import { LayerPlaceholder } from '@/components/layout/LayerPlaceholder';
import { Text } from '@/components/ui/Text';
import { useWindHistory } from '@/hooks/useWindHistory';
import { formatCount, formatPercent } from '@/utils/formatNumber';
import { formatDateTime } from '@/utils/formatTime';
import { buildWindRose, type WindRoseData } from '@/utils/windHistory';
import { ReadingCard } from './ReadingCard';
import { WindRose } from './WindRose';

function FractionFigure({ fraction, label }: { fraction: number; label: string }) {
  return (
    <View accessible>
      <Text size="lg" weight="semibold">
        {formatPercent(fraction)}
      </Text>
      <Text size="sm" color="secondary">
        {label}
      </Text>
    </View>
  );
}

function WindStatistics({ rose }: { rose: WindRoseData }) {
  const { prevailingSector } = rose;
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="gap-2">
          {prevailingSector.fraction > 0 && (
            <FractionFigure
              fraction={prevailingSector.fraction}
              label={`from ${prevailingSector.compassPoint}`}
            />
          )}
          <FractionFigure fraction={rose.calmFraction} label="calm" />
          {rose.variableFraction > 0 && (
            <FractionFigure fraction={rose.variableFraction} label="variable" />
          )}
        </View>
        <WindRose rose={rose} />
      </View>
      <Text size="xs" color="secondary">
        {formatCount(rose.hourCount, 'hourly reading')}, {formatDateTime(rose.startMs)} to{' '}
        {formatDateTime(rose.endMs)}. Data from the National Weather Service.
      </Text>
    </>
  );
}

export function WindHistoryCard({ center }: { center: Coordinates }) {
  // The tab stays mounted, and must not load a week of wind for each area that the map visits.
  const history = useWindHistory(useIsFocused() ? center : null);
  return (
    <ReadingCard title="Where the wind came from">
      {history.data?.length ? (
        <WindStatistics rose={buildWindRose(history.data)} />
      ) : (
        <LayerPlaceholder title="Wind history" layer={history} />
      )}
    </ReadingCard>
  );
}

import { View } from 'react-native';
import { useStore } from 'zustand';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useStores } from '@/hooks/useRuntime';
import { formatPleasantness } from '@/content/smellTypes';
import { TIME_RANGES } from '@/utils/reportFilter';

export function ReportFilterChips() {
  const { map } = useStores();
  const filter = useStore(map, (state) => state.reportFilter);

  return (
    <ChipRow>
      <View role="radiogroup" aria-label="Time range" className="flex-row gap-1">
        {TIME_RANGES.map((timeRange) => (
          <Chip
            key={timeRange.label}
            role="radio"
            label={timeRange.label}
            isSelected={timeRange === filter.timeRange}
            onPress={() => map.changeReportFilter({ timeRange })}
          />
        ))}
      </View>
      <View className="flex-row gap-1">
        {[true, false].map((pleasant) => (
          <Chip
            key={formatPleasantness(pleasant)}
            role="checkbox"
            label={formatPleasantness(pleasant)}
            isSelected={filter.pleasant === pleasant}
            onPress={() =>
              map.changeReportFilter({ pleasant: filter.pleasant === pleasant ? null : pleasant })
            }
          />
        ))}
      </View>
    </ChipRow>
  );
}

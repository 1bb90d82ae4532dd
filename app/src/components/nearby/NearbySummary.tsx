import { View } from 'react-native';
import { useStore } from 'zustand';
import { SheetHeadline } from '@/components/ui/SheetHeadline';
import { Skeleton } from '@/components/ui/Skeleton';
import { formatNoFacilitiesMessage, REPORTS_OFF_MESSAGE } from '@/content/messages';
import { useAreaData, type AreaData } from '@/hooks/useAreaData';
import { useNow } from '@/hooks/useNow';
import { useStores } from '@/hooks/useRuntime';
import { formatCount } from '@/utils/formatNumber';
import { summarizeReports } from '@/utils/summarizeReports';

function summarizeFacilities(
  { facilities, unfilteredFacilityCount }: AreaData,
  radiusMiles: number,
): string {
  if (facilities.status === 'loading') return 'Loading facilities…';
  if (facilities.status !== 'ready') return 'Facilities unavailable';
  if (unfilteredFacilityCount === 0) return formatNoFacilitiesMessage(radiusMiles);
  const total = `${formatCount(unfilteredFacilityCount, 'facility', 'facilities')} within ${radiusMiles} mi`;
  return facilities.items.length < unfilteredFacilityCount
    ? `${facilities.items.length} of ${total}`
    : total;
}

export function NearbySummary() {
  const stores = useStores();
  const areaData = useAreaData();
  const nowMs = useNow();
  const { radiusMiles, showReports } = useStore(stores.settings);
  const reportFilter = useStore(stores.map, (state) => state.reportFilter);
  const { reports } = areaData;
  const facilitySummary = summarizeFacilities(areaData, radiusMiles);

  if (!showReports) return <SheetHeadline title={REPORTS_OFF_MESSAGE} subtitle={facilitySummary} />;
  if (reports.status === 'loading') {
    return (
      <Skeleton label="Loading the summary">
        <View className="my-1 h-4 w-3/5 rounded-full bg-border" />
        <View className="my-[5px] h-3 w-2/5 rounded-full bg-border" />
      </Skeleton>
    );
  }
  if (reports.status !== 'ready')
    return <SheetHeadline title="Reports couldn’t be loaded" subtitle={facilitySummary} />;

  const { headline, rangeTotal } = summarizeReports(reports.items, reportFilter, nowMs);
  return (
    <SheetHeadline
      title={headline}
      subtitle={rangeTotal ? `${rangeTotal} · ${facilitySummary}` : facilitySummary}
    />
  );
}

import { View } from 'react-native';
import { LayerPlaceholder } from '@/components/layout/LayerPlaceholder';
import { PinIcon } from '@/components/pins/PinIcon';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { NO_REPORTS_CAVEAT } from '@/content/messages';
import { useAreaData } from '@/hooks/useAreaData';
import { useNow } from '@/hooks/useNow';
import { formatNumber } from '@/utils/formatNumber';
import { countReportsByDay, countReportsByHour } from '@/utils/reportHistograms';
import { Histogram } from './Histogram';
import { ReadingCard } from './ReadingCard';

function LegendEntry({ kind, count }: { kind: 'pleasant' | 'unpleasant'; count: number }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <PinIcon kind={kind} size={24} />
      <Text size="sm" weight="medium">
        {formatNumber(count)} {kind}
      </Text>
    </View>
  );
}

function ReportCharts() {
  const { reports, weekReports, areReportsTruncated } = useAreaData();
  const nowMs = useNow();

  if (reports.status !== 'ready') return <LayerPlaceholder title="Reports" layer={reports} />;
  if (weekReports.length === 0) {
    return (
      <EmptyState
        icon="bar-chart-outline"
        title="No reports shared this week"
        message={`${NO_REPORTS_CAVEAT} Tap + to add one.`}
      />
    );
  }

  const pleasantCount = weekReports.filter((report) => report.pleasant).length;
  return (
    <View className="gap-4">
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        <LegendEntry kind="unpleasant" count={weekReports.length - pleasantCount} />
        <LegendEntry kind="pleasant" count={pleasantCount} />
      </View>
      <Histogram title="Reports by day" bins={countReportsByDay(weekReports, nowMs)} />
      <Histogram title="Reports by hour of day" bins={countReportsByHour(weekReports)} />
      <Text size="xs" color="secondary">
        Unverified reports, in your phone’s time zone.{' '}
        {areReportsTruncated
          ? 'Only the newest reports are counted.'
          : 'The first and last days are partial.'}
      </Text>
    </View>
  );
}

export function ReportChartsCard({ radiusMiles }: { radiusMiles: number }) {
  return (
    <ReadingCard title={`Past 7 days, within ${radiusMiles} miles`}>
      <ReportCharts />
    </ReadingCard>
  );
}

import type { Area, SmellReport } from '@waft/core';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { filterByArea, type ReportItem } from '@/utils/mapItem';
import { mergeReports } from '@/utils/mergeReports';
import { countReportsInRange, WEEK_RANGE, type TimeRange } from '@/utils/reportFilter';
import { useStores } from './useRuntime';

/** The result keeps its identity across clock ticks until a report leaves `range`. */
function useReportsInRange(reports: ReportItem[], range: TimeRange): ReportItem[] {
  const reportCount = useStore(useStores().clock, ({ nowMs }) =>
    countReportsInRange(reports, range, nowMs),
  );
  return useMemo(() => reports.slice(0, reportCount), [reports, reportCount]);
}

export function useReportItems(serverReports: SmellReport[] | undefined, area: Area | null) {
  const stores = useStores();
  const ownReports = useStore(stores.ownReports);
  const actions = useStore(stores.outbox);
  const hiddenContributors = useStore(stores.hiddenContributors);
  const uid = useStore(stores.identity, (state) => state.uid);
  const showReports = useStore(stores.settings, (state) => state.showReports);
  const { timeRange, pleasant } = useStore(stores.map, (state) => state.reportFilter);

  const areaReports = useMemo(() => {
    const hiddenContributorIds = hiddenContributors.map((entry) => entry.contributorId);
    const sources = {
      serverReports: serverReports ?? [],
      ownReports,
      actions,
      hiddenContributorIds,
      uid,
    };
    return filterByArea(mergeReports(sources), area);
  }, [serverReports, ownReports, actions, hiddenContributors, uid, area]);

  const weekReports = useReportsInRange(areaReports, WEEK_RANGE);
  const rangeReports = useReportsInRange(areaReports, timeRange);
  const filteredReports = useMemo(
    () =>
      showReports
        ? rangeReports.filter((report) => pleasant === null || report.pleasant === pleasant)
        : [],
    [rangeReports, showReports, pleasant],
  );

  return { weekReports, filteredReports };
}

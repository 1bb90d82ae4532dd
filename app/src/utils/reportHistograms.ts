import { REPORT_WINDOW_MS } from '@waft/core';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReportItem } from './mapItem';

const LABELED_HOURS = [3, 9, 15, 21];

export interface HistogramBin {
  label: string;
  axisLabel: string | null;
  pleasantCount: number;
  unpleasantCount: number;
}

function countIntoBins(
  reports: ReportItem[],
  labels: Pick<HistogramBin, 'label' | 'axisLabel'>[],
  getBinIndex: (observedAtMs: number) => number,
): HistogramBin[] {
  const bins = labels.map((label) => ({ ...label, pleasantCount: 0, unpleasantCount: 0 }));
  for (const report of reports) {
    const bin = bins[getBinIndex(report.observedAtMs)];
    if (bin) bin[report.pleasant ? 'pleasantCount' : 'unpleasantCount'] += 1;
  }
  return bins;
}

/** Returns one bin for each local calendar day that the 7-day window touches. */
export function countReportsByDay(reports: ReportItem[], nowMs: number): HistogramBin[] {
  const days = eachDayOfInterval({ start: nowMs - REPORT_WINDOW_MS, end: nowMs });
  const labels = days.map((day) => ({
    label: isSameDay(day, nowMs) ? 'Today' : format(day, 'EEEE, MMM d'),
    axisLabel: isSameDay(day, nowMs) ? 'Today' : format(day, 'EEE'),
  }));
  return countIntoBins(reports, labels, (observedAtMs) =>
    days.findLastIndex((day) => day.getTime() <= observedAtMs),
  );
}

/** Returns one bin for each hour of the local wall clock. */
export function countReportsByHour(reports: ReportItem[]): HistogramBin[] {
  const labels = Array.from({ length: 24 }, (_, hour) => {
    const label = `${hour % 12 || 12} ${hour < 12 ? 'AM' : 'PM'}`;
    return { label, axisLabel: LABELED_HOURS.includes(hour) ? label : null };
  });
  return countIntoBins(reports, labels, (observedAtMs) => new Date(observedAtMs).getHours());
}

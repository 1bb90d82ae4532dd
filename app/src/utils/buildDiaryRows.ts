import { startOfDay } from 'date-fns/startOfDay';
import type { OwnReport } from '@/stores/ownReports.store';

/** A report, or the title of the section that follows. */
export type DiaryRow = OwnReport | 'Today' | 'Earlier';

export function sortNewestFirst(reports: Iterable<OwnReport>): OwnReport[] {
  // Every stored `observedAt` is in UTC with the same precision, so text order is time order.
  return [...reports].sort((first, second) => (first.observedAt < second.observedAt ? 1 : -1));
}

export function buildDiaryRows(reports: Iterable<OwnReport>, nowMs: number): DiaryRow[] {
  const todayStart = startOfDay(nowMs).toISOString();
  const sortedReports = sortNewestFirst(reports);
  const today = sortedReports.filter((report) => report.observedAt >= todayStart);
  const earlier = sortedReports.slice(today.length);

  const todayRows: DiaryRow[] = today.length > 0 ? ['Today', ...today] : [];
  return earlier.length > 0 ? [...todayRows, 'Earlier', ...earlier] : todayRows;
}

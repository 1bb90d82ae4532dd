import { DAY_MS, HOUR_MS, REPORT_WINDOW_MS } from '@waft/core';
import type { ReportItem } from './mapItem';

export interface TimeRange {
  label: string;
  durationMs: number;
}

export const RECENT_RANGE: TimeRange = { label: '3 h', durationMs: 3 * HOUR_MS };
export const WEEK_RANGE: TimeRange = { label: '7 days', durationMs: REPORT_WINDOW_MS };
export const TIME_RANGES = [RECENT_RANGE, { label: '24 h', durationMs: DAY_MS }, WEEK_RANGE];

export interface ReportFilter {
  timeRange: TimeRange;
  /** Null keeps both pleasant and unpleasant reports. */
  pleasant: boolean | null;
}

export const DEFAULT_REPORT_FILTER: ReportFilter = { timeRange: WEEK_RANGE, pleasant: null };

/** `reports` must be newest first, so that those in the range are a prefix. */
export function countReportsInRange(
  reports: ReportItem[],
  range: TimeRange,
  nowMs: number,
): number {
  return reports.findLastIndex((report) => nowMs - report.observedAtMs <= range.durationMs) + 1;
}

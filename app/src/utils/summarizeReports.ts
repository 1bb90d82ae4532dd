import { SMELL_TYPES } from '@waft/core';
import { SMELL_TYPE_CONTENT } from '@/content/smellTypes';
import { formatCount } from './formatNumber';
import type { ReportItem } from './mapItem';
import { countReportsInRange, RECENT_RANGE, type ReportFilter } from './reportFilter';

interface ReportSummary {
  headline: string;
  /** The count for the whole time range, when `headline` covers only a part of it. */
  rangeTotal: string | null;
}

function describeMajorityType(reports: ReportItem[]): string {
  for (const smellType of SMELL_TYPES) {
    const matchCount = reports.filter((report) => report.smellType === smellType).length;
    if (smellType === 'other' || matchCount <= reports.length / 2) continue;
    const label = SMELL_TYPE_CONTENT[smellType].label.toLowerCase();
    if (reports.length === 1) return `: ${label}`;
    return matchCount === reports.length ? `, all ${label}` : `, mostly ${label}`;
  }
  return '';
}

function getReportNoun(pleasant: ReportFilter['pleasant']): string {
  if (pleasant === null) return 'report';
  return pleasant ? 'pleasant report' : 'unpleasant report';
}

function formatHeadline(reports: ReportItem[], { timeRange, pleasant }: ReportFilter): string {
  const noun = getReportNoun(pleasant);
  const period = `in the past ${timeRange.label}`;
  if (reports.length === 0) return `No ${noun}s shared ${period}`;

  const contributorCount = new Set(reports.map((report) => report.contributorId)).size;
  const authors =
    reports.length > 1 ? ` from ${formatCount(contributorCount, 'person', 'people')}` : '';
  return `${formatCount(reports.length, noun)}${authors} ${period}${describeMajorityType(reports)}`;
}

/** `reports` must be newest first and already match `filter`. */
export function summarizeReports(
  reports: ReportItem[],
  filter: ReportFilter,
  nowMs: number,
): ReportSummary {
  const recentCount = countReportsInRange(reports, RECENT_RANGE, nowMs);
  if (recentCount === 0 || recentCount === reports.length) {
    const timeRange = recentCount === 0 ? filter.timeRange : RECENT_RANGE;
    return { headline: formatHeadline(reports, { ...filter, timeRange }), rangeTotal: null };
  }
  return {
    headline: formatHeadline(reports.slice(0, recentCount), { ...filter, timeRange: RECENT_RANGE }),
    rangeTotal: `${formatCount(reports.length, getReportNoun(filter.pleasant))} in ${filter.timeRange.label}`,
  };
}

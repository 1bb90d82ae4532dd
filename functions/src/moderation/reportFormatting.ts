import { FLAG_REASONS } from '@waft/core';
import type { FlagDocument } from '../reports/documents';
import type { FlaggedReport } from './moderationActions';

function formatOpenFlagCounts(flags: FlagDocument[]): string {
  return FLAG_REASONS.flatMap((reason) => {
    const flagCount = flags.filter((flag) => !flag.isDismissed && flag.reason === reason).length;
    return flagCount > 0 ? [`${reason} (${flagCount})`] : [];
  }).join(', ');
}

function formatFlag({ createdAt, reason, reporterContributorId, isDismissed }: FlagDocument) {
  const state = isDismissed ? 'dismissed' : 'open';
  return `  ${createdAt.toDate().toISOString()}  ${reporterContributorId}  ${reason}, ${state}`;
}

export function formatReportSummary({ report, flags }: FlaggedReport): string {
  const { id, observedAt, status, smellType } = report;
  return [id, observedAt, status, smellType, formatOpenFlagCounts(flags)].join('\t');
}

export function formatReportDetails({ report, flags }: FlaggedReport): string {
  return [
    ...Object.entries(report).map(([field, value]) => `${field}: ${String(value)}`),
    flags.length > 0 ? 'flags:' : 'flags: none',
    ...flags.map(formatFlag),
  ].join('\n');
}

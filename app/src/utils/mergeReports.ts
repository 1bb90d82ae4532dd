import type { SmellReport } from '@waft/core';
import { isQueued, type OutboxAction } from '@/stores/outbox.store';
import type { OwnReport } from '@/stores/ownReports.store';
import { createReportItem, OWN_CONTRIBUTOR_ID, type ReportItem } from './mapItem';

interface ReportSources {
  serverReports: SmellReport[];
  ownReports: ReadonlyMap<string, OwnReport>;
  actions: OutboxAction[];
  hiddenContributorIds: string[];
  uid: string | null;
}

/**
 * Returns the reports for the map, newest first. The user's own come from the device alone, so
 * an outdated server response neither drops a new report nor restores a removed one.
 */
export function mergeReports({
  serverReports,
  ownReports,
  actions,
  hiddenContributorIds,
  uid,
}: ReportSources): ReportItem[] {
  const excludedContributorIds = new Set([...hiddenContributorIds, uid]);
  const items = serverReports
    .filter(
      ({ id, contributorId }) => !excludedContributorIds.has(contributorId) && !ownReports.has(id),
    )
    .map((report) => createReportItem(report, report.contributorId));

  for (const report of ownReports.values()) {
    if (isQueued(actions, 'removeReport', report.id)) continue;
    const isPending = isQueued(actions, 'submitReport', report.id);
    if (isPending || report.status === 'visible')
      items.push(createReportItem(report, OWN_CONTRIBUTOR_ID, isPending));
  }

  return items.sort((first, second) => second.observedAtMs - first.observedAtMs);
}

import { isInReportWindow } from '@waft/core';
import { isQueued, type OutboxAction } from '@/stores/outbox.store';
import type { OwnReport } from '@/stores/ownReports.store';

export type OwnReportStatus =
  'pending_submit' | 'pending_removal' | 'not_sent' | 'hidden' | 'expired' | 'on_map';

export function getOwnReportStatus(
  report: OwnReport,
  actions: OutboxAction[],
  nowMs: number,
): OwnReportStatus {
  if (isQueued(actions, 'removeReport', report.id)) return 'pending_removal';
  if (isQueued(actions, 'submitReport', report.id)) return 'pending_submit';
  if (report.status === 'unsent' || report.failure) return 'not_sent';
  // The owner's removal deletes the device's copy, so `removed` here is a moderator's decision.
  if (report.status !== 'visible') return 'hidden';
  return isInReportWindow(report.observedAt, nowMs) ? 'on_map' : 'expired';
}

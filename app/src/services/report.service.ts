import type { FlagReason } from '@waft/core';
import pTimeout from 'p-timeout';
import type { Stores } from '@/stores/loadStores';
import { isQueued, type OutboxCall } from '@/stores/outbox.store';
import type { OwnReport } from '@/stores/ownReports.store';
import { buildSubmitRequest } from '@/utils/buildSubmitRequest';
import { REQUEST_TIMEOUT_MS } from './api.service';
import type { OutboxService } from './outbox.service';

function buildSubmitCall(report: OwnReport): OutboxCall {
  return { name: 'submitReport', request: buildSubmitRequest(report) };
}

/** Each action resolves once it is on disk, and rejects only when that write fails. */
export function createReportService(stores: Stores, outboxService: OutboxService) {
  const { ownReports, outbox } = stores;

  async function queueCall(call: OutboxCall) {
    await outboxService.enqueueCall(call);
    void outboxService.flushActions();
  }

  /** Also waits for the server's answer, for at most `REQUEST_TIMEOUT_MS`. */
  async function submitReport(report: OwnReport): Promise<void> {
    // After a crash between these writes, the report is "Not sent" and offers Retry.
    await ownReports.saveReport(report);
    try {
      await outboxService.enqueueCall(buildSubmitCall(report));
    } catch (error) {
      await ownReports.deleteReport(report.id);
      throw error;
    }
    await pTimeout(outboxService.flushActions(), {
      milliseconds: REQUEST_TIMEOUT_MS,
      message: false,
    });
  }

  function flagReport(reportId: string, reason: FlagReason): Promise<void> {
    return queueCall({ name: 'flagReport', request: { reportId, reason } });
  }

  function queueRemoval(reportId: string): Promise<void> {
    return queueCall({ name: 'removeReport', request: { reportId } });
  }

  async function removeReport(reportId: string): Promise<void> {
    const wasSubmitQueued = isQueued(outbox.getState(), 'submitReport', reportId);
    await outboxService.cancelUnattemptedSubmit(reportId);
    if (isQueued(outbox.getState(), 'submitReport', reportId)) return queueRemoval(reportId);

    const report = ownReports.getState().get(reportId);
    const wasCancelled = wasSubmitQueued && report?.status === 'unsent';
    // After a refusal, the server holds no copy that this uid can remove.
    return wasCancelled || report?.failure
      ? ownReports.deleteReport(reportId)
      : queueRemoval(reportId);
  }

  /** Queues again the call that left `report` "Not sent". */
  function retryReport(report: OwnReport): Promise<void> {
    return report.status === 'unsent'
      ? queueCall(buildSubmitCall(report))
      : queueRemoval(report.id);
  }

  return { submitReport, flagReport, removeReport, retryReport };
}

import type { Stores } from '@/stores/loadStores';
import { getReportId, type OutboxCall, type SendFailure } from '@/stores/outbox.store';

/** Applies the final result of an outbox call to the device's copy. Null `failure` is success. */
export function saveCallResult(
  { ownReports, flags }: Stores,
  call: OutboxCall,
  failure: SendFailure | null,
): Promise<void> {
  const reportId = getReportId(call);
  const isComplete = failure === null || failure === 'report_not_found';

  switch (call.name) {
    case 'submitReport':
      return ownReports.patchReport(
        reportId,
        failure === null ? { status: 'visible', failure } : { failure },
      );
    case 'flagReport':
      return flags.saveResult(reportId, isComplete ? null : failure);
    case 'removeReport':
      return isComplete
        ? ownReports.deleteReport(reportId)
        : ownReports.patchReport(reportId, { failure });
  }
}

import { useStore } from 'zustand';
import type { OwnReport } from '@/stores/ownReports.store';
import { getOwnReportStatus, type OwnReportStatus } from '@/utils/getOwnReportStatus';
import { useNow } from './useNow';
import { useStores } from './useRuntime';

export function useOwnReportStatus(report: OwnReport): OwnReportStatus {
  const nowMs = useNow();
  return useStore(useStores().outbox, (actions) => getOwnReportStatus(report, actions, nowMs));
}

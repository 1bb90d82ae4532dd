import { useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '@waft/core';
import { useStore } from 'zustand';
import { useRuntime } from './useRuntime';

const SYNC_INTERVAL_MS = 5 * MINUTE_MS;

/** Syncs own reports on mount, foreground and reconnect, and after each new report is sent. */
export function useDiarySync() {
  const { stores, diarySyncService } = useRuntime();
  const hasAcceptedDisclaimers = useStore(stores.settings, (state) => state.hasAcceptedDisclaimers);
  const isResetPending = useStore(stores.identity, (state) => state.isResetPending);
  const reportCount = useStore(stores.ownReports, (reports) => reports.size);
  const isOutboxEmpty = useStore(stores.outbox, (actions) => actions.length === 0);

  const { refetch } = useQuery({
    queryKey: ['diarySync', reportCount],
    queryFn: () => diarySyncService.syncDiary().then(() => null),
    enabled: hasAcceptedDisclaimers && isOutboxEmpty && !isResetPending,
    refetchInterval: SYNC_INTERVAL_MS,
  });
  return { syncNow: refetch };
}

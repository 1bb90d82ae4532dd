import { useCallback } from 'react';
import { SAVE_FAILED_MESSAGE } from '@/content/messages';
import { useStores } from './useRuntime';

/** Returns the rejection handler for a write to device storage. */
export function useSaveErrorHandler(): () => void {
  const { toast } = useStores();
  return useCallback(
    () => toast.showToast({ tone: 'error', message: SAVE_FAILED_MESSAGE }),
    [toast],
  );
}

import { useStores } from './useRuntime';

/** Returns the rejection handler for a write to device storage. */
export function useSaveErrorHandler(): () => void {
  return useStores().toast.showSaveError;
}

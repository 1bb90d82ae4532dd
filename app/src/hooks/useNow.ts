import { useStore } from 'zustand';
import { useStores } from './useRuntime';

/** Returns the time in epoch milliseconds, and re-renders on each clock tick. */
export function useNow(): number {
  return useStore(useStores().clock, (state) => state.nowMs);
}

import { useStore } from 'zustand';
import type { Settings } from '@/stores/settings.store';
import { useStores } from './useRuntime';

export function useSettings() {
  const store = useStores().settings;
  const { showSaveError } = useStores().toast;

  function changeSettings(getChanges: (settings: Settings) => Partial<Settings>) {
    store.update((settings) => ({ ...settings, ...getChanges(settings) })).catch(showSaveError);
  }

  return { settings: useStore(store), changeSettings };
}

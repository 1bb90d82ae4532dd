import { useStore } from 'zustand';
import type { Settings } from '@/stores/settings.store';
import { useStores } from './useRuntime';
import { useSaveErrorHandler } from './useSaveErrorHandler';

export function useSettings() {
  const store = useStores().settings;
  const handleSaveError = useSaveErrorHandler();

  function changeSettings(getChanges: (settings: Settings) => Partial<Settings>) {
    store.update((settings) => ({ ...settings, ...getChanges(settings) })).catch(handleSaveError);
  }

  return { settings: useStore(store), changeSettings };
}

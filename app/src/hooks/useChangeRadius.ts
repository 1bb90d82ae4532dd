import type { RadiusMiles } from '@waft/core';
import { useAreaData } from './useAreaData';
import { useStores } from './useRuntime';
import { useSettings } from './useSettings';

/** Offline, the change is refused, because the cached area exists only at its own radius. */
export function useChangeRadius() {
  const { toast } = useStores();
  const { isShowingCache } = useAreaData();
  const { settings, changeSettings } = useSettings();

  return function changeRadius(radiusMiles: RadiusMiles) {
    if (radiusMiles === settings.radiusMiles) return;
    if (isShowingCache)
      toast.showToast({ tone: 'warning', message: 'Reconnect to change the radius.' });
    else changeSettings(() => ({ radiusMiles }));
  };
}

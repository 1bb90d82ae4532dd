import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { SECOND_MS } from '@waft/core';
import { AppState } from 'react-native';
import { RESET_UNFINISHED_MESSAGE } from '@/content/messages';
import type { Runtime } from './loadRuntime';

export const CLOCK_TICK_INTERVAL_MS = 30 * SECOND_MS;

/** Connects the runtime to the network state, the app state and the clock. Returns its cleanup. */
export function startRuntime({
  stores,
  queryClient,
  outboxService,
  tokenResetService,
}: Runtime): () => void {
  function updateClock() {
    stores.clock.setState({ nowMs: Date.now() });
  }

  function resumePendingWork() {
    if (!onlineManager.isOnline()) return;
    tokenResetService.finishPendingReset().then(outboxService.flushActions, () => {
      stores.toast.showToast({ tone: 'error', message: RESET_UNFINISHED_MESSAGE });
    });
  }

  // The reachability probe would contact a Google host, and its result is unreliable on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    onlineManager.setOnline(isConnected !== false);
    // NetInfo also reports the state at subscription, which resumes the work after a launch.
    resumePendingWork();
  });

  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    if (appState !== 'active') return;
    updateClock();
    // iOS delivers no network change to a suspended app.
    void NetInfo.refresh();
    resumePendingWork();
  });

  const clockTimer = setInterval(updateClock, CLOCK_TICK_INTERVAL_MS);

  return () => {
    unsubscribeFromNetInfo();
    appStateSubscription.remove();
    clearInterval(clockTimer);
    outboxService.stopSending();
    queryClient.clear();
  };
}

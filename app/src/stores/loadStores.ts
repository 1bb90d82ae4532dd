import { createStore } from 'zustand';
import { loadFlagsStore } from './flags.store';
import { loadHiddenContributorsStore } from './hiddenContributors.store';
import { loadIdentityStore } from './identity.store';
import { createMapStore, type AreaCenter } from './map.store';
import { loadOutboxStore } from './outbox.store';
import { loadOwnReportsStore } from './ownReports.store';
import { loadRecentSearchesStore } from './recentSearches.store';
import { createReportDraftStore } from './reportDraft.store';
import { loadSettingsStore } from './settings.store';
import { createToastStore } from './toast.store';

export async function loadStores(createUuid: () => string, initialCenter: AreaCenter | null) {
  const [settings, identity, outbox, ownReports, flags, hiddenContributors, recentSearches] =
    await Promise.all([
      loadSettingsStore(),
      loadIdentityStore(createUuid),
      loadOutboxStore(),
      loadOwnReportsStore(),
      loadFlagsStore(),
      loadHiddenContributorsStore(),
      loadRecentSearchesStore(),
    ]);

  return {
    settings,
    identity,
    outbox,
    ownReports,
    flags,
    hiddenContributors,
    recentSearches,
    map: createMapStore(initialCenter),
    reportDraft: createReportDraftStore(createUuid),
    toast: createToastStore(),
    openSheetCount: createStore(() => 0),
    clock: createStore(() => ({ nowMs: Date.now() })),
  };
}

export type Stores = Awaited<ReturnType<typeof loadStores>>;

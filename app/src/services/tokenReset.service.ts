import { onlineManager, type QueryClient } from '@tanstack/react-query';
import type { AppDependencies } from '@/dependencies/AppDependencies';
import { createIdentity } from '@/stores/identity.store';
import type { Stores } from '@/stores/loadStores';
import type { ApiService } from './api.service';
import { deleteCachedReports } from './areaCache.service';
import type { OutboxService } from './outbox.service';
import { deleteUnreadableValues } from './storage.service';

interface TokenResetContext {
  stores: Stores;
  api: ApiService;
  outboxService: OutboxService;
  queryClient: QueryClient;
  dependencies: AppDependencies;
}

export function createTokenResetService({
  stores,
  api,
  outboxService,
  queryClient,
  dependencies,
}: TokenResetContext) {
  const { identity, outbox, ownReports, flags } = stores;

  async function deleteDeviceCopies() {
    stores.map.clearSelection();
    await outbox.update(() => []);
    await flags.update(() => []);
    await ownReports.deleteAllReports();
    await deleteUnreadableValues();
    await deleteCachedReports();
    dependencies.sharing.deleteSharedFiles();
  }

  /** Every step is safe to repeat, and `isResetPending` is cleared last. */
  function finishPendingReset(): Promise<void> {
    return outboxService.runWhilePaused(async () => {
      if (!identity.getState().isResetPending) return;
      await api.callFunction('deleteContributorData', null);
      await api.signOut();
      await deleteDeviceCopies();
      await identity.update(() => createIdentity(dependencies.createUuid()));
      // The refetch signs in with a new uid.
      void queryClient.resetQueries();
    });
  }

  async function resetToken(): Promise<void> {
    if (!onlineManager.isOnline()) throw new Error('resetToken requires a network connection.');
    await identity.update((state) => ({ ...state, isResetPending: true }));
    await finishPendingReset();
  }

  return { resetToken, finishPendingReset };
}

import { QueryClient } from '@tanstack/react-query';
import { HOUR_MS } from '@waft/core';
import type { AppDependencies } from '@/dependencies/AppDependencies';
import { loadStores } from '@/stores/loadStores';
import { createApiService } from './api.service';
import { createAreaCacheService } from './areaCache.service';
import { createDiarySyncService } from './diarySync.service';
import { createOutboxService } from './outbox.service';
import { createReportService } from './report.service';
import { createTokenResetService } from './tokenReset.service';

/** Reads device storage and creates the stores and services of one launch. Sends no request. */
export async function loadRuntime(dependencies: AppDependencies) {
  const { backend, createUuid } = dependencies;
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { retry: false, gcTime: HOUR_MS },
      // Mutations write to the device, so they must not pause while offline.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  const areaCacheService = createAreaCacheService(queryClient);
  const stores = await loadStores(createUuid, await areaCacheService.restoreArea());
  const api = createApiService(backend, stores.identity);
  const outboxService = createOutboxService(stores, api);

  return {
    dependencies,
    queryClient,
    stores,
    api,
    areaCacheService,
    outboxService,
    reportService: createReportService(stores, outboxService),
    diarySyncService: createDiarySyncService(stores.ownReports, api, queryClient),
    tokenResetService: createTokenResetService({
      stores,
      api,
      outboxService,
      queryClient,
      dependencies,
    }),
  };
}

export type Runtime = Awaited<ReturnType<typeof loadRuntime>>;

import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { buildOwnReport } from '../../test/support/factories';
import { failWithNetworkError, FakeBackend } from '../../test/support/FakeBackend';
import { loadTestRuntime } from '../../test/support/loadTestRuntime';
import { failWritesByPrefix, restoreWrites } from '../../test/support/storageFaults';

const NOTE = 'near bus stop';

async function loadWithReport(handlers) {
  const backend = new FakeBackend(handlers);
  const runtime = await loadTestRuntime(backend);
  await runtime.reportService.submitReport(buildOwnReport({ note: NOTE }));
  return { backend, ...runtime };
}

async function readAllStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

test('leaves no note in storage, unreadable backups included', async () => {
  await AsyncStorage.setItem('waft:report:corrupt', `{"note":"${NOTE}`);
  const { tokenResetService } = await loadWithReport();

  await tokenResetService.resetToken();

  expect(await readAllStorage()).not.toContain(NOTE);
});

test('replaces the uid and the contributor token', async () => {
  const { tokenResetService, stores, api } = await loadWithReport();
  const { contributorToken } = stores.identity.getState();

  await tokenResetService.resetToken();

  expect(await api.signIn()).toBe('uid-2');
  expect(stores.identity.getState().contributorToken).not.toBe(contributorToken);
});

test('does not start offline', async () => {
  const { tokenResetService, stores } = await loadWithReport();
  onlineManager.setOnline(false);

  await expect(tokenResetService.resetToken()).rejects.toThrow('requires a network connection');

  expect(stores.identity.getState().isResetPending).toBe(false);
});

test('keeps the uid and the device copies when the server call fails', async () => {
  const { tokenResetService, backend } = await loadWithReport({
    deleteContributorData: failWithNetworkError,
  });

  await expect(tokenResetService.resetToken()).rejects.toThrow('Network request failed');

  expect(backend.uid).toBe('uid-1');
  expect(await readAllStorage()).toContain(NOTE);
});

test('sends no queued action while it is unfinished', async () => {
  const { tokenResetService, outboxService, backend } = await loadWithReport({
    submitReport: failWithNetworkError,
    deleteContributorData: failWithNetworkError,
  });
  await expect(tokenResetService.resetToken()).rejects.toThrow('Network request failed');
  backend.restoreHandlers();

  await outboxService.flushActions();

  expect(backend.reports).toEqual([]);
});

test('finishes after a restart when it was interrupted after the sign-out', async () => {
  const { tokenResetService, backend } = await loadWithReport();
  failWritesByPrefix('waft:outbox');
  await expect(tokenResetService.resetToken()).rejects.toThrow(
    'Writing the key waft:outbox failed.',
  );
  restoreWrites();

  const restartedRuntime = await loadTestRuntime(backend);
  await restartedRuntime.tokenResetService.finishPendingReset();

  expect(await readAllStorage()).not.toContain(NOTE);
  expect(restartedRuntime.stores.identity.getState().isResetPending).toBe(false);
});

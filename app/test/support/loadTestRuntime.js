import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { loadRuntime } from '@/services/loadRuntime';
import { FakeBackend } from './FakeBackend';

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});

/** Loads the stores and services from the current storage, as a launch does, with no screens. */
export function loadTestRuntime(backend = new FakeBackend()) {
  return loadRuntime({
    backend,
    sharing: { deleteSharedFiles: jest.fn() },
    createUuid: randomUUID,
  });
}

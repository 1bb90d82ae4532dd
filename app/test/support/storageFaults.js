import AsyncStorage from '@react-native-async-storage/async-storage';

const writeItem = AsyncStorage.setItem.getMockImplementation();

export function failWritesByPrefix(keyPrefix) {
  AsyncStorage.setItem.mockImplementation((key, value) =>
    key.startsWith(keyPrefix) ? Promise.reject(new Error('SQLITE_FULL')) : writeItem(key, value),
  );
}

export function restoreWrites() {
  AsyncStorage.setItem.mockImplementation(writeItem);
}

afterEach(restoreWrites);

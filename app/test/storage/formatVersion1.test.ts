import AsyncStorage from '@react-native-async-storage/async-storage';
import storageFixture from '../fixtures/deviceStorageFormatVersion1.json';
import { loadTestRuntime } from '../support/loadTestRuntime';

const KEYS = Object.keys(storageFixture);
const USER_DATA_KEYS = KEYS.filter((key) => !key.startsWith('waft:cache:'));
const CORRUPT_VALUES = ['{"version":1,"da', '{"version":1,"data":7}', '{"version":2,"data":[]}'];

beforeEach(() =>
  AsyncStorage.multiSet(KEYS.map((key) => [key, JSON.stringify(storageFixture[key])])),
);

function getFixtureData(keys) {
  return Object.fromEntries(keys.map((key) => [key, storageFixture[key].data]));
}

async function loadDataByKey() {
  const { stores, queryClient } = await loadTestRuntime();
  const reportEntries = [...stores.ownReports.getState()].map(([id, report]) => [
    `waft:report:${id}`,
    report,
  ]);
  const layerEntries = queryClient
    .getQueryCache()
    .getAll()
    .map(({ queryKey: [name, request], state }) => [
      `waft:cache:${name}`,
      { request, response: state.data, loadedAtMs: state.dataUpdatedAt },
    ]);
  return {
    'waft:settings': stores.settings.getState(),
    'waft:identity': stores.identity.getState(),
    'waft:outbox': stores.outbox.getState(),
    'waft:flags': stores.flags.getState(),
    'waft:hidden-contributors': stores.hiddenContributors.getState(),
    'waft:recent-searches': stores.recentSearches.getState(),
    'waft:cache:center': stores.map.getState().center,
    ...Object.fromEntries([...reportEntries, ...layerEntries]),
  };
}

test('storage of format version 1 opens whole', async () => {
  expect(await loadDataByKey()).toEqual(getFixtureData(KEYS));
});

describe.each(CORRUPT_VALUES)('the unreadable value %s', (corruptValue) => {
  test.each(KEYS)('under %s leaves the other keys intact', async (corruptKey) => {
    await AsyncStorage.setItem(corruptKey, corruptValue);

    expect(await loadDataByKey()).toMatchObject(
      getFixtureData(KEYS.filter((key) => key !== corruptKey)),
    );
  });

  test.each(USER_DATA_KEYS)('under %s is kept under a backup key', async (corruptKey) => {
    await AsyncStorage.setItem(corruptKey, corruptValue);

    await loadTestRuntime();

    expect(await AsyncStorage.getItem(`waft:unreadable:${Date.now()}:${corruptKey}`)).toBe(
      corruptValue,
    );
  });
});

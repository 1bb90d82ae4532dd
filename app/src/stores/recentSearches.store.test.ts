import { CENTER } from '../../test/support/factories';
import { loadTestRuntime } from '../../test/support/loadTestRuntime';

async function addSearches(placeIds) {
  const { recentSearches } = (await loadTestRuntime()).stores;
  for (const id of placeIds)
    await recentSearches.addSearch({ id, label: id, kind: 'city', ...CENTER });
  return recentSearches
    .getState()
    .map(({ id }) => id)
    .join('');
}

test('keeps the last 10 searches, newest first', async () => {
  expect(await addSearches('abcdefghijk')).toBe('kjihgfedcb');
});

test('moves a repeated search to the top', async () => {
  expect(await addSearches('aba')).toBe('ab');
});

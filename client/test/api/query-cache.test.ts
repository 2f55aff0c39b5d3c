import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { loadQueryClient } from '../../src/api/query-cache';
import { getQueryCacheKey } from '../../src/config/storage-keys';
import { createClosableStorage } from '../../src/store/account-store';
import '../support/test-lifecycle';

/** Caches a text of each length, oldest first, and returns the keys that a restart restores. */
async function listRestoredKeys(lengthsByKey: Record<string, number>) {
  const queryClient = await loadQueryClient('user', createClosableStorage());
  Object.entries(lengthsByKey).forEach(([key, length], index) => {
    queryClient.setQueryData([key], '가'.repeat(length), { updatedAt: Date.now() + index });
  });
  await waitFor(async () => {
    const json = await AsyncStorage.getItem(getQueryCacheKey('user'));
    expect(json?.includes('newest')).toBe(true);
  });
  const restoredClient = await loadQueryClient('user', createClosableStorage());
  return restoredClient.getQueriesData({}).flatMap(([queryKey]) => queryKey);
}

it("drops the oldest query from a cache above Android's size limit", async () => {
  const keys = await listRestoredKeys({ oldest: 300_000, middle: 300_000, newest: 300_000 });

  expect(keys).toEqual(['newest', 'middle']);
});

it('keeps older queries when one query alone is above the limit', async () => {
  const keys = await listRestoredKeys({ oldest: 100, oversized: 700_000, newest: 100 });

  expect(keys).toEqual(['newest', 'oldest']);
});

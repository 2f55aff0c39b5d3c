import { getSuccessBody } from './api-client.ts';

export async function searchEntryNames(apiClient, q) {
  const { items } = await getSuccessBody(apiClient.get('/dictionary', { q }));
  return items.map((entry) => entry.name);
}

/** Returns the first search result. */
export async function findEntry(apiClient, q) {
  const { items } = await getSuccessBody(apiClient.get('/dictionary', { q }));
  return items[0];
}

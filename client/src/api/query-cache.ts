import { DAY_MS, MINUTE_MS } from '@holgabun/contracts/common/seoul-time';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { onlineManager, type Query, QueryClient } from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { getQueryCacheKey } from '../config/storage-keys';
import type { ClosableStorage } from '../store/account-store';
import { activityKeys } from './activity';
import { hasErrorCode, isAccessError } from './api-error';
import { persistAddressBook } from './cache/address-book';
import { homeKeys } from './home';

const MAX_CACHE_AGE_MS = 30 * DAY_MS;
// Android cannot read an AsyncStorage value above 2 MB, and a Hangul character takes 3 bytes.
const MAX_CACHE_LENGTH = 650_000;

/** For a query that is not worth keeping across a restart, such as a search. */
export const TRANSIENT_QUERY_OPTIONS = { gcTime: MINUTE_MS, meta: { isTransient: true } };

function shouldRetryQuery(failureCount: number, error: Error): boolean {
  return (
    failureCount < 1 &&
    onlineManager.isOnline() &&
    hasErrorCode(error, 'NETWORK_UNAVAILABLE', 'SERVICE_UNAVAILABLE')
  );
}

/** Unlike the library's default, this keeps the data of a query whose refetch failed. */
function shouldPersistQuery({ state, meta }: Query): boolean {
  const isRecent = Date.now() - state.dataUpdatedAt < MAX_CACHE_AGE_MS;
  return state.data !== undefined && isRecent && !meta?.isTransient && !isAccessError(state.error);
}

/** Keeps the most recently updated queries that fit in `MAX_CACHE_LENGTH`. */
function serializeCache(client: PersistedClient): string {
  const newestFirst = [...client.clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const queries = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const query of newestFirst) {
    const queryLength = JSON.stringify(query).length;
    if (queryLength <= remainingLength) {
      queries.push(query);
      remainingLength -= queryLength;
    }
  }
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** Unreadable text restores as a cache without a timestamp, which the library deletes. */
function deserializeCache(json: string): PersistedClient {
  try {
    return JSON.parse(json);
  } catch {
    return { timestamp: 0, buster: '', clientState: { queries: [], mutations: [] } };
  }
}

export function createQueryClient(): QueryClient {
  // With `networkMode: 'always'` an offline request fails, where the default would leave it pending.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        gcTime: Infinity,
        retry: shouldRetryQuery,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Returns a client that starts with the account's stored cache and stores each change. */
export async function loadQueryClient(
  userId: string,
  storage: ClosableStorage,
): Promise<QueryClient> {
  const options = {
    queryClient: createQueryClient(),
    persister: createAsyncStoragePersister({
      storage,
      key: getQueryCacheKey(userId),
      serialize: serializeCache,
      deserialize: deserializeCache,
    }),
    maxAge: MAX_CACHE_AGE_MS,
    // Another release may expect other response fields.
    buster: Constants.expoConfig?.version,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  };
  await persistQueryClientRestore(options).catch(() => options.queryClient.clear());
  await persistAddressBook(options.queryClient, userId, storage);
  persistQueryClientSubscribe(options);
  return options.queryClient;
}

export async function refetchMatchingQueries(
  queryClient: QueryClient,
  predicate: (query: Query) => boolean,
): Promise<void> {
  // Invalidation alone would reuse a query's first request, which may predate the change.
  await queryClient.cancelQueries({ predicate, type: 'active' });
  await queryClient.invalidateQueries({ predicate });
}

/** Refetches the queries whose key starts with one of `keyRoots`, and the lists of all records. */
export function invalidateRecords(
  queryClient: QueryClient,
  keyRoots: readonly string[],
): Promise<void> {
  const affectedRoots = new Set<unknown>([...keyRoots, homeKeys.root, activityKeys.root]);
  return refetchMatchingQueries(queryClient, ({ queryKey }) => affectedRoots.has(queryKey[0]));
}

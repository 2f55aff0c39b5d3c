import { MINUTE_MS } from '@holgabun/contracts/common/seoul-time';
import {
  hashKey,
  matchQuery,
  onlineManager,
  type Query,
  type QueryClient,
} from '@tanstack/react-query';
import { addressKeys } from '../addresses';
import { isAccessError } from '../api-error';
import { buildPagingOptions } from '../paged-query';
import { type Dependency, DEPENDENCY_RULES } from './query-dependencies';
import type { QueryDefinition } from './record-queries';

// A phone opens about five connections to a host, and the screen's own requests need some.
const MAX_CONCURRENT_REQUEST_COUNT = 3;
// A change while the app was closed raised no event, and may not show in the record's row.
const MAX_ACTIVE_QUERY_AGE_MS = 10 * MINUTE_MS;

function listDependencies(query: Query): Dependency[] {
  const rule = DEPENDENCY_RULES.find(({ queryKeyPrefix }) =>
    matchQuery({ queryKey: queryKeyPrefix }, query),
  );
  const { data } = query.state;
  // The results of a search change with each keystroke.
  return rule && data && !query.meta?.isTransient ? rule.listDependencies(data) : [];
}

function hashSources(dependencies: Dependency[]): Set<string> {
  return new Set(dependencies.map(({ source }) => hashKey([source])));
}

/** The mark is stored with the cache, so a prefetch that fails is repeated after a restart. */
function markOutdated(query: Query): void {
  // A running prefetch may predate the change, and the next one would reuse its response.
  if (!query.isActive()) {
    void query.cancel({ revert: true });
  }
  query.invalidate();
}

function shouldRefetch(query: Query, isActive: boolean): boolean {
  const { data, error } = query.state;
  if (isActive) {
    return query.isStaleByTime(MAX_ACTIVE_QUERY_AGE_MS);
  }
  return error ? !isAccessError(error) : data === undefined;
}

/** Prefetches the dependent queries of each response in the background. See `DEPENDENCY_RULES`. */
export class QueryPrefetcher {
  private readonly sourceHashesByQuery = new WeakMap<Query, Set<string>>();
  private readonly queue = new Map<string, QueryDefinition>();
  private runningCount = 0;

  constructor(private readonly queryClient: QueryClient) {}

  /** Returns a function that stops the prefetching. */
  subscribe(): () => void {
    const cache = this.queryClient.getQueryCache();
    for (const query of cache.getAll()) {
      this.sourceHashesByQuery.set(query, hashSources(listDependencies(query)));
    }
    // The address book outlives the rest of the cache, so its dependent queries can be missing.
    const addressQuery = cache.get(hashKey(addressKeys.list));
    if (addressQuery) {
      this.handleResponse(addressQuery);
    }
    const unsubscribe = cache.subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'success') {
        this.handleResponse(event.query);
      }
    });
    return () => {
      unsubscribe();
      this.queue.clear();
    };
  }

  private handleResponse(query: Query): void {
    const dependencies = listDependencies(query);
    const previousHashes = this.sourceHashesByQuery.get(query);
    this.sourceHashesByQuery.set(query, hashSources(dependencies));

    for (const { source, queries, isActive } of dependencies) {
      const hasChanged = previousHashes && !previousHashes.has(hashKey([source]));
      for (const definition of queries) {
        const dependentQuery = this.queryClient.getQueryCache().get(hashKey(definition.queryKey));
        if (dependentQuery && hasChanged) {
          markOutdated(dependentQuery);
        }
        if (!dependentQuery || hasChanged || shouldRefetch(dependentQuery, isActive)) {
          this.queue.set(hashKey(definition.queryKey), definition);
        }
      }
    }
    this.startQueuedRequests();
  }

  private startQueuedRequests(): void {
    for (const [queryHash, definition] of this.queue) {
      if (this.runningCount === MAX_CONCURRENT_REQUEST_COUNT || !onlineManager.isOnline()) {
        return;
      }
      this.queue.delete(queryHash);
      this.runningCount += 1;
      void this.prefetchQuery(definition).then(() => {
        this.runningCount -= 1;
        this.startQueuedRequests();
      });
    }
  }

  private prefetchQuery(definition: QueryDefinition): Promise<void> {
    if ('queryFn' in definition) {
      return this.queryClient.prefetchQuery(definition);
    }
    const { queryKey, fetchPage, pageCount } = definition;
    // Without `pages`, a list keeps as many pages as the user has loaded.
    const options = { queryKey, ...buildPagingOptions(fetchPage) };
    return this.queryClient.prefetchInfiniteQuery(
      pageCount ? { ...options, pages: pageCount } : options,
    );
  }
}

import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { monitorDeadlines } from '../api/cache/deadlines';
import { QueryPrefetcher } from '../api/cache/prefetching';

/** Keeps the account's records in the cache, and refetches a screen at its deadlines. */
export function useCacheRefresh(): void {
  const queryClient = useQueryClient();
  useEffect(() => new QueryPrefetcher(queryClient).subscribe(), [queryClient]);
  useEffect(() => monitorDeadlines(queryClient), [queryClient]);
}

import type { HomeSummary } from '@holgabun/contracts/aggregation/home';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getHomeSummary, homeKeys } from '../api/home';

export function useHomeSummary(): UseQueryResult<HomeSummary> {
  return useQuery({ queryKey: homeKeys.summary, queryFn: getHomeSummary });
}

export function useThreadUnreadCount(threadId: string): number {
  const { data: unreadCount = 0 } = useQuery({
    queryKey: homeKeys.summary,
    queryFn: getHomeSummary,
    select: (summary) => summary.unreadCountsByThreadId[threadId],
    // The summary stays mounted for the whole session, and every event refetches it.
    refetchOnMount: false,
  });
  return unreadCount;
}

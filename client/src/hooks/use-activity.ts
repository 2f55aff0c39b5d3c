import {
  type ActivityItem,
  type ActivityQuery,
  getServiceRecordType,
} from '@holgabun/contracts/aggregation/activity';
import type { Page } from '@holgabun/contracts/common/pagination';
import { type InfiniteData, type QueryClient, useQueryClient } from '@tanstack/react-query';
import { activityKeys, listActivity } from '../api/activity';
import { TRANSIENT_QUERY_OPTIONS } from '../api/query-cache';
import { type PagedQuery, usePagedQuery } from './use-paged-query';

export type ActivityFilter = Pick<ActivityQuery, 'state' | 'recordType'>;

type ActivityPages = InfiniteData<Page<ActivityItem>, string>;

/** All filters share one order, so the cursor of the cached list continues the filtered one. */
function filterCachedActivity(
  queryClient: QueryClient,
  { state, recordType }: ActivityFilter,
): ActivityPages | undefined {
  const cachedList = queryClient.getQueryData<ActivityPages>(
    activityKeys.getListKey(state === 'active' ? { state } : {}),
  );
  if (!cachedList) {
    return undefined;
  }
  const nextCursor = cachedList.pages.at(-1)?.nextCursor ?? null;
  const items = cachedList.pages
    .flatMap((page) => page.items)
    .filter((item) => !recordType || getServiceRecordType(item.recordType) === recordType)
    .filter((item) => state !== 'finished' || !item.isActive);
  // With further pages on the server, no match in the cache does not mean an empty list.
  const isUnknown = items.length === 0 && nextCursor !== null;
  return isUnknown ? undefined : { pages: [{ items, nextCursor }], pageParams: [''] };
}

/** The whole list and the active list are prefetched. Any other filter starts from their rows. */
export function useActivity(filter: ActivityFilter): PagedQuery<ActivityItem> {
  const queryClient = useQueryClient();
  const isDerived = filter.recordType !== undefined || filter.state === 'finished';
  return usePagedQuery({
    queryKey: activityKeys.getListKey(filter),
    fetchPage: (cursor) => listActivity({ ...filter, cursor }),
    ...(isDerived && {
      ...TRANSIENT_QUERY_OPTIONS,
      gcTime: 0,
      initialData: () => filterCachedActivity(queryClient, filter),
    }),
  });
}

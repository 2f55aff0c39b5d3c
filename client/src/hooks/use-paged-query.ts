import type { Page } from '@holgabun/contracts/common/pagination';
import {
  type InfiniteData,
  type keepPreviousData,
  type QueryKey,
  type QueryMeta,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { buildPagingOptions, type PageFetcher } from '../api/paged-query';

/** `data` holds the items of all loaded pages. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage: PageFetcher<Item>;
  initialData?: () => InfiniteData<Page<Item>, string> | undefined;
  enabled?: boolean;
  refetchInterval?: number;
  placeholderData?: typeof keepPreviousData;
  gcTime?: number;
  meta?: QueryMeta;
}

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

export function usePagedQuery<Item>({
  fetchPage,
  ...options
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  return useInfiniteQuery({
    ...options,
    ...buildPagingOptions(fetchPage),
    select: flattenPages<Item>,
  });
}

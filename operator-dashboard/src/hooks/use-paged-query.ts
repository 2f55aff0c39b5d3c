import type { Page, PageQuery } from '@holgabun/contracts/common/pagination';
import {
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

const PAGE_SIZE = 50;

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

/** Loads a keyset-paged list. `data` holds the items of every page loaded so far. */
export function usePagedQuery<Item, Filters extends object>(
  listName: string,
  fetchPage: (query: NoInfer<Filters> & PageQuery) => Promise<Page<Item>>,
  filters: Filters,
): PagedQuery<Item> {
  return useInfiniteQuery<Page<Item>, Error, Item[], QueryKey, string | undefined>({
    queryKey: [listName, filters],
    queryFn: ({ pageParam }) => fetchPage({ ...filters, cursor: pageParam, limit: PAGE_SIZE }),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

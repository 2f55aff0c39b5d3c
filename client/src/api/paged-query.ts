import type { Page } from '@holgabun/contracts/common/pagination';

export type PageFetcher<Item> = (cursor: string | undefined) => Promise<Page<Item>>;

interface PagingOptions<Item> {
  initialPageParam: string;
  queryFn: (context: { pageParam: string }) => Promise<Page<Item>>;
  getNextPageParam: (page: Page<Item>) => string | null;
}

/** The options of an infinite query for one of the API's lists. */
export function buildPagingOptions<Item>(fetchPage: PageFetcher<Item>): PagingOptions<Item> {
  return {
    // The page parameter is stored as JSON, which has no undefined.
    initialPageParam: '',
    queryFn: ({ pageParam }) => fetchPage(pageParam || undefined),
    getNextPageParam: (page) => page.nextCursor,
  };
}

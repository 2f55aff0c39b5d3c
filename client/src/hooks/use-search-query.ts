import { MAX_SEARCH_QUERY_LENGTH } from '@holgabun/contracts/common/fields';
import { useDebouncedValue } from './use-debounced-value';

/** The text of a `SearchField` as the API accepts it. The field itself names the length limit. */
export function useSearchQuery(text: string): string {
  return useDebouncedValue([...text.trim()].slice(0, MAX_SEARCH_QUERY_LENGTH).join(''));
}

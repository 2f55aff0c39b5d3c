import { skipToken, useQuery } from '@tanstack/react-query';
import { feeKeys, searchFeeItems } from '../../api/fees';
import { TRANSIENT_QUERY_OPTIONS } from '../../api/query-cache';
import { useDebouncedValue } from '../../hooks/use-debounced-value';
import type { FeeSearchResult } from '@holgabun/contracts/catalog/fees';

interface DictionaryMatch {
  result: FeeSearchResult | undefined;
  isLoading: boolean;
}

/** Queries the dictionary's matcher for the rows of `searchText`. Offline there is no result. */
export function useDictionaryMatch(
  districtCode: string | undefined,
  searchText: string,
): DictionaryMatch {
  const debouncedText = useDebouncedValue(searchText);
  const { data, isLoading } = useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: feeKeys.getSearchKey(districtCode, debouncedText),
    queryFn:
      districtCode && debouncedText ? () => searchFeeItems(districtCode, debouncedText) : skipToken,
    retry: false,
  });
  return debouncedText === searchText
    ? { result: data, isLoading }
    : { result: undefined, isLoading: true };
}

import type { Address } from '@holgabun/contracts/addresses/addresses';
import type {
  DictionaryEntry,
  DictionaryEntryDetail,
  DictionarySearchResult,
} from '@holgabun/contracts/catalog/dictionary';
import type {
  CreateSuggestionRequest,
  Suggestion,
} from '@holgabun/contracts/catalog/dictionary-suggestions';
import type { DisposalOptions } from '@holgabun/contracts/catalog/disposal-options';
import type { Page } from '@holgabun/contracts/common/pagination';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  createSuggestion,
  dictionaryKeys,
  getDisposalOptions,
  getEntry,
  listCommonEntries,
  searchEntries,
} from '../api/dictionary';
import { TRANSIENT_QUERY_OPTIONS } from '../api/query-cache';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type PagedQuery, usePagedQuery } from './use-paged-query';

/** Each text has its own query key, so a slow response cannot replace the results of a later text. */
export function useEntrySearch(searchText: string): PagedQuery<DictionarySearchResult> {
  return usePagedQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    // Without the previous results the list would flash on each keystroke.
    placeholderData: keepPreviousData,
    queryKey: dictionaryKeys.getSearchKey(searchText),
    fetchPage: (cursor) => searchEntries(searchText, cursor),
  });
}

export function useCommonEntries(): UseQueryResult<Page<DictionaryEntry>> {
  return useQuery({ queryKey: dictionaryKeys.common, queryFn: listCommonEntries });
}

export function useEntry(id: string): UseQueryResult<DictionaryEntryDetail> {
  return useQuery({ queryKey: dictionaryKeys.getDetailKey(id), queryFn: () => getEntry(id) });
}

export function useDisposalOptions(
  entryId: string,
  { address, isPending }: { address: Address | undefined; isPending: boolean },
): UseQueryResult<DisposalOptions> {
  return useQuery({
    // The district is in the key because editing an address can change it.
    queryKey: dictionaryKeys.getOptionsKey(entryId, address?.id, address?.districtCode),
    queryFn: () => getDisposalOptions(entryId, address?.id),
    enabled: !isPending,
  });
}

export function useCreateSuggestion(): ApiMutation<Suggestion, CreateSuggestionRequest> {
  return useApiMutation({ mutationFn: createSuggestion, hasInlineError: true });
}

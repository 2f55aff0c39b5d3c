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
import { getJson, postJson } from './client';

export const dictionaryKeys = {
  common: ['dictionary_entry', 'common'],
  getSearchKey: (searchText: string) => ['dictionary_entry', 'search', searchText],
  getDetailKey: (id: string) => ['dictionary_entry', id],
  getOptionsKey: (entryId: string, addressId?: string, districtCode?: string) => [
    'dictionary_entry',
    entryId,
    'options',
    addressId,
    districtCode,
  ],
};

export function searchEntries(q: string, cursor?: string): Promise<Page<DictionarySearchResult>> {
  return getJson('/dictionary', { q, cursor });
}

export function listCommonEntries(): Promise<Page<DictionaryEntry>> {
  return getJson('/dictionary/common');
}

export function getEntry(id: string): Promise<DictionaryEntryDetail> {
  return getJson(`/dictionary/${id}`);
}

export function getDisposalOptions(entryId: string, addressId?: string): Promise<DisposalOptions> {
  return getJson(`/dictionary/${entryId}/disposal-options`, { addressId });
}

export function createSuggestion(request: CreateSuggestionRequest): Promise<Suggestion> {
  return postJson('/dictionary/suggestions', request);
}

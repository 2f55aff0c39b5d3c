import type {
  EntryFields,
  OperatorEntry,
  OperatorEntryQuery,
  UpdateEntryRequest,
} from '@holgabun/contracts/catalog/dictionary';
import type {
  Suggestion,
  SuggestionQuery,
} from '@holgabun/contracts/catalog/dictionary-suggestions';
import type { Page } from '@holgabun/contracts/common/pagination';
import { deleteJson, getJson, patchJson, postIdempotentJson, postJson } from './http-client';

export function listEntries(query: OperatorEntryQuery): Promise<Page<OperatorEntry>> {
  return getJson('/dictionary-entries', query);
}

export function getEntry(id: string): Promise<OperatorEntry> {
  return getJson(`/dictionary-entries/${id}`);
}

export function createEntry(request: EntryFields, idempotencyKey: string): Promise<OperatorEntry> {
  return postIdempotentJson('/dictionary-entries', request, idempotencyKey);
}

export function updateEntry(id: string, request: UpdateEntryRequest): Promise<OperatorEntry> {
  return patchJson(`/dictionary-entries/${id}`, request);
}

export function deleteEntry(id: string, expectedRevision: number): Promise<void> {
  return deleteJson(`/dictionary-entries/${id}?expectedRevision=${expectedRevision}`);
}

export function listSuggestions(query: SuggestionQuery): Promise<Page<Suggestion>> {
  return getJson('/dictionary-suggestions', query);
}

export function getSuggestion(id: string): Promise<Suggestion> {
  return getJson(`/dictionary-suggestions/${id}`);
}

export function acceptSuggestion(id: string, entryId: string): Promise<Suggestion> {
  return postJson(`/dictionary-suggestions/${id}/accept`, { entryId });
}

export function dismissSuggestion(id: string): Promise<Suggestion> {
  return postJson(`/dictionary-suggestions/${id}/dismiss`);
}

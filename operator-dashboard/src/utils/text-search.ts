import { normalizeName } from '@holgabun/contracts/search/normalization';

/** Ignores case and spaces. An empty `searchText` matches everything. */
export function containsText(texts: string[], searchText: string): boolean {
  return normalizeName(texts.join(' ')).includes(normalizeName(searchText));
}

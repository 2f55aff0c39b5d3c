import type {
  DictionaryEntry,
  DictionaryEntryDetail,
  DictionaryQuery,
  DictionarySearchResult,
  OperatorEntry,
  OperatorEntryQuery,
} from '@holgabun/contracts/catalog/dictionary';
import type { Page, PageQuery } from '@holgabun/contracts/common/pagination';
import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { decodeCursor, mapPage, toPage } from '../../platform/database/pagination.ts';
import { DictionaryCache } from './dictionary-cache.service.ts';
import { toDictionaryEntry, toEntryDetail } from './dictionary-responses.ts';
import type { Language } from '../../platform/http/request-language.ts';

const offsetCursorSchema = z.tuple([z.int().nonnegative()]);

/** A rank is no stable sort key, so the cursor holds an offset into the in-memory list. */
function slicePage<Item>(items: Item[], { cursor, limit }: PageQuery): Page<Item> {
  const [offset] = cursor ? decodeCursor(cursor, offsetCursorSchema) : [0];
  return toPage(items.slice(offset, offset + limit + 1), limit, () => [offset + limit]);
}

@Injectable()
export class DictionaryService {
  constructor(private readonly cache: DictionaryCache) {}

  searchEntries(query: DictionaryQuery, language: Language): Page<DictionarySearchResult> {
    const { search } = this.cache.getDictionary();
    const { entries, isPartialMatch } = search.findEntries(query.q);
    return mapPage(slicePage(entries, query), (entry) => ({
      ...toDictionaryEntry(entry, language),
      isPartialMatch,
    }));
  }

  /** Returns the best entry for each typed name, in the order of `names`, or null for no match. */
  resolveNames(names: readonly string[], language: Language): (DictionarySearchResult | null)[] {
    const { search } = this.cache.getDictionary();
    return names.map((name) => {
      const { entries, isPartialMatch } = search.findEntries(name);
      return entries[0] ? { ...toDictionaryEntry(entries[0], language), isPartialMatch } : null;
    });
  }

  listCommonEntries(query: PageQuery, language: Language): Page<DictionaryEntry> {
    const { commonEntries } = this.cache.getDictionary();
    return mapPage(slicePage(commonEntries, query), (entry) => toDictionaryEntry(entry, language));
  }

  getEntry(id: string, language: Language): DictionaryEntryDetail {
    const dictionary = this.cache.getDictionary();
    return toEntryDetail(dictionary.getEntry(id), language);
  }

  /** Without `q`, lists every entry by name. */
  async listOperatorEntries(query: OperatorEntryQuery): Promise<Page<OperatorEntry>> {
    // The operator's own edit may have gone through another replica a moment ago.
    await this.cache.refreshDictionary();
    const dictionary = this.cache.getDictionary();
    const entries = query.q
      ? dictionary.search.findWholeMatches(query.q)
      : await dictionary.listEntriesByName();
    return slicePage(
      entries.filter((entry) => !query.wasteType || entry.wasteType === query.wasteType),
      query,
    );
  }
}

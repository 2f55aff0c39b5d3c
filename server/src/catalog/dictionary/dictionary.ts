import { setImmediate } from 'node:timers/promises';
import type { OperatorEntry } from '@holgabun/contracts/catalog/dictionary';
import { normalizeName } from '@holgabun/contracts/search/normalization';
import { NotFoundError } from '../../platform/http/api-error.ts';
import { EntrySearch } from './search/entry-search.ts';
import { FeeMatcher, type PricedFeeLabel } from './fee-matching/fee-matcher.ts';
import { COMMON_ENTRY_IDS } from './starter/starter-entries.ts';

const KOREAN_COLLATOR = new Intl.Collator('ko');
const ENTRIES_PER_EVENT_LOOP_TURN = 10;

interface SearchableFeeRow extends PricedFeeLabel {
  category: string;
}

// The rows of a cached fee list are searched on every keystroke.
const searchTextsByRow = new WeakMap<SearchableFeeRow, string>();

function getSearchText(row: SearchableFeeRow): string {
  let text = searchTextsByRow.get(row);
  if (text === undefined) {
    text = normalizeName(`${row.category} ${row.itemName} ${row.sizeLabel}`);
    searchTextsByRow.set(row, text);
  }
  return text;
}

/** Every entry at one revision, with its indexes. */
export class Dictionary {
  readonly entries: OperatorEntry[];
  readonly commonEntries: OperatorEntry[];
  readonly search = new EntrySearch();
  readonly feeMatcher = new FeeMatcher();
  private sortedEntries?: OperatorEntry[];

  private constructor(
    private readonly entriesById: ReadonlyMap<string, OperatorEntry>,
    readonly revision: number,
  ) {
    this.commonEntries = COMMON_ENTRY_IDS.flatMap((id) => entriesById.get(id) ?? []);
    this.entries = [...new Set([...this.commonEntries, ...entriesById.values()])];
  }

  /** Yields to the event loop while it indexes, so that requests are answered meanwhile. */
  static async fromEntries(
    entriesById: ReadonlyMap<string, OperatorEntry>,
    revision = 0,
  ): Promise<Dictionary> {
    const dictionary = new Dictionary(entriesById, revision);
    for (const [index, entry] of dictionary.entries.entries()) {
      if (index % ENTRIES_PER_EVENT_LOOP_TURN === 0) {
        await setImmediate();
      }
      dictionary.search.addEntry(entry);
      dictionary.feeMatcher.addEntry(entry);
    }
    return dictionary;
  }

  listEntriesByName(): OperatorEntry[] {
    this.sortedEntries ??= this.entries.toSorted((left, right) =>
      KOREAN_COLLATOR.compare(left.name, right.name),
    );
    return this.sortedEntries;
  }

  /** Returns the rows of the entry that `query` names, then those whose text has its words. */
  async searchFeeRows<Row extends SearchableFeeRow>(
    query: string,
    rows: readonly Row[],
  ): Promise<Row[]> {
    await this.feeMatcher.prepareRows(rows);
    const [entry] = this.search.findEntries(query).entries;
    const matches = entry && this.feeMatcher.matchRows(entry, rows);
    const entryRows = matches ? [...matches.feeItems, ...matches.relatedFeeItems] : [];
    const words = query.split(/\s+/).map(normalizeName);
    const textRows = rows.filter((row) => {
      const text = getSearchText(row);
      return words.every((word) => text.includes(word));
    });
    return [...new Set([...entryRows, ...textRows])];
  }

  hasEntry(id: string): boolean {
    return this.entriesById.has(id);
  }

  getEntry(id: string): OperatorEntry {
    const entry = this.entriesById.get(id);
    if (!entry) {
      throw new NotFoundError('dictionary entry', id);
    }
    return entry;
  }
}

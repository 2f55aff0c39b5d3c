import type { OperatorEntry } from '@holgabun/contracts/catalog/dictionary';
import { yieldToEventLoop } from '../../platform/event-loop.ts';
import { NotFoundError } from '../../platform/http/api-error.ts';
import { EntrySearch } from './search/entry-search.ts';
import { FeeMatcher } from './fee-matching/fee-matcher.ts';
import { COMMON_ENTRY_IDS } from './starter/starter-entries.ts';

const KOREAN_COLLATOR = new Intl.Collator('ko');
const ENTRIES_PER_EVENT_LOOP_TURN = 20;
const SORT_BATCH_SIZE = 500;

/** Adding a batch to a sorted array takes few comparisons, so no step blocks the event loop. */
async function sortEntriesByName(entries: OperatorEntry[]): Promise<OperatorEntry[]> {
  const sortedEntries: OperatorEntry[] = [];
  for (let offset = 0; offset < entries.length; offset += SORT_BATCH_SIZE) {
    await yieldToEventLoop();
    sortedEntries.push(...entries.slice(offset, offset + SORT_BATCH_SIZE));
    sortedEntries.sort((left, right) => KOREAN_COLLATOR.compare(left.name, right.name));
  }
  return sortedEntries;
}

/** Every entry at one revision, with its indexes. */
export class Dictionary {
  readonly entries: OperatorEntry[];
  readonly commonEntries: OperatorEntry[];
  readonly search = new EntrySearch();
  readonly feeMatcher = new FeeMatcher();
  private sortedEntries?: Promise<OperatorEntry[]>;

  private constructor(
    readonly entriesById: ReadonlyMap<string, OperatorEntry>,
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
        await yieldToEventLoop();
      }
      dictionary.search.addEntry(entry);
      dictionary.feeMatcher.addEntry(entry);
    }
    return dictionary;
  }

  listEntriesByName(): Promise<OperatorEntry[]> {
    this.sortedEntries ??= sortEntriesByName(this.entries);
    return this.sortedEntries;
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

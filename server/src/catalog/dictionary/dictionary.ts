import type { OperatorEntry } from '@holgabun/contracts/catalog/dictionary';
import { NotFoundError } from '../../platform/http/api-error.ts';
import { EntrySearch } from './entry-search.ts';
import { FeeMatcher } from './fee-matching/fee-matcher.ts';
import { COMMON_ENTRY_IDS } from './starter/starter-entries.ts';

const KOREAN_COLLATOR = new Intl.Collator('ko');

/** Every entry at one revision, with its indexes. */
export class Dictionary {
  readonly entries: OperatorEntry[];
  readonly commonEntries: OperatorEntry[];
  readonly search: EntrySearch;
  readonly feeMatcher: FeeMatcher;
  private sortedEntries?: OperatorEntry[];

  constructor(
    private readonly entriesById: ReadonlyMap<string, OperatorEntry>,
    readonly revision: number | null = null,
  ) {
    this.commonEntries = COMMON_ENTRY_IDS.flatMap((id) => entriesById.get(id) ?? []);
    this.entries = [...new Set([...this.commonEntries, ...entriesById.values()])];
    this.search = new EntrySearch(this.entries);
    this.feeMatcher = new FeeMatcher(this.entries);
  }

  listEntriesByName(): OperatorEntry[] {
    this.sortedEntries ??= this.entries.toSorted((left, right) =>
      KOREAN_COLLATOR.compare(left.name, right.name),
    );
    return this.sortedEntries;
  }

  getEntry(id: string): OperatorEntry {
    const entry = this.entriesById.get(id);
    if (!entry) {
      throw new NotFoundError('dictionary entry', id);
    }
    return entry;
  }
}

import type { OperatorEntry } from '@holgabun/contracts/catalog/dictionary';
import { type EntityManager, MoreThan } from 'typeorm';
import { DictionaryEntryEntity } from './dictionary-entry.entity.ts';
import { toOperatorEntry } from './dictionary-responses.ts';
import { STARTER_ENTRIES } from './starter/starter-entries.ts';

const ROW_BATCH_SIZE = 200;

/** Returns 0 before the first edit. */
export async function getLatestRevision(manager: EntityManager): Promise<number> {
  return (await manager.maximum(DictionaryEntryEntity, 'revision')) ?? 0;
}

interface EntryEdit {
  entry: OperatorEntry;
  isDeleted: boolean;
}

/** Returns the edits by revision. Building thousands of entries at once would block the event loop. */
async function loadEdits(manager: EntityManager, baseRevision: number): Promise<EntryEdit[]> {
  const edits: EntryEdit[] = [];
  let rows: DictionaryEntryEntity[] = [];
  do {
    const lastRow = rows.at(-1);
    rows = await manager.find(DictionaryEntryEntity, {
      where: { revision: MoreThan(baseRevision), ...(lastRow && { id: MoreThan(lastRow.id) }) },
      order: { id: 'ASC' },
      take: ROW_BATCH_SIZE,
    });
    edits.push(...rows.map((row) => ({ entry: toOperatorEntry(row), isDeleted: row.isDeleted })));
  } while (rows.length === ROW_BATCH_SIZE);
  return edits.sort((first, second) => first.entry.revision - second.entry.revision);
}

/** Returns the entries of `base` with every later edit applied, by id. */
export async function loadCurrentEntries(
  manager: EntityManager,
  base = { entriesById: STARTER_ENTRIES, revision: 0 },
): Promise<Map<string, OperatorEntry>> {
  const entriesById = new Map(base.entriesById);
  for (const { entry, isDeleted } of await loadEdits(manager, base.revision)) {
    // Order breaks ties in a search, so added entries stay in the order of their last edits.
    if (isDeleted || !STARTER_ENTRIES.has(entry.id)) {
      entriesById.delete(entry.id);
    }
    if (!isDeleted) {
      entriesById.set(entry.id, entry);
    }
  }
  return entriesById;
}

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

/** Returns the rows by revision. Building thousands of entities at once would block the event loop. */
async function loadEntryRows(manager: EntityManager): Promise<DictionaryEntryEntity[]> {
  const rows: DictionaryEntryEntity[] = [];
  let batch: DictionaryEntryEntity[];
  do {
    const lastRow = rows.at(-1);
    batch = await manager.find(DictionaryEntryEntity, {
      where: lastRow ? { id: MoreThan(lastRow.id) } : {},
      order: { id: 'ASC' },
      take: ROW_BATCH_SIZE,
    });
    rows.push(...batch);
  } while (batch.length === ROW_BATCH_SIZE);
  return rows.sort((first, second) => first.revision - second.revision);
}

/** Returns the starter entries with every change by an operator applied, by id. */
export async function loadCurrentEntries(
  manager: EntityManager,
): Promise<Map<string, OperatorEntry>> {
  const entriesById = new Map(STARTER_ENTRIES);
  for (const row of await loadEntryRows(manager)) {
    if (row.isDeleted) {
      entriesById.delete(row.id);
    } else {
      entriesById.set(row.id, toOperatorEntry(row));
    }
  }
  return entriesById;
}

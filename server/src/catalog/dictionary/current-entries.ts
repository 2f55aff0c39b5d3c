import type { OperatorEntry } from '@holgabun/contracts/catalog/dictionary';
import type { EntityManager } from 'typeorm';
import { DictionaryEntryEntity } from './dictionary-entry.entity.ts';
import { toOperatorEntry } from './dictionary-responses.ts';
import { STARTER_ENTRIES } from './starter/starter-entries.ts';

/** Returns 0 before the first edit. */
export async function getLatestRevision(manager: EntityManager): Promise<number> {
  return (await manager.maximum(DictionaryEntryEntity, 'revision')) ?? 0;
}

/** Returns the starter entries with every change by an operator applied, by id. */
export async function loadCurrentEntries(
  manager: EntityManager,
): Promise<Map<string, OperatorEntry>> {
  const entriesById = new Map(STARTER_ENTRIES);
  for (const row of await manager.find(DictionaryEntryEntity, { order: { revision: 'ASC' } })) {
    if (row.isDeleted) {
      entriesById.delete(row.id);
    } else {
      entriesById.set(row.id, toOperatorEntry(row));
    }
  }
  return entriesById;
}

import { isDeepStrictEqual } from 'node:util';
import type {
  CreateEntryRequest,
  EntryFields,
  OperatorEntry,
  UpdateEntryRequest,
} from '@holgabun/contracts/catalog/dictionary';
import { normalizeName } from '@holgabun/contracts/search/normalization';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { AuditLogService } from '../../identity/audit-log/audit-log.service.ts';
import { acquireAdvisoryLock } from '../../platform/database/locks.ts';
import { ApiError, NotFoundError } from '../../platform/http/api-error.ts';
import { getLatestRevision } from './current-entries.ts';
import { DictionaryCache } from './dictionary-cache.service.ts';
import { DictionaryEntryEntity } from './dictionary-entry.entity.ts';
import { toOperatorEntry } from './dictionary-responses.ts';
import type { Dictionary } from './dictionary.ts';
import {
  assertUniqueName,
  isSameName,
  listChildEntries,
  resolveParentName,
} from './entry-validation.ts';
import { STARTER_ENTRIES } from './starter/starter-entries.ts';

const DEFAULT_FIELDS: Omit<EntryFields, 'name' | 'wasteType' | 'method'> = {
  englishName: '',
  aliases: [],
  englishMethod: '',
  steps: [],
  englishSteps: [],
  conditions: [],
  parentName: null,
  saleCategory: null,
  services: [],
};

interface EntryChange {
  operatorId: string;
  action: 'create' | 'update' | 'delete';
  entry: OperatorEntry;
}

function isStale({ revision }: OperatorEntry, expectedRevision: number | undefined): boolean {
  return expectedRevision !== undefined && expectedRevision !== revision;
}

function assertCurrentRevision(entry: OperatorEntry, expectedRevision: number | undefined): void {
  if (isStale(entry, expectedRevision)) {
    throw new ApiError(
      'STALE_WRITE',
      `expectedRevision must be ${entry.revision}, received ${expectedRevision}`,
    );
  }
}

async function saveEntry(
  manager: EntityManager,
  { id, source, revision, ...fields }: OperatorEntry,
  { isDeleted }: { isDeleted: boolean },
): Promise<OperatorEntry> {
  const row = {
    id,
    fields,
    normalizedName: normalizeName(fields.name),
    isDeleted,
    revision: (await getLatestRevision(manager)) + 1,
  };
  await manager.save(DictionaryEntryEntity, row);
  return toOperatorEntry(row);
}

async function saveParentName(
  manager: EntityManager,
  entries: OperatorEntry[],
  parentName: string | null,
): Promise<void> {
  for (const entry of entries) {
    await saveEntry(manager, { ...entry, parentName }, { isDeleted: false });
  }
}

@Injectable()
export class EntryEditorService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly cache: DictionaryCache,
    private readonly auditLog: AuditLogService,
  ) {}

  getOperatorEntry(id: string): Promise<OperatorEntry> {
    return this.getEntry(this.dataSource.manager, id);
  }

  /** Reads the database and not the cache, so the result is current. */
  async getEntry(manager: EntityManager, id: string): Promise<OperatorEntry> {
    const row = await manager.findOneBy(DictionaryEntryEntity, { id });
    const entry = row ? toOperatorEntry(row) : STARTER_ENTRIES.get(id);
    if (!entry || row?.isDeleted) {
      throw new NotFoundError('dictionary entry', id);
    }
    return entry;
  }

  createEntry(operatorId: string, id: string, request: CreateEntryRequest): Promise<OperatorEntry> {
    return this.runEdit(async (manager, dictionary) => {
      const existingRow = await manager.findOneBy(DictionaryEntryEntity, { id });
      if (existingRow) {
        return toOperatorEntry(existingRow);
      }
      const entry = toOperatorEntry({ id, revision: 0, fields: { ...DEFAULT_FIELDS, ...request } });
      assertUniqueName(dictionary, entry.name);
      entry.parentName &&= resolveParentName(dictionary, entry, entry.parentName);
      return this.saveChange(manager, { operatorId, action: 'create', entry });
    });
  }

  updateEntry(
    operatorId: string,
    id: string,
    { expectedRevision, ...changes }: UpdateEntryRequest,
  ): Promise<OperatorEntry> {
    return this.runEdit(async (manager, dictionary) => {
      const previousEntry = await this.getEntry(manager, id);
      const entry = { ...previousEntry, ...changes };
      if (changes.parentName) {
        entry.parentName = resolveParentName(dictionary, previousEntry, changes.parentName);
      }
      // The retry of a request whose response was lost changes nothing.
      if (isStale(previousEntry, expectedRevision) && isDeepStrictEqual(entry, previousEntry)) {
        return previousEntry;
      }
      assertCurrentRevision(previousEntry, expectedRevision);
      if (!isSameName(entry.name, previousEntry.name)) {
        assertUniqueName(dictionary, entry.name);
        await saveParentName(manager, listChildEntries(dictionary, previousEntry), entry.name);
      }
      return this.saveChange(manager, { operatorId, action: 'update', entry });
    });
  }

  deleteEntry(operatorId: string, id: string, expectedRevision?: number): Promise<OperatorEntry> {
    return this.runEdit(async (manager, dictionary) => {
      const entry = await this.getEntry(manager, id);
      assertCurrentRevision(entry, expectedRevision);
      const childEntries = listChildEntries(dictionary, entry);
      await saveParentName(manager, childEntries, entry.parentName);
      return this.saveChange(manager, { operatorId, action: 'delete', entry });
    });
  }

  /** Edits are serialized, so that revisions commit in order. */
  private async runEdit(
    edit: (manager: EntityManager, dictionary: Dictionary) => Promise<OperatorEntry>,
  ): Promise<OperatorEntry> {
    const entry = await this.dataSource.transaction(async (manager) => {
      await acquireAdvisoryLock(manager, 'dictionary_entries');
      return edit(manager, await this.cache.loadDictionary(manager));
    });
    await this.cache.refreshDictionary();
    return entry;
  }

  private async saveChange(
    manager: EntityManager,
    { operatorId, action, entry }: EntryChange,
  ): Promise<OperatorEntry> {
    await this.auditLog.recordAction(manager, {
      operatorId,
      action,
      targetType: 'dictionary_entry',
      targetId: entry.id,
      details: { name: entry.name },
    });
    return saveEntry(manager, entry, { isDeleted: action === 'delete' });
  }
}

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
import { FieldRuleError, NotFoundError } from '../../platform/http/api-error.ts';
import { DictionaryCache } from './dictionary-cache.service.ts';
import { DictionaryEntryEntity } from './dictionary-entry.entity.ts';
import { toOperatorEntry } from './dictionary-responses.ts';
import { getStarterEntryId, STARTER_ENTRIES } from './starter/starter-entries.ts';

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
    return this.runEdit(async (manager) => {
      const existingRow = await manager.findOneBy(DictionaryEntryEntity, { id });
      if (existingRow) {
        return toOperatorEntry(existingRow);
      }
      await this.assertUniqueName(manager, request.name);
      const entry = toOperatorEntry({ id, fields: { ...DEFAULT_FIELDS, ...request } });
      return this.saveChange(manager, { operatorId, action: 'create', entry });
    });
  }

  updateEntry(operatorId: string, id: string, request: UpdateEntryRequest): Promise<OperatorEntry> {
    return this.runEdit(async (manager) => {
      const previousEntry = await this.getEntry(manager, id);
      const entry = { ...previousEntry, ...request };
      if (normalizeName(entry.name) !== normalizeName(previousEntry.name)) {
        await this.assertUniqueName(manager, entry.name);
      }
      return this.saveChange(manager, { operatorId, action: 'update', entry });
    });
  }

  deleteEntry(operatorId: string, id: string): Promise<OperatorEntry> {
    return this.runEdit(async (manager) => {
      const entry = await this.getEntry(manager, id);
      return this.saveChange(manager, { operatorId, action: 'delete', entry });
    });
  }

  /** Edits are serialized, so that revisions commit in order. */
  private async runEdit(
    edit: (manager: EntityManager) => Promise<OperatorEntry>,
  ): Promise<OperatorEntry> {
    const entry = await this.dataSource.transaction(async (manager) => {
      await acquireAdvisoryLock(manager, 'dictionary_entries');
      return edit(manager);
    });
    this.cache.markStale();
    return entry;
  }

  private async assertUniqueName(manager: EntityManager, name: string): Promise<void> {
    const starterId = getStarterEntryId(name);
    const isStarterName =
      STARTER_ENTRIES.has(starterId) &&
      !(await manager.existsBy(DictionaryEntryEntity, { id: starterId }));
    const isOperatorName = await manager.existsBy(DictionaryEntryEntity, {
      normalizedName: normalizeName(name),
      isDeleted: false,
    });
    if (isStarterName || isOperatorName) {
      throw new FieldRuleError('name', 'DICTIONARY_NAME_TAKEN', `an entry named ${name} exists`);
    }
  }

  private async saveChange(
    manager: EntityManager,
    { operatorId, action, entry }: EntryChange,
  ): Promise<OperatorEntry> {
    const { id, source, ...fields } = entry;
    const latestRevision = await manager.maximum(DictionaryEntryEntity, 'revision');
    await manager.save(DictionaryEntryEntity, {
      id,
      fields,
      normalizedName: normalizeName(fields.name),
      isDeleted: action === 'delete',
      revision: (latestRevision ?? 0) + 1,
    });
    await this.auditLog.recordAction(manager, {
      operatorId,
      action,
      targetType: 'dictionary_entry',
      targetId: id,
      details: { name: fields.name },
    });
    return toOperatorEntry({ id, fields });
  }
}

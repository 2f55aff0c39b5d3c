import { DISTRICTS, formatDistrictName } from '@holgabun/contracts/addresses/districts';
import type {
  CreateFeeItemRequest,
  FeeRow,
  FeeRowQuery,
  FeeTableQuery,
  FeeTableSummary,
  UpdateFeeItemRequest,
} from '@holgabun/contracts/catalog/fees';
import type { AuditAction } from '@holgabun/contracts/identity/audit-log';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { AuditLogService } from '../../identity/audit-log/audit-log.service.ts';
import { Clock } from '../../platform/clock.ts';
import { assertExpectedFields } from '../../platform/database/stale-write.ts';
import { FieldRuleError, NotFoundError } from '../../platform/http/api-error.ts';
import { type DistrictScope, isDistrictInScope } from '../../platform/http/district-scope.ts';
import { createIdempotentRecord } from '../../platform/http/idempotency.ts';
import { DictionaryCache } from '../dictionary/dictionary-cache.service.ts';
import { FeeItemEntity } from './fee-item.entity.ts';
import { getRowKey, hasSameFields } from './fee-keys.ts';
import { lockFeeTables, selectFeeRows, selectFeeTableStatistics } from './fee-queries.ts';
import { searchFeeRows } from './fee-search.ts';

async function findRow(manager: EntityManager, id: string): Promise<FeeRow | null> {
  const entity = await manager.findOneBy(FeeItemEntity, { id });
  if (!entity) {
    return null;
  }
  const { updatedAt, ...row } = entity;
  return row;
}

async function lockRow(manager: EntityManager, scope: DistrictScope, id: string): Promise<FeeRow> {
  await lockFeeTables(manager);
  const row = await findRow(manager, id);
  if (!row || !isDistrictInScope(scope, row.districtCode)) {
    throw new NotFoundError('fee item', id);
  }
  return row;
}

async function assertNoDuplicate(manager: EntityManager, row: FeeRow): Promise<void> {
  const rowKey = getRowKey(row);
  const tableRows = await manager.findBy(FeeItemEntity, { districtCode: row.districtCode });
  const duplicate = tableRows.find((other) => other.id !== row.id && getRowKey(other) === rowKey);
  if (duplicate) {
    const message = `fee item ${duplicate.id} has the same category, itemName, sizeLabel and feeKrw`;
    throw new FieldRuleError('itemName', 'ALREADY_EXISTS', message);
  }
}

/** Lists, exports and edits fee tables for operators. */
@Injectable()
export class FeeTablesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly auditLog: AuditLogService,
    private readonly dictionaryCache: DictionaryCache,
  ) {}

  /** Every district in `scope`, with or without a table. */
  async listTables(scope: DistrictScope, { status }: FeeTableQuery): Promise<FeeTableSummary[]> {
    const rows = await selectFeeTableStatistics(this.dataSource.manager);
    const statisticsByCode = new Map(rows.map((row) => [row.districtCode, row]));
    const districts = DISTRICTS.filter((district) => isDistrictInScope(scope, district.code));
    const tables = districts.map((district): FeeTableSummary => {
      const statistics = statisticsByCode.get(district.code);
      return {
        districtCode: district.code,
        districtName: formatDistrictName(district),
        status: statistics?.status ?? 'missing',
        itemCount: statistics?.itemCount ?? 0,
        updatedAt: statistics?.updatedAt.toISOString() ?? null,
      };
    });
    return tables.filter((table) => !status || table.status === status);
  }

  async listRows(districtCode: string, { q }: FeeRowQuery): Promise<FeeRow[]> {
    const rows = await selectFeeRows(this.dataSource.manager, districtCode);
    if (!q) {
      return rows;
    }
    const dictionary = this.dictionaryCache.getDictionary();
    await dictionary.feeMatcher.prepareRows(rows);
    return searchFeeRows(dictionary, q, rows).rows;
  }

  async exportRows(operatorId: string, districtCode: string): Promise<FeeRow[]> {
    await this.auditLog.recordAction(this.dataSource.manager, {
      operatorId,
      action: 'export',
      targetType: 'fee_table',
      targetId: districtCode,
    });
    return selectFeeRows(this.dataSource.manager, districtCode);
  }

  createItem(operatorId: string, id: string, request: CreateFeeItemRequest): Promise<FeeRow> {
    const row = { id, ...request, isSample: false };
    return createIdempotentRecord(
      () =>
        this.dataSource.transaction(async (manager) => {
          await lockFeeTables(manager);
          await assertNoDuplicate(manager, row);
          await manager.insert(FeeItemEntity, { ...row, updatedAt: this.clock.now() });
          await this.recordEdit(manager, operatorId, 'create', row);
          return row;
        }),
      () => findRow(this.dataSource.manager, id),
    );
  }

  updateItem(
    operatorId: string,
    scope: DistrictScope,
    id: string,
    { expectedFields, ...changes }: UpdateFeeItemRequest,
  ): Promise<FeeRow> {
    return this.dataSource.transaction(async (manager) => {
      const storedRow = await lockRow(manager, scope, id);
      const row = { ...storedRow, ...changes };
      // Covers the repeat of an update whose response was lost.
      if (hasSameFields(storedRow, row)) {
        return storedRow;
      }
      assertExpectedFields(storedRow, changes, expectedFields);
      await assertNoDuplicate(manager, row);
      await manager.update(FeeItemEntity, id, { ...changes, updatedAt: this.clock.now() });
      await this.recordEdit(manager, operatorId, 'update', row);
      return row;
    });
  }

  deleteItem(operatorId: string, scope: DistrictScope, id: string): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const row = await lockRow(manager, scope, id);
      await manager.delete(FeeItemEntity, id);
      await this.recordEdit(manager, operatorId, 'delete', row);
    });
  }

  private recordEdit(
    manager: EntityManager,
    operatorId: string,
    action: AuditAction,
    { id, districtCode, itemName, sizeLabel, feeKrw }: FeeRow,
  ): Promise<void> {
    return this.auditLog.recordAction(manager, {
      operatorId,
      action,
      targetType: 'fee_item',
      targetId: id,
      details: { districtCode, itemName, sizeLabel, feeKrw },
    });
  }
}

import { DISTRICTS, formatDistrictName } from '@holgabun/contracts/addresses/districts';
import type {
  CreateFeeItemRequest,
  FeeRow,
  FeeTableQuery,
  FeeTableStatus,
  FeeTableSummary,
  UpdateFeeItemRequest,
} from '@holgabun/contracts/catalog/fees';
import type { AuditAction } from '@holgabun/contracts/identity/audit-log';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { AuditLogService } from '../../identity/audit-log/audit-log.service.ts';
import { Clock } from '../../platform/clock.ts';
import { queryRows } from '../../platform/database/sql.ts';
import { NotFoundError } from '../../platform/http/api-error.ts';
import { createIdempotentRecord } from '../../platform/http/idempotency.ts';
import { FeeItemEntity } from './fee-item.entity.ts';
import { lockFeeTables, selectFeeRows } from './fee-rows.ts';

interface TableStatistics {
  districtCode: string;
  status: FeeTableStatus;
  itemCount: number;
  updatedAt: Date;
}

async function findRow(manager: EntityManager, id: string): Promise<FeeRow | null> {
  const entity = await manager.findOneBy(FeeItemEntity, { id });
  if (!entity) {
    return null;
  }
  const { updatedAt, ...row } = entity;
  return row;
}

async function lockRow(manager: EntityManager, id: string): Promise<FeeRow> {
  await lockFeeTables(manager);
  const row = await findRow(manager, id);
  if (!row) {
    throw new NotFoundError('fee item', id);
  }
  return row;
}

/** What operators do with fee tables, apart from importing them. */
@Injectable()
export class FeeTablesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly auditLog: AuditLogService,
  ) {}

  /** Every district, with or without a table. */
  async listTables({ status }: FeeTableQuery): Promise<FeeTableSummary[]> {
    const rows = await queryRows<TableStatistics>(
      this.dataSource.manager,
      `SELECT "districtCode", count(*) AS "itemCount", max("updatedAt") AS "updatedAt",
         CASE WHEN bool_or("isSample") THEN 'sample' ELSE 'official' END AS status
       FROM fee_items GROUP BY "districtCode"`,
    );
    const statisticsByCode = new Map(rows.map((row) => [row.districtCode, row]));
    const tables = DISTRICTS.map((district): FeeTableSummary => {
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

  listRows(districtCode: string): Promise<FeeRow[]> {
    return selectFeeRows(this.dataSource.manager, districtCode);
  }

  async exportRows(operatorId: string, districtCode: string): Promise<FeeRow[]> {
    await this.auditLog.recordAction(this.dataSource.manager, {
      operatorId,
      action: 'export',
      targetType: 'fee_table',
      targetId: districtCode,
    });
    return this.listRows(districtCode);
  }

  createItem(operatorId: string, id: string, request: CreateFeeItemRequest): Promise<FeeRow> {
    const row = { id, ...request, isSample: false };
    return createIdempotentRecord(
      () =>
        this.dataSource.transaction(async (manager) => {
          await lockFeeTables(manager);
          await manager.insert(FeeItemEntity, { ...row, updatedAt: this.clock.now() });
          await this.recordEdit(manager, operatorId, 'create', row);
          return row;
        }),
      () => findRow(this.dataSource.manager, id),
    );
  }

  updateItem(operatorId: string, id: string, changes: UpdateFeeItemRequest): Promise<FeeRow> {
    return this.dataSource.transaction(async (manager) => {
      const row = { ...(await lockRow(manager, id)), ...changes };
      await manager.update(FeeItemEntity, id, { ...changes, updatedAt: this.clock.now() });
      await this.recordEdit(manager, operatorId, 'update', row);
      return row;
    });
  }

  deleteItem(operatorId: string, id: string): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const row = await lockRow(manager, id);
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

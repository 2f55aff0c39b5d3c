import { randomUUID } from 'node:crypto';
import type {
  CollectionImportPreview,
  CollectionImportQuery,
  CollectionImportResult,
  CollectionRow,
} from '@holgabun/contracts/orders/collection-imports';
import { isOrderCancelled } from '@holgabun/contracts/orders/order-rules';
import { Injectable } from '@nestjs/common';
import { Any, DataSource, type EntityManager } from 'typeorm';
import { AuditLogService } from '../../../identity/audit-log/audit-log.service.ts';
import { Clock } from '../../../platform/clock.ts';
import { acquireAdvisoryLock } from '../../../platform/database/locks.ts';
import { ApiError } from '../../../platform/http/api-error.ts';
import type { DistrictScope } from '../../../platform/http/district-scope.ts';
import {
  type Actor,
  StatusHistoryService,
} from '../../../platform/status-history/status-history.service.ts';
import { OrderCollectionService } from '../../orders/order-collection.service.ts';
import { groupRows } from '../../../platform/spreadsheets/row-iteration.ts';
import { openTable } from '../../../platform/spreadsheets/table-reader.ts';
import { listUncollectedLines } from '../../orders/order-lines.ts';
import { toPricedItem } from '../../orders/order-responses.ts';
import { buildScopeCondition, type ScopedOperator } from '../../orders/order-scope.ts';
import { OrderStatusService } from '../../orders/order-status.service.ts';
import { DiscrepanciesService } from '../discrepancies/discrepancies.service.ts';
import {
  COLLECTION_TABLE_DEFINITION,
  type CollectionFile,
  readCollectionFile,
  toSkippedRow,
} from './collection-file.ts';
import {
  type CollectionPlan,
  createCollectionReport,
  findSkipReason,
  getEarliestVisitInstant,
  getVisitInstant,
  type OrderVisit,
} from './collection-plan.ts';

const ORDERS_PER_STATEMENT = 2000;

@Injectable()
export class CollectionImportsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly auditLog: AuditLogService,
    private readonly discrepancies: DiscrepanciesService,
    private readonly orderCollection: OrderCollectionService,
    private readonly orderStatus: OrderStatusService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  async previewImport(
    scope: DistrictScope,
    bytes: Buffer,
    mapping: CollectionImportQuery,
  ): Promise<CollectionImportPreview> {
    const table = await openTable(bytes, COLLECTION_TABLE_DEFINITION, mapping);
    const { layout } = table;
    if (layout.unresolvedFields.length > 0) {
      return { layout, report: null };
    }
    const file = await readCollectionFile(table);
    const plan = await this.dataSource.transaction((manager) =>
      this.planImport(manager, scope, file),
    );
    return { layout, report: createCollectionReport(plan) };
  }

  async applyImport(
    { operatorId, scope }: ScopedOperator,
    bytes: Buffer,
    mapping: CollectionImportQuery,
  ): Promise<CollectionImportResult> {
    const table = await openTable(bytes, COLLECTION_TABLE_DEFINITION, mapping);
    const file = await readCollectionFile(table);
    if (file.rows.length === 0) {
      throw new ApiError('IMPORT_HAS_NO_ROWS', 'file has no readable collection row');
    }
    return this.dataSource.transaction(async (manager) => {
      const plan = await this.planImport(manager, scope, file);
      for (let offset = 0; offset < plan.visits.length; offset += ORDERS_PER_STATEMENT) {
        const visits = plan.visits.slice(offset, offset + ORDERS_PER_STATEMENT);
        await this.recordVisits(manager, { type: 'operator', id: operatorId }, visits);
      }
      for (const visit of plan.refundedVisits) {
        await this.discrepancies.openDiscrepancy(manager, visit.order, {
          id: randomUUID(),
          items: visit.items,
          collectedAt: getVisitInstant(visit, this.clock.now()),
        });
      }
      const report = createCollectionReport(plan);
      await this.auditLog.recordAction(manager, {
        operatorId,
        action: 'import',
        targetType: 'collection_list',
        details: {
          collectedCount: report.collected.count,
          failedCount: report.failed.count,
          skippedCount: report.skipped.count,
        },
      });
      return { layout: table.layout, report };
    });
  }

  private async planImport(
    manager: EntityManager,
    scope: DistrictScope,
    file: CollectionFile,
  ): Promise<CollectionPlan> {
    // Batches lock orders in file order, so two imports at once could deadlock.
    await acquireAdvisoryLock(manager, 'collection_imports');
    const plan: CollectionPlan = {
      visits: [],
      refundedVisits: [],
      skippedRows: [...file.skippedRows],
    };
    for (let offset = 0; offset < file.rows.length; offset += ORDERS_PER_STATEMENT) {
      await this.addRowsToPlan(
        manager,
        scope,
        plan,
        file.rows.slice(offset, offset + ORDERS_PER_STATEMENT),
      );
    }
    return plan;
  }

  private async addRowsToPlan(
    manager: EntityManager,
    scope: DistrictScope,
    plan: CollectionPlan,
    rows: CollectionRow[],
  ): Promise<void> {
    const reservationNos = rows.map((row) => row.reservationNo);
    const orders = await this.orderStatus.lockOrders(manager, {
      reservationNo: Any(reservationNos),
      ...buildScopeCondition(scope),
    });
    const ordersByReservationNo = new Map(orders.map((order) => [order.reservationNo, order]));
    const orderIds = orders.map((order) => order.id);
    const failedOrderIds = await this.statusHistory.findRecordIdsWithStatus(
      manager,
      orderIds,
      'collection_failed',
    );
    const now = this.clock.now();
    for (const row of rows) {
      const order = ordersByReservationNo.get(row.reservationNo);
      if (!order) {
        plan.skippedRows.push(toSkippedRow(row, 'unknown_order'));
        continue;
      }
      const hasFailedBefore = failedOrderIds.has(order.id);
      const skipReason = findSkipReason({ row, order }, { hasFailedBefore, now });
      if (skipReason) {
        plan.skippedRows.push(toSkippedRow(row, skipReason));
      } else if (isOrderCancelled(order)) {
        await this.addRefundedVisit(manager, plan, { row, order });
      } else {
        plan.visits.push({ row, order });
      }
    }
  }

  private async addRefundedVisit(
    manager: EntityManager,
    plan: CollectionPlan,
    { row, order }: OrderVisit,
  ): Promise<void> {
    const refundedItems = listUncollectedLines(order).map((line) => ({
      ...toPricedItem(line),
      lineId: line.id,
    }));
    const items = await this.discrepancies.selectUnreportedItems(
      manager,
      order,
      refundedItems,
      getEarliestVisitInstant(row),
    );
    if (items.length > 0) {
      plan.refundedVisits.push({ row, order, items });
    } else {
      plan.skippedRows.push(toSkippedRow(row, 'cancelled'));
    }
  }

  private async recordVisits(
    manager: EntityManager,
    actor: Actor,
    visits: OrderVisit[],
  ): Promise<void> {
    const now = this.clock.now();
    const equalVisitGroups = await groupRows(visits, (visit) =>
      JSON.stringify([getVisitInstant(visit, now), visit.row.failure]),
    );
    for (const group of equalVisitGroups.values()) {
      const [{ row }] = group;
      const orders = group.map((visit) => visit.order);
      const report = { actor, occurredAt: getVisitInstant(group[0], now) };
      if (row.failure) {
        await this.orderCollection.recordFailure(manager, orders, row.failure, report);
      } else {
        await this.orderCollection.markCollected(manager, orders, report);
      }
    }
  }
}

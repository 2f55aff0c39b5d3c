import { randomUUID } from 'node:crypto';
import type {
  DecideDiscrepancyRequest,
  Discrepancy,
  DiscrepancyQuery,
  RefundedItem,
} from '@holgabun/contracts/collections/discrepancies';
import type { Page } from '@holgabun/contracts/common/pagination';
import { calculateOrderTotal } from '@holgabun/contracts/orders/order-rules';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { StatementEntriesService } from '../../../billing/statements/statement-entries.service.ts';
import { AuditLogService } from '../../../identity/audit-log/audit-log.service.ts';
import { Clock } from '../../../platform/clock.ts';
import { lockRecord } from '../../../platform/database/locks.ts';
import { findNewestFirstPage, mapPage } from '../../../platform/database/pagination.ts';
import { StatusHistoryService } from '../../../platform/status-history/status-history.service.ts';
import { assertStatus } from '../../../platform/status-history/transitions.ts';
import type { OrderEntity } from '../../orders/order.entity.ts';
import { DISCREPANCY_LIFECYCLE, DiscrepancyEntity } from './discrepancy.entity.ts';

function toDiscrepancy(discrepancy: DiscrepancyEntity): Discrepancy {
  return {
    ...discrepancy,
    collectedAt: discrepancy.collectedAt.toISOString(),
    decidedAt: discrepancy.decidedAt?.toISOString() ?? null,
    createdAt: discrepancy.createdAt.toISOString(),
  };
}

function getCompensationKrw({ status, amountKrw }: DiscrepancyEntity): number {
  return status === 'compensated' ? amountKrw : 0;
}

function isDismissedBefore({ status, decidedAt }: DiscrepancyEntity, instant: Date): boolean {
  return status === 'dismissed' && decidedAt !== null && decidedAt < instant;
}

@Injectable()
export class DiscrepanciesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly auditLog: AuditLogService,
    private readonly statementEntries: StatementEntriesService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  /**
   * Leaves out free items, and lines of the locked `order` that are in an earlier discrepancy,
   * unless that was dismissed before `collectedAt`. An undated result may be the dismissed one.
   */
  async selectUnreportedItems(
    manager: EntityManager,
    order: OrderEntity,
    items: RefundedItem[],
    collectedAt: Date | null,
  ): Promise<RefundedItem[]> {
    const paidItems = items.filter((item) => item.feeKrw > 0);
    if (paidItems.length === 0) {
      return [];
    }
    const discrepancies = await manager.findBy(DiscrepancyEntity, { orderId: order.id });
    const reportedItems = discrepancies
      .filter((discrepancy) => !collectedAt || !isDismissedBefore(discrepancy, collectedAt))
      .flatMap((discrepancy) => discrepancy.items);
    const reportedLineIds = new Set(reportedItems.map((item) => item.lineId));
    return paidItems.filter((item) => !reportedLineIds.has(item.lineId));
  }

  /** `items` is a result of `selectUnreportedItems`. */
  async openDiscrepancy(
    manager: EntityManager,
    order: OrderEntity,
    fields: Pick<DiscrepancyEntity, 'id' | 'items' | 'collectedAt'>,
  ): Promise<void> {
    await manager.insert(DiscrepancyEntity, {
      ...fields,
      orderId: order.id,
      reservationNo: order.reservationNo ?? '',
      districtCode: order.districtCode,
      amountKrw: calculateOrderTotal(fields.items),
      status: 'open',
      createdAt: this.clock.now(),
    });
  }

  async deleteOpenDiscrepancy(manager: EntityManager, id: string): Promise<void> {
    const discrepancy = await lockRecord(manager, DiscrepancyEntity, { id }, 'discrepancy');
    assertStatus(discrepancy.status, 'open');
    await manager.delete(DiscrepancyEntity, id);
  }

  async listDiscrepancies({
    cursor,
    limit,
    ...filters
  }: DiscrepancyQuery): Promise<Page<Discrepancy>> {
    const queryBuilder = this.dataSource
      .createQueryBuilder(DiscrepancyEntity, 'discrepancy')
      .where(filters);
    return mapPage(await findNewestFirstPage(queryBuilder, { cursor, limit }), toDiscrepancy);
  }

  decideDiscrepancy(
    operatorId: string,
    id: string,
    { status, reason, expectedStatus = 'open' }: DecideDiscrepancyRequest,
  ): Promise<Discrepancy> {
    return this.dataSource.transaction(async (manager) => {
      const discrepancy = await lockRecord(manager, DiscrepancyEntity, { id }, 'discrepancy');
      assertStatus(discrepancy.status, expectedStatus);
      const previousCompensationKrw = getCompensationKrw(discrepancy);
      const decidedAt = this.clock.now();
      await this.statusHistory.changeStatus(manager, DISCREPANCY_LIFECYCLE, [discrepancy], {
        status,
        actor: { type: 'operator', id: operatorId },
        fields: { decisionReason: reason, decidedAt },
      });
      const { orderId, reservationNo } = discrepancy;
      const amountKrw = getCompensationKrw(discrepancy) - previousCompensationKrw;
      if (amountKrw !== 0) {
        await this.statementEntries.addEntry(manager, {
          id: randomUUID(),
          orderId,
          type: 'adjustment',
          amountKrw,
          occurredAt: decidedAt,
        });
      }
      await this.auditLog.recordAction(manager, {
        operatorId,
        action: status === 'dismissed' ? 'dismiss' : 'resolve',
        targetType: 'order',
        targetId: orderId,
        details: { reservationNo, amountKrw },
      });
      return toDiscrepancy(discrepancy);
    });
  }
}

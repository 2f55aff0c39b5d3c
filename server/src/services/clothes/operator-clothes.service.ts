import type {
  CorrectWeightRequest,
  OperatorClothesPickup,
  OperatorClothesPickupDetail,
  OperatorClothesQuery,
  OperatorRescheduleRequest,
} from '@holgabun/contracts/clothes/clothes';
import type { Page } from '@holgabun/contracts/common/pagination';
import type { AuditAction } from '@holgabun/contracts/identity/audit-log';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, LessThanOrEqual } from 'typeorm';
import { AuditLogService } from '../../identity/audit-log/audit-log.service.ts';
import { PayoutsService } from '../../partners/payouts/payouts.service.ts';
import { TradePartiesService } from '../../partners/payouts/trade-parties.service.ts';
import { Clock } from '../../platform/clock.ts';
import { findNewestFirstPage, mapPage } from '../../platform/database/pagination.ts';
import { NotFoundError } from '../../platform/http/api-error.ts';
import type { Actor } from '../../platform/status-history/status-history.service.ts';
import { ClothesAssignmentsService } from './clothes-assignments.service.ts';
import { ClothesPickupEntity } from './clothes-pickup.entity.ts';
import { ClothesQueriesService } from './clothes-queries.service.ts';
import { toClothesPickup } from './clothes-responses.ts';
import { ClothesStatusService } from './clothes-status.service.ts';

@Injectable()
export class OperatorClothesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly auditLog: AuditLogService,
    private readonly parties: TradePartiesService,
    private readonly assignments: ClothesAssignmentsService,
    private readonly payouts: PayoutsService,
    private readonly queries: ClothesQueriesService,
    private readonly clothesStatus: ClothesStatusService,
  ) {}

  async listPickups({
    status,
    userId,
    ...pageQuery
  }: OperatorClothesQuery): Promise<Page<OperatorClothesPickup>> {
    const { manager } = this.dataSource;
    const now = this.clock.now();
    const queryBuilder = manager.createQueryBuilder(ClothesPickupEntity, 'pickup');
    if (status) {
      queryBuilder.andWhere(
        status === 'missed' ? { pickupDeadlineAt: LessThanOrEqual(now) } : { status },
      );
    }
    if (userId) {
      queryBuilder.andWhere({ userId });
    }
    const page = await findNewestFirstPage(queryBuilder, pageQuery);
    const getParties = await this.parties.loadParties(manager, page.items);
    return mapPage(page, (pickup) => ({ ...toClothesPickup(pickup, now), ...getParties(pickup) }));
  }

  async getPickup(id: string): Promise<OperatorClothesPickupDetail> {
    const { manager } = this.dataSource;
    const pickup = await manager.findOneBy(ClothesPickupEntity, { id });
    if (!pickup) {
      throw new NotFoundError('clothes pickup', id);
    }
    const getParties = await this.parties.loadParties(manager, [pickup]);
    return { ...(await this.queries.getPickup(pickup.userId, id)), ...getParties(pickup) };
  }

  reschedulePickup(
    operatorId: string,
    id: string,
    request: OperatorRescheduleRequest,
  ): Promise<OperatorClothesPickupDetail> {
    return this.runAuditedChange(operatorId, id, 'reschedule', (manager, pickup, actor) =>
      this.clothesStatus.reschedulePickup(manager, pickup, request, actor, request.reason),
    );
  }

  cancelPickup(
    operatorId: string,
    id: string,
    reason: string,
  ): Promise<OperatorClothesPickupDetail> {
    return this.runAuditedChange(operatorId, id, 'cancel', (manager, pickup, actor) =>
      this.clothesStatus.cancelPickup(manager, pickup, actor, reason),
    );
  }

  async correctWeight(
    operatorId: string,
    id: string,
    request: CorrectWeightRequest,
  ): Promise<OperatorClothesPickupDetail> {
    await this.dataSource.transaction(async (manager) => {
      const payout = await this.payouts.lockPayout(manager, { id });
      const amountKrw = await this.assignments.applyWeightCorrection(manager, payout, request, {
        type: 'operator',
        id: operatorId,
      });
      await this.auditLog.recordAction(manager, {
        operatorId,
        action: 'correct_weight',
        targetType: 'clothes_pickup',
        targetId: id,
        details: { previousAmountKrw: payout.amountKrw, amountKrw },
      });
    });
    return this.getPickup(id);
  }

  private async runAuditedChange(
    operatorId: string,
    id: string,
    action: AuditAction,
    applyChange: (
      manager: EntityManager,
      pickup: ClothesPickupEntity,
      actor: Actor,
    ) => Promise<void>,
  ): Promise<OperatorClothesPickupDetail> {
    await this.dataSource.transaction(async (manager) => {
      const pickup = await this.clothesStatus.lockPickup(manager, { id });
      await applyChange(manager, pickup, { type: 'operator', id: operatorId });
      await this.auditLog.recordAction(manager, {
        operatorId,
        action,
        targetType: 'clothes_pickup',
        targetId: id,
      });
    });
    return this.getPickup(id);
  }
}

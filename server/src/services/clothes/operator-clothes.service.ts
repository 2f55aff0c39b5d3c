import type {
  CorrectWeightRequest,
  OperatorClothesPickup,
  OperatorClothesPickupDetail,
  OperatorClothesQuery,
  OperatorRescheduleRequest,
} from '@holgabun/contracts/clothes/clothes';
import type { Page } from '@holgabun/contracts/common/pagination';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { AuditLogService } from '../../identity/audit-log/audit-log.service.ts';
import { OperatorTradesService } from '../../partners/payouts/operator-trades.service.ts';
import { PayoutsService } from '../../partners/payouts/payouts.service.ts';
import { Clock } from '../../platform/clock.ts';
import { mapPage } from '../../platform/database/pagination.ts';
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
    private readonly assignments: ClothesAssignmentsService,
    private readonly payouts: PayoutsService,
    private readonly queries: ClothesQueriesService,
    private readonly clothesStatus: ClothesStatusService,
    private readonly trades: OperatorTradesService,
  ) {}

  async listPickups(query: OperatorClothesQuery): Promise<Page<OperatorClothesPickup>> {
    const page = await this.trades.listTrades(ClothesPickupEntity, query);
    const getParties = await this.trades.loadParties(page.items);
    const now = this.clock.now();
    return mapPage(page, (pickup) => ({ ...toClothesPickup(pickup, now), ...getParties(pickup) }));
  }

  async getPickup(id: string): Promise<OperatorClothesPickupDetail> {
    const pickup = await this.trades.getTrade(ClothesPickupEntity, id);
    const getParties = await this.trades.loadParties([pickup]);
    return { ...(await this.queries.getPickup(pickup.userId, id)), ...getParties(pickup) };
  }

  async reschedulePickup(
    operatorId: string,
    id: string,
    request: OperatorRescheduleRequest,
  ): Promise<OperatorClothesPickupDetail> {
    await this.trades.runAuditedChange(operatorId, 'reschedule', async (manager, actor) => {
      const pickup = await this.clothesStatus.lockPickup(manager, { id });
      await this.clothesStatus.reschedulePickup(manager, pickup, request, actor, request.reason);
      return pickup;
    });
    return this.getPickup(id);
  }

  async cancelPickup(
    operatorId: string,
    id: string,
    reason: string,
  ): Promise<OperatorClothesPickupDetail> {
    await this.trades.runAuditedChange(operatorId, 'cancel', async (manager, actor) => {
      const pickup = await this.clothesStatus.lockPickup(manager, { id });
      await this.clothesStatus.cancelPickup(manager, pickup, actor, reason);
      return pickup;
    });
    return this.getPickup(id);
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
}

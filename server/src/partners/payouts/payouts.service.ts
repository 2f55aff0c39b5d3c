import {
  canPartnerCorrectAmount,
  canRecordTransfer,
  canReportMissingPayout,
  isPayoutOutstanding,
  OUTSTANDING_PAYOUT_STATUSES,
  type Payout,
  type PayoutAccount,
  TRANSFER_PERIOD_MS,
} from '@holgabun/contracts/billing/payouts';
import type { Page, PageQuery } from '@holgabun/contracts/common/pagination';
import { addDuration } from '@holgabun/contracts/common/seoul-time';
import { Injectable } from '@nestjs/common';
import { Any, DataSource, type EntityManager } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { lockRecord } from '../../platform/database/locks.ts';
import { findNewestFirstPage, mapPage } from '../../platform/database/pagination.ts';
import { ApiError, InvalidStatusError, NotFoundError } from '../../platform/http/api-error.ts';
import { PartnersService } from '../accounts/partners.service.ts';
import {
  type Actor,
  StatusHistoryService,
  type StatusUpdate,
} from '../../platform/status-history/status-history.service.ts';
import { PayoutPartiesService } from './payout-parties.service.ts';
import { toPayout } from './payout-responses.ts';
import { isTransferUnconfirmed, PAYOUT_LIFECYCLE, PayoutEntity } from './payout.entity.ts';
import { TradeNotifier } from './trade-notifier.service.ts';
import { TradeRegistry } from './trade-registry.service.ts';
import type { Trade } from './trade.ts';

/**
 * The partner pays by bank transfer outside the app. This service keeps the record of it. A debt
 * does not depend on the partner's status, so no method requires an approved partner.
 */
@Injectable()
export class PayoutsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly notifier: TradeNotifier,
    private readonly parties: PayoutPartiesService,
    private readonly partners: PartnersService,
    private readonly statusHistory: StatusHistoryService,
    private readonly trades: TradeRegistry,
  ) {}

  async createPayout(
    manager: EntityManager,
    trade: Trade,
    partnerId: string,
    amountKrw: number,
  ): Promise<void> {
    const createdAt = this.clock.now();
    const payout: PayoutEntity = {
      id: trade.id,
      recordType: trade.recordType,
      userId: trade.userId,
      partnerId,
      amountKrw,
      status: 'due',
      dueAt: addDuration(createdAt, TRANSFER_PERIOD_MS),
      transferredAt: null,
      reportedAt: null,
      resolution: null,
      encryptedPayee: null,
      encryptedDebtor: null,
      createdAt,
    };
    await manager.insert(PayoutEntity, payout);
    const { bankAccount } = await this.parties.getPayee(manager, payout);
    if (!bankAccount) {
      await this.notifier.notifySeller(manager, trade, {
        type: 'payout_account_needed',
        params: { amountKrw },
      });
    }
  }

  async findPayout(manager: EntityManager, id: string): Promise<Payout | null> {
    const payout = await manager.findOneBy(PayoutEntity, { id });
    return payout && toPayout(payout);
  }

  /** Lists what `userId` owes as a partner. */
  async listOutstandingPayouts(userId: string, query: PageQuery): Promise<Page<Payout>> {
    const partner = await this.partners.findPartner(this.dataSource.manager, userId);
    if (!partner) {
      return { items: [], nextCursor: null };
    }
    const queryBuilder = this.dataSource
      .createQueryBuilder(PayoutEntity, 'payout')
      .where({ partnerId: partner.id, status: Any(OUTSTANDING_PAYOUT_STATUSES) });
    return mapPage(await findNewestFirstPage(queryBuilder, query), toPayout);
  }

  /** Only the partner who owes the payout sees the account, and only while they owe it. */
  async getPayoutAccount(userId: string, id: string): Promise<PayoutAccount> {
    const { manager } = this.dataSource;
    const partner = await this.partners.findPartner(manager, userId);
    const payout =
      partner && (await manager.findOneBy(PayoutEntity, { id, partnerId: partner.id }));
    if (!payout || !isPayoutOutstanding(payout)) {
      throw new NotFoundError('outstanding payout', id);
    }
    const { bankAccount } = await this.parties.getPayee(manager, payout);
    return { bankAccount };
  }

  recordTransfer(userId: string, id: string): Promise<Payout> {
    return this.dataSource.transaction(async (manager) => {
      const partner = await this.partners.findPartner(manager, userId);
      if (!partner) {
        throw new NotFoundError('payout', id);
      }
      const payout = await this.lockPayout(manager, { id, partnerId: partner.id });
      if (!canRecordTransfer(toPayout(payout))) {
        throw new InvalidStatusError(`payout ${id} is settled or already has a transfer`);
      }
      await this.assertBankAccount(manager, payout);
      await this.changePayout(manager, payout, {
        status: 'transferred',
        actor: { type: 'partner', id: userId },
        fields: { transferredAt: this.clock.now() },
      });
      await this.notifier.notifySeller(manager, await this.trades.getTrade(manager, payout), {
        type: 'payout_transferred',
        params: { amountKrw: payout.amountKrw },
      });
      return toPayout(payout);
    });
  }

  reportMissingPayout(userId: string, id: string): Promise<Payout> {
    return this.dataSource.transaction(async (manager) => {
      const payout = await this.lockPayout(manager, { id, userId });
      const now = this.clock.now();
      if (!canReportMissingPayout(toPayout(payout), now)) {
        throw new InvalidStatusError(`payout ${id} is ${payout.status} and cannot be reported now`);
      }
      if (payout.status === 'due') {
        await this.assertBankAccount(manager, payout);
      }
      await this.changePayout(manager, payout, {
        status: 'missing',
        actor: { type: 'resident', id: userId },
        fields: { reportedAt: now },
      });
      await this.notifier.notifyBuyer(manager, await this.trades.getTrade(manager, payout), {
        type: 'payout_reported_missing',
        params: { amountKrw: payout.amountKrw },
      });
      return toPayout(payout);
    });
  }

  /** Lock a payout before its listing or pickup. */
  lockPayout(
    manager: EntityManager,
    where: { id: string; userId?: string; partnerId?: string },
  ): Promise<PayoutEntity> {
    return lockRecord(manager, PayoutEntity, where, 'payout');
  }

  /** Changes the status of a locked payout, and erases the retained details of a settled one. */
  async changePayout(
    manager: EntityManager,
    payout: PayoutEntity,
    update: StatusUpdate<PayoutEntity>,
  ): Promise<void> {
    const { status, actor, fields } = update;
    const wasPaid = payout.transferredAt !== null;
    const isUnsettled = isPayoutOutstanding(update) || isTransferUnconfirmed({ ...payout, status });
    await this.statusHistory.changeStatus(manager, PAYOUT_LIFECYCLE, [payout], {
      ...update,
      fields: isUnsettled ? fields : { ...fields, encryptedPayee: null, encryptedDebtor: null },
    });
    const isPaid = payout.transferredAt !== null;
    if (isPaid !== wasPaid) {
      await this.trades.getHandler(payout.recordType).setPaid?.(manager, payout.id, isPaid, actor);
    }
  }

  /** Changes the amount of a locked payout for which no money has moved. */
  async correctAmount(
    manager: EntityManager,
    payout: PayoutEntity,
    amountKrw: number,
    actor: Actor,
  ): Promise<void> {
    const canCorrectAmount = actor.type === 'partner' ? canPartnerCorrectAmount : canRecordTransfer;
    if (!canCorrectAmount(toPayout(payout))) {
      throw new InvalidStatusError(
        `a ${actor.type} cannot change amountKrw of payout ${payout.id}`,
      );
    }
    await manager.update(PayoutEntity, payout.id, { amountKrw });
  }

  private async assertBankAccount(manager: EntityManager, payout: PayoutEntity): Promise<void> {
    const { bankAccount } = await this.parties.getPayee(manager, payout);
    if (!bankAccount) {
      throw new ApiError(
        'PAYOUT_ACCOUNT_REQUIRED',
        `the seller of payout ${payout.id} has no bankAccount`,
      );
    }
  }
}

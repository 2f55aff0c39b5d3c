import {
  canRecordTransfer,
  canReportMissingPayout,
  isPayoutOutstanding,
  type Payout,
  type PayoutAccount,
  type PayoutRecordType,
} from '@holgabun/contracts/billing/payouts';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { lockRecord } from '../../platform/database/locks.ts';
import { ApiError, InvalidStatusError, NotFoundError } from '../../platform/http/api-error.ts';
import { PartnersService } from '../accounts/partners.service.ts';
import {
  type Actor,
  StatusHistoryService,
} from '../../platform/status-history/status-history.service.ts';
import { UsersService } from '../../identity/users/users.service.ts';
import { toPayout } from './payout-responses.ts';
import { PayoutEntity } from './payout.entity.ts';
import { TradeNotifier } from './trade-notifier.service.ts';
import { TransferRegistry } from './transfer-registry.service.ts';

type NewPayout = Pick<PayoutEntity, 'id' | 'recordType' | 'userId' | 'partnerId' | 'amountKrw'>;

/** The partner pays by bank transfer outside the app. This service keeps the record of it. */
@Injectable()
export class PayoutsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly notifier: TradeNotifier,
    private readonly partners: PartnersService,
    private readonly statusHistory: StatusHistoryService,
    private readonly transfers: TransferRegistry,
    private readonly users: UsersService,
  ) {}

  async createPayout(manager: EntityManager, payout: NewPayout): Promise<void> {
    await manager.insert(PayoutEntity, { ...payout, status: 'due', createdAt: this.clock.now() });
    if (!(await this.hasBankAccount(manager, payout.userId))) {
      await this.notifier.notifySeller(manager, payout, {
        type: 'payout_account_needed',
        params: { amountKrw: payout.amountKrw },
      });
    }
  }

  async findPayout(manager: EntityManager, id: string): Promise<Payout | null> {
    const payout = await manager.findOneBy(PayoutEntity, { id });
    return payout && toPayout(payout);
  }

  /** Only the partner who owes the payout sees the account, and only while they owe it. */
  async getPayoutAccount(userId: string, id: string): Promise<PayoutAccount> {
    const { manager } = this.dataSource;
    const partner = await this.partners.getApprovedPartner(manager, userId);
    const payout = await manager.findOneBy(PayoutEntity, { id, partnerId: partner.id });
    if (!payout || !isPayoutOutstanding(payout)) {
      throw new NotFoundError('outstanding payout', id);
    }
    const bankAccounts = await this.users.findUnmaskedBankAccounts(manager, [payout.userId]);
    return { bankAccount: bankAccounts.get(payout.userId) ?? null };
  }

  recordTransfer(userId: string, id: string): Promise<Payout> {
    return this.dataSource.transaction(async (manager) => {
      const partner = await this.partners.getApprovedPartner(manager, userId);
      const payout = await this.lockPayout(manager, { id, partnerId: partner.id });
      if (!canRecordTransfer(toPayout(payout))) {
        throw new InvalidStatusError(`the transfer of payout ${id} is already recorded`);
      }
      await this.assertBankAccount(manager, payout);
      await manager.update(PayoutEntity, id, { status: 'transferred' });
      await this.markTransferred(manager, payout, { type: 'partner', id: userId });
      await this.notifier.notifySeller(manager, payout, {
        type: 'payout_transferred',
        params: { amountKrw: payout.amountKrw },
      });
      return toPayout(await manager.findOneByOrFail(PayoutEntity, { id }));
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
      await manager.update(PayoutEntity, id, { status: 'missing', reportedAt: now });
      await this.statusHistory.recordChange(manager, [id], {
        status: 'payout_reported_missing',
        actor: { type: 'resident', id: userId },
      });
      await this.notifier.notifyBuyer(manager, payout, {
        type: 'payout_reported_missing',
        params: { amountKrw: payout.amountKrw },
      });
      return toPayout(await manager.findOneByOrFail(PayoutEntity, { id }));
    });
  }

  lockPayout(
    manager: EntityManager,
    where: { id: string; userId?: string; partnerId?: string },
  ): Promise<PayoutEntity> {
    return lockRecord(manager, PayoutEntity, where, 'payout');
  }

  async markTransferred(manager: EntityManager, payout: PayoutEntity, actor: Actor): Promise<void> {
    await manager.update(PayoutEntity, payout.id, { transferredAt: this.clock.now() });
    await this.transfers.getHandler(payout.recordType)(manager, payout.id, actor);
  }

  private async hasBankAccount(manager: EntityManager, userId: string): Promise<boolean> {
    const { bankAccount } = await this.users.getUser(manager, userId);
    return bankAccount !== null;
  }

  private async assertBankAccount(manager: EntityManager, payout: PayoutEntity): Promise<void> {
    if (!(await this.hasBankAccount(manager, payout.userId))) {
      throw new ApiError(
        'PAYOUT_ACCOUNT_REQUIRED',
        `the seller of payout ${payout.id} has no bankAccount`,
      );
    }
  }
}

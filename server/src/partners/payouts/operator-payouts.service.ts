import type { Page } from '@holgabun/contracts/common/pagination';
import {
  isPayoutUnsettled,
  type OperatorPayout,
  type OperatorPayoutDetail,
  type OperatorPayoutQuery,
  type ResolvePayoutRequest,
} from '@holgabun/contracts/billing/payouts';
import { getSeoulDate, toSeoulInstant } from '@holgabun/contracts/common/seoul-time';
import { maskBankAccount } from '@holgabun/contracts/identity/bank-account';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { AuditLogService } from '../../identity/audit-log/audit-log.service.ts';
import { Clock } from '../../platform/clock.ts';
import { mapPage, toNewestFirstPage } from '../../platform/database/pagination.ts';
import { FieldRuleError, NotFoundError } from '../../platform/http/api-error.ts';
import type { Actor } from '../../platform/status-history/status-history.service.ts';
import { PayoutPartiesService } from './payout-parties.service.ts';
import { findPayoutRow, listPayoutRows, type PayoutRow } from './payout-queries.ts';
import { toPayout } from './payout-responses.ts';
import { isTransferUnconfirmed, type PayoutEntity } from './payout.entity.ts';
import { PayoutsService } from './payouts.service.ts';
import { TradeNotifier } from './trade-notifier.service.ts';
import { TradeRegistry } from './trade-registry.service.ts';

const OUTCOME_RULES = {
  paid: { status: 'resolved', notificationType: 'payout_resolved', action: 'resolve' },
  still_due: { status: 'due', notificationType: 'payout_still_due', action: 'extend_deadline' },
  written_off: {
    status: 'written_off',
    notificationType: 'payout_written_off',
    action: 'write_off',
  },
} as const;

function buildOutcomeFields(
  payout: PayoutEntity,
  request: ResolvePayoutRequest,
  now: Date,
): Partial<PayoutEntity> {
  const today = getSeoulDate(now);
  const { outcome, dueDate = today } = request;
  switch (outcome) {
    case 'paid':
      return { transferredAt: payout.transferredAt ?? now };
    case 'written_off':
      return { transferredAt: null };
    case 'still_due':
      if (dueDate < today) {
        const message = `dueDate must not be in the past, received ${dueDate}`;
        throw new FieldRuleError('dueDate', 'INVALID_DATE', message);
      }
      return { transferredAt: null, dueAt: toSeoulInstant(dueDate, '23:59:59') };
  }
}

@Injectable()
export class OperatorPayoutsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly auditLog: AuditLogService,
    private readonly notifier: TradeNotifier,
    private readonly parties: PayoutPartiesService,
    private readonly payouts: PayoutsService,
    private readonly trades: TradeRegistry,
  ) {}

  async listPayouts(query: OperatorPayoutQuery): Promise<Page<OperatorPayout>> {
    const rows = await listPayoutRows(this.dataSource.manager, query, this.clock.now());
    return mapPage(toNewestFirstPage(rows, query.limit), (row) => this.toOperatorPayout(row));
  }

  /** A partner without an account cannot read the seller's, so the operator sees it unmasked. */
  async getPayout(operatorId: string, id: string): Promise<OperatorPayoutDetail> {
    const { manager } = this.dataSource;
    const row = await this.getRow(id);
    const payout = this.toOperatorPayout(row);
    if (!isPayoutUnsettled(payout)) {
      return { ...payout, bankAccount: null, debtor: null };
    }
    const debtor = await this.parties.getDebtor(manager, row);
    const { bankAccount } = await this.parties.getPayee(manager, row);
    if (!row.isPartnerDeleted) {
      return { ...payout, debtor, bankAccount: bankAccount && maskBankAccount(bankAccount) };
    }
    await this.auditLog.recordAction(manager, {
      operatorId,
      action: 'view',
      targetType: 'payout',
      targetId: id,
    });
    return { ...payout, debtor, bankAccount };
  }

  async resolvePayout(
    operatorId: string,
    id: string,
    request: ResolvePayoutRequest,
  ): Promise<OperatorPayout> {
    await this.dataSource.transaction(async (manager) => {
      const payout = await this.payouts.lockPayout(manager, { id });
      const { amountKrw } = payout;
      const { status, notificationType, action } = OUTCOME_RULES[request.outcome];
      const actor: Actor = { type: 'operator', id: operatorId };
      const fields = buildOutcomeFields(payout, request, this.clock.now());
      if (isTransferUnconfirmed(payout)) {
        // It has the transitions of a reported payout, because a deleted seller cannot report it.
        payout.status = 'missing';
      }
      await this.payouts.changePayout(manager, payout, {
        status,
        actor,
        reason: request.reason,
        fields: { ...fields, resolution: request.reason },
      });
      const trade = await this.trades.getTrade(manager, payout);
      await this.notifier.notifyOtherParties(manager, trade, actor, {
        type: notificationType,
        params: { amountKrw, dueDate: getSeoulDate(payout.dueAt) },
      });
      await this.auditLog.recordAction(manager, {
        operatorId,
        action,
        targetType: 'payout',
        targetId: id,
        details: { amountKrw },
      });
    });
    return this.toOperatorPayout(await this.getRow(id));
  }

  private async getRow(id: string): Promise<PayoutRow> {
    const row = await findPayoutRow(this.dataSource.manager, id);
    if (!row) {
      throw new NotFoundError('payout', id);
    }
    return row;
  }

  private toOperatorPayout(row: PayoutRow): OperatorPayout {
    const { partnerId, isSellerDeleted, isPartnerDeleted } = row;
    const payee = this.parties.decryptPayee(row);
    const debtor = this.parties.decryptDebtor(row);
    const payout = { ...toPayout(row), isTransferUnconfirmed: isTransferUnconfirmed(row) };
    const isSellerHidden = isSellerDeleted && !isPayoutUnsettled(payout);
    const isPartnerHidden = isPartnerDeleted && !isPayoutUnsettled(payout);
    return {
      ...payout,
      sellerName: isSellerHidden ? null : (payee?.name ?? row.sellerName),
      sellerPhone: isSellerHidden ? null : (payee?.phone ?? row.sellerPhone),
      isSellerDeleted,
      partnerId,
      partnerName: isPartnerHidden ? null : (debtor?.businessName ?? row.partnerName),
      partnerPhone: isPartnerHidden ? null : (debtor?.phone ?? row.partnerPhone),
      isPartnerDeleted,
    };
  }
}

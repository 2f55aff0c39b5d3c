import type { RepaymentRequest } from '@holgabun/contracts/billing/settlements';
import { Injectable } from '@nestjs/common';
import { Any, DataSource, type EntityManager } from 'typeorm';
import { AuditLogService } from '../../identity/audit-log/audit-log.service.ts';
import { Clock } from '../../platform/clock.ts';
import { lockAccountChanges } from '../../platform/database/account-changes-lock.ts';
import { ApiError, FieldRuleError } from '../../platform/http/api-error.ts';
import { BalancesService, toNewBatch } from './balances.service.ts';
import { LedgerEntryEntity } from './ledger-entry.entity.ts';
import { LedgerService } from './ledger.service.ts';
import { type PayableBalance, PayeesService } from './payees.service.ts';
import { findBalanceRow } from './settlement-queries.ts';
import { SettlementStatusService } from './settlement-status.service.ts';

interface DebtSettlement extends RepaymentRequest {
  isWriteOff: boolean;
  reason?: string;
}

/**
 * Records the repayment or the write-off of a negative balance as a transferred batch, so that a
 * reversal corrects it like any other.
 */
@Injectable()
export class DebtsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly auditLog: AuditLogService,
    private readonly balances: BalancesService,
    private readonly ledger: LedgerService,
    private readonly payees: PayeesService,
    private readonly settlementStatus: SettlementStatusService,
  ) {}

  /** Returns the id of the batch. */
  settleDebt(operatorId: string, settlement: DebtSettlement): Promise<string> {
    const { partnerId, amountKrw, isWriteOff, note, reason } = settlement;
    return this.dataSource.transaction(async (manager) => {
      await lockAccountChanges(manager);
      const debt = await this.getDebt(manager, settlement);
      const batch = toNewBatch(await this.carryRemainderForward(manager, debt, amountKrw));
      await this.balances.insertBatches(manager, operatorId, [batch], {
        status: 'transferred',
        exportId: null,
        isWriteOff,
        note,
        reason,
      });
      await this.auditLog.recordAction(manager, {
        operatorId,
        action: isWriteOff ? 'write_off' : 'settle',
        targetType: 'settlement',
        targetId: batch.id,
        details: { amountKrw: batch.amountKrw },
      });
      const type = isWriteOff ? 'settlement_written_off' : 'settlement_repaid';
      await this.settlementStatus.notifyPartner(manager, partnerId, type, { amountKrw });
      return batch.id;
    });
  }

  /** Throws unless the partner owes at least `amountKrw`. */
  private async getDebt(
    manager: EntityManager,
    { partnerId, amountKrw, previousBalanceKrw }: DebtSettlement,
  ): Promise<PayableBalance> {
    const row = await findBalanceRow(manager, this.clock.now(), partnerId);
    const [balance] = await this.payees.addPayees(manager, row ? [row] : []);
    const balanceKrw = balance?.amountKrw ?? 0;
    if (previousBalanceKrw !== balanceKrw) {
      const message = `previousBalanceKrw must be ${balanceKrw}, received ${previousBalanceKrw}`;
      throw new ApiError('STALE_WRITE', message);
    }
    const debtKrw = Math.max(-balanceKrw, 0);
    if (!balance || amountKrw > debtKrw) {
      const message = `amountKrw must be at most ${debtKrw}, received ${amountKrw}`;
      throw new FieldRuleError('amountKrw', 'TOO_LARGE', message, debtKrw);
    }
    return balance;
  }

  /** Returns `debt` reduced to `settledKrw`. The remainder stays in the balance as a new entry. */
  private async carryRemainderForward(
    manager: EntityManager,
    debt: PayableBalance,
    settledKrw: number,
  ): Promise<PayableBalance> {
    const remainderKrw = -debt.amountKrw - settledKrw;
    if (remainderKrw === 0) {
      return debt;
    }
    const largestRefund = await manager.findOneOrFail(LedgerEntryEntity, {
      where: { id: Any(debt.entryIds) },
      order: { amountKrw: 'ASC' },
    });
    const entry = {
      requestId: largestRefund.requestId,
      partnerId: debt.partnerId,
      isCarriedForward: true,
      encryptedPayee: debt.isClosed ? this.payees.encryptPayee(debt.payee) : null,
    };
    const offsetId = await this.ledger.addEntry(manager, { ...entry, amountKrw: remainderKrw });
    await this.ledger.addEntry(manager, { ...entry, amountKrw: -remainderKrw });
    return {
      ...debt,
      entryIds: [...debt.entryIds, offsetId],
      refundKrw: debt.refundKrw - remainderKrw,
      amountKrw: -settledKrw,
    };
  }
}

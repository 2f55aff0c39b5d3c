import { randomUUID } from 'node:crypto';
import type {
  PayeeBankAccountRequest,
  SettlementBalance,
  SettlementExport,
} from '@holgabun/contracts/billing/settlements';
import { idSchema } from '@holgabun/contracts/common/fields';
import type { Page, PageQuery } from '@holgabun/contracts/common/pagination';
import { maskBankAccount } from '@holgabun/contracts/identity/bank-account';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { NIL as NIL_UUID } from 'uuid';
import { z } from 'zod';
import { AuditLogService } from '../../identity/audit-log/audit-log.service.ts';
import { Clock } from '../../platform/clock.ts';
import { lockAccountChanges } from '../../platform/database/account-changes-lock.ts';
import { decodeCursor, mapPage, toPage } from '../../platform/database/pagination.ts';
import { assertExpectedFields } from '../../platform/database/stale-write.ts';
import { StatusHistoryService } from '../../platform/status-history/status-history.service.ts';
import { PartnersService } from '../accounts/partners.service.ts';
import { type PayableBalance, PayeesService } from './payees.service.ts';
import {
  assignEntries,
  type BalanceRow,
  findBalanceRow,
  listBalanceRows,
} from './settlement-queries.ts';
import { SettlementEntity } from './settlement.entity.ts';

const EXPORT_PAGE_SIZE = 500;

interface NewBatch extends PayableBalance {
  id: string;
}

interface BatchFields extends Pick<SettlementEntity, 'exportId' | 'note'> {
  status: 'reserved' | 'transferred';
  isWriteOff?: boolean;
  /** For the timeline, which the partner reads. */
  reason?: string;
}

export function toNewBatch(balance: PayableBalance): NewBatch {
  return { ...balance, id: randomUUID() };
}

/**
 * Creates batches from partners' balances. Every transaction that moves entries into or out of a
 * batch calls `lockAccountChanges`, so it overlaps neither another one nor a purge of the payee.
 */
@Injectable()
export class BalancesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly auditLog: AuditLogService,
    private readonly partners: PartnersService,
    private readonly payees: PayeesService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  async listBalances({ cursor, limit }: PageQuery): Promise<Page<SettlementBalance>> {
    const { manager } = this.dataSource;
    const [cursorId] = cursor ? decodeCursor(cursor, z.tuple([idSchema])) : [NIL_UUID];
    const rows = await listBalanceRows(manager, this.clock.now(), cursorId, limit + 1);
    const page = toPage(await this.payees.addPayees(manager, rows), limit, (row) => [
      row.partnerId,
    ]);
    return mapPage(page, (balance) => this.toBalance(balance));
  }

  /** Reserves a batch for each positive balance that has a bank account. */
  createExport(operatorId: string, partnerId?: string): Promise<SettlementExport> {
    const exportId = randomUUID();
    return this.dataSource.transaction(async (manager) => {
      await lockAccountChanges(manager);
      const totals = { batchCount: 0, amountKrw: 0, skippedCount: 0 };
      for await (const rows of this.readBalancePages(manager, partnerId)) {
        const balances = await this.payees.addPayees(manager, rows);
        const dueBalances = balances.filter((balance) => balance.amountKrw > 0);
        const payableBalances = dueBalances.filter((balance) => balance.payee.bankAccount);
        await this.insertBatches(manager, operatorId, payableBalances.map(toNewBatch), {
          status: 'reserved',
          exportId,
          note: '',
        });
        // A closed partner has no later batch that would settle entries which cancel out.
        const offsetBalances = balances.filter(
          (balance) => balance.isClosed && balance.amountKrw === 0,
        );
        await this.insertBatches(manager, operatorId, offsetBalances.map(toNewBatch), {
          status: 'transferred',
          exportId: null,
          note: '',
        });

        totals.batchCount += payableBalances.length;
        totals.skippedCount += dueBalances.length - payableBalances.length;
        totals.amountKrw += payableBalances.reduce(
          (sumKrw, { amountKrw }) => sumKrw + amountKrw,
          0,
        );
      }
      await this.auditLog.recordAction(manager, {
        operatorId,
        action: 'create',
        targetType: 'settlement',
        details: { rowCount: totals.batchCount, amountKrw: totals.amountKrw },
      });
      return { exportId, ...totals };
    });
  }

  /** For a closed partner, who can no longer enter an account in the app. */
  setBankAccount(
    operatorId: string,
    partnerId: string,
    { expectedFields, ...bankAccount }: PayeeBankAccountRequest,
  ): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      await lockAccountChanges(manager);
      const partner = await this.partners.lockClosedPartner(manager, partnerId);
      const storedAccount = await this.payees.findBankAccount(manager, partner);
      assertExpectedFields(
        { bankAccountDigest: this.payees.hashBankAccount(partner.id, storedAccount) },
        { bankAccountDigest: this.payees.hashBankAccount(partner.id, bankAccount) },
        expectedFields,
      );
      await this.payees.retainPayee(manager, partner, { bankAccount });
      await this.auditLog.recordAction(manager, {
        operatorId,
        action: 'update',
        targetType: 'partner',
        targetId: partnerId,
        details: { fields: 'bankAccount' },
      });
    });
  }

  /** The caller holds `lockAccountChanges`. */
  async insertBatches(
    manager: EntityManager,
    operatorId: string,
    batches: NewBatch[],
    { reason, ...fields }: BatchFields,
  ): Promise<void> {
    if (batches.length === 0) {
      return;
    }
    const { status } = fields;
    const createdAt = this.clock.now();
    const transferredAt = status === 'transferred' ? createdAt : null;
    await manager.insert(
      SettlementEntity,
      batches.map(({ entryIds, isClosed, payee, ...columns }) => ({
        ...columns,
        ...fields,
        encryptedPayee: this.payees.encryptPayee(payee),
        transferredAt,
        createdAt,
      })),
    );
    await assignEntries(manager, batches);
    const ids = batches.map((batch) => batch.id);
    await this.statusHistory.recordChange(manager, ids, {
      status,
      actor: { type: 'operator', id: operatorId },
      reason,
    });
    if (status === 'transferred') {
      await this.payees.eraseEntryCopies(manager, ids);
    }
  }

  private toBalance({ entryIds, payee, ...balance }: PayableBalance): SettlementBalance {
    const { bankAccount } = payee;
    return {
      ...balance,
      ...payee,
      bankAccount: bankAccount && maskBankAccount(bankAccount),
      bankAccountDigest: this.payees.hashBankAccount(balance.partnerId, bankAccount),
    };
  }

  private async *readBalancePages(
    manager: EntityManager,
    partnerId?: string,
  ): AsyncGenerator<BalanceRow[]> {
    const now = this.clock.now();
    if (partnerId) {
      const row = await findBalanceRow(manager, now, partnerId);
      yield row ? [row] : [];
      return;
    }
    let cursorId: string | undefined = NIL_UUID;
    while (cursorId) {
      const rows = await listBalanceRows(manager, now, cursorId, EXPORT_PAGE_SIZE);
      yield rows;
      cursorId = rows.at(EXPORT_PAGE_SIZE - 1)?.partnerId;
    }
  }
}

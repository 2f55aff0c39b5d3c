import type { BankAccount } from '@holgabun/contracts/identity/bank-account';
import { idSchema } from '@holgabun/contracts/common/fields';
import type {
  CreateSettlementRequest,
  Settlement,
  SettlementBalance,
} from '@holgabun/contracts/carry-out/operator-carry-out';
import type { Page, PageQuery } from '@holgabun/contracts/common/pagination';
import { Injectable } from '@nestjs/common';
import { Any, DataSource, type EntityManager } from 'typeorm';
import { NIL as NIL_UUID } from 'uuid';
import { z } from 'zod';
import { AuditLogService } from '../../identity/audit-log/audit-log.service.ts';
import { Clock } from '../../platform/clock.ts';
import {
  decodeCursor,
  findNewestFirstPage,
  mapPage,
  toPage,
} from '../../platform/database/pagination.ts';
import { queryRows } from '../../platform/database/sql.ts';
import { FieldRuleError } from '../../platform/http/api-error.ts';
import { createIdempotentRecord } from '../../platform/http/idempotency.ts';
import { NotificationsService } from '../../messaging/notifications/notifications.service.ts';
import { PartnersService } from '../accounts/partners.service.ts';
import { UsersService } from '../../identity/users/users.service.ts';
import { LedgerEntryEntity } from './ledger-entry.entity.ts';
import { SettlementEntity } from './settlement.entity.ts';
import { BALANCES_SQL, READY_ENTRIES_SQL } from './settlement-queries.ts';

type BalanceRow = SettlementBalance & { userId: string };
export type Transfer = SettlementBalance & { bankAccount: BankAccount | null };

function toSettlement(settlement: SettlementEntity, businessName = ''): Settlement {
  return { ...settlement, businessName, createdAt: settlement.createdAt.toISOString() };
}

@Injectable()
export class SettlementsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly auditLog: AuditLogService,
    private readonly notifications: NotificationsService,
    private readonly partners: PartnersService,
    private readonly users: UsersService,
  ) {}

  async listBalances({ cursor, limit }: PageQuery): Promise<Page<SettlementBalance>> {
    const [cursorId] = cursor ? decodeCursor(cursor, z.tuple([idSchema])) : [NIL_UUID];
    const rows = await queryRows<BalanceRow>(
      this.dataSource.manager,
      `${BALANCES_SQL} WHERE "partnerId" > $2 ORDER BY "partnerId" LIMIT $3`,
      [this.clock.now(), cursorId, limit + 1],
    );
    const page = toPage(rows, limit, (row) => [row.partnerId]);
    return mapPage(page, ({ userId, ...balance }) => balance);
  }

  /** Returns every positive balance with its unmasked bank account. */
  async exportTransfers(operatorId: string): Promise<Transfer[]> {
    const { manager } = this.dataSource;
    const rows = await queryRows<BalanceRow>(
      manager,
      `${BALANCES_SQL} WHERE "amountKrw" > 0 ORDER BY "businessName"`,
      [this.clock.now()],
    );
    const bankAccounts = await this.users.findUnmaskedBankAccounts(
      manager,
      rows.map((row) => row.userId),
    );
    await this.auditLog.recordAction(manager, {
      operatorId,
      action: 'export',
      targetType: 'settlement',
      details: { rowCount: rows.length },
    });
    return rows.map(({ userId, ...balance }) => ({
      ...balance,
      bankAccount: bankAccounts.get(userId) ?? null,
    }));
  }

  async listSettlements(query: PageQuery): Promise<Page<Settlement>> {
    const { manager } = this.dataSource;
    const page = await findNewestFirstPage(
      manager.createQueryBuilder(SettlementEntity, 'settlement'),
      query,
    );
    const partnerIds = page.items.map((settlement) => settlement.partnerId);
    const partners = await this.partners.findSummaries(manager, partnerIds);
    return mapPage(page, (settlement) =>
      toSettlement(settlement, partners.get(settlement.partnerId)?.businessName),
    );
  }

  async createSettlement(
    operatorId: string,
    id: string,
    values: CreateSettlementRequest,
  ): Promise<Settlement> {
    const newSettlement = { ...values, id, createdAt: this.clock.now() };
    const settlement = await createIdempotentRecord(
      () =>
        this.dataSource.transaction((manager) =>
          this.insertSettlement(manager, operatorId, newSettlement),
        ),
      () => this.dataSource.manager.findOneBy(SettlementEntity, { id }),
    );
    const partner = await this.partners.getSummary(this.dataSource.manager, settlement.partnerId);
    return toSettlement(settlement, partner.businessName);
  }

  private async insertSettlement(
    manager: EntityManager,
    operatorId: string,
    settlement: SettlementEntity,
  ): Promise<SettlementEntity> {
    const { id, partnerId, amountKrw } = settlement;
    const entryIds = await this.lockCoveredEntryIds(manager, settlement);
    await manager.insert(SettlementEntity, settlement);
    await manager.update(LedgerEntryEntity, { id: Any(entryIds) }, { settlementId: id });
    await this.auditLog.recordAction(manager, {
      operatorId,
      action: 'settle',
      targetType: 'settlement',
      targetId: id,
      details: { amountKrw },
    });
    const userIds = await this.partners.findUserIds(manager, [partnerId]);
    await this.notifications.notifyUsers(
      manager,
      userIds.map((userId) => ({
        userId,
        type: 'settlement_recorded',
        recordType: 'partner',
        recordId: partnerId,
        params: { amountKrw },
      })),
    );
    return settlement;
  }

  /**
   * Entries can become ready between an export and the record of its transfer. A transfer covers
   * the entries up to the last instant at which the balance equalled its amount.
   */
  private async lockCoveredEntryIds(
    manager: EntityManager,
    { partnerId, amountKrw, createdAt }: SettlementEntity,
  ): Promise<string[]> {
    const entries = await queryRows<{ id: string; balanceKrw: number }>(
      manager,
      `SELECT id, sum("amountKrw") OVER (ORDER BY "readyAt") AS "balanceKrw"
       FROM (${READY_ENTRIES_SQL} AND entry."partnerId" = $2 ORDER BY entry.id FOR UPDATE OF entry) ready_entries
       ORDER BY "readyAt"`,
      [createdAt, partnerId],
    );
    const lastIndex = entries.findLastIndex((entry) => entry.balanceKrw === amountKrw);
    if (lastIndex === -1) {
      const message = `amountKrw must equal the balance of ${entries.at(-1)?.balanceKrw ?? 0}, received ${amountKrw}`;
      throw new FieldRuleError('amountKrw', 'AMOUNT_MISMATCH', message);
    }
    return entries.slice(0, lastIndex + 1).map((entry) => entry.id);
  }
}

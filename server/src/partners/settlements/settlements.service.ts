import type {
  OperatorSettlement,
  OperatorSettlementDetail,
  Settlement,
  SettlementDetail,
  SettlementQuery,
} from '@holgabun/contracts/billing/settlements';
import type { Page, PageQuery } from '@holgabun/contracts/common/pagination';
import { maskBankAccount } from '@holgabun/contracts/identity/bank-account';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { findNewestFirstPage, mapPage } from '../../platform/database/pagination.ts';
import { NotFoundError } from '../../platform/http/api-error.ts';
import { StatusHistoryService } from '../../platform/status-history/status-history.service.ts';
import { PartnersService } from '../accounts/partners.service.ts';
import { type Payee, PayeesService } from './payees.service.ts';
import { listSettlementEntries } from './settlement-queries.ts';
import { SettlementEntity } from './settlement.entity.ts';

function toOperatorSettlement(
  { encryptedPayee, transferredAt, createdAt, ...fields }: SettlementEntity,
  { businessName, businessNo, bankAccount }: Payee,
): OperatorSettlement {
  return {
    ...fields,
    businessName,
    businessNo,
    bankAccount: bankAccount && maskBankAccount(bankAccount),
    transferredAt: transferredAt?.toISOString() ?? null,
    createdAt: createdAt.toISOString(),
  };
}

/** Reads batches. A partner sees their own in any status of their account, without the operator's note. */
@Injectable()
export class SettlementsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly partners: PartnersService,
    private readonly payees: PayeesService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  async listSettlements({
    cursor,
    limit,
    ...filters
  }: SettlementQuery & { partnerId?: string }): Promise<Page<OperatorSettlement>> {
    const { manager } = this.dataSource;
    const queryBuilder = manager.createQueryBuilder(SettlementEntity, 'settlement').where(filters);
    const page = await findNewestFirstPage(queryBuilder, { cursor, limit });
    const getPayee = await this.payees.loadBatchPayees(manager, page.items);
    return mapPage(page, (settlement) => toOperatorSettlement(settlement, getPayee(settlement)));
  }

  async getSettlement(where: {
    id: string;
    partnerId?: string;
  }): Promise<OperatorSettlementDetail> {
    const { manager } = this.dataSource;
    const settlement = await manager.findOneBy(SettlementEntity, where);
    if (!settlement) {
      throw new NotFoundError('settlement', where.id);
    }
    const getPayee = await this.payees.loadBatchPayees(manager, [settlement]);
    return {
      ...toOperatorSettlement(settlement, getPayee(settlement)),
      entries: await listSettlementEntries(manager, settlement.id),
      history: await this.statusHistory.listChanges(manager, settlement.id),
    };
  }

  async listOwnSettlements(userId: string, query: PageQuery): Promise<Page<Settlement>> {
    const partner = await this.partners.findPartner(this.dataSource.manager, userId);
    if (!partner) {
      return { items: [], nextCursor: null };
    }
    const page = await this.listSettlements({ ...query, partnerId: partner.id });
    return mapPage(page, ({ exportId, note, ...settlement }) => settlement);
  }

  async getOwnSettlement(userId: string, id: string): Promise<SettlementDetail> {
    const partner = await this.partners.findPartner(this.dataSource.manager, userId);
    if (!partner) {
      throw new NotFoundError('settlement', id);
    }
    const { exportId, note, ...settlement } = await this.getSettlement({
      id,
      partnerId: partner.id,
    });
    return settlement;
  }
}

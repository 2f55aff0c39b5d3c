import type { Page, PageQuery } from '@holgabun/contracts/common/pagination';
import type { TradeParties } from '@holgabun/contracts/sales/trades';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, LessThanOrEqual } from 'typeorm';
import { AuditLogService } from '../../identity/audit-log/audit-log.service.ts';
import { UsersService } from '../../identity/users/users.service.ts';
import { Clock } from '../../platform/clock.ts';
import { findNewestFirstPage } from '../../platform/database/pagination.ts';
import { NotFoundError } from '../../platform/http/api-error.ts';
import type { Actor } from '../../platform/status-history/status-history.service.ts';
import { PartnersService } from '../accounts/partners.service.ts';
import type { Trade } from './trade.ts';

interface TradeQuery extends PageQuery {
  /** A status of the trade, or `missed`. */
  status?: string;
  userId?: string;
}

/** What the dashboard's routes for sale listings and for clothes pickups share. */
@Injectable()
export class OperatorTradesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly auditLog: AuditLogService,
    private readonly partners: PartnersService,
    private readonly users: UsersService,
  ) {}

  listTrades<Entity extends Trade>(
    entity: new () => Entity,
    { status, userId, ...pageQuery }: TradeQuery,
  ): Promise<Page<Entity>> {
    const queryBuilder = this.dataSource.createQueryBuilder(entity, 'trade');
    if (status === 'missed') {
      queryBuilder.andWhere({ pickupDeadlineAt: LessThanOrEqual(this.clock.now()) });
    } else if (status) {
      queryBuilder.andWhere({ status });
    }
    if (userId) {
      queryBuilder.andWhere({ userId });
    }
    return findNewestFirstPage(queryBuilder, pageQuery);
  }

  async getTrade(entity: new () => Trade, id: string): Promise<Trade> {
    const trade = await this.dataSource.manager.findOneBy(entity, { id });
    if (!trade) {
      throw new NotFoundError('trade', id);
    }
    return trade;
  }

  /** Reads the parties of all `trades` in two statements, and returns a lookup function. */
  async loadParties(trades: Trade[]): Promise<(trade: Trade) => TradeParties> {
    const { manager } = this.dataSource;
    const sellerIds = trades.map((trade) => trade.userId);
    const partnerIds = trades.flatMap((trade) => trade.partnerId ?? []);
    const sellers = await this.users.findContacts(manager, sellerIds);
    const partners = await this.partners.findSummaries(manager, partnerIds);
    return ({ userId, partnerId }) => ({
      sellerName: sellers.get(userId)?.displayName ?? null,
      sellerPhone: sellers.get(userId)?.phone ?? null,
      partnerName: partnerId && (partners.get(partnerId)?.businessName ?? ''),
    });
  }

  /** Commits `changeTrade` together with an audit entry for the trade that it returns. */
  runAuditedChange(
    operatorId: string,
    action: 'reschedule' | 'cancel',
    changeTrade: (manager: EntityManager, actor: Actor) => Promise<Trade>,
  ): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const trade = await changeTrade(manager, { type: 'operator', id: operatorId });
      await this.auditLog.recordAction(manager, {
        operatorId,
        action,
        targetType: trade.recordType,
        targetId: trade.id,
      });
    });
  }
}

import type { Page } from '@holgabun/contracts/common/pagination';
import type { OperatorPayout, OperatorPayoutQuery } from '@holgabun/contracts/billing/payouts';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { AuditLogService } from '../../identity/audit-log/audit-log.service.ts';
import {
  decodeNewestFirstCursor,
  mapPage,
  toNewestFirstPage,
} from '../../platform/database/pagination.ts';
import { queryRows } from '../../platform/database/sql.ts';
import { NotFoundError } from '../../platform/http/api-error.ts';
import {
  type Actor,
  StatusHistoryService,
} from '../../platform/status-history/status-history.service.ts';
import { assertStatus } from '../../platform/status-history/transitions.ts';
import { toPayout } from './payout-responses.ts';
import { PayoutEntity } from './payout.entity.ts';
import { PayoutsService } from './payouts.service.ts';
import { TradeNotifier } from './trade-notifier.service.ts';

type PayoutRow = PayoutEntity &
  Pick<OperatorPayout, 'sellerName' | 'sellerPhone' | 'partnerName' | 'partnerPhone'>;

const SELECT_PAYOUTS_SQL = `
  SELECT payout.*, seller."displayName" AS "sellerName", seller.phone AS "sellerPhone",
    partner."businessName" AS "partnerName", partner_user.phone AS "partnerPhone"
  FROM payouts payout
  JOIN partners partner ON partner.id = payout."partnerId"
  JOIN users partner_user ON partner_user.id = partner."userId"
  LEFT JOIN users seller ON seller.id = payout."userId" AND seller."deletionRequestedAt" IS NULL`;

function toOperatorPayout(row: PayoutRow): OperatorPayout {
  const { sellerName, sellerPhone, partnerId, partnerName, partnerPhone } = row;
  return { ...toPayout(row), sellerName, sellerPhone, partnerId, partnerName, partnerPhone };
}

@Injectable()
export class OperatorPayoutsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly auditLog: AuditLogService,
    private readonly notifier: TradeNotifier,
    private readonly payouts: PayoutsService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  async listPayouts({ status, cursor, limit }: OperatorPayoutQuery): Promise<Page<OperatorPayout>> {
    const rows = await queryRows<PayoutRow>(
      this.dataSource.manager,
      `${SELECT_PAYOUTS_SQL}
       WHERE ($1::text IS NULL OR payout.status = $1) AND (payout."createdAt", payout.id) < ($2, $3)
       ORDER BY payout."createdAt" DESC, payout.id DESC LIMIT $4`,
      [status, ...decodeNewestFirstCursor(cursor), limit + 1],
    );
    return mapPage(toNewestFirstPage(rows, limit), toOperatorPayout);
  }

  async getPayout(id: string): Promise<OperatorPayout> {
    const [row] = await queryRows<PayoutRow>(
      this.dataSource.manager,
      `${SELECT_PAYOUTS_SQL} WHERE payout.id = $1`,
      [id],
    );
    if (!row) {
      throw new NotFoundError('payout', id);
    }
    return toOperatorPayout(row);
  }

  /** The operator has confirmed that the seller now has the money. */
  async resolveReport(operatorId: string, id: string, resolution: string): Promise<OperatorPayout> {
    await this.dataSource.transaction(async (manager) => {
      const payout = await this.payouts.lockPayout(manager, { id });
      assertStatus(payout.status, 'missing');
      const actor: Actor = { type: 'operator', id: operatorId };
      await manager.update(PayoutEntity, id, { status: 'resolved', resolution });
      if (!payout.transferredAt) {
        await this.payouts.markTransferred(manager, payout, actor);
      }
      await this.statusHistory.recordChange(manager, [id], { status: 'payout_resolved', actor });
      await this.notifier.notifySeller(manager, payout, { type: 'payout_resolved' });
      await this.notifier.notifyBuyer(manager, payout, { type: 'payout_resolved' });
      await this.auditLog.recordAction(manager, {
        operatorId,
        action: 'resolve',
        targetType: 'payout',
        targetId: id,
        details: { amountKrw: payout.amountKrw },
      });
    });
    return this.getPayout(id);
  }
}

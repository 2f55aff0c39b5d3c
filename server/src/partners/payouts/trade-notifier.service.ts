import type { MessageParams } from '@holgabun/contracts/common/errors';
import type { NotificationType } from '@holgabun/contracts/messaging/notifications';
import type { PayoutRecordType } from '@holgabun/contracts/billing/payouts';
import type { RecordType } from '@holgabun/contracts/common/records';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { NotificationsService } from '../../messaging/notifications/notifications.service.ts';
import { PartnersService } from '../accounts/partners.service.ts';

/** A sale listing, a clothes pickup or the payout of one. */
interface Trade {
  id: string;
  recordType: PayoutRecordType;
  userId: string;
  partnerId: string | null;
}

interface TradeMessage {
  type: NotificationType;
  params?: MessageParams;
}

const PARTNER_RECORD_TYPES: Record<PayoutRecordType, RecordType> = {
  sale_listing: 'sale_job',
  clothes_pickup: 'clothes_job',
};

/** Notifies one side of a trade, with a link to that side's view of it. */
@Injectable()
export class TradeNotifier {
  constructor(
    private readonly notifications: NotificationsService,
    private readonly partners: PartnersService,
  ) {}

  notifySeller(
    manager: EntityManager,
    { id, recordType, userId }: Trade,
    message: TradeMessage,
  ): Promise<void> {
    return this.notifications.notifyUsers(manager, [
      { ...message, userId, recordType, recordId: id },
    ]);
  }

  /** Does nothing while the trade has no partner. */
  async notifyBuyer(manager: EntityManager, trade: Trade, message: TradeMessage): Promise<void> {
    if (trade.partnerId) {
      await this.notifyPartners(manager, trade, [trade.partnerId], message);
    }
  }

  async notifyPartners(
    manager: EntityManager,
    trade: Trade,
    partnerIds: string[],
    message: TradeMessage,
  ): Promise<void> {
    const userIds = await this.partners.findUserIds(manager, partnerIds);
    const recordType = PARTNER_RECORD_TYPES[trade.recordType];
    await this.notifications.notifyUsers(
      manager,
      userIds.map((userId) => ({ ...message, userId, recordType, recordId: trade.id })),
    );
  }
}

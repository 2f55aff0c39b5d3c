import { PARTNER_RECORD_TYPES } from '@holgabun/contracts/billing/payouts';
import type { MessageParams } from '@holgabun/contracts/common/errors';
import type { NotificationType } from '@holgabun/contracts/messaging/notifications';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { UsersService } from '../../identity/users/users.service.ts';
import { NotificationsService } from '../../messaging/notifications/notifications.service.ts';
import type { Actor } from '../../platform/status-history/status-history.service.ts';
import { PartnersService } from '../accounts/partners.service.ts';
import type { Trade } from './trade.ts';

interface TradeMessage {
  type: NotificationType;
  params?: MessageParams;
}

/** Notifies one side of a trade, with a link to that side's view of it. */
@Injectable()
export class TradeNotifier {
  constructor(
    private readonly notifications: NotificationsService,
    private readonly partners: PartnersService,
    private readonly users: UsersService,
  ) {}

  notifySeller(manager: EntityManager, trade: Trade, message: TradeMessage): Promise<void> {
    return this.notifySellers(manager, [trade], message);
  }

  /** Skips a deleted seller, whose payout can still change after the purge. */
  async notifySellers(
    manager: EntityManager,
    trades: Trade[],
    { type, params }: TradeMessage,
  ): Promise<void> {
    if (trades.length === 0) {
      return;
    }
    const sellers = await this.users.findContacts(
      manager,
      trades.map((trade) => trade.userId),
    );
    await this.notifications.notifyUsers(
      manager,
      trades
        .filter((trade) => sellers.has(trade.userId))
        .map((trade) => ({
          type,
          params: { ...trade.getSubject(), ...params },
          userId: trade.userId,
          recordType: trade.recordType,
          recordId: trade.id,
        })),
    );
  }

  /** Notifies the seller and the assigned partner, except the one who is `actor`. */
  async notifyOtherParties(
    manager: EntityManager,
    trade: Trade,
    actor: Actor,
    message: TradeMessage,
  ): Promise<void> {
    if (actor.type !== 'resident') {
      await this.notifySeller(manager, trade, message);
    }
    if (actor.type !== 'partner') {
      await this.notifyBuyer(manager, trade, message);
    }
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
    const params = { ...trade.getSubject(), ...message.params };
    const recordType = PARTNER_RECORD_TYPES[trade.recordType];
    await this.notifications.notifyUsers(
      manager,
      userIds.map((userId) => ({
        type: message.type,
        params,
        userId,
        recordType,
        recordId: trade.id,
      })),
    );
  }
}

import type { PayoutRecordType } from '@holgabun/contracts/billing/payouts';
import type { MessageParams } from '@holgabun/contracts/common/errors';
import { isPickupMissed } from '@holgabun/contracts/common/pickup-dates';
import type { Visit } from '@holgabun/contracts/sales/trades';

/** `title`, `neighborhood` and any `date`. `title` is an item code that the app translates. */
export type TradeSubject = MessageParams & { title: string };

/** The common fields of a sale listing and a clothes pickup. */
export interface Trade {
  id: string;
  recordType: PayoutRecordType;
  /** The seller. */
  userId: string;
  partnerId: string | null;
  threadId: string | null;
  pickupDeadlineAt: Date | null;
  isMissedNoticeSent: boolean;
  createdAt: Date;
  getSubject(): TradeSubject;
}

export function toVisit(trade: Trade, now: Date): Visit {
  return {
    pickupDeadlineAt: trade.pickupDeadlineAt?.toISOString() ?? null,
    isMissed: isPickupMissed(trade, now),
    threadId: trade.threadId,
  };
}

import {
  PAYOUT_STATUS_TRANSITIONS,
  type PayoutRecordType,
  type PayoutStatus,
} from '@holgabun/contracts/billing/payouts';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import type { Lifecycle } from '../../platform/status-history/status-history.service.ts';

@Entity('payouts')
@Index('payouts_by_user', ['userId'])
@Index('payouts_outstanding_by_partner', ['partnerId'], { where: `status IN ('due', 'missing')` })
@Index('payouts_by_status', ['status', 'createdAt', 'id'])
@Index('payouts_newest', ['createdAt', 'id'])
@Index('payouts_of_deleted_sellers', ['status'], { where: '"encryptedPayee" IS NOT NULL' })
export class PayoutEntity {
  /** The id of the listing or the pickup, so that each has at most one payout. */
  @PrimaryColumn('uuid') id: string;
  @Column('text') recordType: PayoutRecordType;
  /** The seller. */
  @Column('uuid') @ForeignKey('users') userId: string;
  @Column('uuid') @ForeignKey('partners') partnerId: string;
  @Column('integer') amountKrw: number;
  @Column('text') status: PayoutStatus;
  @Column('timestamptz') dueAt: Date;
  @Column('timestamptz', { nullable: true }) transferredAt: Date | null;
  @Column('timestamptz', { nullable: true }) reportedAt: Date | null;
  @Column('text', { nullable: true }) resolution: string | null;
  /** A `Payee` as JSON, from the seller's deletion request until the payout is settled. */
  @Column('bytea', { nullable: true }) encryptedPayee: Buffer | null;
  /** A `Debtor` as JSON, from the partner's deletion request until the payout is settled. */
  @Column('bytea', { nullable: true }) encryptedDebtor: Buffer | null;
  @Column('timestamptz') createdAt: Date;
}

export const PAYOUT_LIFECYCLE: Lifecycle<PayoutEntity> = {
  entity: PayoutEntity,
  transitions: PAYOUT_STATUS_TRANSITIONS,
  events: {
    due: 'payout_still_due',
    transferred: 'payout_transferred',
    missing: 'payout_reported_missing',
    resolved: 'payout_resolved',
    written_off: 'payout_written_off',
  },
};

/** A deleted seller cannot report a transfer as missing, so only an operator settles their payout. */
export function isTransferUnconfirmed({ status, encryptedPayee }: PayoutEntity): boolean {
  return status === 'transferred' && encryptedPayee !== null;
}

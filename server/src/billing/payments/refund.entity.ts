import {
  type PayableType,
  REFUND_STATUS_TRANSITIONS,
  type RefundCause,
  type RefundStatus,
} from '@holgabun/contracts/billing/payments';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import type { Lifecycle } from '../../platform/status-history/status-history.service.ts';

@Entity('refunds')
@Index('refunds_by_payment', ['paymentId'])
@Index('refunds_by_record', ['recordId'])
@Index('refunds_refunded', ['refundedAt', 'districtCode', 'amountKrw'])
@Index('refunds_newest', ['createdAt', 'id'])
@Index('refunds_pending', ['createdAt', 'id'], { where: `status = 'pending'` })
export class RefundEntity {
  @PrimaryColumn('uuid') id: string;
  @Column('uuid') @ForeignKey('payments') paymentId: string;
  @Column('uuid') orderRef: string;
  @Column('text') payableType: PayableType;
  @Column('uuid') recordId: string;
  /** The `districtCode` of the payment. */
  @Column('text', { nullable: true }) districtCode: string | null;
  @Column('integer') amountKrw: number;
  @Column('text') cause: RefundCause;
  @Column('text') status: RefundStatus;
  /** The gateway replays its first response to a key, so a definite failure replaces the key. */
  @Column('uuid') idempotencyKey: string;
  @Column('integer', { default: 0 }) failedAttemptCount: number;
  @Column('timestamptz', { nullable: true }) lastAttemptAt: Date | null;
  /** The gateway rejected every earlier key, and has not been sent `idempotencyKey`. */
  @Column('boolean', { default: false }) isRejected: boolean;
  /** No attempt starts, so that finance can pay the refund by bank transfer. It implies `isRejected`. */
  @Column('boolean', { default: false }) isRetryStopped: boolean;
  @Column('text', { nullable: true }) transferRef: string | null;
  /** When the gateway's confirmation or the record of a transfer arrived. It is never backdated. */
  @Column('timestamptz', { nullable: true }) refundedAt: Date | null;
  @Column('timestamptz') createdAt: Date;
}

export const REFUND_LIFECYCLE: Lifecycle<RefundEntity> = {
  entity: RefundEntity,
  transitions: REFUND_STATUS_TRANSITIONS,
};

import type { PayableType, PaymentStatus } from '@holgabun/contracts/billing/payments';
import { Check, Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

@Entity('payments')
@Index('payments_one_pending', ['orderRef'], { unique: true, where: `status = 'pending'` })
@Index('payments_by_order', ['orderRef'])
@Index('payments_by_user', ['userId'])
@Index('payments_newest', ['createdAt', 'id'])
@Index('payments_by_rare_status', ['status', 'createdAt', 'id'], {
  where: `status IN ('failed', 'refunded')`,
})
@Check(
  'payments_refund_limit',
  '"refundedKrw" <= "refundRequestedKrw" AND "refundRequestedKrw" <= "amountKrw"',
)
export class PaymentEntity {
  @PrimaryColumn('uuid') id: string;
  /** Null once the account is purged. The law requires the payment record to stay. */
  @Column('uuid', { nullable: true }) @ForeignKey('users') userId: string | null;
  @Column('uuid') orderRef: string;
  @Column('text') payableType: PayableType;
  @Column('integer') amountKrw: number;
  /** The sum of all refunds, confirmed or not. */
  @Column('integer', { default: 0 }) refundRequestedKrw: number;
  @Column('integer', { default: 0 }) refundedKrw: number;
  @Column('text') status: PaymentStatus;
  @Column('text', { nullable: true }) providerRef: string | null;
  @Column('text', { nullable: true }) checkoutUrl: string | null;
  @Column('timestamptz') createdAt: Date;
}

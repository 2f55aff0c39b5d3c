import {
  type PayableType,
  PAYMENT_STATUS_TRANSITIONS,
  type PaymentStatus,
} from '@holgabun/contracts/billing/payments';
import { Check, Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import type { Lifecycle } from '../../platform/status-history/status-history.service.ts';

@Entity('payments')
@Index('payments_one_pending', ['orderRef'], { unique: true, where: `status = 'pending'` })
@Index('payments_by_order', ['orderRef'])
@Index('payments_by_record', ['recordId'])
@Index('payments_paid', ['paidAt', 'districtCode', 'amountKrw'])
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
  @Column('uuid') recordId: string;
  /** The district that is owed the money. It is set when the payment is applied to an order. */
  @Column('text', { nullable: true }) districtCode: string | null;
  @Column('integer') amountKrw: number;
  /** The sum of all refunds, confirmed or not. */
  @Column('integer', { default: 0 }) refundRequestedKrw: number;
  @Column('integer', { default: 0 }) refundedKrw: number;
  @Column('text') status: PaymentStatus;
  @Column('text', { nullable: true }) providerRef: string | null;
  @Column('text', { nullable: true }) checkoutUrl: string | null;
  /** The payer has abandoned the charge. It stays pending until the gateway confirms that. */
  @Column('boolean', { default: false }) isCancelRequested: boolean;
  @Column('timestamptz', { nullable: true }) lastPolledAt: Date | null;
  /** When the server received the gateway's confirmation. It is never backdated. */
  @Column('timestamptz', { nullable: true }) paidAt: Date | null;
  @Column('timestamptz') createdAt: Date;
}

export const PAYMENT_LIFECYCLE: Lifecycle<PaymentEntity> = {
  entity: PaymentEntity,
  transitions: PAYMENT_STATUS_TRANSITIONS,
  skipsListeners: true,
};

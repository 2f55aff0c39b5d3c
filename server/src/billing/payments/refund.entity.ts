import type { PayableType, RefundCause, RefundStatus } from '@holgabun/contracts/billing/payments';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

@Entity('refunds')
@Index('refunds_by_payment', ['paymentId'])
@Index('refunds_newest', ['createdAt', 'id'])
@Index('refunds_pending', ['createdAt', 'id'], { where: `status = 'pending'` })
export class RefundEntity {
  @PrimaryColumn('uuid') id: string;
  @Column('uuid') @ForeignKey('payments') paymentId: string;
  @Column('uuid') orderRef: string;
  @Column('text') payableType: PayableType;
  @Column('integer') amountKrw: number;
  @Column('text') cause: RefundCause;
  @Column('text') status: RefundStatus;
  @Column('integer', { default: 0 }) failedAttemptCount: number;
  @Column('timestamptz', { nullable: true }) lastAttemptAt: Date | null;
  @Column('timestamptz') createdAt: Date;
}

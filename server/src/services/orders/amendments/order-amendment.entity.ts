import type { LineChange, OrderLine } from '@holgabun/contracts/orders/orders';
import { Check, Column, Entity, Index, ManyToOne, PrimaryColumn } from 'typeorm';
import { OrderEntity } from '../order.entity.ts';

@Entity('order_amendments')
@Index('order_amendments_by_order', ['orderId'])
@Index('order_amendments_one_applied', ['orderId', 'baseRevision'], {
  unique: true,
  where: '"appliedAt" IS NOT NULL',
})
@Index('order_amendments_one_pending', ['orderId'], {
  unique: true,
  where: '"paymentDueAt" IS NOT NULL',
})
@Check('order_amendments_one_direction', 'least("amountDueKrw", "refundKrw") = 0')
export class OrderAmendmentEntity {
  @PrimaryColumn('uuid') id: string;
  @Column('uuid') orderId: string;
  @ManyToOne(() => OrderEntity, { nullable: false }) order?: OrderEntity;
  /** The amendment applies only to this `revision` of the order. */
  @Column('integer') baseRevision: number;
  /** The proposed lines. They become the order's rows when the amendment is applied. */
  @Column('jsonb') lines: OrderLine[];
  @Column('jsonb') lineChanges: LineChange[];
  @Column('date', { nullable: true }) putOutDate: string | null;
  @Column('text', { nullable: true }) putOutLocation: string | null;
  @Column('integer') amountDueKrw: number;
  @Column('integer') refundKrw: number;
  /** Null unless the amendment is an increase that is not yet applied, discarded or replaced. */
  @Column('timestamptz', { nullable: true }) paymentDueAt: Date | null;
  @Column('timestamptz', { nullable: true }) appliedAt: Date | null;
  @Column('timestamptz') createdAt: Date;
}

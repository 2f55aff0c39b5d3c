import type { AddressSnapshot } from '@holgabun/contracts/addresses/address-snapshot';
import type { OrderStatus } from '@holgabun/contracts/orders/order-rules';
import type { CollectionFailure, OrderLine } from '@holgabun/contracts/orders/orders';
import { Check, Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

@Entity('orders')
@Index('orders_by_user', ['userId', 'createdAt', 'id'])
@Index('orders_newest', ['createdAt', 'id'])
@Index('orders_by_status', ['status', 'createdAt', 'id'])
@Index('orders_by_district', ['districtCode', 'createdAt', 'id'])
@Index('orders_by_put_out_date', ['putOutDate', 'createdAt', 'id'])
@Index('orders_district_totals', ['putOutDate', 'districtCode', 'status', 'totalKrw'])
@Index('orders_awaiting_scheduling', ['putOutDate'], { where: `status = 'paid'` })
@Index('orders_uncollected', ['putOutDate', 'districtCode'], {
  where: `status IN ('paid', 'scheduled')`,
})
@Index('orders_sold', ['createdAt', 'districtCode', 'totalKrw'], {
  where: `status IN ('paid', 'scheduled', 'collected')`,
})
@Check('orders_numbered_when_paid', `("reservationNo" IS NULL) = (status = 'pending_payment')`)
export class OrderEntity {
  @PrimaryColumn('uuid') id: string;
  @Column('uuid') @ForeignKey('users') userId: string;
  @Column('uuid') addressId: string;
  @Column('jsonb') address: AddressSnapshot;
  @Column('text') districtCode: string;
  @Column('text', { nullable: true, unique: true }) reservationNo: string | null;
  @Column('jsonb') items: OrderLine[];
  @Column('integer') totalKrw: number;
  @Column('date') putOutDate: string;
  @Column('text') putOutLocation: string;
  /** Can lag behind a deadline until a job runs. `getCurrentOrderStatus` gives the status in force. */
  @Column('text') status: OrderStatus;
  @Column('uuid', { nullable: true }) paymentId: string | null;
  @Column('jsonb', { nullable: true }) collectionFailure: CollectionFailure | null;
  @Column('timestamptz') createdAt: Date;
}

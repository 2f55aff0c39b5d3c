import type { AddressSnapshot } from '@holgabun/contracts/addresses/address-snapshot';
import type { LineMeasurement } from '@holgabun/contracts/catalog/fee-lines';
import { ORDER_STATUS_TRANSITIONS, type OrderStatus } from '@holgabun/contracts/orders/order-rules';
import type {
  CollectionFailure,
  OverdueReport,
  PricedItem,
} from '@holgabun/contracts/orders/orders';
import {
  Check,
  Column,
  Entity,
  ForeignKey,
  Index,
  ManyToOne,
  OneToMany,
  PrimaryColumn,
  type Relation,
} from 'typeorm';
import type { Lifecycle } from '../../platform/status-history/status-history.service.ts';

@Entity('orders')
@Index('orders_by_user', ['userId', 'createdAt', 'id'])
@Index('orders_by_digit_group', { synchronize: false })
@Index('orders_newest', ['createdAt', 'id'])
@Index('orders_by_status', ['status', 'createdAt', 'id'])
@Index('orders_by_district', ['districtCode', 'createdAt', 'id'])
@Index('orders_cancelled_by_district', ['districtCode', 'status', 'createdAt', 'id'], {
  where: `status IN ('cancelled', 'refunded')`,
})
@Index('orders_by_put_out_date', ['putOutDate', 'createdAt', 'id'])
@Index('orders_awaiting_scheduling', ['putOutDate'], { where: `status = 'paid'` })
@Index('orders_uncollected', ['putOutDate', 'districtCode'], {
  where: `status IN ('paid', 'scheduled')`,
})
@Index('orders_open_by_district', ['districtCode', 'putOutDate'], {
  where: `status IN ('paid', 'scheduled')`,
})
// An expression index, which only the migration can declare.
@Index('orders_open_by_last_digits', { synchronize: false })
@Index('orders_overdue', ['expectedCollectionDate', 'id'], {
  where: `status IN ('paid', 'scheduled')`,
})
@Index('orders_overdue_by_district', ['districtCode', 'expectedCollectionDate', 'id'], {
  where: `status IN ('paid', 'scheduled')`,
})
@Index('orders_reported', ['expectedCollectionDate', 'id'], {
  where: `status = 'scheduled' AND "overdueReport" IS NOT NULL`,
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
  /** Set by `loadLines`. */
  @OneToMany(() => OrderLineEntity, (line) => line.order) lines: Relation<OrderLineEntity>[];
  @Column('integer') totalKrw: number;
  @Column('date') putOutDate: string;
  @Column('date') expectedCollectionDate: string;
  @Column('text') putOutLocation: string;
  /** Can lag behind a deadline until a job runs. `getCurrentOrderStatus` gives the status in force. */
  @Column('text') status: OrderStatus;
  @Column('uuid', { nullable: true }) paymentId: string | null;
  @Column('jsonb', { nullable: true }) overdueReport: OverdueReport | null;
  @Column('integer', { default: 0 }) revision: number;
  @Column('timestamptz') createdAt: Date;
}

@Entity('order_lines')
@Index('order_lines_by_order', ['orderId', 'position'])
@Check('order_lines_one_result', '"collectedAt" IS NULL OR "collectionFailure" IS NULL')
export class OrderLineEntity {
  @PrimaryColumn('uuid') id: string;
  @Column('uuid') orderId: string;
  @ManyToOne(() => OrderEntity, (order) => order.lines, { nullable: false, onDelete: 'CASCADE' })
  order?: Relation<OrderEntity>;
  @Column('integer') position: number;
  /** No foreign key: the line is a snapshot, and outlives its fee item. */
  @Column('uuid') feeItemId: string;
  @Column('text') category: string;
  @Column('text') itemName: string;
  @Column('text', { nullable: true }) englishName?: string | null;
  @Column('text') sizeLabel: string;
  @Column('integer') feeKrw: number;
  @Column('integer') qty: number;
  @Column('jsonb', { nullable: true }) measurement?: LineMeasurement | null;
  @Column('uuid', { array: true }) photoIds: string[];
  @Column('timestamptz', { nullable: true }) collectedAt: Date | null;
  @Column('jsonb', { nullable: true }) collectionFailure: CollectionFailure | null;
  @Column('jsonb', { nullable: true }) sizeCorrection: PricedItem | null;
}

export const ORDER_LIFECYCLE: Lifecycle<OrderEntity> = {
  entity: OrderEntity,
  transitions: ORDER_STATUS_TRANSITIONS,
};

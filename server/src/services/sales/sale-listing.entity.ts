import type { AddressSnapshot } from '@holgabun/contracts/addresses/address-snapshot';
import type { TimeWindow } from '@holgabun/contracts/partners/time-windows';
import {
  SALE_STATUS_TRANSITIONS,
  type SaleCategory,
  type SaleCondition,
  type SaleStatus,
} from '@holgabun/contracts/sales/sale-rules';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import type { Trade, TradeSubject } from '../../partners/payouts/trade.ts';
import type { Lifecycle } from '../../platform/status-history/status-history.service.ts';

const BIDDING_ROWS = { where: `status = 'bidding'` };

@Entity('sale_listings')
@Index('sale_listings_by_user', ['userId', 'createdAt', 'id'])
@Index('sale_listings_by_partner', ['partnerId'])
@Index('sale_listings_open', ['createdAt', 'id'], BIDDING_ROWS)
@Index('sale_listings_open_by_district', ['districtCode', 'createdAt', 'id'], BIDDING_ROWS)
@Index('sale_listings_due', ['nextDeadlineAt'], BIDDING_ROWS)
@Index('sale_listings_collected', ['collectedAt'], { where: '"collectedAt" IS NOT NULL' })
@Index('sale_listings_sold_by_category', ['category', 'collectedAt'], {
  where: `status = 'collected'`,
})
@Index('sale_listings_newest', ['createdAt', 'id'])
@Index('sale_listings_by_status', ['status', 'createdAt', 'id'])
@Index('sale_listings_by_pickup_deadline', ['pickupDeadlineAt'], {
  where: '"pickupDeadlineAt" IS NOT NULL',
})
export class SaleListingEntity implements Trade {
  readonly recordType = 'sale_listing';

  @PrimaryColumn('uuid') id: string;
  @Column('uuid') @ForeignKey('users') userId: string;
  @Column('uuid') addressId: string;
  @Column('jsonb') address: AddressSnapshot;
  @Column('text') districtCode: string;
  @Column('text') category: SaleCategory;
  @Column('text') brand: string;
  @Column('integer', { nullable: true }) ageYears: number | null;
  @Column('text', { nullable: true }) condition: SaleCondition | null;
  @Column('integer', { default: 1 }) qty: number;
  @Column('text') description: string;
  @Column('uuid', { array: true }) photoIds: string[];
  @Column('text') status: SaleStatus;
  @Column('timestamptz') closesAt: Date;
  /** When the closing job next has work: `closesAt`, and then the acceptance deadline. */
  @Column('timestamptz') nextDeadlineAt: Date;
  @Column('integer', { default: 0 }) bidCount: number;
  /** A bid of the current round was withdrawn. */
  @Column('boolean', { default: false }) hasWithdrawnBid: boolean;
  /** The partner whose bid the seller accepted. */
  @Column('uuid', { nullable: true }) @ForeignKey('partners') partnerId: string | null;
  @Column('integer', { nullable: true }) priceKrw: number | null;
  @Column('integer', { nullable: true }) proposedPriceKrw: number | null;
  @Column('date', { nullable: true }) collectionDate: string | null;
  @Column('text', { nullable: true }) collectionSlot: TimeWindow | null;
  /** The chat between the seller and the assigned partner. */
  @Column('uuid', { nullable: true }) @ForeignKey('chat_threads') threadId: string | null;
  /** Null unless a partner's visit is awaited. */
  @Column('timestamptz', { nullable: true }) pickupDeadlineAt: Date | null;
  @Column('boolean', { default: false }) isMissedNoticeSent: boolean;
  @Column('timestamptz', { nullable: true }) collectedAt: Date | null;
  @Column('timestamptz') createdAt: Date;

  getSubject(): TradeSubject {
    const subject = { title: this.category, neighborhood: this.address.neighborhood };
    return this.collectionDate ? { ...subject, date: this.collectionDate } : subject;
  }
}

export const SALE_LIFECYCLE: Lifecycle<SaleListingEntity> = {
  entity: SaleListingEntity,
  transitions: SALE_STATUS_TRANSITIONS,
};

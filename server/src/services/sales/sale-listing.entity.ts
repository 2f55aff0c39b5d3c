import type { AddressSnapshot } from '@holgabun/contracts/addresses/address-snapshot';
import {
  type CollectionSlot,
  SALE_STATUS_TRANSITIONS,
  type SaleCategory,
  type SaleCondition,
  type SaleStatus,
} from '@holgabun/contracts/sales/sale-rules';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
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
export class SaleListingEntity {
  readonly recordType = 'sale_listing';

  @PrimaryColumn('uuid') id: string;
  @Column('uuid') @ForeignKey('users') userId: string;
  @Column('uuid') addressId: string;
  @Column('jsonb') address: AddressSnapshot;
  @Column('text') districtCode: string;
  @Column('text') category: SaleCategory;
  @Column('text') brand: string;
  @Column('integer') ageYears: number;
  @Column('text') condition: SaleCondition;
  @Column('text') description: string;
  @Column('uuid', { array: true }) photoIds: string[];
  @Column('text') status: SaleStatus;
  @Column('timestamptz') closesAt: Date;
  /** When the closing job next has work: `closesAt`, and then the acceptance deadline. */
  @Column('timestamptz') nextDeadlineAt: Date;
  @Column('integer', { default: 0 }) bidCount: number;
  /** The partner whose bid the seller accepted. */
  @Column('uuid', { nullable: true }) @ForeignKey('partners') partnerId: string | null;
  @Column('integer', { nullable: true }) priceKrw: number | null;
  @Column('integer', { nullable: true }) proposedPriceKrw: number | null;
  @Column('date', { nullable: true }) collectionDate: string | null;
  @Column('text', { nullable: true }) collectionSlot: CollectionSlot | null;
  @Column('timestamptz', { nullable: true }) collectedAt: Date | null;
  @Column('timestamptz') createdAt: Date;
}

export const SALE_LIFECYCLE: Lifecycle<SaleListingEntity> = {
  entity: SaleListingEntity,
  transitions: SALE_STATUS_TRANSITIONS,
};

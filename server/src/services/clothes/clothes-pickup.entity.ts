import type { AddressSnapshot } from '@holgabun/contracts/addresses/address-snapshot';
import {
  CLOTHES_STATUS_TRANSITIONS,
  type ClothesStatus,
} from '@holgabun/contracts/clothes/clothes-rules';
import type { TimeWindow } from '@holgabun/contracts/partners/time-windows';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import type { Trade, TradeSubject } from '../../partners/payouts/trade.ts';
import type { Lifecycle } from '../../platform/status-history/status-history.service.ts';

export const OPEN_PICKUP_SQL = `status = 'booked' AND "partnerId" IS NULL`;

@Entity('clothes_pickups')
@Index('clothes_pickups_by_user', ['userId', 'createdAt', 'id'])
@Index('clothes_pickups_by_partner', ['partnerId'])
@Index('clothes_pickups_open', ['createdAt', 'id'], { where: OPEN_PICKUP_SQL })
@Index('clothes_pickups_open_by_district', ['districtCode', 'createdAt', 'id'], {
  where: OPEN_PICKUP_SQL,
})
@Index('clothes_pickups_open_by_date', ['isUnclaimedNoticeSent', 'pickupDate'], {
  where: OPEN_PICKUP_SQL,
})
@Index('clothes_pickups_collected', ['collectedAt'], { where: '"collectedAt" IS NOT NULL' })
@Index('clothes_pickups_newest', ['createdAt', 'id'])
@Index('clothes_pickups_by_status', ['status', 'createdAt', 'id'])
@Index('clothes_pickups_by_pickup_deadline', ['pickupDeadlineAt'], {
  where: '"pickupDeadlineAt" IS NOT NULL',
})
export class ClothesPickupEntity implements Trade {
  readonly recordType = 'clothes_pickup';

  @PrimaryColumn('uuid') id: string;
  @Column('uuid') @ForeignKey('users') userId: string;
  @Column('uuid') addressId: string;
  @Column('jsonb') address: AddressSnapshot;
  @Column('text') districtCode: string;
  @Column('integer') bags: number;
  @Column('integer') estimatedGrams: number;
  @Column('integer') ratePerKg: number;
  @Column('date') pickupDate: string;
  /** Null for any time of the day. */
  @Column('text', { nullable: true }) pickupWindow: TimeWindow | null;
  @Column('text') status: ClothesStatus;
  @Column('boolean', { default: false }) isUnclaimedNoticeSent: boolean;
  @Column('uuid', { nullable: true }) @ForeignKey('partners') partnerId: string | null;
  /** The chat between the seller and the assigned partner. */
  @Column('uuid', { nullable: true }) @ForeignKey('chat_threads') threadId: string | null;
  /** Null unless a partner's visit is awaited. */
  @Column('timestamptz', { nullable: true }) pickupDeadlineAt: Date | null;
  @Column('boolean', { default: false }) isMissedNoticeSent: boolean;
  @Column('integer', { nullable: true }) actualGrams: number | null;
  @Column('integer', { nullable: true }) payoutKrw: number | null;
  @Column('uuid', { array: true }) scalePhotoIds: string[];
  @Column('timestamptz', { nullable: true }) collectedAt: Date | null;
  @Column('timestamptz') createdAt: Date;

  getSubject(): TradeSubject {
    return { title: 'clothes', neighborhood: this.address.neighborhood, date: this.pickupDate };
  }
}

export const CLOTHES_LIFECYCLE: Lifecycle<ClothesPickupEntity> = {
  entity: ClothesPickupEntity,
  transitions: CLOTHES_STATUS_TRANSITIONS,
};

/** For the changes that a payout causes, where a return to `collected` is not a second collection. */
export const CLOTHES_PAYMENT_LIFECYCLE: Lifecycle<ClothesPickupEntity> = {
  ...CLOTHES_LIFECYCLE,
  events: { collected: 'transfer_voided' },
};

import type { AddressSnapshot } from '@holgabun/contracts/addresses/address-snapshot';
import {
  DONATION_STATUS_TRANSITIONS,
  type DonationKind,
  type DonationStatus,
} from '@holgabun/contracts/donations/donation-rules';
import type { ValuationLine } from '@holgabun/contracts/donations/donations';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import type { Lifecycle } from '../../platform/status-history/status-history.service.ts';
import { AWAITING_VALUATION_SQL } from './donation-sources.ts';

@Entity('donations')
@Index('donations_by_user', ['userId', 'createdAt', 'id'])
@Index('donations_by_status', ['status', 'createdAt', 'id'])
@Index('donations_newest', ['createdAt', 'id'])
@Index('donations_by_collected_date', ['collectedDate'])
@Index('donations_awaiting_valuation', ['createdAt', 'id'], { where: AWAITING_VALUATION_SQL })
export class DonationEntity {
  @PrimaryColumn('uuid') id: string;
  @Column('uuid') @ForeignKey('users') userId: string;
  @Column('uuid') addressId: string;
  @Column('jsonb') address: AddressSnapshot;
  @Column('text') kind: DonationKind;
  @Column('integer') boxes: number;
  @Column('date') pickupDate: string;
  @Column('boolean') isReceiptRequested: boolean;
  @Column('bytea', { nullable: true }) encryptedDonorName: Buffer | null;
  @Column('text') status: DonationStatus;
  @Column('date', { nullable: true }) collectedDate: string | null;
  @Column('jsonb') items: ValuationLine[];
  @Column('integer', { nullable: true }) amountKrw: number | null;
  /** Null before the receipt is issued, and again once it is deleted. */
  @Column('text', { nullable: true, unique: true })
  @ForeignKey('donation_receipts', { onDelete: 'SET NULL' })
  receiptNo: string | null;
  @Column('timestamptz') createdAt: Date;
}

export const DONATION_LIFECYCLE: Lifecycle<DonationEntity> = {
  entity: DonationEntity,
  transitions: DONATION_STATUS_TRANSITIONS,
  events: { booked: 'reopened' },
};

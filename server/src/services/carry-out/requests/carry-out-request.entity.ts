import type { AddressSnapshot } from '@holgabun/contracts/addresses/address-snapshot';
import {
  CARRY_OUT_STATUS_TRANSITIONS,
  type CarryOutStatus,
} from '@holgabun/contracts/carry-out/carry-out-rules';
import type { DateProposal } from '@holgabun/contracts/carry-out/booking-changes';
import type { TimeWindow } from '@holgabun/contracts/partners/time-windows';
import { Check, Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import type { Lifecycle } from '../../../platform/status-history/status-history.service.ts';

const WHILE_ACCEPTING_QUOTES = { where: `status IN ('open', 'quoted')` };

@Entity('carry_out_requests')
@Index('carry_out_requests_by_user', ['userId', 'createdAt', 'id'])
@Index('carry_out_requests_by_partner', ['partnerId'], { where: '"partnerId" IS NOT NULL' })
@Index('carry_out_requests_by_status', ['status', 'createdAt', 'id'])
@Index('carry_out_requests_newest', ['createdAt', 'id'])
@Index('carry_out_requests_board', ['sameDay', 'createdAt', 'id'], WHILE_ACCEPTING_QUOTES)
@Index(
  'carry_out_requests_open_by_district',
  ['districtCode', 'sameDay', 'createdAt', 'id'],
  WHILE_ACCEPTING_QUOTES,
)
@Index('carry_out_requests_by_expiry', ['expiresAt'], WHILE_ACCEPTING_QUOTES)
@Index('carry_out_requests_done_by_district', ['districtCode', 'completedAt'], {
  where: `status = 'done'`,
})
@Index('carry_out_requests_booked', ['partnerId', 'date'], { where: `status = 'booked'` })
@Check(
  'carry_out_requests_booking_is_paid',
  `status NOT IN ('booked', 'done') OR num_nulls("partnerId", "priceKrw", "paymentId") = 0`,
)
export class CarryOutRequestEntity {
  @PrimaryColumn('uuid') id: string;
  @Column('uuid') @ForeignKey('users') userId: string;
  @Column('uuid') addressId: string;
  @Column('jsonb') address: AddressSnapshot;
  @Column('text') districtCode: string;
  @Column('text') items: string;
  @Column('uuid', { array: true }) photoIds: string[];
  @Column('integer') floor: number;
  @Column('boolean') hasLift: boolean;
  @Column('date') date: string;
  @Column('boolean') sameDay: boolean;
  @Column('text', { nullable: true }) timeWindow: TimeWindow | null;
  @Column('boolean', { default: false }) needsDismantling: boolean;
  @Column('boolean', { default: false }) needsLadderTruck: boolean;
  @Column('integer', { default: 0 }) revision: number;
  /** Can be stale. `findOpenDateProposal` returns the proposal in force. */
  @Column('jsonb', { nullable: true }) dateProposal: DateProposal | null;
  @Column('text') status: CarryOutStatus;
  @Column('timestamptz') expiresAt: Date;
  @Column('uuid', { nullable: true }) chosenQuoteId: string | null;
  /** Set together with `priceKrw` and `paymentId` when the payment is paid. */
  @Column('uuid', { nullable: true }) @ForeignKey('partners') partnerId: string | null;
  @Column('integer', { nullable: true }) priceKrw: number | null;
  @Column('uuid', { nullable: true }) paymentId: string | null;
  @Column('integer', { default: 0 }) extraKrw: number;
  @Column('integer') refundKrw: number;
  @Column('timestamptz', { nullable: true }) startedAt: Date | null;
  @Column('timestamptz', { nullable: true }) completedAt: Date | null;
  @Column('uuid', { array: true }) completionPhotoIds: string[];
  @Column('timestamptz', { nullable: true }) confirmedAt: Date | null;
  /** Null before completion, and while a dispute is open. */
  @Column('timestamptz', { nullable: true }) settlementReadyAt: Date | null;
  @Column('timestamptz') createdAt: Date;
}

export const CARRY_OUT_LIFECYCLE: Lifecycle<CarryOutRequestEntity> = {
  entity: CarryOutRequestEntity,
  transitions: CARRY_OUT_STATUS_TRANSITIONS,
};

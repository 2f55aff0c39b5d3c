import type { AddressSnapshot } from '@holgabun/contracts/addresses/address-snapshot';
import {
  PLAN_STATUS_TRANSITIONS,
  type PlanOptionType,
  type PlanStatus,
} from '@holgabun/contracts/disposal-plans/plan-rules';
import type {
  CarryOutAccess,
  DisposalPlan,
  PlanRecordType,
  StickerLine,
} from '@holgabun/contracts/disposal-plans/plans';
import type { DonationKind } from '@holgabun/contracts/donations/donation-rules';
import type { SaleCategory } from '@holgabun/contracts/sales/sale-rules';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import type { Lifecycle } from '../../platform/status-history/status-history.service.ts';

@Entity('disposal_plans')
@Index('disposal_plans_by_user', ['userId', 'createdAt', 'id'])
@Index('disposal_plans_due', ['nextSyncAt'], { where: '"nextSyncAt" IS NOT NULL' })
export class DisposalPlanEntity {
  @PrimaryColumn('uuid') id: string;
  @Column('uuid') @ForeignKey('users') userId: string;
  @Column('uuid') addressId: string;
  @Column('jsonb') address: AddressSnapshot;
  @Column('date') deadlineDate: string;
  @Column('text') status: PlanStatus;
  /** The plan was created to offer a line of a paid order, and its deadline follows that order. */
  @Column('boolean') isFromOrder: boolean;
  @Column('boolean') isSharingUnsold: boolean;
  /** No foreign key: an unpaid order is deleted. */
  @Column('uuid', { nullable: true }) orderId: string | null;
  /** Null unless the resident wants carry-out. */
  @Column('jsonb', { nullable: true }) carryOutAccess: CarryOutAccess | null;
  @Column('uuid', { nullable: true }) carryOutId: string | null;
  @Column('jsonb', { nullable: true }) recordError: DisposalPlan['recordError'];
  /** When the plan has work even if none of its records changes. */
  @Column('timestamptz', { nullable: true }) nextSyncAt: Date | null;
  @Column('timestamptz') createdAt: Date;
}

@Entity('disposal_plan_items')
@Index('disposal_plan_items_by_plan', ['planId', 'position'])
export class PlanItemEntity {
  @PrimaryColumn('uuid') id: string;
  @Column('uuid') @ForeignKey('disposal_plans', { onDelete: 'CASCADE' }) planId: string;
  @Column('integer') position: number;
  @Column('uuid', { nullable: true }) dictionaryEntryId: string | null;
  @Column('text') name: string;
  @Column('text', { nullable: true }) englishName: string | null;
  @Column('integer') qty: number;
  @Column('text') optionType: PlanOptionType;
  @Column('uuid', { array: true }) photoIds: string[];
  @Column('text', { nullable: true }) saleCategory: SaleCategory | null;
  @Column('text', { nullable: true }) donationKind: DonationKind | null;
  @Column('boolean') hasFreePickup: boolean;
  /** Copies of the item's order lines, with the base line first. */
  @Column('jsonb') stickerLines: StickerLine[];
  /** Set when the plan removes `stickerLines` from the order. */
  @Column('integer', { nullable: true }) refundKrw: number | null;
  @Column('uuid', { nullable: true }) recordId: string | null;
  /** The `availableUntil` that the plan gave the post. Any other value is the resident's edit. */
  @Column('timestamptz', { nullable: true }) postEndsAt: Date | null;
  /** The item's text line in the carry-out request, until the plan removes it. */
  @Column('text', { nullable: true }) carryOutLine: string | null;
  @Column('boolean') isCheckedOff: boolean;
}

/** Every record that a plan has created or adopted, including one that another has replaced. */
@Entity('disposal_plan_records')
@Index('disposal_plan_records_by_plan', ['planId'])
export class PlanRecordEntity {
  @PrimaryColumn('uuid') recordId: string;
  @Column('text') recordType: PlanRecordType;
  @Column('uuid') @ForeignKey('disposal_plans', { onDelete: 'CASCADE' }) planId: string;
}

export const PLAN_LIFECYCLE: Lifecycle<DisposalPlanEntity> = {
  entity: DisposalPlanEntity,
  transitions: PLAN_STATUS_TRANSITIONS,
};

export const NO_ITEM_PROGRESS = {
  refundKrw: null,
  recordId: null,
  postEndsAt: null,
  carryOutLine: null,
  isCheckedOff: false,
};

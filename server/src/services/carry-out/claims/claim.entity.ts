import {
  CLAIM_STATUS_TRANSITIONS,
  type ClaimStatus,
  type ClaimType,
} from '@holgabun/contracts/carry-out/carry-out-claims';
import { Column, Entity, ForeignKey, Index, PrimaryColumn, Unique } from 'typeorm';
import type { Lifecycle } from '../../../platform/status-history/status-history.service.ts';

@Entity('carry_out_claims')
@Unique(['requestId', 'type'])
@Index('carry_out_claims_newest', ['createdAt', 'id'])
@Index('carry_out_claims_pending', ['type', 'createdAt', 'id'], { where: `status = 'pending'` })
export class ClaimEntity {
  @PrimaryColumn('uuid') id: string;
  @Column('uuid') @ForeignKey('carry_out_requests') requestId: string;
  @Column('text') type: ClaimType;
  @Column('text') status: ClaimStatus;
  @Column('text') reason: string;
  @Column('uuid', { array: true }) photoIds: string[];
  @Column('integer', { nullable: true }) lowerPriceKrw: number | null;
  @Column('integer', { nullable: true }) refundKrw: number | null;
  /** The approval was a mistake, and the company has returned `refundKrw` to the partner. */
  @Column('boolean', { default: false }) isCompensated: boolean;
  @Column('text', { nullable: true }) rejectionReason: string | null;
  @Column('text', { nullable: true }) response: string | null;
  @Column('uuid', { array: true, default: '{}' }) responsePhotoIds: string[];
  /** The three texts as JSON, from the purge of either party until the claim is deleted. */
  @Column('bytea', { nullable: true }) encryptedTexts: Buffer | null;
  @Column('timestamptz', { nullable: true }) decidedAt: Date | null;
  @Column('timestamptz') createdAt: Date;
}

export const CLAIM_LIFECYCLE: Lifecycle<ClaimEntity> = {
  entity: ClaimEntity,
  transitions: CLAIM_STATUS_TRANSITIONS,
};

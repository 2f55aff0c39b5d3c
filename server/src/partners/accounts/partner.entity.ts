import {
  PARTNER_STATUS_TRANSITIONS,
  type PartnerKind,
  type PartnerStatus,
  type PartnerVerification,
} from '@holgabun/contracts/partners/partner-rules';
import type { PartnerChange } from '@holgabun/contracts/partners/partners';
import { Check, Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import type { Lifecycle } from '../../platform/status-history/status-history.service.ts';

@Entity('partners')
@Index('partners_newest', ['createdAt', 'id'])
@Index('partners_by_status', ['status', 'createdAt', 'id'])
@Index('partners_by_region', ['regions'], { type: 'gin' })
@Index('partners_by_business_no', ['businessNo'])
@Index('partners_by_name_characters', { synchronize: false })
@Index('partners_with_pending_change', ['createdAt', 'id'], {
  where: '"pendingChange" IS NOT NULL',
})
@Check(
  'partners_approval_needs_checks',
  `status <> 'approved' OR verification @> '{"phone": true, "idDoc": true, "record": true}'`,
)
export class PartnerEntity {
  @PrimaryColumn('uuid') id: string;
  @Column('uuid', { unique: true }) @ForeignKey('users') userId: string;
  /** Identifies the latest application, so that a repeated request finds its result. */
  @Column('uuid') applicationId: string;
  @Column('text') businessName: string;
  @Column('text') businessNo: string;
  @Column('text') businessAddress: string;
  @Column('text', { default: '' }) businessPhone: string;
  @Column('text', { default: '' }) businessEmail: string;
  @Column('text', { default: '' }) mailOrderNo: string;
  @Column('text') representativeName: string;
  @Column('bytea', { nullable: true }) encryptedBirthDate: Buffer | null;
  @Column('text') introduction: string;
  @Column('text', { array: true }) regions: string[];
  @Column('text', { array: true }) kinds: PartnerKind[];
  @Column('jsonb') verification: PartnerVerification;
  @Column('date', { nullable: true }) recordCheckDate: string | null;
  @Column('text') status: PartnerStatus;
  @Column('text', { nullable: true }) statusReason: string | null;
  @Column('jsonb', { nullable: true }) pendingChange: PartnerChange | null;
  @Column('text', { nullable: true }) changeRejectionReason: string | null;
  @Column('integer', { default: 0 }) ratingSum: number;
  @Column('integer', { default: 0 }) reviewCount: number;
  /** The user deleted their account. The row stays, because customers' records refer to it. */
  @Column('boolean', { default: false }) isClosed: boolean;
  /** When the latest application was submitted. */
  @Column('timestamptz') createdAt: Date;
}

export const PARTNER_LIFECYCLE: Lifecycle<PartnerEntity> = {
  entity: PartnerEntity,
  transitions: PARTNER_STATUS_TRANSITIONS,
};

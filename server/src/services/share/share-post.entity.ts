import type { AddressSnapshot } from '@holgabun/contracts/addresses/address-snapshot';
import {
  SHARE_POST_STATUS_TRANSITIONS,
  type SharePostStatus,
} from '@holgabun/contracts/share/share-rules';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import type { Lifecycle } from '../../platform/status-history/status-history.service.ts';

@Entity('share_posts')
@Index('share_posts_by_time', ['createdAt', 'id'])
// Open posts are recent, so `share_posts_by_time` finds them.
@Index('share_posts_by_status', ['status', 'createdAt', 'id'], { where: `status <> 'open'` })
@Index('share_posts_by_user', ['userId', 'createdAt', 'id'])
@Index('share_posts_open_by_cell', ['cellId', 'createdAt', 'id'], { where: `status = 'open'` })
@Index('share_posts_open_by_term', ['titleTerms'], { type: 'gin', where: `status = 'open'` })
@Index('share_posts_expiring', ['availableUntil'], { where: `status = 'open'` })
@Index('share_posts_reservation_expiring', ['availableUntil'], { where: `status = 'reserved'` })
@Index('share_posts_completing', ['completesAt'], { where: `status = 'reserved'` })
@Index('share_posts_picked_up', ['pickedUpAt'], { where: '"pickedUpAt" IS NOT NULL' })
export class SharePostEntity {
  @PrimaryColumn('uuid') id: string;
  @Column('uuid') @ForeignKey('users') userId: string;
  @Column('text') title: string;
  /** The result of `buildTitleTerms`. */
  @Column('tsvector', { select: false }) titleTerms?: string;
  @Column('text') description: string;
  @Column('uuid', { array: true }) photoIds: string[];
  @Column('uuid') addressId: string;
  /** Null once the owner's account is purged. */
  @Column('jsonb', { nullable: true }) address: AddressSnapshot | null;
  @Column('text') districtCode: string;
  @Column('text') neighborhood: string;
  /** The result of `getCellId`, and the only location that the feed reads. */
  @Column('integer') cellId: number;
  @Column('timestamptz') availableUntil: Date;
  @Column('text') status: SharePostStatus;
  /** Set when one side of the reservation has marked Picked up. */
  @Column('timestamptz', { nullable: true }) completesAt: Date | null;
  @Column('timestamptz', { nullable: true }) pickedUpAt: Date | null;
  /** Set once the post has been matched against the keyword alerts. */
  @Column('timestamptz', { nullable: true }) alertsSentAt: Date | null;
  @Column('timestamptz') createdAt: Date;
}

export const SHARE_POST_LIFECYCLE: Lifecycle<SharePostEntity> = {
  entity: SharePostEntity,
  transitions: SHARE_POST_STATUS_TRANSITIONS,
};

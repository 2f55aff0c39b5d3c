import type { AddressSnapshot } from '@holgabun/contracts/addresses/address-snapshot';
import type { SharePostStatus } from '@holgabun/contracts/share/share-rules';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

@Entity('share_posts')
@Index('share_posts_by_user', ['userId', 'createdAt', 'id'])
@Index('share_posts_open_by_cell', ['cellId', 'createdAt', 'id'], { where: `status = 'open'` })
@Index('share_posts_open_by_term', ['titleTerms'], { type: 'gin', where: `status = 'open'` })
@Index('share_posts_expiring', ['availableUntil'], { where: `status = 'open'` })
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
  @Column('timestamptz') createdAt: Date;
}

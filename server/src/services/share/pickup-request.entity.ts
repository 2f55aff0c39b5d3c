import {
  type DeclineReason,
  PICKUP_REQUEST_STATUS_TRANSITIONS,
  type PickupRequestStatus,
} from '@holgabun/contracts/share/share-rules';
import { Column, Entity, ForeignKey, Index, JoinColumn, ManyToOne, PrimaryColumn } from 'typeorm';
import type { Lifecycle } from '../../platform/status-history/status-history.service.ts';
import { SharePostEntity } from './share-post.entity.ts';

/** The lock on the post's row guards its requests too. */
@Entity('pickup_requests')
@Index('pickup_requests_by_post', ['postId', 'createdAt', 'id'])
@Index('pickup_requests_by_picker', ['pickerId', 'createdAt', 'id'])
@Index('pickup_requests_one_per_picker', ['postId', 'pickerId'], {
  unique: true,
  where: `status <> 'declined'`,
})
@Index('pickup_requests_one_accepted', ['postId'], {
  unique: true,
  where: `status IN ('accepted', 'done')`,
})
export class PickupRequestEntity {
  @PrimaryColumn('uuid') id: string;
  @Column('uuid') postId: string;
  @ManyToOne(() => SharePostEntity, { nullable: false })
  @JoinColumn({ name: 'postId' })
  post: SharePostEntity;
  @Column('uuid') @ForeignKey('users') pickerId: string;
  @Column('text') message: string;
  @Column('text') status: PickupRequestStatus;
  @Column('text', { nullable: true }) declineReason: DeclineReason | null;
  @Column('uuid', { nullable: true, unique: true }) @ForeignKey('chat_threads') threadId:
    string | null;
  @Column('uuid', { nullable: true }) confirmedById: string | null;
  @Column('timestamptz', { nullable: true }) confirmedAt: Date | null;
  @Column('timestamptz', { nullable: true }) acceptedAt: Date | null;
  @Column('timestamptz') createdAt: Date;
}

export const PICKUP_REQUEST_LIFECYCLE: Lifecycle<PickupRequestEntity> = {
  entity: PickupRequestEntity,
  transitions: PICKUP_REQUEST_STATUS_TRANSITIONS,
};

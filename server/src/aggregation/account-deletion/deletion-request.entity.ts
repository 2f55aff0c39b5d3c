import type {
  DeletionSource,
  DeletionStatus,
} from '@holgabun/contracts/aggregation/account-deletion';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

@Entity('deletion_requests')
@Index('deletion_requests_newest', ['createdAt', 'id'])
@Index('deletion_requests_by_status', ['status', 'createdAt', 'id'])
export class DeletionRequestEntity {
  /** The id of the user. */
  @PrimaryColumn('uuid') @ForeignKey('users') id: string;
  @Column('text') source: DeletionSource;
  @Column('text') status: DeletionStatus;
  @Column('timestamptz', { nullable: true }) purgedAt: Date | null;
  @Column('timestamptz') createdAt: Date;
}

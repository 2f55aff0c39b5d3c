import type { ActorType } from '@holgabun/contracts/common/status-history';
import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';

@Entity('status_changes')
@Index('status_changes_by_record', ['recordId'])
@Index('status_changes_with_reason', ['actorId'], { where: 'reason IS NOT NULL' })
export class StatusChangeEntity {
  @PrimaryGeneratedColumn('identity', { type: 'bigint', generatedIdentity: 'ALWAYS' }) id: number;
  @Column('uuid') recordId: string;
  @Column('text') status: string;
  @Column('text') actorType: ActorType;
  @Column('uuid', { nullable: true }) actorId: string | null;
  @Column('text', { nullable: true }) reason: string | null;
  @Column('timestamptz') createdAt: Date;
}

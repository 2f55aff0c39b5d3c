import type { Permission } from '@holgabun/contracts/identity/permissions';
import { Column, Entity, Index, ManyToOne, PrimaryColumn, type Relation } from 'typeorm';
import type { OperatorEntity } from '../../identity/operators/operator.entity.ts';

@Entity('access_log_entries')
@Index('access_log_entries_newest', ['createdAt', 'id'])
@Index('access_log_entries_by_operator', ['operatorId', 'createdAt', 'id'])
@Index('access_log_entries_by_subject', ['subjectIds'], { type: 'gin' })
export class AccessLogEntryEntity {
  @PrimaryColumn('uuid') id: string;
  @Column('uuid') operatorId: string;
  @ManyToOne('operators', { nullable: false }) operator: Relation<OperatorEntity>;
  @Column('text') ipAddress: string;
  @Column('text') method: string;
  @Column('text') url: string;
  @Column('text') permission: Permission;
  /** The ids of the users whose data the response held. */
  @Column('uuid', { array: true }) subjectIds: string[];
  @Column('timestamptz') createdAt: Date;
}

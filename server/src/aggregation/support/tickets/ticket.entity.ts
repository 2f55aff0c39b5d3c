import type { RecordType } from '@holgabun/contracts/common/records';
import { TICKET_STATUS_TRANSITIONS, type TicketStatus } from '@holgabun/contracts/support/tickets';
import { Column, Entity, Index, ManyToOne, PrimaryColumn, type Relation } from 'typeorm';
import type { OperatorEntity } from '../../../identity/operators/operator.entity.ts';
import type { UserEntity } from '../../../identity/users/user.entity.ts';
import type { Lifecycle } from '../../../platform/status-history/status-history.service.ts';

@Entity('support_tickets')
@Index('support_tickets_by_user', ['userId', 'createdAt', 'id'])
@Index('support_tickets_by_status', ['status', 'statusChangedAt', 'id'])
@Index('support_tickets_by_assignee', ['assigneeId', 'statusChangedAt', 'id'])
@Index('support_tickets_latest', ['statusChangedAt', 'id'])
export class TicketEntity {
  @PrimaryColumn('uuid') id: string;
  @Column('uuid') userId: string;
  @ManyToOne('users', { nullable: false }) user: Relation<UserEntity>;
  /** The text of the first message. */
  @Column('text') text: string;
  @Column('text') status: TicketStatus;
  @Column('text', { nullable: true }) recordType: RecordType | null;
  @Column('uuid', { nullable: true }) recordId: string | null;
  @Column('uuid', { nullable: true }) addressId: string | null;
  @Column('uuid', { nullable: true }) assigneeId: string | null;
  @ManyToOne('operators') assignee: Relation<OperatorEntity> | null;
  @Column('integer') messageCount: number;
  /** A further answer renews it. A further question does not, so the ticket keeps its queue position. */
  @Column('timestamptz') statusChangedAt: Date;
  @Column('timestamptz') createdAt: Date;
}

export const TICKET_LIFECYCLE: Lifecycle<TicketEntity> = {
  entity: TicketEntity,
  transitions: TICKET_STATUS_TRANSITIONS,
};

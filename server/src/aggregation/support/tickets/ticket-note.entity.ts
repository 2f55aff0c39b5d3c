import {
  Column,
  Entity,
  ForeignKey,
  Index,
  ManyToOne,
  PrimaryColumn,
  type Relation,
} from 'typeorm';
import type { OperatorEntity } from '../../../identity/operators/operator.entity.ts';

/** Internal notes have their own table, so that no query for a user's messages can return one. */
@Entity('support_notes')
@Index('support_notes_by_ticket', ['ticketId', 'createdAt'])
export class TicketNoteEntity {
  @PrimaryColumn('uuid') id: string;
  @Column('uuid') @ForeignKey('support_tickets', { onDelete: 'CASCADE' }) ticketId: string;
  @Column('uuid') operatorId: string;
  @ManyToOne('operators', { nullable: false }) operator: Relation<OperatorEntity>;
  @Column('text') text: string;
  @Column('timestamptz') createdAt: Date;
}

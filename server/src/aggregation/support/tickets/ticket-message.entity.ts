import type { FeeRow } from '@holgabun/contracts/catalog/fees';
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

@Entity('support_messages')
@Index('support_messages_by_ticket', ['ticketId', 'sequenceNo'], { unique: true })
export class TicketMessageEntity {
  @PrimaryColumn('uuid') id: string;
  @Column('uuid') @ForeignKey('support_tickets', { onDelete: 'CASCADE' }) ticketId: string;
  /** Null for a message of the ticket's user. */
  @Column('uuid', { nullable: true }) operatorId: string | null;
  @ManyToOne('operators') operator?: Relation<OperatorEntity> | null;
  @Column('text') text: string;
  /** Replaces `text` at the purge of the ticket's user. */
  @Column('bytea', { nullable: true }) encryptedText?: Buffer | null;
  @Column('uuid', { array: true }) photoIds: string[];
  @Column('jsonb', { nullable: true }) feeItem: FeeRow | null;
  @Column('integer') sequenceNo: number;
  @Column('uuid', { nullable: true }) clientMessageId: string | null;
  @Column('timestamptz') sentAt: Date;
}

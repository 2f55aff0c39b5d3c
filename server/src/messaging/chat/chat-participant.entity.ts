import type { RecordType } from '@holgabun/contracts/common/records';
import { Column, Entity, ForeignKey, Index, JoinColumn, ManyToOne, PrimaryColumn } from 'typeorm';
import { ChatThreadEntity } from './chat-thread.entity.ts';

/** One user's view of a thread. Its unread count is `lastSequenceNo - readSequenceNo`. */
@Entity('chat_participants')
@Index('chat_participants_by_user', ['userId', 'updatedAt', 'threadId'])
@Index('chat_participants_unread', ['userId'], { where: '"readSequenceNo" < "lastSequenceNo"' })
export class ChatParticipantEntity {
  @PrimaryColumn('uuid') threadId: string;
  @ManyToOne(() => ChatThreadEntity, { nullable: false })
  @JoinColumn({ name: 'threadId' })
  thread: ChatThreadEntity;
  @PrimaryColumn('uuid') @ForeignKey('users') userId: string;
  @Column('uuid') @ForeignKey('users') otherUserId: string;
  /** The type under which this user opens the thread's record. */
  @Column('text') recordType: RecordType;
  @Column('integer') lastSequenceNo: number;
  @Column('integer') readSequenceNo: number;
  @Column('timestamptz') updatedAt: Date;
}

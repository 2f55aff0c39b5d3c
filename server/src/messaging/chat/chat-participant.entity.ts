import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

/** One user's view of a thread. Its unread count is `lastSequenceNo - readSequenceNo`. */
@Entity('chat_participants')
@Index('chat_participants_by_user', ['userId', 'updatedAt', 'threadId'])
@Index('chat_participants_unread', ['userId'], { where: '"readSequenceNo" < "lastSequenceNo"' })
export class ChatParticipantEntity {
  @PrimaryColumn('uuid') @ForeignKey('chat_threads') threadId: string;
  @PrimaryColumn('uuid') @ForeignKey('users') userId: string;
  @Column('uuid') @ForeignKey('users') otherUserId: string;
  @Column('integer') lastSequenceNo: number;
  @Column('integer') readSequenceNo: number;
  @Column('timestamptz') updatedAt: Date;
}

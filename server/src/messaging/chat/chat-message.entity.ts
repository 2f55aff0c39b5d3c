import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

@Entity('chat_messages')
@Index('chat_messages_by_thread', ['threadId', 'sequenceNo'], { unique: true })
@Index('chat_messages_by_sender', ['senderId', 'sentAt', 'id'])
export class ChatMessageEntity {
  @PrimaryColumn('uuid') id: string;
  @Column('uuid') @ForeignKey('chat_threads') threadId: string;
  @Column('uuid') @ForeignKey('users') senderId: string;
  @Column('text') text: string;
  @Column('uuid', { array: true }) photoIds: string[];
  @Column('integer') sequenceNo: number;
  @Column('uuid', { nullable: true }) clientMessageId: string | null;
  @Column('timestamptz') sentAt: Date;
}

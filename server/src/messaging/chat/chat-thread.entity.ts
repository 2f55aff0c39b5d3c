import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('chat_threads')
export class ChatThreadEntity {
  @PrimaryColumn('uuid') id: string;
  @Column('integer') messageCount: number;
}

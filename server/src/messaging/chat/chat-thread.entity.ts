import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

/** A conversation about one record, between its owner and one counterpart: a picker or a partner. */
@Entity('chat_threads')
@Index('chat_threads_by_record', ['recordId', 'counterpartId'], { unique: true })
@Index('chat_threads_by_subject', ['subjectId'])
export class ChatThreadEntity {
  @PrimaryColumn('uuid') id: string;
  @Column('uuid') recordId: string;
  @Column('uuid') @ForeignKey('users') ownerId: string;
  @Column('uuid') @ForeignKey('users') counterpartId: string;
  /** A business name, which the owner sees in place of the counterpart's display name. */
  @Column('text', { nullable: true }) counterpartName: string | null;
  /** The source of `title` and `coverPhotoId`: the record itself, or the post of a pickup request. */
  @Column('uuid') subjectId: string;
  @Column('text') title: string;
  @Column('uuid', { nullable: true }) coverPhotoId: string | null;
  @Column('integer') messageCount: number;
}

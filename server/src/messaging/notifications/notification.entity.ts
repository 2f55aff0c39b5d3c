import type { MessageParams } from '@holgabun/contracts/common/errors';
import type { NotificationType } from '@holgabun/contracts/messaging/notifications';
import type { RecordType } from '@holgabun/contracts/common/records';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

@Entity('notifications')
@Index('notifications_by_user', ['userId', 'createdAt', 'id'])
@Index('notifications_unread', ['userId'], { where: '"readAt" IS NULL' })
@Index('notifications_by_record', ['recordId'])
@Index('notifications_sms_due', ['smsDueAt'], { where: '"smsDueAt" IS NOT NULL' })
export class NotificationEntity {
  @PrimaryColumn('uuid') id: string;
  @Column('uuid') @ForeignKey('users') userId: string;
  @Column('text') type: NotificationType;
  @Column('text') recordType: RecordType;
  @Column('uuid') recordId: string;
  @Column('jsonb') params: MessageParams;
  @Column('timestamptz', { nullable: true }) readAt: Date | null;
  /** When an urgent entry goes by SMS unless it is read. Null once that is decided. */
  @Column('timestamptz', { nullable: true }) smsDueAt: Date | null;
  @Column('timestamptz') createdAt: Date;
}

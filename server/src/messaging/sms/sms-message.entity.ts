import type { MessageParams } from '@holgabun/contracts/common/errors';
import type { SmsStatus } from '@holgabun/contracts/messaging/sms';
import { Column, Entity, Index, ManyToOne, PrimaryColumn, type Relation } from 'typeorm';
import type { UserEntity } from '../../identity/users/user.entity.ts';
import type { SmsType } from './sms-templates.ts';

/** The outbox and the log of every SMS except one-time codes. */
@Entity('sms_messages')
@Index('sms_messages_by_user', ['userId', 'createdAt', 'id'])
@Index('sms_messages_by_time', ['createdAt', 'status'])
export class SmsMessageEntity {
  /** Also the idempotency key at the provider. */
  @PrimaryColumn('uuid') id: string;
  @Column('uuid') userId: string;
  @ManyToOne('users', { nullable: false }) user: Relation<UserEntity>;
  @Column('text') type: SmsType;
  @Column('jsonb') params: MessageParams;
  /** Rendered at delivery, in the user's language. Null while the message is queued. */
  @Column('text', { nullable: true }) text: string | null;
  @Column('text') status: SmsStatus;
  @Column('timestamptz', { nullable: true }) sentAt: Date | null;
  @Column('timestamptz') createdAt: Date;
}

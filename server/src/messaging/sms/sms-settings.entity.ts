import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

/** A user without a row has `DEFAULT_SMS_SETTINGS`. */
@Entity('sms_settings')
@Index('sms_settings_with_digest', ['userId'], { where: '"isJobDigestEnabled"' })
export class SmsSettingsEntity {
  @PrimaryColumn('uuid') @ForeignKey('users') userId: string;
  @Column('boolean') isUrgentSmsEnabled: boolean;
  @Column('boolean') isJobDigestEnabled: boolean;
  /** The next digest counts the jobs since this instant: the opt-in, or the last digest's end. */
  @Column('timestamptz') digestStartsAt: Date;
}

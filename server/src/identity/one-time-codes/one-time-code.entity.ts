import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';

export type CodePurpose =
  | 'sign_in'
  | 'operator_sign_in'
  | 'partner_identity'
  | 'account_deletion'
  | 'phone_change'
  | 'payout_account';

/** The phone number and the IP address are keyed hashes, so the table holds no personal value. */
@Entity('one_time_codes')
@Index('one_time_codes_by_phone', ['phoneHash', 'createdAt'])
@Index('one_time_codes_by_ip', ['ipHash', 'createdAt'])
export class OneTimeCodeEntity {
  @PrimaryGeneratedColumn('identity', { type: 'bigint', generatedIdentity: 'ALWAYS' }) id: number;
  @Column('text') phoneHash: string;
  @Column('text') ipHash: string;
  @Column('text') purpose: CodePurpose;
  @Column('text') codeHash: string;
  @Column('boolean') isUsable: boolean;
  @Column('timestamptz') createdAt: Date;
}

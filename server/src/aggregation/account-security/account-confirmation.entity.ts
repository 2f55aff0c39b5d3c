import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';

export type ConfirmationPurpose = 'sign_in' | 'account_deletion';

/**
 * Exists from the first SMS code that needs it until a correct answer or a change of number.
 * A new code replaces the token and keeps `failedAttemptCount`.
 */
@Entity('account_confirmations')
export class AccountConfirmationEntity {
  @PrimaryColumn('uuid') @ForeignKey('users') userId: string;
  @Column('text', { unique: true }) tokenHash: string;
  @Column('text') purpose: ConfirmationPurpose;
  @Column('integer') failedAttemptCount: number;
  @Column('timestamptz') expiresAt: Date;
}

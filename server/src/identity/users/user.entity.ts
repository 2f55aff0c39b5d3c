import type { UserRole } from '@holgabun/contracts/identity/users';
import { Column, Entity, Index, PrimaryColumn } from 'typeorm';

/** The row of a purged account stays, without personal values, so that other people's records keep their references. */
@Entity('users')
@Index('users_active_phone', ['phone'], { unique: true, where: '"deletionRequestedAt" IS NULL' })
export class UserEntity {
  @PrimaryColumn('uuid') id: string;
  @Column('text') phone: string;
  @Column('text') role: UserRole;
  @Column('text') displayName: string;
  @Column('text', { nullable: true }) acceptedTermsVersion: string | null;
  @Column('timestamptz', { nullable: true }) acceptedTermsAt: Date | null;
  @Column('bytea', { nullable: true }) encryptedTaxId: Buffer | null;
  @Column('bytea', { nullable: true }) encryptedBankAccount: Buffer | null;
  @Column('timestamptz', { nullable: true }) deletionRequestedAt: Date | null;
  @Column('timestamptz') createdAt: Date;
}

import type { ConsentName, UserRole } from '@holgabun/contracts/identity/users';
import { Column, Entity, Index, PrimaryColumn } from 'typeorm';
import type { Language } from '../../platform/http/request-language.ts';

/** The row of a purged account stays, without personal values, so that other people's records keep their references. */
@Entity('users')
@Index('users_active_phone', ['phone'], {
  unique: true,
  where: `"deletionRequestedAt" IS NULL AND phone <> ''`,
})
@Index('users_deleted_by_phone', ['phone'], { where: '"deletionRequestedAt" IS NOT NULL' })
@Index('users_detached', ['lastActiveAt'], {
  where: `"deletionRequestedAt" IS NULL AND phone = ''`,
})
@Index('users_by_former_phone', ['formerPhone'], { where: '"formerPhone" IS NOT NULL' })
@Index('users_by_name', { synchronize: false })
@Index('users_by_name_suffix', { synchronize: false })
@Index('users_by_phone_suffix', { synchronize: false })
@Index('users_suspended', ['id'], { where: '"suspendedAt" IS NOT NULL' })
export class UserEntity {
  @PrimaryColumn('uuid') id: string;
  /** Empty for an account that is purged, or detached from its number. */
  @Column('text') phone: string;
  /** The number before `phoneChangedAt`. Support finds a detached account by it. */
  @Column('text', { nullable: true }) formerPhone: string | null;
  @Column('timestamptz', { nullable: true }) phoneChangedAt: Date | null;
  /** The latest sign-in or change of number, each of which proves who holds `phone`. */
  @Column('timestamptz', { default: () => 'now()' }) phoneVerifiedAt: Date;
  @Column('text') role: UserRole;
  @Column('text') displayName: string;
  @Column('text', { default: 'ko' }) language: Language;
  @Column('text', { nullable: true }) acceptedTermsVersion: string | null;
  @Column('timestamptz', { nullable: true }) acceptedTermsAt: Date | null;
  /** The consents that were each given on their own, at `acceptedTermsAt`. */
  @Column('text', { array: true, default: '{}' }) consents: ConsentName[];
  /** The latest version whose notice the user acknowledged. The original consent stays as given. */
  @Column('text', { nullable: true }) acknowledgedTermsVersion: string | null;
  @Column('timestamptz', { nullable: true }) acknowledgedTermsAt: Date | null;
  @Column('bytea', { nullable: true }) encryptedTaxId: Buffer | null;
  @Column('bytea', { nullable: true }) encryptedBankAccount: Buffer | null;
  /** Stays true after the bank account is deleted, so that its replacement still needs a code. */
  @Column('boolean', { default: false }) hasSavedBankAccount: boolean;
  @Column('timestamptz', { nullable: true }) suspendedAt: Date | null;
  @Column('text', { nullable: true }) suspensionReason: string | null;
  /** The latest sign-in or authenticated request, to within a day. */
  @Column('timestamptz', { default: () => 'now()' }) lastActiveAt: Date;
  @Column('timestamptz', { nullable: true }) deletionRequestedAt: Date | null;
  @Column('timestamptz') createdAt: Date;
}

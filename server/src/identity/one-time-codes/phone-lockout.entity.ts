import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('phone_lockouts')
export class PhoneLockoutEntity {
  @PrimaryColumn('text') phoneHash: string;
  /** Wrong codes since the last correct one or the last lockout. A new code does not reset it. */
  @Column('integer') failedAttemptCount: number;
  @Column('timestamptz', { nullable: true }) lockedUntil: Date | null;
  @Column('timestamptz') updatedAt: Date;
}

import { Column, Entity, Index, PrimaryColumn } from 'typeorm';

/** A key whose request succeeded, is running, or failed with an unknown outcome. */
@Entity('idempotency_keys')
@Index('idempotency_keys_by_expiry', ['expiresAt'])
export class IdempotencyKeyEntity {
  @PrimaryColumn('uuid') id: string;
  /** A keyed hash, because a body can hold a password or a tax ID. */
  @Column('text') bodyDigest: string;
  /** Null for a create route, whose repeat reads the record again. */
  @Column('bytea', { nullable: true }) encryptedResponse: Buffer | null;
  @Column('timestamptz') expiresAt: Date;
}

import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

/**
 * What a partner is owed: a completed assignment adds its price, and a refund adds a negative amount.
 * An amount never changes, so a refund after a settlement is deducted from the next one.
 */
@Entity('ledger_entries')
@Index('ledger_entries_by_partner', ['partnerId'])
@Index('ledger_entries_by_request', ['requestId'])
@Index('ledger_entries_by_settlement', ['settlementId'], { where: '"settlementId" IS NOT NULL' })
@Index('ledger_entries_created', ['createdAt'])
@Index('ledger_entries_unsettled', ['partnerId'], { where: '"settlementId" IS NULL' })
export class LedgerEntryEntity {
  @PrimaryColumn('uuid') id: string;
  @Column('uuid') @ForeignKey('carry_out_requests') requestId: string;
  @Column('uuid') @ForeignKey('partners') partnerId: string;
  @Column('integer') amountKrw: number;
  /** One of a pair that sums to zero, and moves the rest of a debt out of the batch that settles a part. */
  @Column('boolean', { default: false }) isCarriedForward: boolean;
  /** The company returns the deduction of a claim that was approved by mistake. */
  @Column('boolean', { default: false }) isCompensation: boolean;
  /** A reserved or transferred batch. */
  @Column('uuid', { nullable: true }) @ForeignKey('settlements') settlementId: string | null;
  /** A `Payee` as JSON, from the partner's deletion request until the entry is settled. */
  @Column('bytea', { nullable: true }) encryptedPayee: Buffer | null;
  @Column('timestamptz') createdAt: Date;
}

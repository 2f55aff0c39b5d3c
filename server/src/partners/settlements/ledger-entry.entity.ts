import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

/**
 * What a partner is owed: a completed job adds its price, and a refund adds a negative amount.
 * An amount never changes, so a refund after a settlement is deducted from the next one.
 */
@Entity('ledger_entries')
@Index('ledger_entries_by_partner', ['partnerId'])
@Index('ledger_entries_unsettled', ['partnerId'], { where: '"settlementId" IS NULL' })
export class LedgerEntryEntity {
  @PrimaryColumn('uuid') id: string;
  @Column('uuid') @ForeignKey('carry_out_requests') requestId: string;
  @Column('uuid') @ForeignKey('partners') partnerId: string;
  @Column('integer') amountKrw: number;
  @Column('uuid', { nullable: true }) @ForeignKey('settlements') settlementId: string | null;
  @Column('timestamptz') createdAt: Date;
}

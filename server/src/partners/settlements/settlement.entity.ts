import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

/** A bank transfer to a partner. `amountKrw` equals the sum of its ledger entries. */
@Entity('settlements')
@Index('settlements_newest', ['createdAt', 'id'])
export class SettlementEntity {
  @PrimaryColumn('uuid') id: string;
  @Column('uuid') @ForeignKey('partners') partnerId: string;
  @Column('integer') amountKrw: number;
  @Column('text') note: string;
  @Column('timestamptz') createdAt: Date;
}

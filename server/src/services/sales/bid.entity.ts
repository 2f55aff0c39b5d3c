import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

/** A bid changes only while its listing's row is locked. */
@Entity('bids')
@Index('bids_one_per_partner', ['listingId', 'partnerId'], { unique: true })
@Index('bids_by_partner', ['partnerId'])
export class BidEntity {
  @PrimaryColumn('uuid') id: string;
  @Column('uuid') @ForeignKey('sale_listings', { onDelete: 'CASCADE' }) listingId: string;
  @Column('uuid') @ForeignKey('partners') partnerId: string;
  @Column('integer') amountKrw: number;
  @Column('uuid', { nullable: true }) @ForeignKey('chat_threads') threadId: string | null;
  @Column('timestamptz') createdAt: Date;
}

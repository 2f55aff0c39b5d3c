import { Column, Entity, Index, PrimaryColumn } from 'typeorm';

/** It has no reference to the donor's account, because it is kept after the account is deleted. */
@Entity('donation_receipts')
@Index('donation_receipts_oldest', ['issuedAt'])
@Index('donation_receipts_by_donation', ['donationId'])
export class DonationReceiptEntity {
  @PrimaryColumn('text') receiptNo: string;
  @Column('uuid', { unique: true }) id: string;
  /** The purge of the donor's account clears it. */
  @Column('uuid', { nullable: true }) donationId: string | null;
  /** Null where only the PDF holds the amount. */
  @Column('integer', { nullable: true }) amountKrw: number | null;
  @Column('bytea') encryptedPdf: Buffer;
  @Column('timestamptz') issuedAt: Date;
  @Column('timestamptz', { nullable: true }) voidedAt: Date | null;
  @Column('text', { nullable: true }) voidReason: string | null;
}

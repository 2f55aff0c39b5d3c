import { Column, Entity, Index, PrimaryColumn } from 'typeorm';

/** It has no reference to the donor's account, because it is kept after the account is deleted. */
@Entity('donation_receipts')
@Index('donation_receipts_oldest', ['issuedAt'])
export class DonationReceiptEntity {
  @PrimaryColumn('text') receiptNo: string;
  @Column('bytea') encryptedPdf: Buffer;
  @Column('timestamptz') issuedAt: Date;
}

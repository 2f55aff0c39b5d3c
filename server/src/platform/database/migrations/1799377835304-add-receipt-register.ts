import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddReceiptRegister1799377835304 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE donation_receipts
        ADD id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
        ADD "donationId" uuid,
        ADD "amountKrw" integer,
        ADD "voidedAt" timestamptz;
      ALTER TABLE donation_receipts ALTER id DROP DEFAULT;
      UPDATE donation_receipts receipt
      SET "donationId" = donation.id, "amountKrw" = donation."amountKrw"
      FROM donations donation WHERE donation."receiptNo" = receipt."receiptNo";
      CREATE INDEX donation_receipts_by_donation ON donation_receipts ("donationId");
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE donation_receipts DROP id, DROP "donationId", DROP "amountKrw", DROP "voidedAt";
    `);
  }
}

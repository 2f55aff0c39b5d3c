import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateDonations1799280000013 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE donation_receipts (
        "receiptNo" text PRIMARY KEY,
        "encryptedPdf" bytea NOT NULL,
        "issuedAt" timestamptz NOT NULL
      );
      CREATE INDEX donation_receipts_oldest ON donation_receipts ("issuedAt");

      CREATE TABLE receipt_counters (
        year integer PRIMARY KEY,
        "issuedCount" integer NOT NULL
      );

      CREATE TABLE donations (
        id uuid PRIMARY KEY,
        "userId" uuid NOT NULL REFERENCES users,
        "addressId" uuid NOT NULL,
        address jsonb NOT NULL,
        kind text NOT NULL,
        boxes integer NOT NULL,
        "pickupDate" date NOT NULL,
        "isReceiptRequested" boolean NOT NULL,
        "encryptedDonorName" bytea,
        status text NOT NULL,
        "collectedDate" date,
        items jsonb NOT NULL,
        "amountKrw" integer,
        "receiptNo" text UNIQUE REFERENCES donation_receipts ON DELETE SET NULL,
        "createdAt" timestamptz NOT NULL
      );
      CREATE INDEX donations_by_user ON donations ("userId", "createdAt", id);
      CREATE INDEX donations_by_status ON donations (status, "createdAt", id);
      CREATE INDEX donations_newest ON donations ("createdAt", id);
      CREATE INDEX donations_by_collected_date ON donations ("collectedDate");
      CREATE INDEX donations_awaiting_valuation ON donations ("createdAt", id)
        WHERE status = 'collected' AND "isReceiptRequested";
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE donations, receipt_counters, donation_receipts');
  }
}

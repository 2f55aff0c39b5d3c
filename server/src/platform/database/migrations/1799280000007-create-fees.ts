import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateFees1799280000007 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE fee_items (
        id uuid PRIMARY KEY,
        "districtCode" text NOT NULL,
        category text NOT NULL,
        "itemName" text NOT NULL,
        "sizeLabel" text NOT NULL,
        "feeKrw" integer NOT NULL,
        "isSample" boolean NOT NULL DEFAULT false,
        "updatedAt" timestamptz NOT NULL,
        CONSTRAINT fee_items_fee_not_negative CHECK ("feeKrw" >= 0)
      );
      CREATE INDEX fee_items_by_district ON fee_items ("districtCode");
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE fee_items');
  }
}

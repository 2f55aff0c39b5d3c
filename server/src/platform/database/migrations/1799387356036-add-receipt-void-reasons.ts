import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddReceiptVoidReasons1799387356036 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('ALTER TABLE donation_receipts ADD "voidReason" text');
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('ALTER TABLE donation_receipts DROP "voidReason"');
  }
}

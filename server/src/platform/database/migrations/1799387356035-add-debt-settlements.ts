import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddDebtSettlements1799387356035 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE ledger_entries ADD "isCarriedForward" boolean NOT NULL DEFAULT false;
      ALTER TABLE settlements ADD "isWriteOff" boolean NOT NULL DEFAULT false;
    `);
  }

  async down(): Promise<void> {
    throw new Error('the previous schema would count a write-off as repaid; restore a backup');
  }
}

import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddClaimCompensations1799393100002 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE carry_out_claims ADD "isCompensated" boolean NOT NULL DEFAULT false;
      ALTER TABLE ledger_entries ADD "isCompensation" boolean NOT NULL DEFAULT false;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE carry_out_claims DROP "isCompensated";
      ALTER TABLE ledger_entries DROP "isCompensation";
    `);
  }
}

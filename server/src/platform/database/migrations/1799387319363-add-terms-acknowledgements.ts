import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddTermsAcknowledgements1799387319363 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE users ADD "acknowledgedTermsVersion" text, ADD "acknowledgedTermsAt" timestamptz;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE users DROP "acknowledgedTermsVersion", DROP "acknowledgedTermsAt";
    `);
  }
}

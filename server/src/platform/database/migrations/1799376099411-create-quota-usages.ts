import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateQuotaUsages1799376099411 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE quota_usages (
        "userId" uuid NOT NULL REFERENCES users,
        "quotaName" text NOT NULL,
        date date NOT NULL,
        "recordCount" integer NOT NULL,
        PRIMARY KEY ("userId", "quotaName")
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE quota_usages');
  }
}

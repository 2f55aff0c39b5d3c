import type { MigrationInterface, QueryRunner } from 'typeorm';

export class ExtendConstructionReports1799378098334 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE construction_reports
        ADD "putOutDate" date,
        ADD "photoIds" uuid[] NOT NULL DEFAULT '{}'
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('ALTER TABLE construction_reports DROP "putOutDate", DROP "photoIds"');
  }
}

import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddSeparateConsents1799378318513 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE users ADD consents text[] NOT NULL DEFAULT '{}';
      UPDATE users SET consents = '{hasAcceptedTerms}' WHERE "acceptedTermsAt" IS NOT NULL;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('ALTER TABLE users DROP consents');
  }
}

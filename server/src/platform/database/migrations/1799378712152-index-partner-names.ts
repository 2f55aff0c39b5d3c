import type { MigrationInterface, QueryRunner } from 'typeorm';

export class IndexPartnerNames1799378712152 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE INDEX partners_by_name_characters
        ON partners USING gin (string_to_array(lower("businessName"), NULL)) WITH (fastupdate = off)
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP INDEX partners_by_name_characters');
  }
}

import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddEnglishRoadNames1799376194477 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE roads ADD COLUMN "englishKey" text COLLATE "C";
      CREATE INDEX roads_by_english_name ON roads ("englishKey", "districtCode");
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('ALTER TABLE roads DROP COLUMN "englishKey"');
  }
}

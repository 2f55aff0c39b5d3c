import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateDistrictProfiles1799375959884 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE district_profiles (
        "districtCode" text PRIMARY KEY,
        "departmentName" text NOT NULL,
        "departmentPhone" text NOT NULL,
        "websiteUrl" text NOT NULL,
        notice text NOT NULL,
        "putOutHours" text NOT NULL,
        "isStickerSaleOpen" boolean NOT NULL,
        "localOffices" jsonb NOT NULL,
        calendar jsonb,
        "editedFields" text[] NOT NULL
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE district_profiles');
  }
}

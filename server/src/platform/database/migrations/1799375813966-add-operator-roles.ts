import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddOperatorRoles1799375813966 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE operators
        ADD role text NOT NULL DEFAULT 'admin',
        ADD "districtCodes" text[] NOT NULL DEFAULT '{}';
      ALTER TABLE operators ALTER role DROP DEFAULT, ALTER "districtCodes" DROP DEFAULT;

      ALTER TABLE construction_reports ADD "districtCode" text;
      UPDATE construction_reports SET "districtCode" = address ->> 'districtCode';
      ALTER TABLE construction_reports ALTER "districtCode" SET NOT NULL;
      CREATE INDEX construction_reports_by_district
        ON construction_reports ("districtCode", "createdAt", id);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE construction_reports DROP "districtCode";
      ALTER TABLE operators DROP role, DROP "districtCodes";
    `);
  }
}

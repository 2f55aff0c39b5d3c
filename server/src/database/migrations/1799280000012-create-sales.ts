import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateSales1799280000012 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE settings (
        id integer PRIMARY KEY,
        "clothesRatePerKg" integer NOT NULL,
        charity jsonb,
        CONSTRAINT settings_one_row CHECK (id = 1)
      );
      INSERT INTO settings (id, "clothesRatePerKg") VALUES (1, 300);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE settings');
  }
}

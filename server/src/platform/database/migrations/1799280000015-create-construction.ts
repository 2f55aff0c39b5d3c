import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateConstruction1799280000015 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE SEQUENCE construction_report_serial;
      CREATE TABLE construction_reports (
        id uuid PRIMARY KEY,
        "userId" uuid NOT NULL REFERENCES users,
        "reportNo" text NOT NULL UNIQUE,
        address jsonb NOT NULL,
        "startDate" date NOT NULL,
        "endDate" date NOT NULL,
        "wasteTypes" text[] NOT NULL,
        "weightKg" integer NOT NULL,
        "transportMethod" text NOT NULL,
        "vehicleNo" text,
        status text NOT NULL,
        "rejectionReason" text,
        "createdAt" timestamptz NOT NULL
      );
      CREATE INDEX construction_reports_by_user ON construction_reports ("userId", "createdAt", id);
      CREATE INDEX construction_reports_by_status ON construction_reports (status, "createdAt", id);
      CREATE INDEX construction_reports_by_creation ON construction_reports ("createdAt", id);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP TABLE construction_reports;
      DROP SEQUENCE construction_report_serial;
    `);
  }
}

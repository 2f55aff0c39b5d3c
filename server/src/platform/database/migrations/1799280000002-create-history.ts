import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateHistory1799280000002 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE audit_entries (
        id uuid PRIMARY KEY,
        "operatorId" uuid NOT NULL REFERENCES operators,
        action text NOT NULL,
        "targetType" text NOT NULL,
        "targetId" text,
        details jsonb NOT NULL,
        "createdAt" timestamptz NOT NULL
      );
      CREATE INDEX audit_entries_newest ON audit_entries ("createdAt", id);
      CREATE INDEX audit_entries_by_operator ON audit_entries ("operatorId", "createdAt", id);
      CREATE INDEX audit_entries_by_target_type ON audit_entries ("targetType", "createdAt", id);

      CREATE TABLE status_changes (
        id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
        "recordId" uuid NOT NULL,
        status text NOT NULL,
        "actorType" text NOT NULL,
        "actorId" uuid,
        reason text,
        "createdAt" timestamptz NOT NULL
      );
      CREATE INDEX status_changes_by_record ON status_changes ("recordId");
      CREATE INDEX status_changes_with_reason ON status_changes ("actorId") WHERE reason IS NOT NULL;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE status_changes, audit_entries');
  }
}

import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateDictionary1799280000014 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE dictionary_entries (
        id uuid PRIMARY KEY,
        "normalizedName" text NOT NULL,
        fields jsonb NOT NULL,
        "isDeleted" boolean NOT NULL,
        revision integer NOT NULL
      );
      CREATE UNIQUE INDEX dictionary_entries_by_name ON dictionary_entries ("normalizedName")
        WHERE NOT "isDeleted";
      CREATE INDEX dictionary_entries_by_revision ON dictionary_entries (revision);

      CREATE TABLE dictionary_suggestions (
        id uuid PRIMARY KEY,
        "userId" uuid NOT NULL REFERENCES users,
        name text NOT NULL,
        note text NOT NULL,
        status text NOT NULL,
        "entryId" uuid,
        "createdAt" timestamptz NOT NULL
      );
      CREATE INDEX dictionary_suggestions_newest ON dictionary_suggestions ("createdAt", id);
      CREATE INDEX dictionary_suggestions_by_status
        ON dictionary_suggestions (status, "createdAt", id);
      CREATE INDEX dictionary_suggestions_by_user ON dictionary_suggestions ("userId", "createdAt");
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE dictionary_suggestions, dictionary_entries');
  }
}

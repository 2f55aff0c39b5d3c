import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateAccountDeletion1799280000016 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE deletion_requests (
        id uuid PRIMARY KEY REFERENCES users,
        source text NOT NULL,
        status text NOT NULL,
        "purgedAt" timestamptz,
        "createdAt" timestamptz NOT NULL
      );
      CREATE INDEX deletion_requests_newest ON deletion_requests ("createdAt", id);
      CREATE INDEX deletion_requests_by_status ON deletion_requests (status, "createdAt", id);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE deletion_requests');
  }
}

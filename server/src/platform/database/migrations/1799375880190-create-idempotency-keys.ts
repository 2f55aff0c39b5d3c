import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateIdempotencyKeys1799375880190 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE idempotency_keys (
        id uuid PRIMARY KEY,
        "bodyDigest" text NOT NULL,
        "encryptedResponse" bytea,
        "expiresAt" timestamptz NOT NULL
      );
      CREATE INDEX idempotency_keys_by_expiry ON idempotency_keys ("expiresAt");
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE idempotency_keys');
  }
}

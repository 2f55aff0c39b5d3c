import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateUserSanctions1799376099413 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE users ADD "suspendedAt" timestamptz, ADD "suspensionReason" text;
      CREATE INDEX users_suspended ON users (id) WHERE "suspendedAt" IS NOT NULL;

      CREATE TABLE user_sanctions (
        id uuid PRIMARY KEY,
        "userId" uuid NOT NULL REFERENCES users,
        "operatorId" uuid NOT NULL REFERENCES operators,
        action text NOT NULL,
        reason text NOT NULL,
        "createdAt" timestamptz NOT NULL
      );
      CREATE INDEX user_sanctions_by_user ON user_sanctions ("userId", "createdAt");
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP TABLE user_sanctions;
      ALTER TABLE users DROP "suspendedAt", DROP "suspensionReason";
    `);
  }
}

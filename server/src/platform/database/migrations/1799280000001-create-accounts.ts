import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateAccounts1799280000001 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE users (
        id uuid PRIMARY KEY,
        phone text NOT NULL,
        role text NOT NULL,
        "displayName" text NOT NULL,
        "acceptedTermsVersion" text,
        "acceptedTermsAt" timestamptz,
        "encryptedTaxId" bytea,
        "encryptedBankAccount" bytea,
        "deletionRequestedAt" timestamptz,
        "createdAt" timestamptz NOT NULL
      );
      CREATE UNIQUE INDEX users_active_phone ON users (phone) WHERE "deletionRequestedAt" IS NULL;

      CREATE TABLE sessions (
        "tokenHash" text PRIMARY KEY,
        "userId" uuid NOT NULL REFERENCES users,
        "expiresAt" timestamptz NOT NULL
      );
      CREATE INDEX sessions_by_user ON sessions ("userId");

      CREATE TABLE one_time_codes (
        id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
        "phoneHash" text NOT NULL,
        "ipHash" text NOT NULL,
        purpose text NOT NULL,
        "codeHash" text NOT NULL,
        "isUsable" boolean NOT NULL,
        "createdAt" timestamptz NOT NULL
      );
      CREATE INDEX one_time_codes_by_phone ON one_time_codes ("phoneHash", "createdAt");
      CREATE INDEX one_time_codes_by_ip ON one_time_codes ("ipHash", "createdAt");

      CREATE TABLE phone_lockouts (
        "phoneHash" text PRIMARY KEY,
        "failedAttemptCount" integer NOT NULL,
        "lockedUntil" timestamptz,
        "updatedAt" timestamptz NOT NULL
      );

      CREATE TABLE operators (
        id uuid PRIMARY KEY,
        email text NOT NULL UNIQUE,
        name text NOT NULL,
        phone text NOT NULL,
        "passwordHash" text NOT NULL,
        "isEnabled" boolean NOT NULL,
        "createdAt" timestamptz NOT NULL
      );

      CREATE TABLE operator_sessions (
        "tokenHash" text PRIMARY KEY,
        "operatorId" uuid NOT NULL REFERENCES operators,
        "expiresAt" timestamptz NOT NULL
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      'DROP TABLE operator_sessions, operators, phone_lockouts, one_time_codes, sessions, users',
    );
  }
}

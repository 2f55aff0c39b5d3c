import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddAccountSecurity1799376099412 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE users
        ADD language text NOT NULL DEFAULT 'ko',
        ADD "formerPhone" text,
        ADD "phoneChangedAt" timestamptz,
        ADD "hasSavedBankAccount" boolean NOT NULL DEFAULT false,
        ADD "lastActiveAt" timestamptz NOT NULL DEFAULT now();

      -- A session expires 365 days after its sign-in, which is the last known activity.
      UPDATE users SET
        "hasSavedBankAccount" = "encryptedBankAccount" IS NOT NULL,
        "lastActiveAt" = coalesce(
          (SELECT max("expiresAt") - interval '365 days' FROM sessions WHERE "userId" = users.id),
          "createdAt"
        );

      DROP INDEX users_active_phone;
      CREATE UNIQUE INDEX users_active_phone ON users (phone)
        WHERE "deletionRequestedAt" IS NULL AND phone <> '';
      CREATE INDEX users_detached ON users ("lastActiveAt")
        WHERE "deletionRequestedAt" IS NULL AND phone = '';
      CREATE INDEX users_by_former_phone ON users ("formerPhone") WHERE "formerPhone" IS NOT NULL;

      CREATE TABLE account_confirmations (
        "userId" uuid PRIMARY KEY REFERENCES users,
        "tokenHash" text NOT NULL UNIQUE,
        purpose text NOT NULL,
        "failedAttemptCount" integer NOT NULL,
        "expiresAt" timestamptz NOT NULL
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP TABLE account_confirmations;
      ALTER TABLE users
        DROP language,
        DROP "formerPhone",
        DROP "phoneChangedAt",
        DROP "hasSavedBankAccount",
        DROP "lastActiveAt";
      DROP INDEX users_active_phone;
      CREATE UNIQUE INDEX users_active_phone ON users (phone) WHERE "deletionRequestedAt" IS NULL;
    `);
  }
}

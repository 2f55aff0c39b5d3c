import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateSmsMessages1799378126259 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE sms_messages (
        id uuid PRIMARY KEY,
        "userId" uuid NOT NULL REFERENCES users,
        type text NOT NULL,
        params jsonb NOT NULL,
        text text,
        status text NOT NULL,
        "sentAt" timestamptz,
        "createdAt" timestamptz NOT NULL
      );
      CREATE INDEX sms_messages_by_user ON sms_messages ("userId", "createdAt", id);
      CREATE INDEX sms_messages_by_time ON sms_messages ("createdAt", status);

      CREATE TABLE sms_settings (
        "userId" uuid PRIMARY KEY REFERENCES users,
        "isUrgentSmsEnabled" boolean NOT NULL,
        "isJobDigestEnabled" boolean NOT NULL,
        "digestStartsAt" timestamptz NOT NULL
      );
      CREATE INDEX sms_settings_with_digest ON sms_settings ("userId") WHERE "isJobDigestEnabled";

      ALTER TABLE notifications ADD "smsDueAt" timestamptz;
      CREATE INDEX notifications_sms_due ON notifications ("smsDueAt") WHERE "smsDueAt" IS NOT NULL;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE notifications DROP "smsDueAt";
      DROP TABLE sms_settings, sms_messages;
    `);
  }
}

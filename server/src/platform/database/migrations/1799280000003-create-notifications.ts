import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateNotifications1799280000003 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE notifications (
        id uuid PRIMARY KEY,
        "userId" uuid NOT NULL REFERENCES users,
        type text NOT NULL,
        "recordType" text NOT NULL,
        "recordId" uuid NOT NULL,
        params jsonb NOT NULL,
        "readAt" timestamptz,
        "createdAt" timestamptz NOT NULL
      );
      CREATE INDEX notifications_by_user ON notifications ("userId", "createdAt", id);
      CREATE INDEX notifications_unread ON notifications ("userId") WHERE "readAt" IS NULL;
      CREATE INDEX notifications_by_record ON notifications ("recordId");

      -- The socket.io adapter passes events that are too large for NOTIFY through this table.
      CREATE TABLE socket_io_attachments (
        id bigserial UNIQUE,
        created_at timestamptz DEFAULT now(),
        payload bytea
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE socket_io_attachments, notifications');
  }
}

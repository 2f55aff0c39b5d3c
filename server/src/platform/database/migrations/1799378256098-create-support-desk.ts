import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateSupportDesk1799378256098 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE support_tickets (
        id uuid PRIMARY KEY,
        "userId" uuid NOT NULL REFERENCES users,
        text text NOT NULL,
        status text NOT NULL,
        "recordType" text,
        "recordId" uuid,
        "addressId" uuid,
        "assigneeId" uuid REFERENCES operators,
        "messageCount" integer NOT NULL,
        "statusChangedAt" timestamptz NOT NULL,
        "createdAt" timestamptz NOT NULL
      );
      CREATE INDEX support_tickets_by_user ON support_tickets ("userId", "createdAt", id);
      CREATE INDEX support_tickets_by_status ON support_tickets (status, "statusChangedAt", id);
      CREATE INDEX support_tickets_by_assignee ON support_tickets ("assigneeId", "statusChangedAt", id);
      CREATE INDEX support_tickets_latest ON support_tickets ("statusChangedAt", id);

      CREATE TABLE support_messages (
        id uuid PRIMARY KEY,
        "ticketId" uuid NOT NULL REFERENCES support_tickets ON DELETE CASCADE,
        "operatorId" uuid REFERENCES operators,
        text text NOT NULL,
        "photoIds" uuid[] NOT NULL,
        "feeItem" jsonb,
        "sequenceNo" integer NOT NULL,
        "clientMessageId" uuid,
        "sentAt" timestamptz NOT NULL
      );
      CREATE UNIQUE INDEX support_messages_by_ticket ON support_messages ("ticketId", "sequenceNo");

      CREATE TABLE support_notes (
        id uuid PRIMARY KEY,
        "ticketId" uuid NOT NULL REFERENCES support_tickets ON DELETE CASCADE,
        "operatorId" uuid NOT NULL REFERENCES operators,
        text text NOT NULL,
        "createdAt" timestamptz NOT NULL
      );
      CREATE INDEX support_notes_by_ticket ON support_notes ("ticketId", "createdAt");

      CREATE TABLE access_log_entries (
        id uuid PRIMARY KEY,
        "operatorId" uuid NOT NULL REFERENCES operators,
        "ipAddress" text NOT NULL,
        method text NOT NULL,
        url text NOT NULL,
        permission text NOT NULL,
        "subjectIds" uuid[] NOT NULL,
        "createdAt" timestamptz NOT NULL
      );
      CREATE INDEX access_log_entries_newest ON access_log_entries ("createdAt", id);
      CREATE INDEX access_log_entries_by_operator ON access_log_entries ("operatorId", "createdAt", id);
      CREATE INDEX access_log_entries_by_subject ON access_log_entries USING gin ("subjectIds")
        WITH (gin_pending_list_limit = 64);

      CREATE INDEX users_by_name ON users (lower(replace("displayName", ' ', '')) COLLATE "C");
      CREATE INDEX users_by_name_suffix
        ON users (reverse(lower(replace("displayName", ' ', ''))) COLLATE "C");
      CREATE INDEX users_by_phone_suffix ON users (reverse(phone) COLLATE "C");

      -- The write that fills the pending list also merges it, so a small list keeps that write short.
      CREATE INDEX orders_by_digit_group ON orders USING gin ((ARRAY[
        substr("reservationNo", 5, 4), substr("reservationNo", 6, 4), substr("reservationNo", 7, 4),
        substr("reservationNo", 8, 4), substr("reservationNo", 9, 4)
      ])) WITH (gin_pending_list_limit = 64) WHERE "reservationNo" IS NOT NULL;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP INDEX users_by_name, users_by_name_suffix, users_by_phone_suffix, orders_by_digit_group;
      DROP TABLE access_log_entries, support_notes, support_messages, support_tickets;
    `);
  }
}

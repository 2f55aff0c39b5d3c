import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateShare1799280000009 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE user_blocks (
        "blockerId" uuid NOT NULL REFERENCES users,
        "blockedId" uuid NOT NULL REFERENCES users,
        "createdAt" timestamptz NOT NULL,
        PRIMARY KEY ("blockerId", "blockedId")
      );
      CREATE INDEX user_blocks_by_blocked ON user_blocks ("blockedId");

      CREATE TABLE chat_threads (
        id uuid PRIMARY KEY,
        "messageCount" integer NOT NULL
      );

      CREATE TABLE chat_participants (
        "threadId" uuid NOT NULL REFERENCES chat_threads,
        "userId" uuid NOT NULL REFERENCES users,
        "otherUserId" uuid NOT NULL REFERENCES users,
        "lastSequenceNo" integer NOT NULL,
        "readSequenceNo" integer NOT NULL,
        "updatedAt" timestamptz NOT NULL,
        PRIMARY KEY ("threadId", "userId")
      );
      CREATE INDEX chat_participants_by_user ON chat_participants ("userId", "updatedAt", "threadId");
      CREATE INDEX chat_participants_unread ON chat_participants ("userId")
        WHERE "readSequenceNo" < "lastSequenceNo";

      CREATE TABLE chat_messages (
        id uuid PRIMARY KEY,
        "threadId" uuid NOT NULL REFERENCES chat_threads,
        "senderId" uuid NOT NULL REFERENCES users,
        text text NOT NULL,
        "sequenceNo" integer NOT NULL,
        "clientMessageId" uuid,
        "sentAt" timestamptz NOT NULL
      );
      CREATE UNIQUE INDEX chat_messages_by_thread ON chat_messages ("threadId", "sequenceNo");
      CREATE INDEX chat_messages_by_sender ON chat_messages ("senderId");

      CREATE TABLE share_posts (
        id uuid PRIMARY KEY,
        "userId" uuid NOT NULL REFERENCES users,
        title text NOT NULL,
        "titleTerms" tsvector NOT NULL,
        description text NOT NULL,
        "photoIds" uuid[] NOT NULL,
        "addressId" uuid NOT NULL,
        address jsonb,
        "districtCode" text NOT NULL,
        neighborhood text NOT NULL,
        "cellId" integer NOT NULL,
        "availableUntil" timestamptz NOT NULL,
        status text NOT NULL,
        "completesAt" timestamptz,
        "pickedUpAt" timestamptz,
        "createdAt" timestamptz NOT NULL
      );
      CREATE INDEX share_posts_by_user ON share_posts ("userId", "createdAt", id);
      CREATE INDEX share_posts_open_by_cell ON share_posts ("cellId", "createdAt", id)
        WHERE status = 'open';
      -- With fastupdate, every search would also scan the list of recent insertions.
      CREATE INDEX share_posts_open_by_term ON share_posts USING gin ("titleTerms")
        WITH (fastupdate = off) WHERE status = 'open';
      CREATE INDEX share_posts_expiring ON share_posts ("availableUntil") WHERE status = 'open';
      CREATE INDEX share_posts_completing ON share_posts ("completesAt") WHERE status = 'reserved';
      CREATE INDEX share_posts_picked_up ON share_posts ("pickedUpAt") WHERE "pickedUpAt" IS NOT NULL;

      CREATE TABLE pickup_requests (
        id uuid PRIMARY KEY,
        "postId" uuid NOT NULL REFERENCES share_posts,
        "pickerId" uuid NOT NULL REFERENCES users,
        message text NOT NULL,
        status text NOT NULL,
        "declineReason" text,
        "threadId" uuid UNIQUE REFERENCES chat_threads,
        "confirmedById" uuid,
        "createdAt" timestamptz NOT NULL
      );
      CREATE INDEX pickup_requests_by_post ON pickup_requests ("postId", "createdAt", id);
      CREATE INDEX pickup_requests_by_picker ON pickup_requests ("pickerId", "createdAt", id);
      CREATE UNIQUE INDEX pickup_requests_one_per_picker ON pickup_requests ("postId", "pickerId")
        WHERE status <> 'declined';
      CREATE UNIQUE INDEX pickup_requests_one_accepted ON pickup_requests ("postId")
        WHERE status IN ('accepted', 'done');

      CREATE TABLE content_reports (
        id uuid PRIMARY KEY,
        "reporterId" uuid NOT NULL REFERENCES users,
        "reportedUserId" uuid NOT NULL REFERENCES users,
        "targetType" text NOT NULL,
        "targetId" uuid NOT NULL,
        reason text NOT NULL,
        note text NOT NULL,
        content text NOT NULL,
        "photoIds" uuid[] NOT NULL,
        status text NOT NULL,
        "reviewedAt" timestamptz,
        "createdAt" timestamptz NOT NULL
      );
      CREATE INDEX content_reports_by_time ON content_reports ("createdAt", id);
      CREATE INDEX content_reports_by_status ON content_reports (status, "createdAt", id);
      CREATE INDEX content_reports_by_reporter ON content_reports ("reporterId");
      CREATE INDEX content_reports_by_reported_user ON content_reports ("reportedUserId");
      CREATE UNIQUE INDEX content_reports_one_open ON content_reports ("targetId", "reporterId")
        WHERE status = 'open';
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP TABLE content_reports, pickup_requests, share_posts, chat_messages, chat_participants,
        chat_threads, user_blocks
    `);
  }
}

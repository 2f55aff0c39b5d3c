import type { MigrationInterface, QueryRunner } from 'typeorm';

export class ExtendModeration1799375906623 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP INDEX content_reports_one_open;
      CREATE INDEX content_reports_by_target ON content_reports ("targetId");
      ALTER TABLE content_reports ADD "isTargetRemoved" boolean NOT NULL DEFAULT false;
      UPDATE content_reports SET "isTargetRemoved" = true WHERE "targetId" IN (
        SELECT id FROM share_posts WHERE status = 'deleted'
        UNION ALL SELECT id FROM chat_messages WHERE text = ''
      );

      ALTER TABLE reviews ADD "removedAt" timestamptz;

      CREATE INDEX share_posts_by_time ON share_posts ("createdAt", id);
      CREATE INDEX share_posts_by_status ON share_posts (status, "createdAt", id)
        WHERE status <> 'open';

      CREATE TABLE prohibited_terms (
        id uuid PRIMARY KEY,
        term text NOT NULL,
        "normalizedTerm" text NOT NULL UNIQUE,
        "createdAt" timestamptz NOT NULL
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP TABLE prohibited_terms;
      DROP INDEX share_posts_by_status, share_posts_by_time, content_reports_by_target;
      ALTER TABLE reviews DROP "removedAt";
      ALTER TABLE content_reports DROP "isTargetRemoved";
      CREATE UNIQUE INDEX content_reports_one_open ON content_reports ("targetId", "reporterId")
        WHERE status = 'open';
    `);
  }
}

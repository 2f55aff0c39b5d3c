import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateKeywordAlerts1799375906624 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE keyword_alerts (
        id uuid PRIMARY KEY,
        "userId" uuid NOT NULL REFERENCES users,
        keyword text NOT NULL,
        "normalizedKeyword" text NOT NULL,
        "firstWord" text NOT NULL,
        neighborhood text NOT NULL,
        "cellId" integer NOT NULL,
        "radiusKm" integer NOT NULL,
        "createdAt" timestamptz NOT NULL
      );
      CREATE UNIQUE INDEX keyword_alerts_by_user
        ON keyword_alerts ("userId", "normalizedKeyword", "cellId");
      CREATE INDEX keyword_alerts_by_keyword ON keyword_alerts ("normalizedKeyword", "cellId");
      CREATE INDEX keyword_alerts_by_first_word ON keyword_alerts ("firstWord", "cellId");

      ALTER TABLE share_posts ADD "alertsSentAt" timestamptz;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE share_posts DROP "alertsSentAt";
      DROP TABLE keyword_alerts;
    `);
  }
}

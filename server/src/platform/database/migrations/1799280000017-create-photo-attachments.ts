import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreatePhotoAttachments1799280000017 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE photo_attachments (
        "recordId" uuid NOT NULL,
        "photoId" uuid NOT NULL REFERENCES photos ON DELETE CASCADE,
        PRIMARY KEY ("recordId", "photoId")
      );
      CREATE INDEX photo_attachments_by_photo ON photo_attachments ("photoId");

      INSERT INTO photo_attachments
      SELECT attachment.* FROM (
        SELECT id, (jsonb_path_query(items, '$[*].photoIds[*]') #>> '{}')::uuid FROM orders
        UNION SELECT id, unnest("photoIds") FROM share_posts WHERE status <> 'deleted'
        UNION SELECT id, unnest("photoIds") FROM content_reports WHERE status = 'open'
        UNION SELECT id, unnest("photoIds" || "completionPhotoIds") FROM carry_out_requests
        UNION SELECT id, unnest("photoIds") FROM carry_out_claims
        UNION SELECT id, unnest("photoIds") FROM sale_listings
        UNION SELECT id, unnest("scalePhotoIds") FROM clothes_pickups
      ) attachment ("recordId", "photoId") JOIN photos ON photos.id = attachment."photoId";

      ALTER TABLE photos ADD "isHidden" boolean NOT NULL DEFAULT false;
      UPDATE photos SET "isAttached" = false, "isHidden" = true
      WHERE "isAttached" AND NOT EXISTS (SELECT FROM photo_attachments WHERE "photoId" = photos.id);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE photo_attachments; ALTER TABLE photos DROP "isHidden"');
  }
}

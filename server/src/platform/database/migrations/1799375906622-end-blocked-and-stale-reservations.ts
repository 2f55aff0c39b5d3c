import type { MigrationInterface, QueryRunner } from 'typeorm';

export class EndBlockedAndStaleReservations1799375906622 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE pickup_requests ADD "acceptedAt" timestamptz;
      UPDATE pickup_requests request SET "acceptedAt" = change."createdAt"
      FROM status_changes change
      WHERE change."recordId" = request.id AND change.status = 'accepted';
      CREATE INDEX share_posts_reservation_expiring ON share_posts ("availableUntil")
        WHERE status = 'reserved';

      -- Ends the active requests between users who already have a block.
      WITH declined_requests AS (
        UPDATE pickup_requests request
        SET status = 'declined',
          "declineReason" = CASE request.status WHEN 'accepted' THEN 'released' ELSE 'closed' END
        FROM share_posts post
        WHERE post.id = request."postId" AND request.status IN ('pending', 'accepted')
          AND EXISTS (SELECT FROM user_blocks WHERE ("blockerId", "blockedId")
            IN ((post."userId", request."pickerId"), (request."pickerId", post."userId")))
        RETURNING request.id, request."postId", request."declineReason"
      ), reopened_posts AS (
        UPDATE share_posts SET status = 'open', "completesAt" = NULL
        WHERE id IN (SELECT "postId" FROM declined_requests WHERE "declineReason" = 'released')
        RETURNING id
      )
      INSERT INTO status_changes ("recordId", status, "actorType", "createdAt")
      SELECT id, 'declined', 'system', now() FROM declined_requests
      UNION ALL SELECT id, 'open', 'system', now() FROM reopened_posts;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP INDEX share_posts_reservation_expiring;
      ALTER TABLE pickup_requests DROP "acceptedAt";
    `);
  }
}

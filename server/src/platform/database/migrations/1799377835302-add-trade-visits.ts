import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddTradeVisits1799377835302 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE sale_listings
        ALTER "ageYears" DROP NOT NULL,
        ALTER condition DROP NOT NULL,
        ADD qty integer NOT NULL DEFAULT 1,
        ADD "hasWithdrawnBid" boolean NOT NULL DEFAULT false,
        ADD "threadId" uuid REFERENCES chat_threads,
        ADD "pickupDeadlineAt" timestamptz,
        ADD "isMissedNoticeSent" boolean NOT NULL DEFAULT false;
      ALTER TABLE bids ADD "threadId" uuid REFERENCES chat_threads;
      ALTER TABLE clothes_pickups
        ADD "pickupWindow" text,
        ADD "threadId" uuid REFERENCES chat_threads,
        ADD "pickupDeadlineAt" timestamptz,
        ADD "isMissedNoticeSent" boolean NOT NULL DEFAULT false;

      UPDATE sale_listings listing SET "pickupDeadlineAt" = coalesce(
        ("collectionDate" + CASE "collectionSlot" WHEN 'morning' THEN time '13:00'
          WHEN 'afternoon' THEN time '18:00' ELSE time '21:00' END) AT TIME ZONE 'Asia/Seoul',
        (SELECT max("createdAt") + interval '72 hours' FROM status_changes
         WHERE "recordId" = listing.id AND status = 'accepted'))
      WHERE status = 'accepted';
      UPDATE clothes_pickups
      SET "pickupDeadlineAt" = ("pickupDate" + time '21:00') AT TIME ZONE 'Asia/Seoul'
      WHERE status = 'booked' AND "partnerId" IS NOT NULL;

      -- Each open bid and each assignment that is not settled gets its chat.
      CREATE TEMPORARY TABLE new_threads AS
      WITH unpaid AS (SELECT id FROM payouts WHERE status IN ('due', 'missing')),
      trades AS (
        SELECT listing.id AS "recordId", listing."userId" AS "ownerId", bid."partnerId",
          category AS title, 'sale_listing' AS "ownerType", 'sale_job' AS "counterpartType",
          bid."createdAt"
        FROM sale_listings listing JOIN bids bid ON bid."listingId" = listing.id
        WHERE status = 'bidding' OR (bid."partnerId" = listing."partnerId"
          AND (status = 'accepted' OR listing.id IN (TABLE unpaid)))
        UNION ALL
        SELECT id, "userId", "partnerId", 'clothes', 'clothes_pickup', 'clothes_job', "createdAt"
        FROM clothes_pickups WHERE status = 'booked' OR id IN (TABLE unpaid)
      )
      SELECT gen_random_uuid() AS id, trades.*, partners."userId" AS "counterpartId", "businessName"
      FROM trades JOIN partners ON partners.id = trades."partnerId" AND NOT "isClosed";

      INSERT INTO chat_threads (id, "recordId", "ownerId", "counterpartId", "counterpartName",
        "subjectId", title, "messageCount")
      SELECT id, "recordId", "ownerId", "counterpartId", "businessName", "recordId", title, 0
      FROM new_threads;
      INSERT INTO chat_participants ("threadId", "userId", "otherUserId", "recordType",
        "lastSequenceNo", "readSequenceNo", "updatedAt")
      SELECT id, "ownerId", "counterpartId", "ownerType", 0, 0, "createdAt" FROM new_threads
      UNION ALL
      SELECT id, "counterpartId", "ownerId", "counterpartType", 0, 0, "createdAt" FROM new_threads;
      UPDATE bids bid SET "threadId" = thread.id FROM new_threads thread
      WHERE thread."recordId" = bid."listingId" AND thread."partnerId" = bid."partnerId";
      UPDATE sale_listings listing SET "threadId" = thread.id FROM new_threads thread
      WHERE thread."recordId" = listing.id AND thread."partnerId" = listing."partnerId";
      UPDATE clothes_pickups pickup SET "threadId" = thread.id FROM new_threads thread
      WHERE thread."recordId" = pickup.id;
      DROP TABLE new_threads;

      CREATE INDEX sale_listings_newest ON sale_listings ("createdAt", id);
      CREATE INDEX sale_listings_by_status ON sale_listings (status, "createdAt", id);
      CREATE INDEX sale_listings_by_pickup_deadline ON sale_listings ("pickupDeadlineAt")
        WHERE "pickupDeadlineAt" IS NOT NULL;
      CREATE INDEX clothes_pickups_newest ON clothes_pickups ("createdAt", id);
      CREATE INDEX clothes_pickups_by_status ON clothes_pickups (status, "createdAt", id);
      CREATE INDEX clothes_pickups_by_pickup_deadline ON clothes_pickups ("pickupDeadlineAt")
        WHERE "pickupDeadlineAt" IS NOT NULL;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP INDEX sale_listings_newest, sale_listings_by_status, clothes_pickups_newest,
        clothes_pickups_by_status;
      ALTER TABLE clothes_pickups
        DROP "pickupWindow", DROP "threadId", DROP "pickupDeadlineAt", DROP "isMissedNoticeSent";
      ALTER TABLE bids DROP "threadId";
      ALTER TABLE sale_listings
        ALTER "ageYears" SET NOT NULL, ALTER condition SET NOT NULL, DROP qty,
        DROP "hasWithdrawnBid", DROP "threadId", DROP "pickupDeadlineAt", DROP "isMissedNoticeSent";
    `);
  }
}

import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddCarryOutTimesAndChanges1799377834991 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE carry_out_requests
        ADD "timeWindow" text,
        ADD "needsDismantling" boolean NOT NULL DEFAULT false,
        ADD "needsLadderTruck" boolean NOT NULL DEFAULT false,
        ADD revision integer NOT NULL DEFAULT 0,
        ADD "dateProposal" jsonb,
        ADD "extraKrw" integer NOT NULL DEFAULT 0;
      CREATE INDEX carry_out_requests_booked ON carry_out_requests ("partnerId", date)
        WHERE status = 'booked';

      ALTER TABLE quotes
        ADD "arrivalWindow" text,
        ADD "requestRevision" integer NOT NULL DEFAULT 0,
        ADD "threadId" uuid;

      ALTER TABLE carry_out_claims
        ADD response text,
        ADD "responsePhotoIds" uuid[] NOT NULL DEFAULT '{}',
        ADD "decidedAt" timestamptz;
      UPDATE carry_out_claims claim SET "decidedAt" = entry."createdAt"
      FROM audit_entries entry
      WHERE entry."targetId" = claim.id::text AND entry.action IN ('approve', 'reject');

      CREATE TABLE extra_charges (
        id uuid PRIMARY KEY,
        "requestId" uuid NOT NULL REFERENCES carry_out_requests ON DELETE CASCADE,
        "amountKrw" integer NOT NULL,
        reason text NOT NULL,
        "photoIds" uuid[] NOT NULL,
        status text NOT NULL,
        "createdAt" timestamptz NOT NULL
      );
      CREATE INDEX extra_charges_by_request ON extra_charges ("requestId");
      CREATE UNIQUE INDEX extra_charges_one_pending ON extra_charges ("requestId")
        WHERE status = 'pending';

      -- Each open quote and each booking gets a chat thread.
      UPDATE quotes SET "threadId" = gen_random_uuid()
      FROM carry_out_requests request
      WHERE request.id = quotes."requestId"
        AND (request.status = 'quoted' OR (request.status = 'booked' AND request."chosenQuoteId" = quotes.id));

      INSERT INTO chat_threads (id, "recordId", "ownerId", "counterpartId", "counterpartName", "subjectId",
        title, "messageCount")
      SELECT quotes."threadId", request.id, request."userId", partners."userId", partners."businessName",
        request.id, request.items, 0
      FROM quotes
      JOIN carry_out_requests request ON request.id = quotes."requestId"
      JOIN partners ON partners.id = quotes."partnerId"
      WHERE quotes."threadId" IS NOT NULL;

      INSERT INTO chat_participants ("threadId", "userId", "otherUserId", "recordType", "lastSequenceNo",
        "readSequenceNo", "updatedAt")
      SELECT thread.id, participant.*, 0, 0, quotes."createdAt"
      FROM quotes JOIN chat_threads thread ON thread.id = quotes."threadId",
        LATERAL (VALUES ("ownerId", "counterpartId", 'carry_out'), ("counterpartId", "ownerId", 'carry_out_job')) participant;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TEMPORARY TABLE carry_out_threads AS
      SELECT id FROM chat_threads WHERE "recordId" IN (SELECT id FROM carry_out_requests);
      DELETE FROM chat_messages WHERE "threadId" IN (SELECT id FROM carry_out_threads);
      DELETE FROM chat_participants WHERE "threadId" IN (SELECT id FROM carry_out_threads);
      DELETE FROM chat_threads WHERE id IN (SELECT id FROM carry_out_threads);
      DROP TABLE carry_out_threads, extra_charges;

      ALTER TABLE carry_out_claims DROP response, DROP "responsePhotoIds", DROP "decidedAt";
      ALTER TABLE quotes DROP "arrivalWindow", DROP "requestRevision", DROP "threadId";
      DROP INDEX carry_out_requests_booked;
      ALTER TABLE carry_out_requests DROP "timeWindow", DROP "needsDismantling",
        DROP "needsLadderTruck", DROP revision, DROP "dateProposal", DROP "extraKrw";
    `);
  }
}

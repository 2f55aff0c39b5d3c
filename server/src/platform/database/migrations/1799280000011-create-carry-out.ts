import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateCarryOut1799280000011 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE carry_out_requests (
        id uuid PRIMARY KEY,
        "userId" uuid NOT NULL REFERENCES users,
        "addressId" uuid NOT NULL,
        address jsonb NOT NULL,
        "districtCode" text NOT NULL,
        items text NOT NULL,
        "photoIds" uuid[] NOT NULL,
        floor integer NOT NULL,
        "hasLift" boolean NOT NULL,
        date date NOT NULL,
        "sameDay" boolean NOT NULL,
        status text NOT NULL,
        "expiresAt" timestamptz NOT NULL,
        "chosenQuoteId" uuid,
        "partnerId" uuid REFERENCES partners,
        "priceKrw" integer,
        "paymentId" uuid,
        "refundKrw" integer NOT NULL,
        "startedAt" timestamptz,
        "completedAt" timestamptz,
        "completionPhotoIds" uuid[] NOT NULL,
        "confirmedAt" timestamptz,
        "settlementReadyAt" timestamptz,
        "createdAt" timestamptz NOT NULL,
        CONSTRAINT carry_out_requests_booking_is_paid
          CHECK (status NOT IN ('booked', 'done') OR num_nulls("partnerId", "priceKrw", "paymentId") = 0)
      );
      CREATE INDEX carry_out_requests_by_user ON carry_out_requests ("userId", "createdAt", id);
      CREATE INDEX carry_out_requests_by_partner ON carry_out_requests ("partnerId")
        WHERE "partnerId" IS NOT NULL;
      CREATE INDEX carry_out_requests_by_status ON carry_out_requests (status, "createdAt", id);
      CREATE INDEX carry_out_requests_newest ON carry_out_requests ("createdAt", id);
      CREATE INDEX carry_out_requests_board ON carry_out_requests ("sameDay", "createdAt", id)
        WHERE status IN ('open', 'quoted');
      CREATE INDEX carry_out_requests_open_by_district ON carry_out_requests ("districtCode", "sameDay", "createdAt", id)
        WHERE status IN ('open', 'quoted');
      CREATE INDEX carry_out_requests_done_by_district
        ON carry_out_requests ("districtCode", "completedAt") WHERE status = 'done';
      CREATE INDEX carry_out_requests_by_expiry ON carry_out_requests ("expiresAt")
        WHERE status IN ('open', 'quoted');

      CREATE TABLE quotes (
        id uuid PRIMARY KEY,
        "requestId" uuid NOT NULL REFERENCES carry_out_requests ON DELETE CASCADE,
        "partnerId" uuid NOT NULL REFERENCES partners,
        "priceKrw" integer NOT NULL,
        note text NOT NULL,
        "createdAt" timestamptz NOT NULL,
        UNIQUE ("partnerId", "requestId")
      );
      CREATE INDEX quotes_by_price ON quotes ("requestId", "priceKrw", "createdAt", id);

      CREATE TABLE carry_out_claims (
        id uuid PRIMARY KEY,
        "requestId" uuid NOT NULL REFERENCES carry_out_requests,
        type text NOT NULL,
        status text NOT NULL,
        reason text NOT NULL,
        "photoIds" uuid[] NOT NULL,
        "lowerPriceKrw" integer,
        "refundKrw" integer,
        "rejectionReason" text,
        "createdAt" timestamptz NOT NULL,
        UNIQUE ("requestId", type)
      );
      CREATE INDEX carry_out_claims_newest ON carry_out_claims ("createdAt", id);
      CREATE INDEX carry_out_claims_pending ON carry_out_claims (type, "createdAt", id)
        WHERE status = 'pending';

      CREATE TABLE settlements (
        id uuid PRIMARY KEY,
        "partnerId" uuid NOT NULL REFERENCES partners,
        "amountKrw" integer NOT NULL,
        note text NOT NULL,
        "createdAt" timestamptz NOT NULL
      );
      CREATE INDEX settlements_newest ON settlements ("createdAt", id);

      CREATE TABLE ledger_entries (
        id uuid PRIMARY KEY,
        "requestId" uuid NOT NULL REFERENCES carry_out_requests,
        "partnerId" uuid NOT NULL REFERENCES partners,
        "amountKrw" integer NOT NULL,
        "settlementId" uuid REFERENCES settlements,
        "createdAt" timestamptz NOT NULL
      );
      CREATE INDEX ledger_entries_by_partner ON ledger_entries ("partnerId");
      CREATE INDEX ledger_entries_unsettled ON ledger_entries ("partnerId")
        WHERE "settlementId" IS NULL;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      'DROP TABLE ledger_entries, settlements, carry_out_claims, quotes, carry_out_requests',
    );
  }
}

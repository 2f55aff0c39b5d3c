import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateDisposalPlans1799378392774 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE disposal_plans (
        id uuid PRIMARY KEY,
        "userId" uuid NOT NULL REFERENCES users,
        "addressId" uuid NOT NULL,
        address jsonb NOT NULL,
        "deadlineDate" date NOT NULL,
        status text NOT NULL,
        "isFromOrder" boolean NOT NULL,
        "isSharingUnsold" boolean NOT NULL,
        "orderId" uuid,
        "carryOutAccess" jsonb,
        "carryOutId" uuid,
        "recordError" jsonb,
        "nextSyncAt" timestamptz,
        "createdAt" timestamptz NOT NULL
      );
      CREATE INDEX disposal_plans_by_user ON disposal_plans ("userId", "createdAt", id);
      CREATE INDEX disposal_plans_due ON disposal_plans ("nextSyncAt") WHERE "nextSyncAt" IS NOT NULL;

      CREATE TABLE disposal_plan_items (
        id uuid PRIMARY KEY,
        "planId" uuid NOT NULL REFERENCES disposal_plans ON DELETE CASCADE,
        position integer NOT NULL,
        "dictionaryEntryId" uuid,
        name text NOT NULL,
        "englishName" text,
        qty integer NOT NULL,
        "optionType" text NOT NULL,
        "photoIds" uuid[] NOT NULL,
        "saleCategory" text,
        "donationKind" text,
        "hasFreePickup" boolean NOT NULL,
        "stickerLines" jsonb NOT NULL,
        "refundKrw" integer,
        "recordId" uuid,
        "postEndsAt" timestamptz,
        "carryOutLine" text,
        "isCheckedOff" boolean NOT NULL
      );
      CREATE INDEX disposal_plan_items_by_plan ON disposal_plan_items ("planId", position);

      CREATE TABLE disposal_plan_records (
        "recordId" uuid PRIMARY KEY,
        "recordType" text NOT NULL,
        "planId" uuid NOT NULL REFERENCES disposal_plans ON DELETE CASCADE
      );
      CREATE INDEX disposal_plan_records_by_plan ON disposal_plan_records ("planId");
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      'DROP TABLE disposal_plan_records, disposal_plan_items, disposal_plans',
    );
  }
}

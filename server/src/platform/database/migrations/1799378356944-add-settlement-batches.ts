import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddSettlementBatches1799378356944 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE ledger_entries ADD "encryptedPayee" bytea;
      CREATE INDEX ledger_entries_by_request ON ledger_entries ("requestId");
      CREATE INDEX ledger_entries_by_settlement ON ledger_entries ("settlementId")
        WHERE "settlementId" IS NOT NULL;
      CREATE INDEX ledger_entries_created ON ledger_entries ("createdAt");

      ALTER TABLE settlements
        ADD "exportId" uuid,
        ADD status text,
        ADD "jobCount" integer,
        ADD "refundKrw" integer,
        ADD "encryptedPayee" bytea,
        ADD "transferredAt" timestamptz;
      UPDATE settlements SET status = 'transferred', "transferredAt" = "createdAt",
        ("jobCount", "refundKrw") = (
          SELECT count(*) FILTER (WHERE "amountKrw" > 0), coalesce(-sum(least("amountKrw", 0)), 0)
          FROM ledger_entries WHERE "settlementId" = settlements.id
        );
      ALTER TABLE settlements
        ALTER status SET NOT NULL,
        ALTER "jobCount" SET NOT NULL,
        ALTER "refundKrw" SET NOT NULL;
      CREATE INDEX settlements_by_status ON settlements (status, "createdAt", id);
      CREATE INDEX settlements_by_partner ON settlements ("partnerId", "createdAt", id);

      INSERT INTO status_changes ("recordId", status, "actorType", "createdAt")
      SELECT id, status, 'operator', "createdAt" FROM settlements;
    `);
  }

  async down(): Promise<void> {
    throw new Error(
      'the previous schema would count a reserved or voided batch as paid; restore a backup',
    );
  }
}

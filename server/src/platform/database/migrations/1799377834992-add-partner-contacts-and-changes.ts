import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddPartnerContactsAndChanges1799377834992 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE partners
        ADD "businessPhone" text NOT NULL DEFAULT '',
        ADD "businessEmail" text NOT NULL DEFAULT '',
        ADD "mailOrderNo" text NOT NULL DEFAULT '',
        ADD "pendingChange" jsonb,
        ADD "changeRejectionReason" text;
      CREATE INDEX partners_by_business_no ON partners ("businessNo");
      CREATE INDEX partners_with_pending_change ON partners ("createdAt", id)
        WHERE "pendingChange" IS NOT NULL;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP INDEX partners_by_business_no;
      ALTER TABLE partners DROP "businessPhone", DROP "businessEmail", DROP "mailOrderNo",
        DROP "pendingChange", DROP "changeRejectionReason";
    `);
  }
}

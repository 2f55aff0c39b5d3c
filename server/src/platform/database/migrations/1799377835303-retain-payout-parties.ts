import type { MigrationInterface, QueryRunner } from 'typeorm';

export class RetainPayoutParties1799377835303 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE payouts
        ADD "dueAt" timestamptz, ADD "encryptedPayee" bytea, ADD "encryptedDebtor" bytea;
      UPDATE payouts SET "dueAt" = "createdAt" + interval '24 hours';
      ALTER TABLE payouts ALTER "dueAt" SET NOT NULL;
      CREATE INDEX payouts_of_deleted_sellers ON payouts (status) WHERE "encryptedPayee" IS NOT NULL;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE payouts DROP "dueAt", DROP "encryptedPayee", DROP "encryptedDebtor";
    `);
  }
}

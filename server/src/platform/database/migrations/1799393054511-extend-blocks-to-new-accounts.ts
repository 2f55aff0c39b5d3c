import type { MigrationInterface, QueryRunner } from 'typeorm';

export class ExtendBlocksToNewAccounts1799393054511 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE user_blocks ADD "listedId" uuid;
      UPDATE user_blocks SET "listedId" = "blockedId";
      ALTER TABLE user_blocks ALTER "listedId" SET NOT NULL;

      CREATE INDEX users_deleted_by_phone ON users (phone) WHERE "deletionRequestedAt" IS NOT NULL;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE user_blocks DROP "listedId";
      DROP INDEX users_deleted_by_phone;
    `);
  }
}

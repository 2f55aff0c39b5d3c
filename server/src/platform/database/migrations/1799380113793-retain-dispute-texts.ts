import type { MigrationInterface, QueryRunner } from 'typeorm';

export class RetainDisputeTexts1799380113793 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE carry_out_claims ADD "encryptedTexts" bytea;
      ALTER TABLE support_messages ADD "encryptedText" bytea;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE carry_out_claims DROP "encryptedTexts";
      ALTER TABLE support_messages DROP "encryptedText";
    `);
  }
}

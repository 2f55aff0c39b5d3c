import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddPhoneVerificationTime1799387319364 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE users ADD "phoneVerifiedAt" timestamptz NOT NULL DEFAULT now();

      -- A session expires 365 days after its sign-in, which verified the number.
      UPDATE users SET "phoneVerifiedAt" = greatest(
        (SELECT max("expiresAt") - interval '365 days' FROM sessions WHERE "userId" = users.id),
        "phoneChangedAt",
        "createdAt"
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('ALTER TABLE users DROP "phoneVerifiedAt"');
  }
}

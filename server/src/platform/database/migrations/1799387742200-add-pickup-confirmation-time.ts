import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddPickupConfirmationTime1799387742200 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE pickup_requests ADD "confirmedAt" timestamptz;

      UPDATE pickup_requests request SET "confirmedAt" = post."completesAt" - interval '48 hours'
      FROM share_posts post
      WHERE post.id = request."postId" AND request.status = 'accepted';
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('ALTER TABLE pickup_requests DROP "confirmedAt"');
  }
}

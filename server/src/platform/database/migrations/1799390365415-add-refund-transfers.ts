import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddRefundTransfers1799390365415 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      'ALTER TABLE refunds ADD "isRejected" boolean NOT NULL DEFAULT false, ADD "transferRef" text',
    );
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('ALTER TABLE refunds DROP "isRejected", DROP "transferRef"');
  }
}

import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddRefundRetryStops1799393100001 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      'ALTER TABLE refunds ADD "isRetryStopped" boolean NOT NULL DEFAULT false',
    );
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('ALTER TABLE refunds DROP "isRetryStopped"');
  }
}

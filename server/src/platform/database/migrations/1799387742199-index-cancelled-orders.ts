import type { MigrationInterface, QueryRunner } from 'typeorm';

export class IndexCancelledOrders1799387742199 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE INDEX orders_cancelled_by_district ON orders ("districtCode", status, "createdAt", id)
      WHERE status IN ('cancelled', 'refunded')
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP INDEX orders_cancelled_by_district');
  }
}

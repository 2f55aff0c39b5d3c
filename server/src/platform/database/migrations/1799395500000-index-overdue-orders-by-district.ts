import type { MigrationInterface, QueryRunner } from 'typeorm';

export class IndexOverdueOrdersByDistrict1799395500000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE INDEX orders_overdue_by_district ON orders ("districtCode", "expectedCollectionDate", id)
        WHERE status IN ('paid', 'scheduled')
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP INDEX orders_overdue_by_district');
  }
}

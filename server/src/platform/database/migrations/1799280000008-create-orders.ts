import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateOrders1799280000008 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE orders (
        id uuid PRIMARY KEY,
        "userId" uuid NOT NULL REFERENCES users,
        "addressId" uuid NOT NULL,
        address jsonb NOT NULL,
        "districtCode" text NOT NULL,
        "reservationNo" text UNIQUE,
        items jsonb NOT NULL,
        "totalKrw" integer NOT NULL,
        "putOutDate" date NOT NULL,
        "putOutLocation" text NOT NULL,
        status text NOT NULL,
        "paymentId" uuid,
        "collectionFailure" jsonb,
        "createdAt" timestamptz NOT NULL,
        CONSTRAINT orders_numbered_when_paid
          CHECK (("reservationNo" IS NULL) = (status = 'pending_payment'))
      );
      CREATE INDEX orders_by_user ON orders ("userId", "createdAt", id);
      CREATE INDEX orders_newest ON orders ("createdAt", id);
      CREATE INDEX orders_by_status ON orders (status, "createdAt", id);
      CREATE INDEX orders_by_district ON orders ("districtCode", "createdAt", id);
      CREATE INDEX orders_by_put_out_date ON orders ("putOutDate", "createdAt", id);
      CREATE INDEX orders_district_totals ON orders ("putOutDate", "districtCode", status, "totalKrw");
      CREATE INDEX orders_awaiting_scheduling ON orders ("putOutDate") WHERE status = 'paid';
      CREATE INDEX orders_uncollected ON orders ("putOutDate", "districtCode")
        WHERE status IN ('paid', 'scheduled');
      CREATE INDEX orders_sold ON orders ("createdAt", "districtCode", "totalKrw")
        WHERE status IN ('paid', 'scheduled', 'collected');

      CREATE SEQUENCE reservation_serials;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE orders; DROP SEQUENCE reservation_serials');
  }
}

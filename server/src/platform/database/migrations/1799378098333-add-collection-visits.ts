import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddCollectionVisits1799378098333 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE orders ADD "overdueReport" jsonb;
      CREATE INDEX orders_open_by_district ON orders ("districtCode", "putOutDate")
        WHERE status IN ('paid', 'scheduled');
      CREATE INDEX orders_open_by_last_digits ON orders (right("reservationNo", 4))
        WHERE status IN ('paid', 'scheduled');
      CREATE INDEX orders_overdue ON orders ("expectedCollectionDate", id)
        WHERE status IN ('paid', 'scheduled');
      CREATE INDEX orders_reported ON orders ("expectedCollectionDate", id)
        WHERE status = 'scheduled' AND "overdueReport" IS NOT NULL;

      CREATE TABLE collection_visits (
        id uuid PRIMARY KEY,
        "orderId" uuid NOT NULL REFERENCES orders,
        "operatorId" uuid NOT NULL REFERENCES operators,
        outcome text NOT NULL,
        "previousState" jsonb,
        "orderRevision" integer NOT NULL,
        "isUndone" boolean NOT NULL,
        "createdAt" timestamptz NOT NULL
      );
      CREATE INDEX collection_visits_by_order ON collection_visits ("orderId");

      CREATE TABLE collection_discrepancies (
        id uuid PRIMARY KEY,
        "orderId" uuid NOT NULL REFERENCES orders,
        "reservationNo" text NOT NULL,
        "districtCode" text NOT NULL,
        items jsonb NOT NULL,
        "amountKrw" integer NOT NULL,
        "collectedAt" timestamptz NOT NULL,
        status text NOT NULL,
        "decisionReason" text,
        "decidedAt" timestamptz,
        "createdAt" timestamptz NOT NULL
      );
      CREATE INDEX collection_discrepancies_by_order ON collection_discrepancies ("orderId");
      CREATE INDEX collection_discrepancies_newest ON collection_discrepancies ("createdAt", id);
      CREATE INDEX collection_discrepancies_by_status
        ON collection_discrepancies (status, "createdAt", id);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP TABLE collection_discrepancies, collection_visits;
      DROP INDEX orders_open_by_district, orders_open_by_last_digits, orders_overdue, orders_reported;
      ALTER TABLE orders DROP "overdueReport";
    `);
  }
}

import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateStatements1799378148821 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE statement_entries (
        id uuid PRIMARY KEY,
        month text NOT NULL,
        "districtCode" text NOT NULL,
        "orderId" uuid NOT NULL,
        "reservationNo" text NOT NULL,
        type text NOT NULL,
        "amountKrw" integer NOT NULL,
        "occurredAt" timestamptz NOT NULL
      );

      -- A page cursor holds milliseconds.
      INSERT INTO statement_entries (id, month, "districtCode", "orderId", "reservationNo", type, "amountKrw", "occurredAt")
      SELECT movement.id, to_char("occurredAt" AT TIME ZONE 'Asia/Seoul', 'YYYY-MM'), "districtCode", orders.id,
        "reservationNo", type, "amountKrw", date_trunc('milliseconds', "occurredAt")
      FROM (
        SELECT id, "recordId", CASE "payableType" WHEN 'order_amendment' THEN 'top_up' ELSE 'charge' END AS type,
          "amountKrw", "paidAt" AS "occurredAt"
        FROM payments WHERE "districtCode" IS NOT NULL AND "paidAt" IS NOT NULL
        UNION ALL
        SELECT id, "recordId", CASE cause WHEN 'amendment' THEN 'reduction' ELSE 'cancellation' END,
          -"amountKrw", "refundedAt"
        FROM refunds WHERE "districtCode" IS NOT NULL AND "refundedAt" IS NOT NULL
      ) movement
      JOIN orders ON orders.id = movement."recordId";

      CREATE INDEX statement_entries_by_statement
        ON statement_entries (month, "districtCode", "occurredAt", id, type, "amountKrw");
      CREATE INDEX statement_entries_by_order ON statement_entries ("orderId");

      CREATE TABLE statement_closings (
        month text PRIMARY KEY,
        "createdAt" timestamptz NOT NULL
      );

      CREATE TABLE remittances (
        id uuid PRIMARY KEY,
        month text NOT NULL,
        "districtCode" text NOT NULL,
        "amountKrw" integer NOT NULL,
        date date NOT NULL,
        note text NOT NULL,
        "voidReason" text,
        "createdAt" timestamptz NOT NULL
      );
      CREATE INDEX remittances_by_statement ON remittances (month, "districtCode");

      DROP INDEX orders_district_totals, payments_by_district, refunds_by_district;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP TABLE remittances, statement_closings, statement_entries;
      CREATE INDEX orders_district_totals ON orders ("putOutDate", "districtCode", status, "totalKrw");
      CREATE INDEX payments_by_district ON payments ("districtCode", "paidAt", id);
      CREATE INDEX refunds_by_district ON refunds ("districtCode", "refundedAt", id);
    `);
  }
}

import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreatePayments1799280000005 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE payments (
        id uuid PRIMARY KEY,
        "userId" uuid REFERENCES users,
        "orderRef" uuid NOT NULL,
        "payableType" text NOT NULL,
        "amountKrw" integer NOT NULL,
        "refundRequestedKrw" integer NOT NULL DEFAULT 0,
        "refundedKrw" integer NOT NULL DEFAULT 0,
        status text NOT NULL,
        "providerRef" text,
        "checkoutUrl" text,
        "createdAt" timestamptz NOT NULL,
        CONSTRAINT payments_refund_limit
          CHECK ("refundedKrw" <= "refundRequestedKrw" AND "refundRequestedKrw" <= "amountKrw")
      );
      CREATE UNIQUE INDEX payments_one_pending ON payments ("orderRef") WHERE status = 'pending';
      CREATE INDEX payments_by_order ON payments ("orderRef");
      CREATE INDEX payments_by_user ON payments ("userId");
      CREATE INDEX payments_newest ON payments ("createdAt", id);
      CREATE INDEX payments_by_rare_status ON payments (status, "createdAt", id)
        WHERE status IN ('failed', 'refunded');

      CREATE TABLE refunds (
        id uuid PRIMARY KEY,
        "paymentId" uuid NOT NULL REFERENCES payments,
        "orderRef" uuid NOT NULL,
        "payableType" text NOT NULL,
        "amountKrw" integer NOT NULL,
        cause text NOT NULL,
        status text NOT NULL,
        "failedAttemptCount" integer NOT NULL DEFAULT 0,
        "lastAttemptAt" timestamptz,
        "createdAt" timestamptz NOT NULL
      );
      CREATE INDEX refunds_by_payment ON refunds ("paymentId");
      CREATE INDEX refunds_newest ON refunds ("createdAt", id);
      CREATE INDEX refunds_pending ON refunds ("createdAt", id) WHERE status = 'pending';
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE refunds, payments');
  }
}

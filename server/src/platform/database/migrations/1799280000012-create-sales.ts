import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateSales1799280000012 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE settings (
        id integer PRIMARY KEY,
        "clothesRatePerKg" integer NOT NULL,
        charity jsonb,
        CONSTRAINT settings_one_row CHECK (id = 1)
      );
      INSERT INTO settings (id, "clothesRatePerKg") VALUES (1, 300);

      CREATE TABLE sale_listings (
        id uuid PRIMARY KEY,
        "userId" uuid NOT NULL REFERENCES users,
        "addressId" uuid NOT NULL,
        address jsonb NOT NULL,
        "districtCode" text NOT NULL,
        category text NOT NULL,
        brand text NOT NULL,
        "ageYears" integer NOT NULL,
        condition text NOT NULL,
        description text NOT NULL,
        "photoIds" uuid[] NOT NULL,
        status text NOT NULL,
        "closesAt" timestamptz NOT NULL,
        "nextDeadlineAt" timestamptz NOT NULL,
        "bidCount" integer NOT NULL DEFAULT 0,
        "partnerId" uuid REFERENCES partners,
        "priceKrw" integer,
        "proposedPriceKrw" integer,
        "collectionDate" date,
        "collectionSlot" text,
        "collectedAt" timestamptz,
        "createdAt" timestamptz NOT NULL
      );
      CREATE INDEX sale_listings_by_user ON sale_listings ("userId", "createdAt", id);
      CREATE INDEX sale_listings_by_partner ON sale_listings ("partnerId");
      CREATE INDEX sale_listings_open ON sale_listings ("createdAt", id) WHERE status = 'bidding';
      CREATE INDEX sale_listings_open_by_district ON sale_listings ("districtCode", "createdAt", id)
        WHERE status = 'bidding';
      CREATE INDEX sale_listings_due ON sale_listings ("nextDeadlineAt") WHERE status = 'bidding';
      CREATE INDEX sale_listings_collected ON sale_listings ("collectedAt")
        WHERE "collectedAt" IS NOT NULL;
      CREATE INDEX sale_listings_sold_by_category ON sale_listings (category, "collectedAt")
        WHERE status = 'collected';

      CREATE TABLE bids (
        id uuid PRIMARY KEY,
        "listingId" uuid NOT NULL REFERENCES sale_listings ON DELETE CASCADE,
        "partnerId" uuid NOT NULL REFERENCES partners,
        "amountKrw" integer NOT NULL,
        "createdAt" timestamptz NOT NULL
      );
      CREATE UNIQUE INDEX bids_one_per_partner ON bids ("listingId", "partnerId");
      CREATE INDEX bids_by_partner ON bids ("partnerId");

      CREATE TABLE clothes_pickups (
        id uuid PRIMARY KEY,
        "userId" uuid NOT NULL REFERENCES users,
        "addressId" uuid NOT NULL,
        address jsonb NOT NULL,
        "districtCode" text NOT NULL,
        bags integer NOT NULL,
        "estimatedGrams" integer NOT NULL,
        "ratePerKg" integer NOT NULL,
        "pickupDate" date NOT NULL,
        status text NOT NULL,
        "isUnclaimedNoticeSent" boolean NOT NULL DEFAULT false,
        "partnerId" uuid REFERENCES partners,
        "actualGrams" integer,
        "payoutKrw" integer,
        "scalePhotoIds" uuid[] NOT NULL,
        "collectedAt" timestamptz,
        "createdAt" timestamptz NOT NULL
      );
      CREATE INDEX clothes_pickups_by_user ON clothes_pickups ("userId", "createdAt", id);
      CREATE INDEX clothes_pickups_by_partner ON clothes_pickups ("partnerId");
      CREATE INDEX clothes_pickups_open ON clothes_pickups ("createdAt", id)
        WHERE status = 'booked' AND "partnerId" IS NULL;
      CREATE INDEX clothes_pickups_open_by_district ON clothes_pickups ("districtCode", "createdAt", id)
        WHERE status = 'booked' AND "partnerId" IS NULL;
      CREATE INDEX clothes_pickups_open_by_date ON clothes_pickups ("isUnclaimedNoticeSent", "pickupDate")
        WHERE status = 'booked' AND "partnerId" IS NULL;
      CREATE INDEX clothes_pickups_collected ON clothes_pickups ("collectedAt")
        WHERE "collectedAt" IS NOT NULL;

      CREATE TABLE payouts (
        id uuid PRIMARY KEY,
        "recordType" text NOT NULL,
        "userId" uuid NOT NULL REFERENCES users,
        "partnerId" uuid NOT NULL REFERENCES partners,
        "amountKrw" integer NOT NULL,
        status text NOT NULL,
        "transferredAt" timestamptz,
        "reportedAt" timestamptz,
        resolution text,
        "createdAt" timestamptz NOT NULL
      );
      CREATE INDEX payouts_by_user ON payouts ("userId");
      CREATE INDEX payouts_outstanding_by_partner ON payouts ("partnerId")
        WHERE status IN ('due', 'missing');
      CREATE INDEX payouts_by_status ON payouts (status, "createdAt", id);
      CREATE INDEX payouts_newest ON payouts ("createdAt", id);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE payouts, clothes_pickups, bids, sale_listings, settings');
  }
}

import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateAddresses1799280000006 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE addresses (
        id uuid PRIMARY KEY,
        "userId" uuid NOT NULL REFERENCES users,
        label text NOT NULL,
        "roadAddress" text NOT NULL,
        "unitDetail" text NOT NULL,
        lat double precision NOT NULL,
        lng double precision NOT NULL,
        "districtCode" text NOT NULL,
        "districtName" text NOT NULL,
        neighborhood text NOT NULL,
        "isCapital" boolean NOT NULL,
        "createdAt" timestamptz NOT NULL
      );
      CREATE INDEX addresses_by_user ON addresses ("userId", "createdAt", id);

      CREATE TABLE buildings (
        "roadKey" text COLLATE "C" NOT NULL,
        "mainNo" integer NOT NULL,
        "subNo" integer NOT NULL,
        "isUnderground" boolean NOT NULL,
        "districtCode" text COLLATE "C" NOT NULL,
        "areaName" text COLLATE "C" NOT NULL,
        "roadName" text NOT NULL,
        "buildingName" text NOT NULL,
        "nameKey" text COLLATE "C",
        lat double precision NOT NULL,
        lng double precision NOT NULL,
        "isApproximate" boolean NOT NULL,
        PRIMARY KEY ("roadKey", "mainNo", "subNo", "isUnderground", "districtCode", "areaName")
      );
      CREATE INDEX buildings_by_name ON buildings ("nameKey", "districtCode")
        WHERE "nameKey" IS NOT NULL;
      CREATE INDEX buildings_by_name_suffix ON buildings (reverse("nameKey"), "districtCode")
        WHERE "nameKey" IS NOT NULL;
      CREATE INDEX buildings_by_district_name ON buildings ("districtCode", "nameKey")
        WHERE "nameKey" IS NOT NULL;
      CREATE INDEX buildings_by_district_name_suffix ON buildings ("districtCode", reverse("nameKey"))
        WHERE "nameKey" IS NOT NULL;

      CREATE TABLE roads (
        "roadKey" text COLLATE "C" NOT NULL,
        "districtCode" text COLLATE "C" NOT NULL,
        "areaName" text COLLATE "C" NOT NULL,
        "roadName" text NOT NULL,
        "roadInitials" text COLLATE "C" NOT NULL,
        lat double precision NOT NULL,
        lng double precision NOT NULL,
        PRIMARY KEY ("roadKey", "districtCode", "areaName")
      );
      CREATE INDEX roads_by_initials ON roads ("roadInitials", "districtCode");
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE roads, buildings, addresses');
  }
}

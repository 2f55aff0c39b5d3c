import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreatePartners1799280000010 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE partners (
        id uuid PRIMARY KEY,
        "userId" uuid NOT NULL UNIQUE REFERENCES users,
        "applicationId" uuid NOT NULL,
        "businessName" text NOT NULL,
        "businessNo" text NOT NULL,
        "businessAddress" text NOT NULL,
        "representativeName" text NOT NULL,
        "encryptedBirthDate" bytea,
        introduction text NOT NULL,
        regions text[] NOT NULL,
        kinds text[] NOT NULL,
        verification jsonb NOT NULL,
        "recordCheckDate" date,
        status text NOT NULL,
        "statusReason" text,
        "ratingSum" integer NOT NULL DEFAULT 0,
        "reviewCount" integer NOT NULL DEFAULT 0,
        "isClosed" boolean NOT NULL DEFAULT false,
        "createdAt" timestamptz NOT NULL,
        CONSTRAINT partners_approval_needs_checks
          CHECK (status <> 'approved' OR verification @> '{"phone": true, "idDoc": true, "record": true}')
      );
      CREATE INDEX partners_newest ON partners ("createdAt", id);
      CREATE INDEX partners_by_status ON partners (status, "createdAt", id);
      CREATE INDEX partners_by_region ON partners USING gin (regions);

      CREATE TABLE partner_documents (
        id uuid PRIMARY KEY,
        "userId" uuid NOT NULL REFERENCES users,
        "partnerId" uuid REFERENCES partners,
        type text NOT NULL,
        "mediaType" text NOT NULL,
        "expiresAt" timestamptz,
        "createdAt" timestamptz NOT NULL,
        UNIQUE ("partnerId", type)
      );
      CREATE INDEX partner_documents_by_user ON partner_documents ("userId");
      CREATE INDEX partner_documents_by_expiry ON partner_documents ("expiresAt");

      CREATE TABLE reviews (
        id uuid PRIMARY KEY,
        "jobId" uuid NOT NULL UNIQUE,
        kind text NOT NULL,
        "partnerId" uuid NOT NULL REFERENCES partners,
        "userId" uuid NOT NULL REFERENCES users,
        rating integer NOT NULL,
        text text NOT NULL,
        "createdAt" timestamptz NOT NULL
      );
      CREATE INDEX reviews_by_partner ON reviews ("partnerId", "createdAt", id);
      CREATE INDEX reviews_by_user ON reviews ("userId");
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE reviews, partner_documents, partners');
  }
}

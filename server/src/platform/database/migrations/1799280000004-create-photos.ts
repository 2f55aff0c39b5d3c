import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreatePhotos1799280000004 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE photos (
        id uuid PRIMARY KEY,
        "ownerId" uuid NOT NULL REFERENCES users,
        width integer NOT NULL,
        height integer NOT NULL,
        "isAttached" boolean NOT NULL,
        "createdAt" timestamptz NOT NULL
      );
      CREATE INDEX photos_by_owner ON photos ("ownerId");
      CREATE INDEX photos_unattached ON photos ("createdAt") WHERE NOT "isAttached";
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE photos');
  }
}

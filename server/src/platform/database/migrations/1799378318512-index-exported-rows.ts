import type { MigrationInterface, QueryRunner } from 'typeorm';

export class IndexExportedRows1799378318512 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP INDEX chat_messages_by_sender, photos_by_owner;
      CREATE INDEX chat_messages_by_sender ON chat_messages ("senderId", "sentAt", id);
      CREATE INDEX photos_by_owner ON photos ("ownerId", "createdAt", id);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP INDEX chat_messages_by_sender, photos_by_owner;
      CREATE INDEX chat_messages_by_sender ON chat_messages ("senderId");
      CREATE INDEX photos_by_owner ON photos ("ownerId");
    `);
  }
}

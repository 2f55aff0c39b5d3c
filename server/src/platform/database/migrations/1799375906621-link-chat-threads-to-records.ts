import type { MigrationInterface, QueryRunner } from 'typeorm';

export class LinkChatThreadsToRecords1799375906621 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE chat_threads
        ADD "recordId" uuid,
        ADD "subjectId" uuid,
        ADD "ownerId" uuid REFERENCES users,
        ADD "counterpartId" uuid REFERENCES users,
        ADD "counterpartName" text,
        ADD title text,
        ADD "coverPhotoId" uuid;
      UPDATE chat_threads thread
      SET "recordId" = request.id, "ownerId" = post."userId", "counterpartId" = request."pickerId",
        "subjectId" = post.id, title = post.title,
        "coverPhotoId" = CASE WHEN post.status <> 'deleted' THEN post."photoIds"[1] END
      FROM pickup_requests request JOIN share_posts post ON post.id = request."postId"
      WHERE request."threadId" = thread.id;
      ALTER TABLE chat_threads
        ALTER "recordId" SET NOT NULL,
        ALTER "subjectId" SET NOT NULL,
        ALTER "ownerId" SET NOT NULL,
        ALTER "counterpartId" SET NOT NULL,
        ALTER title SET NOT NULL;
      CREATE UNIQUE INDEX chat_threads_by_record ON chat_threads ("recordId", "counterpartId");
      CREATE INDEX chat_threads_by_subject ON chat_threads ("subjectId");

      ALTER TABLE chat_participants ADD "recordType" text NOT NULL DEFAULT 'pickup_request';
      ALTER TABLE chat_participants ALTER "recordType" DROP DEFAULT;

      ALTER TABLE chat_messages ADD "photoIds" uuid[] NOT NULL DEFAULT '{}';
      ALTER TABLE chat_messages ALTER "photoIds" DROP DEFAULT;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE chat_messages DROP "photoIds";
      ALTER TABLE chat_participants DROP "recordType";
      ALTER TABLE chat_threads DROP "recordId", DROP "ownerId", DROP "counterpartId",
        DROP "subjectId", DROP "counterpartName", DROP title, DROP "coverPhotoId";
    `);
  }
}

import { randomUUID } from 'node:crypto';
import type { ChatThread } from '@holgabun/contracts/messaging/chat';
import { MAX_UNREAD_COUNT } from '@holgabun/contracts/messaging/notifications';
import type { Page, PageQuery } from '@holgabun/contracts/common/pagination';
import type { Photo } from '@holgabun/contracts/common/photos';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { decodeNewestFirstCursor, mapPage, toPage } from '../../platform/database/pagination.ts';
import { prepareStatement, queryRow, queryRows } from '../../platform/database/sql.ts';
import { NotFoundError } from '../../platform/http/api-error.ts';
import { PhotosService, selectPhotos } from '../../platform/media/photos.service.ts';
import { RealtimeService } from '../../identity/realtime/realtime.service.ts';
import { ChatParticipantEntity } from './chat-participant.entity.ts';
import { ChatThreadEntity } from './chat-thread.entity.ts';

interface ThreadRow extends Omit<ChatThread, 'postPhoto' | 'updatedAt'> {
  coverPhotoIds: string[];
  updatedAt: Date;
}

const USER_THREADS_SQL = `
  SELECT participant."threadId" AS id, participant."otherUserId", participant."updatedAt",
    participant."lastSequenceNo" - participant."readSequenceNo" AS "unreadCount",
    request.id AS "pickupRequestId", post.id AS "postId", post.title AS "postTitle",
    CASE WHEN post.status = 'deleted' THEN '{}' ELSE post."photoIds"[1:1] END AS "coverPhotoIds",
    (SELECT "displayName" FROM users
     WHERE id = participant."otherUserId" AND "deletionRequestedAt" IS NULL) AS "otherUserName",
    (SELECT "readSequenceNo" FROM chat_participants
     WHERE "threadId" = participant."threadId" AND "userId" <> $1) AS "otherReadSequenceNo",
    (SELECT text FROM chat_messages
     WHERE "threadId" = participant."threadId"
       AND "sequenceNo" = participant."lastSequenceNo") AS "lastMessageText",
    EXISTS (SELECT FROM user_blocks WHERE ("blockerId", "blockedId")
      IN (($1, participant."otherUserId"), (participant."otherUserId", $1))) AS "isBlocked"
  FROM chat_participants participant
  JOIN pickup_requests request USING ("threadId")
  JOIN share_posts post ON post.id = request."postId"
  WHERE participant."userId" = $1`;

function toChatThread(
  { coverPhotoIds, updatedAt, ...fields }: ThreadRow,
  photosById: Map<string, Photo>,
): ChatThread {
  const [postPhoto = null] = selectPhotos(photosById, coverPhotoIds);
  return { ...fields, postPhoto, updatedAt: updatedAt.toISOString() };
}

/** Threads and their read state. */
@Injectable()
export class ChatThreadsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly photos: PhotosService,
    private readonly realtime: RealtimeService,
  ) {}

  /** Returns the id of the new thread. */
  async createThread(manager: EntityManager, ownerId: string, pickerId: string): Promise<string> {
    const threadId = randomUUID();
    const initialState = {
      threadId,
      lastSequenceNo: 0,
      readSequenceNo: 0,
      updatedAt: this.clock.now(),
    };
    await manager.insert(ChatThreadEntity, { id: threadId, messageCount: 0 });
    await manager.insert(ChatParticipantEntity, [
      { ...initialState, userId: ownerId, otherUserId: pickerId },
      { ...initialState, userId: pickerId, otherUserId: ownerId },
    ]);
    this.realtime.publishChange(manager, [ownerId, pickerId], {
      recordType: 'chat_thread',
      recordId: threadId,
    });
    return threadId;
  }

  async listThreads(userId: string, { cursor, limit }: PageQuery): Promise<Page<ChatThread>> {
    const { manager } = this.dataSource;
    const rows = await queryRows<ThreadRow>(
      manager,
      `${USER_THREADS_SQL} AND (participant."updatedAt", participant."threadId") < ($2, $3)
       ORDER BY participant."updatedAt" DESC, participant."threadId" DESC LIMIT $4`,
      [userId, ...decodeNewestFirstCursor(cursor), limit + 1],
    );
    const photosById = await this.photos.findPhotosById(
      manager,
      rows.flatMap((row) => row.coverPhotoIds),
    );
    const page = toPage(rows, limit, (row) => [row.updatedAt, row.id]);
    return mapPage(page, (row) => toChatThread(row, photosById));
  }

  async getThread(userId: string, threadId: string): Promise<ChatThread> {
    const { manager } = this.dataSource;
    const [row] = await queryRows<ThreadRow>(
      manager,
      `${USER_THREADS_SQL} AND participant."threadId" = $2`,
      [userId, threadId],
    );
    if (!row) {
      throw new NotFoundError('chat thread', threadId);
    }
    return toChatThread(row, await this.photos.findPhotosById(manager, row.coverPhotoIds));
  }

  async markThreadRead(userId: string, threadId: string, sequenceNo: number): Promise<ChatThread> {
    const { manager } = this.dataSource;
    const [participant] = await queryRows<{ otherUserId: string }>(
      manager,
      `UPDATE chat_participants SET "readSequenceNo" = least($3, "lastSequenceNo")
       WHERE "threadId" = $1 AND "userId" = $2 AND "readSequenceNo" < least($3, "lastSequenceNo")
       RETURNING "otherUserId"`,
      [threadId, userId, sequenceNo],
    );
    if (participant) {
      this.realtime.publishChange(manager, [participant.otherUserId], {
        recordType: 'chat_thread',
        recordId: threadId,
      });
    }
    return this.getThread(userId, threadId);
  }

  async countUnreadMessages(userId: string): Promise<number> {
    const { count } = await queryRow<{ count: number }>(
      this.dataSource.manager,
      prepareStatement(`SELECT coalesce(sum("lastSequenceNo" - "readSequenceNo"), 0) AS count
       FROM chat_participants WHERE "userId" = $1 AND "readSequenceNo" < "lastSequenceNo"`),
      [userId],
    );
    return Math.min(count, MAX_UNREAD_COUNT);
  }
}

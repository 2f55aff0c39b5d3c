import type { Page, PageQuery } from '@holgabun/contracts/common/pagination';
import type { Photo } from '@holgabun/contracts/common/photos';
import type { ChatThread, ChatThreadDetail } from '@holgabun/contracts/messaging/chat';
import { Injectable } from '@nestjs/common';
import { DataSource, type SelectQueryBuilder } from 'typeorm';
import { UsersService } from '../../identity/users/users.service.ts';
import { decodeNewestFirstCursor, mapPage, toPage } from '../../platform/database/pagination.ts';
import { NotFoundError } from '../../platform/http/api-error.ts';
import { PhotosService } from '../../platform/media/photos.service.ts';
import { BlocksService } from '../blocks/blocks.service.ts';
import { ChatMessageEntity } from './chat-message.entity.ts';
import { ChatParticipantEntity } from './chat-participant.entity.ts';
import { ThreadRecordRegistry } from './thread-record-registry.service.ts';

interface ThreadRow extends ChatParticipantEntity {
  otherParticipant?: ChatParticipantEntity;
  lastMessage?: ChatMessageEntity | null;
}

interface ThreadContext {
  displayNames: Map<string, string>;
  hiddenUserIds: string[];
  photosById: Map<string, Photo>;
}

function getOtherUserName(
  { thread, otherUserId }: ThreadRow,
  context: ThreadContext,
): string | null {
  const displayName = context.displayNames.get(otherUserId);
  if (displayName === undefined) {
    return null;
  }
  return otherUserId === thread.counterpartId
    ? (thread.counterpartName ?? displayName)
    : displayName;
}

function toChatThread(row: ThreadRow, context: ThreadContext): ChatThread {
  const { id, recordId, subjectId, title, coverPhotoId } = row.thread;
  const isBlocked = context.hiddenUserIds.includes(row.otherUserId);
  const lastMessage = isBlocked ? null : row.lastMessage;
  const coverPhoto =
    coverPhotoId && !isBlocked ? (context.photosById.get(coverPhotoId) ?? null) : null;
  return {
    id,
    recordType: row.recordType,
    recordId,
    title,
    coverPhoto,
    pickupRequestId: recordId,
    postId: subjectId,
    postTitle: title,
    postPhoto: coverPhoto,
    otherUserId: row.otherUserId,
    otherUserName: getOtherUserName(row, context),
    otherReadSequenceNo: row.otherParticipant?.readSequenceNo ?? 0,
    lastMessageText: lastMessage?.text ?? null,
    lastMessagePhotoCount: lastMessage?.photoIds.length ?? 0,
    unreadCount: isBlocked ? 0 : row.lastSequenceNo - row.readSequenceNo,
    isBlocked,
    updatedAt: row.updatedAt.toISOString(),
  };
}

@Injectable()
export class ChatThreadQueriesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly blocks: BlocksService,
    private readonly photos: PhotosService,
    private readonly threadRecords: ThreadRecordRegistry,
    private readonly users: UsersService,
  ) {}

  /** Most recently updated first. */
  async listThreads(userId: string, { cursor, limit }: PageQuery): Promise<Page<ChatThread>> {
    const [cursorUpdatedAt, cursorId] = decodeNewestFirstCursor(cursor);
    const rows = await this.selectThreads(userId)
      .andWhere('(participant.updatedAt, participant.threadId) < (:cursorUpdatedAt, :cursorId)', {
        cursorUpdatedAt,
        cursorId,
      })
      .orderBy({ 'participant.updatedAt': 'DESC', 'participant.threadId': 'DESC' })
      .limit(limit + 1)
      .getMany();
    const page = toPage(rows, limit, (row) => [row.updatedAt, row.threadId]);
    const context = await this.loadThreadContext(userId, page.items);
    return mapPage(page, (row) => toChatThread(row, context));
  }

  async getThread(userId: string, threadId: string): Promise<ChatThread> {
    const row = await this.selectThreads(userId).andWhere({ threadId }).getOne();
    if (!row) {
      throw new NotFoundError('chat thread', threadId);
    }
    return toChatThread(row, await this.loadThreadContext(userId, [row]));
  }

  async getThreadDetail(userId: string, threadId: string): Promise<ChatThreadDetail> {
    const thread = await this.getThread(userId, threadId);
    const recordStatus =
      thread.recordType === 'pickup_request'
        ? await this.threadRecords.getHandler(thread.recordType).getStatus(thread.recordId)
        : null;
    return { ...thread, recordStatus };
  }

  private selectThreads(userId: string): SelectQueryBuilder<ThreadRow> {
    return this.dataSource
      .createQueryBuilder(ChatParticipantEntity, 'participant')
      .innerJoinAndSelect('participant.thread', 'thread')
      .innerJoinAndMapOne(
        'participant.otherParticipant',
        ChatParticipantEntity,
        'other',
        'other.threadId = participant.threadId AND other.userId = participant.otherUserId',
      )
      .leftJoinAndMapOne(
        'participant.lastMessage',
        ChatMessageEntity,
        'message',
        'message.threadId = participant.threadId AND message.sequenceNo = participant.lastSequenceNo',
      )
      .where({ userId });
  }

  private async loadThreadContext(userId: string, rows: ThreadRow[]): Promise<ThreadContext> {
    const { manager } = this.dataSource;
    const otherUserIds = rows.map((row) => row.otherUserId);
    const coverPhotoIds = rows.flatMap((row) => row.thread.coverPhotoId ?? []);
    const [displayNames, hiddenUserIds, photosById] = await Promise.all([
      this.users.findDisplayNames(manager, otherUserIds),
      this.blocks.findHiddenUserIds(manager, userId),
      this.photos.findPhotosById(manager, coverPhotoIds),
    ]);
    return { displayNames, hiddenUserIds, photosById };
  }
}

import type { Photo } from '@holgabun/contracts/common/photos';
import {
  type ChatMessage,
  type SendMessageRequest,
  sequenceNoSchema,
} from '@holgabun/contracts/messaging/chat';
import type { Page, PageQuery } from '@holgabun/contracts/common/pagination';
import { Injectable } from '@nestjs/common';
import { Any, DataSource, type EntityManager, LessThan } from 'typeorm';
import { z } from 'zod';
import { lockUnsuspendedUser } from '../../identity/users/active-user-lock.ts';
import { UsersService } from '../../identity/users/users.service.ts';
import { PhotosService, selectPhotos } from '../../platform/media/photos.service.ts';
import { QuotasService } from '../../platform/quotas/quotas.service.ts';
import { BlocksService } from '../blocks/blocks.service.ts';
import { Clock } from '../../platform/clock.ts';
import { lockRecord } from '../../platform/database/locks.ts';
import { decodeCursor, mapPage, toPage } from '../../platform/database/pagination.ts';
import { ApiError, NotFoundError } from '../../platform/http/api-error.ts';
import { createIdempotentRecord } from '../../platform/http/idempotency.ts';
import { ChatMessageEntity } from './chat-message.entity.ts';
import { ChatParticipantEntity } from './chat-participant.entity.ts';
import { ChatThreadEntity } from './chat-thread.entity.ts';
import { ChatThreadsService } from './chat-threads.service.ts';

const messageCursorSchema = z.tuple([sequenceNoSchema]);

function toChatMessage(
  { photoIds, sentAt, ...fields }: ChatMessageEntity,
  photosById: Map<string, Photo>,
): ChatMessage {
  return { ...fields, photos: selectPhotos(photosById, photoIds), sentAt: sentAt.toISOString() };
}

@Injectable()
export class ChatMessagesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly blocks: BlocksService,
    private readonly clock: Clock,
    private readonly photos: PhotosService,
    private readonly quotas: QuotasService,
    private readonly threads: ChatThreadsService,
    private readonly users: UsersService,
  ) {}

  /** Newest first. */
  async listMessages(
    userId: string,
    threadId: string,
    { cursor, limit }: PageQuery,
  ): Promise<Page<ChatMessage>> {
    const { manager } = this.dataSource;
    const { lastSequenceNo } = await this.threads.getParticipant(manager, userId, threadId);
    const [endSequenceNo] = cursor
      ? decodeCursor(cursor, messageCursorSchema)
      : [lastSequenceNo + 1];
    const messages = await manager.find(ChatMessageEntity, {
      where: { threadId, sequenceNo: LessThan(endSequenceNo) },
      order: { sequenceNo: 'DESC' },
      take: limit + 1,
    });
    const page = toPage(messages, limit, (message) => [message.sequenceNo]);
    const photoIds = page.items.flatMap((message) => message.photoIds);
    const photosById = await this.photos.findPhotosById(manager, photoIds);
    return mapPage(page, (message) => toChatMessage(message, photosById));
  }

  /** Throws unless `userId` is a participant of the message's thread. */
  async getMessage(manager: EntityManager, userId: string, id: string): Promise<ChatMessageEntity> {
    const message = await manager.findOneBy(ChatMessageEntity, { id });
    const isParticipant =
      message &&
      (await manager.existsBy(ChatParticipantEntity, { threadId: message.threadId, userId }));
    if (!isParticipant) {
      throw new NotFoundError('chat message', id);
    }
    return message;
  }

  async sendMessage(
    senderId: string,
    threadId: string,
    id: string,
    request: SendMessageRequest,
  ): Promise<ChatMessage> {
    const sender = await this.threads.getParticipant(this.dataSource.manager, senderId, threadId);
    const message = await createIdempotentRecord(
      () =>
        this.dataSource.transaction((manager) => this.insertMessage(manager, sender, id, request)),
      () => this.dataSource.manager.findOneBy(ChatMessageEntity, { id }),
    );
    const photosById = await this.photos.findPhotosById(this.dataSource.manager, message.photoIds);
    return toChatMessage(message, photosById);
  }

  /** The row stays without its content, so that the thread keeps its order. */
  async removeMessage(manager: EntityManager, id: string): Promise<void> {
    const { threadId, senderId } = await lockRecord(
      manager,
      ChatMessageEntity,
      { id },
      'chat message',
    );
    const { otherUserId } = await this.threads.getParticipant(manager, senderId, threadId);
    await manager.update(ChatMessageEntity, id, { text: '', photoIds: [] });
    await this.photos.detachPhotos(manager, [id]);
    this.threads.publishThreadChange(manager, [senderId, otherUserId], threadId);
  }

  /** Deletes the threads of `recordIds` with their messages, for records whose retention period has ended. */
  async deleteChats(manager: EntityManager, recordIds: string[]): Promise<void> {
    const threads = await manager.find(ChatThreadEntity, {
      where: { recordId: Any(recordIds) },
      lock: { mode: 'pessimistic_write' },
    });
    const threadId = Any(threads.map((thread) => thread.id));
    const messages = await manager.find(ChatMessageEntity, {
      select: { id: true },
      where: { threadId },
    });
    const messageIds = messages.map((message) => message.id);
    await this.photos.detachPhotos(manager, messageIds);
    await manager.delete(ChatMessageEntity, { threadId });
    await manager.delete(ChatParticipantEntity, { threadId });
    await manager.delete(ChatThreadEntity, { id: threadId });
  }

  private async insertMessage(
    manager: EntityManager,
    sender: ChatParticipantEntity,
    id: string,
    { text, photoIds, clientMessageId }: SendMessageRequest,
  ): Promise<ChatMessageEntity> {
    const { threadId, userId: senderId, otherUserId } = sender;
    await lockUnsuspendedUser(manager, senderId);
    await this.quotas.consumeQuota(manager, senderId, 'chat_message');
    await this.assertRecipientReachable(manager, sender);
    // The lock makes messages commit in the order of their sequence numbers.
    const thread = await lockRecord(manager, ChatThreadEntity, { id: threadId }, 'chat thread');
    const sequenceNo = thread.messageCount + 1;
    const sentAt = this.clock.now();
    const message = {
      id,
      threadId,
      senderId,
      text,
      photoIds,
      sequenceNo,
      clientMessageId: clientMessageId ?? null,
      sentAt,
    };
    await manager.insert(ChatMessageEntity, message);
    await this.photos.attachPhotos(manager, senderId, photoIds, id);
    await manager.update(ChatThreadEntity, threadId, { messageCount: sequenceNo });
    await manager.update(
      ChatParticipantEntity,
      { threadId },
      { lastSequenceNo: sequenceNo, updatedAt: sentAt },
    );
    // A reply marks the earlier messages as read by its sender.
    await manager.update(
      ChatParticipantEntity,
      { threadId, userId: senderId },
      { readSequenceNo: sequenceNo },
    );
    this.threads.publishThreadChange(manager, [senderId, otherUserId], threadId);
    return message;
  }

  private async assertRecipientReachable(
    manager: EntityManager,
    { threadId, userId, otherUserId }: ChatParticipantEntity,
  ): Promise<void> {
    if (await this.blocks.hasBlockBetween(manager, userId, otherUserId)) {
      throw new ApiError(
        'CHAT_BLOCKED',
        `a participant of thread ${threadId} has blocked the other`,
      );
    }
    const displayNames = await this.users.findDisplayNames(manager, [otherUserId]);
    if (!displayNames.has(otherUserId)) {
      throw new ApiError(
        'CHAT_RECIPIENT_DELETED',
        `the other participant of thread ${threadId} requested deletion`,
      );
    }
  }
}

import {
  type ChatMessage,
  type SendMessageRequest,
  sequenceNoSchema,
} from '@holgabun/contracts/messaging/chat';
import type { Page, PageQuery } from '@holgabun/contracts/common/pagination';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, LessThan } from 'typeorm';
import { z } from 'zod';
import { BlocksService } from '../blocks/blocks.service.ts';
import { Clock } from '../../platform/clock.ts';
import { lockRecord } from '../../platform/database/locks.ts';
import { decodeCursor, mapPage, toPage } from '../../platform/database/pagination.ts';
import { queryRow, queryRows } from '../../platform/database/sql.ts';
import { ApiError, NotFoundError } from '../../platform/http/api-error.ts';
import { createIdempotentRecord } from '../../platform/http/idempotency.ts';
import { RealtimeService } from '../../identity/realtime/realtime.service.ts';
import { ChatMessageEntity } from './chat-message.entity.ts';
import { ChatParticipantEntity } from './chat-participant.entity.ts';

const messageCursorSchema = z.tuple([sequenceNoSchema]);

function toChatMessage(message: ChatMessageEntity): ChatMessage {
  return { ...message, sentAt: message.sentAt.toISOString() };
}

@Injectable()
export class ChatMessagesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly blocks: BlocksService,
    private readonly clock: Clock,
    private readonly realtime: RealtimeService,
  ) {}

  /** Newest first. */
  async listMessages(
    userId: string,
    threadId: string,
    { cursor, limit }: PageQuery,
  ): Promise<Page<ChatMessage>> {
    const { manager } = this.dataSource;
    const { lastSequenceNo } = await this.getParticipant(manager, userId, threadId);
    const [endSequenceNo] = cursor
      ? decodeCursor(cursor, messageCursorSchema)
      : [lastSequenceNo + 1];
    const messages = await manager.find(ChatMessageEntity, {
      where: { threadId, sequenceNo: LessThan(endSequenceNo) },
      order: { sequenceNo: 'DESC' },
      take: limit + 1,
    });
    const page = toPage(messages, limit, (message) => [message.sequenceNo]);
    return mapPage(page, toChatMessage);
  }

  /** Throws unless `userId` takes part in the message's thread. */
  async getMessage(manager: EntityManager, userId: string, id: string): Promise<ChatMessage> {
    const message = await manager.findOneBy(ChatMessageEntity, { id });
    const isParticipant =
      message &&
      (await manager.existsBy(ChatParticipantEntity, { threadId: message.threadId, userId }));
    if (!isParticipant) {
      throw new NotFoundError('chat message', id);
    }
    return toChatMessage(message);
  }

  async sendMessage(
    senderId: string,
    threadId: string,
    id: string,
    request: SendMessageRequest,
  ): Promise<ChatMessage> {
    const sender = await this.getParticipant(this.dataSource.manager, senderId, threadId);
    const message = await createIdempotentRecord(
      () =>
        this.dataSource.transaction((manager) => this.insertMessage(manager, sender, id, request)),
      () => this.dataSource.manager.findOneBy(ChatMessageEntity, { id }),
    );
    return toChatMessage(message);
  }

  /** The row stays without its text, so that the thread keeps its order. */
  async removeMessage(manager: EntityManager, id: string): Promise<void> {
    const { threadId, senderId } = await lockRecord(
      manager,
      ChatMessageEntity,
      { id },
      'chat message',
    );
    const { otherUserId } = await this.getParticipant(manager, senderId, threadId);
    await manager.update(ChatMessageEntity, id, { text: '' });
    this.realtime.publishChange(manager, [senderId, otherUserId], {
      recordType: 'chat_thread',
      recordId: threadId,
    });
  }

  private async insertMessage(
    manager: EntityManager,
    { threadId, userId: senderId, otherUserId }: ChatParticipantEntity,
    id: string,
    { text, clientMessageId }: SendMessageRequest,
  ): Promise<ChatMessageEntity> {
    if (await this.blocks.hasBlockBetween(manager, senderId, otherUserId)) {
      throw new ApiError(
        'CHAT_BLOCKED',
        `a participant of thread ${threadId} has blocked the other`,
      );
    }
    // The update locks the thread, so messages commit in the order of their sequence numbers.
    const { sequenceNo } = await queryRow<{ sequenceNo: number }>(
      manager,
      `UPDATE chat_threads SET "messageCount" = "messageCount" + 1 WHERE id = $1
       RETURNING "messageCount" AS "sequenceNo"`,
      [threadId],
    );
    const message = {
      id,
      threadId,
      senderId,
      text,
      sequenceNo,
      clientMessageId: clientMessageId ?? null,
      sentAt: this.clock.now(),
    };
    await manager.insert(ChatMessageEntity, message);
    // A reply marks the earlier messages as read by its sender.
    await queryRows(
      manager,
      `UPDATE chat_participants SET "lastSequenceNo" = $3, "updatedAt" = $4,
         "readSequenceNo" = CASE WHEN "userId" = $2 THEN $3 ELSE "readSequenceNo" END
       WHERE "threadId" = $1`,
      [threadId, senderId, sequenceNo, message.sentAt],
    );
    this.realtime.publishChange(manager, [senderId, otherUserId], {
      recordType: 'chat_thread',
      recordId: threadId,
    });
    return message;
  }

  private async getParticipant(
    manager: EntityManager,
    userId: string,
    threadId: string,
  ): Promise<ChatParticipantEntity> {
    const participant = await manager.findOneBy(ChatParticipantEntity, { threadId, userId });
    if (!participant) {
      throw new NotFoundError('chat thread', threadId);
    }
    return participant;
  }
}

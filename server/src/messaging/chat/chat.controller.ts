import {
  type ChatMessage,
  chatMessageSchema,
  type ChatThread,
  type ChatThreadDetail,
  chatThreadDetailSchema,
  chatThreadSchema,
  type MarkThreadReadRequest,
  markThreadReadRequestSchema,
  type SendMessageRequest,
  sendMessageRequestSchema,
} from '@holgabun/contracts/messaging/chat';
import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@holgabun/contracts/common/pagination';
import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { NewRecordId } from '../../platform/http/idempotency.ts';
import { IdParam, Operation, UserId } from '../../platform/http/route-decorators.ts';
import { Idempotent } from '../../platform/idempotency/idempotent.decorator.ts';
import { ChatMessagesService } from './chat-messages.service.ts';
import { ChatThreadQueriesService } from './chat-thread-queries.service.ts';
import { ChatThreadsService } from './chat-threads.service.ts';

@Controller('chat')
export class ChatController {
  constructor(
    private readonly threads: ChatThreadsService,
    private readonly threadQueries: ChatThreadQueriesService,
    private readonly messages: ChatMessagesService,
  ) {}

  @Get()
  @Operation('List chat threads', createPageSchema(chatThreadSchema))
  listThreads(
    @UserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<ChatThread>> {
    return this.threadQueries.listThreads(userId, query);
  }

  @Get(':threadId')
  @Operation('Get a chat thread', chatThreadDetailSchema)
  getThread(
    @UserId() userId: string,
    @IdParam('threadId') threadId: string,
  ): Promise<ChatThreadDetail> {
    return this.threadQueries.getThreadDetail(userId, threadId);
  }

  @Post(':threadId/read')
  @Idempotent()
  @Operation('Mark a chat thread as read', chatThreadSchema)
  async markThreadRead(
    @UserId() userId: string,
    @IdParam('threadId') threadId: string,
    @Body({ schema: markThreadReadRequestSchema }) body: MarkThreadReadRequest,
  ): Promise<ChatThread> {
    await this.threads.markThreadRead(userId, threadId, body.sequenceNo);
    return this.threadQueries.getThread(userId, threadId);
  }

  @Get(':threadId/messages')
  @Operation('List chat messages', createPageSchema(chatMessageSchema))
  listMessages(
    @UserId() userId: string,
    @IdParam('threadId') threadId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<ChatMessage>> {
    return this.messages.listMessages(userId, threadId, query);
  }

  @Post(':threadId/messages')
  @Idempotent()
  @Operation('Send a chat message', chatMessageSchema)
  sendMessage(
    @UserId() userId: string,
    @IdParam('threadId') threadId: string,
    @NewRecordId() id: string,
    @Body({ schema: sendMessageRequestSchema }) body: SendMessageRequest,
  ): Promise<ChatMessage> {
    return this.messages.sendMessage(userId, threadId, id, body);
  }
}

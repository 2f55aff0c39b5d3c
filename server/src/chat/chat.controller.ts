import {
  type ChatMessage,
  chatMessageSchema,
  type ChatThread,
  chatThreadSchema,
  type MarkThreadReadRequest,
  markThreadReadRequestSchema,
  type SendMessageRequest,
  sendMessageRequestSchema,
} from '@holgabun/contracts/chat';
import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@holgabun/contracts/pagination';
import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { NewRecordId } from '../http/idempotency.ts';
import { IdParam, Returns, UserId } from '../http/route-decorators.ts';
import { ChatMessagesService } from './chat-messages.service.ts';
import { ChatThreadsService } from './chat-threads.service.ts';

@Controller('chat')
export class ChatController {
  constructor(
    private readonly threads: ChatThreadsService,
    private readonly messages: ChatMessagesService,
  ) {}

  @Get()
  @Returns(createPageSchema(chatThreadSchema))
  listThreads(
    @UserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<ChatThread>> {
    return this.threads.listThreads(userId, query);
  }

  @Get(':threadId')
  @Returns(chatThreadSchema)
  getThread(@UserId() userId: string, @IdParam('threadId') threadId: string): Promise<ChatThread> {
    return this.threads.getThread(userId, threadId);
  }

  @Post(':threadId/read')
  @Returns(chatThreadSchema)
  markThreadRead(
    @UserId() userId: string,
    @IdParam('threadId') threadId: string,
    @Body({ schema: markThreadReadRequestSchema }) body: MarkThreadReadRequest,
  ): Promise<ChatThread> {
    return this.threads.markThreadRead(userId, threadId, body.sequenceNo);
  }

  @Get(':threadId/messages')
  @Returns(createPageSchema(chatMessageSchema))
  listMessages(
    @UserId() userId: string,
    @IdParam('threadId') threadId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<ChatMessage>> {
    return this.messages.listMessages(userId, threadId, query);
  }

  @Post(':threadId/messages')
  @Returns(chatMessageSchema)
  sendMessage(
    @UserId() userId: string,
    @IdParam('threadId') threadId: string,
    @NewRecordId() id: string,
    @Body({ schema: sendMessageRequestSchema }) body: SendMessageRequest,
  ): Promise<ChatMessage> {
    return this.messages.sendMessage(userId, threadId, id, body);
  }
}

import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@holgabun/contracts/common/pagination';
import {
  type SendMessageRequest,
  sendMessageRequestSchema,
} from '@holgabun/contracts/messaging/chat';
import {
  type CreateTicketRequest,
  createTicketRequestSchema,
  type Ticket,
  type TicketMessage,
  ticketMessageSchema,
  ticketSchema,
} from '@holgabun/contracts/support/tickets';
import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { NewRecordId } from '../../../platform/http/idempotency.ts';
import { IdParam, Operation, UserId } from '../../../platform/http/route-decorators.ts';
import { Idempotent } from '../../../platform/idempotency/idempotent.decorator.ts';
import { TicketsService } from './tickets.service.ts';

@Controller('support-tickets')
export class TicketsController {
  constructor(private readonly tickets: TicketsService) {}

  @Post()
  @Idempotent()
  @Operation('Create a support ticket', ticketSchema)
  createTicket(
    @UserId() userId: string,
    @NewRecordId() id: string,
    @Body({ schema: createTicketRequestSchema }) request: CreateTicketRequest,
  ): Promise<Ticket> {
    return this.tickets.createTicket(userId, id, request);
  }

  @Get()
  @Operation('List support tickets', createPageSchema(ticketSchema))
  listTickets(
    @UserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Ticket>> {
    return this.tickets.listTickets(userId, query);
  }

  @Get(':id')
  @Operation('Get a support ticket', ticketSchema)
  getTicket(@UserId() userId: string, @IdParam() id: string): Promise<Ticket> {
    return this.tickets.getTicket({ id, userId });
  }

  @Get(':id/messages')
  @Operation(
    'List the messages of a support ticket, newest first',
    createPageSchema(ticketMessageSchema),
  )
  listMessages(
    @UserId() userId: string,
    @IdParam() id: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<TicketMessage>> {
    return this.tickets.listMessages(userId, id, query);
  }

  @Post(':id/messages')
  @Idempotent()
  @Operation('Send a message, which reopens an answered or closed ticket', ticketMessageSchema)
  sendMessage(
    @UserId() userId: string,
    @IdParam() ticketId: string,
    @NewRecordId() id: string,
    @Body({ schema: sendMessageRequestSchema }) request: SendMessageRequest,
  ): Promise<TicketMessage> {
    return this.tickets.sendMessage(userId, ticketId, { ...request, id });
  }

  @Post(':id/close')
  @Idempotent()
  @Operation('Close a support ticket', ticketSchema)
  closeTicket(@UserId() userId: string, @IdParam() id: string): Promise<Ticket> {
    return this.tickets.closeTicket(userId, id);
  }
}

import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@holgabun/contracts/common/pagination';
import {
  type AnswerTicketRequest,
  answerTicketRequestSchema,
  type CloseTicketRequest,
  closeTicketRequestSchema,
  type CreateTicketNoteRequest,
  createTicketNoteRequestSchema,
  type OperatorTicket,
  type OperatorTicketDetail,
  operatorTicketDetailSchema,
  type OperatorTicketMessage,
  operatorTicketMessageSchema,
  type OperatorTicketQuery,
  operatorTicketQuerySchema,
  operatorTicketSchema,
} from '@holgabun/contracts/support/operator-tickets';
import { type TicketMessage, ticketMessageSchema } from '@holgabun/contracts/support/tickets';
import { Body, Get, Post, Query } from '@nestjs/common';
import { NewRecordId } from '../../../platform/http/idempotency.ts';
import {
  IdParam,
  Operation,
  OperatorController,
  OperatorId,
  RequiresPermission,
} from '../../../platform/http/route-decorators.ts';
import { Idempotent } from '../../../platform/idempotency/idempotent.decorator.ts';
import { OperatorTicketQueriesService } from './operator-ticket-queries.service.ts';
import { OperatorTicketsService } from './operator-tickets.service.ts';
import { TicketMessagesService } from './ticket-messages.service.ts';
import { TicketsService } from './tickets.service.ts';

@OperatorController('support-tickets')
@RequiresPermission('manage_tickets')
export class OperatorTicketsController {
  constructor(
    private readonly actions: OperatorTicketsService,
    private readonly messages: TicketMessagesService,
    private readonly queries: OperatorTicketQueriesService,
    private readonly tickets: TicketsService,
  ) {}

  @Get()
  @Operation('List support tickets', createPageSchema(operatorTicketSchema))
  listTickets(
    @Query({ schema: operatorTicketQuerySchema }) query: OperatorTicketQuery,
  ): Promise<Page<OperatorTicket>> {
    return this.queries.listTickets(query);
  }

  @Get(':id')
  @Operation('Get a support ticket', operatorTicketDetailSchema)
  getTicket(@IdParam() id: string): Promise<OperatorTicketDetail> {
    return this.queries.getTicket(id);
  }

  @Get(':id/messages')
  @Operation(
    'List the messages of a support ticket, newest first',
    createPageSchema(operatorTicketMessageSchema),
  )
  async listMessages(
    @IdParam() id: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<OperatorTicketMessage>> {
    return this.messages.listMessages(await this.tickets.getTicket({ id }), query);
  }

  @Post(':id/messages')
  @Idempotent()
  @Operation('Answer a support ticket', ticketMessageSchema)
  answerTicket(
    @OperatorId() operatorId: string,
    @IdParam() ticketId: string,
    @NewRecordId() id: string,
    @Body({ schema: answerTicketRequestSchema }) request: AnswerTicketRequest,
  ): Promise<TicketMessage> {
    return this.actions.answerTicket({ operatorId, ticketId }, id, request);
  }

  @Post(':id/notes')
  @Idempotent()
  @Operation('Add an internal note to a support ticket', operatorTicketDetailSchema)
  async addNote(
    @OperatorId() operatorId: string,
    @IdParam() ticketId: string,
    @NewRecordId() id: string,
    @Body({ schema: createTicketNoteRequestSchema }) { text }: CreateTicketNoteRequest,
  ): Promise<OperatorTicketDetail> {
    await this.actions.addNote({ operatorId, ticketId }, id, text);
    return this.queries.getTicket(ticketId);
  }

  @Post(':id/assign')
  @Idempotent()
  @Operation('Assign a support ticket to the caller', operatorTicketDetailSchema)
  async assignTicket(
    @OperatorId() operatorId: string,
    @IdParam() ticketId: string,
  ): Promise<OperatorTicketDetail> {
    await this.actions.assignTicket({ operatorId, ticketId });
    return this.queries.getTicket(ticketId);
  }

  @Post(':id/unassign')
  @Idempotent()
  @Operation('Remove the caller as the assignee of a support ticket', operatorTicketDetailSchema)
  async unassignTicket(
    @OperatorId() operatorId: string,
    @IdParam() ticketId: string,
  ): Promise<OperatorTicketDetail> {
    await this.actions.unassignTicket({ operatorId, ticketId });
    return this.queries.getTicket(ticketId);
  }

  @Post(':id/close')
  @Idempotent()
  @Operation('Close a support ticket', operatorTicketDetailSchema)
  async closeTicket(
    @OperatorId() operatorId: string,
    @IdParam() ticketId: string,
    @Body({ schema: closeTicketRequestSchema }) request: CloseTicketRequest,
  ): Promise<OperatorTicketDetail> {
    await this.actions.closeTicket({ operatorId, ticketId }, request);
    return this.queries.getTicket(ticketId);
  }
}

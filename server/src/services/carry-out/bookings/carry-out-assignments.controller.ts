import {
  type CarryOutAssignment,
  carryOutAssignmentSchema,
  type CompleteAssignmentRequest,
  completeAssignmentRequestSchema,
  type ThreadReference,
  threadReferenceSchema,
} from '@holgabun/contracts/carry-out/carry-out';
import { type ReasonRequest, reasonRequestSchema } from '@holgabun/contracts/common/fields';
import {
  type DisputeRequest,
  disputeRequestSchema,
} from '@holgabun/contracts/carry-out/carry-out-claims';
import { Body, Controller, Get, Post } from '@nestjs/common';
import { IdParam, Operation, UserId } from '../../../platform/http/route-decorators.ts';
import { Idempotent } from '../../../platform/idempotency/idempotent.decorator.ts';
import { ClaimsService } from '../claims/claims.service.ts';
import { QuotesService } from '../quotes/quotes.service.ts';
import { CancellationsService } from './cancellations.service.ts';
import { AssignmentProgressService } from './assignment-progress.service.ts';
import { CarryOutAssignmentsService } from './carry-out-assignments.service.ts';

@Controller('partner/carry-out')
export class CarryOutAssignmentsController {
  constructor(
    private readonly cancellations: CancellationsService,
    private readonly assignmentProgress: AssignmentProgressService,
    private readonly assignments: CarryOutAssignmentsService,
    private readonly claims: ClaimsService,
    private readonly quotes: QuotesService,
  ) {}

  @Get(':id')
  @Operation('Get a carry-out assignment', carryOutAssignmentSchema)
  getAssignment(@UserId() userId: string, @IdParam() id: string): Promise<CarryOutAssignment> {
    return this.assignments.getAssignment(userId, id);
  }

  @Post(':id/thread')
  @Idempotent()
  @Operation('Open the chat about a carry-out request', threadReferenceSchema)
  async openThread(@UserId() userId: string, @IdParam() id: string): Promise<ThreadReference> {
    return { threadId: await this.quotes.openQuestionThread(userId, id) };
  }

  @Post(':id/start')
  @Idempotent()
  @Operation('Start a carry-out assignment', carryOutAssignmentSchema)
  async startAssignment(
    @UserId() userId: string,
    @IdParam() id: string,
  ): Promise<CarryOutAssignment> {
    await this.assignmentProgress.startAssignment(userId, id);
    return this.assignments.getAssignment(userId, id);
  }

  @Post(':id/complete')
  @Idempotent()
  @Operation('Complete a carry-out assignment', carryOutAssignmentSchema)
  async completeAssignment(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: completeAssignmentRequestSchema }) { photoIds }: CompleteAssignmentRequest,
  ): Promise<CarryOutAssignment> {
    await this.assignmentProgress.completeAssignment(userId, id, photoIds);
    return this.assignments.getAssignment(userId, id);
  }

  @Post(':id/dispute-response')
  @Idempotent()
  @Operation('Respond to a dispute', carryOutAssignmentSchema)
  async respondToDispute(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: disputeRequestSchema }) values: DisputeRequest,
  ): Promise<CarryOutAssignment> {
    await this.claims.respondToDispute(userId, id, values);
    return this.assignments.getAssignment(userId, id);
  }

  @Post(':id/cancel')
  @Idempotent()
  @Operation('Cancel a carry-out assignment', carryOutAssignmentSchema)
  async cancelAssignment(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: reasonRequestSchema }) { reason }: ReasonRequest,
  ): Promise<CarryOutAssignment> {
    await this.cancellations.cancelAsPartner(userId, id, reason);
    return this.assignments.getAssignment(userId, id);
  }
}

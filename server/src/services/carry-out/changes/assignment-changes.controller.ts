import {
  type CreateExtraChargeRequest,
  createExtraChargeRequestSchema,
  type ExtraCharge,
  extraChargeSchema,
  type VisitTime,
  visitTimeSchema,
} from '@holgabun/contracts/carry-out/booking-changes';
import {
  type CarryOutAssignment,
  carryOutAssignmentSchema,
} from '@holgabun/contracts/carry-out/carry-out';
import { Body, Controller, Delete, Post } from '@nestjs/common';
import { IdParam, Operation, UserId } from '../../../platform/http/route-decorators.ts';
import { NewRecordId } from '../../../platform/http/idempotency.ts';
import { Idempotent } from '../../../platform/idempotency/idempotent.decorator.ts';
import { CarryOutAssignmentsService } from '../bookings/carry-out-assignments.service.ts';
import { DateProposalsService } from './date-proposals.service.ts';
import { ExtraChargesService } from './extra-charges.service.ts';

@Controller('partner/carry-out')
export class AssignmentChangesController {
  constructor(
    private readonly dateProposals: DateProposalsService,
    private readonly extraCharges: ExtraChargesService,
    private readonly assignments: CarryOutAssignmentsService,
  ) {}

  @Post(':id/date-proposal')
  @Idempotent()
  @Operation('Propose a new date for an assignment', carryOutAssignmentSchema)
  async proposeDate(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: visitTimeSchema }) visitTime: VisitTime,
  ): Promise<CarryOutAssignment> {
    await this.dateProposals.proposeDate({ type: 'partner', id: userId }, id, visitTime);
    return this.assignments.getAssignment(userId, id);
  }

  @Post(':id/date-proposal/accept')
  @Idempotent()
  @Operation('Accept the proposed date of an assignment', carryOutAssignmentSchema)
  async acceptProposal(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: visitTimeSchema }) visitTime: VisitTime,
  ): Promise<CarryOutAssignment> {
    await this.dateProposals.acceptProposal({ type: 'partner', id: userId }, id, visitTime);
    return this.assignments.getAssignment(userId, id);
  }

  @Delete(':id/date-proposal')
  @Idempotent()
  @Operation('Decline or withdraw the proposed date of an assignment', carryOutAssignmentSchema)
  async removeProposal(
    @UserId() userId: string,
    @IdParam() id: string,
  ): Promise<CarryOutAssignment> {
    await this.dateProposals.removeProposal({ type: 'partner', id: userId }, id);
    return this.assignments.getAssignment(userId, id);
  }

  @Post(':id/extra-charges')
  @Idempotent()
  @Operation('Propose an extra charge', extraChargeSchema)
  createCharge(
    @UserId() userId: string,
    @IdParam() requestId: string,
    @NewRecordId() id: string,
    @Body({ schema: createExtraChargeRequestSchema }) values: CreateExtraChargeRequest,
  ): Promise<ExtraCharge> {
    return this.extraCharges.createCharge(userId, { id, requestId }, values);
  }

  @Post(':id/extra-charges/:chargeId/withdraw')
  @Idempotent()
  @Operation('Withdraw an extra charge', carryOutAssignmentSchema)
  async withdrawCharge(
    @UserId() userId: string,
    @IdParam() requestId: string,
    @IdParam('chargeId') id: string,
  ): Promise<CarryOutAssignment> {
    await this.extraCharges.withdrawCharge(userId, { id, requestId });
    return this.assignments.getAssignment(userId, requestId);
  }
}

import { type VisitTime, visitTimeSchema } from '@holgabun/contracts/carry-out/booking-changes';
import { type CarryOutDetail, carryOutDetailSchema } from '@holgabun/contracts/carry-out/carry-out';
import { Body, Controller, Delete, Post } from '@nestjs/common';
import { IdParam, Operation, UserId } from '../../../platform/http/route-decorators.ts';
import { Idempotent } from '../../../platform/idempotency/idempotent.decorator.ts';
import { RequestsService } from '../requests/requests.service.ts';
import { DateProposalsService } from './date-proposals.service.ts';
import { ExtraChargesService } from './extra-charges.service.ts';

@Controller('carry-out')
export class BookingChangesController {
  constructor(
    private readonly dateProposals: DateProposalsService,
    private readonly extraCharges: ExtraChargesService,
    private readonly requests: RequestsService,
  ) {}

  @Post(':id/date-proposal')
  @Idempotent()
  @Operation('Propose a new date for a booking', carryOutDetailSchema)
  async proposeDate(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: visitTimeSchema }) visitTime: VisitTime,
  ): Promise<CarryOutDetail> {
    await this.dateProposals.proposeDate({ type: 'resident', id: userId }, id, visitTime);
    return this.requests.getDetail(userId, id);
  }

  @Post(':id/date-proposal/accept')
  @Idempotent()
  @Operation('Accept the proposed date of a booking', carryOutDetailSchema)
  async acceptProposal(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: visitTimeSchema }) visitTime: VisitTime,
  ): Promise<CarryOutDetail> {
    await this.dateProposals.acceptProposal({ type: 'resident', id: userId }, id, visitTime);
    return this.requests.getDetail(userId, id);
  }

  @Delete(':id/date-proposal')
  @Idempotent()
  @Operation('Decline or withdraw the proposed date of a booking', carryOutDetailSchema)
  async removeProposal(@UserId() userId: string, @IdParam() id: string): Promise<CarryOutDetail> {
    await this.dateProposals.removeProposal({ type: 'resident', id: userId }, id);
    return this.requests.getDetail(userId, id);
  }

  @Post(':id/extra-charges/:chargeId/decline')
  @Idempotent()
  @Operation('Decline an extra charge', carryOutDetailSchema)
  async declineCharge(
    @UserId() userId: string,
    @IdParam() requestId: string,
    @IdParam('chargeId') id: string,
  ): Promise<CarryOutDetail> {
    await this.extraCharges.declineCharge(userId, { id, requestId });
    return this.requests.getDetail(userId, requestId);
  }
}

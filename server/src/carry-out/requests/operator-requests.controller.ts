import { type CarryOut, carryOutSchema } from '@holgabun/contracts/carry-out';
import { type ReasonRequest, reasonRequestSchema } from '@holgabun/contracts/fields';
import {
  type OperatorCarryOut,
  type OperatorCarryOutQuery,
  operatorCarryOutQuerySchema,
  operatorCarryOutSchema,
} from '@holgabun/contracts/operator-carry-out';
import { createPageSchema, type Page } from '@holgabun/contracts/pagination';
import { Body, Get, Post, Query } from '@nestjs/common';
import { IdParam, OperatorController, OperatorId, Returns } from '../../http/route-decorators.ts';
import { CancellationsService } from '../bookings/cancellations.service.ts';
import { OperatorRequestsService } from './operator-requests.service.ts';

@OperatorController('carry-out')
export class OperatorRequestsController {
  constructor(
    private readonly cancellations: CancellationsService,
    private readonly requests: OperatorRequestsService,
  ) {}

  @Get()
  @Returns(createPageSchema(operatorCarryOutSchema))
  listRequests(
    @Query({ schema: operatorCarryOutQuerySchema }) query: OperatorCarryOutQuery,
  ): Promise<Page<OperatorCarryOut>> {
    return this.requests.listRequests(query);
  }

  @Get(':id')
  @Returns(operatorCarryOutSchema)
  getRequest(@IdParam() id: string): Promise<OperatorCarryOut> {
    return this.requests.getRequest(id);
  }

  @Post(':id/cancel')
  @Returns(carryOutSchema)
  cancelRequest(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
    @Body({ schema: reasonRequestSchema }) { reason }: ReasonRequest,
  ): Promise<CarryOut> {
    return this.cancellations.cancelAsOperator(operatorId, id, reason);
  }
}

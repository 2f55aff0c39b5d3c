import { type CarryOut, carryOutSchema } from '@holgabun/contracts/carry-out/carry-out';
import { type ReasonRequest, reasonRequestSchema } from '@holgabun/contracts/common/fields';
import {
  type OperatorCarryOut,
  type OperatorCarryOutDetail,
  operatorCarryOutDetailSchema,
  type OperatorCarryOutQuery,
  operatorCarryOutQuerySchema,
  operatorCarryOutSchema,
} from '@holgabun/contracts/carry-out/operator-carry-out';
import { createPageSchema, type Page } from '@holgabun/contracts/common/pagination';
import { Body, Get, Post, Query } from '@nestjs/common';
import {
  IdParam,
  Operation,
  OperatorController,
  OperatorId,
  RequiresPermission,
} from '../../../platform/http/route-decorators.ts';
import { Idempotent } from '../../../platform/idempotency/idempotent.decorator.ts';
import { CancellationsService } from '../bookings/cancellations.service.ts';
import { OperatorRequestsService } from './operator-requests.service.ts';

@OperatorController('carry-out')
export class OperatorRequestsController {
  constructor(
    private readonly cancellations: CancellationsService,
    private readonly requests: OperatorRequestsService,
  ) {}

  @Get()
  @RequiresPermission('read_records')
  @Operation('List carry-out requests', createPageSchema(operatorCarryOutSchema))
  listRequests(
    @Query({ schema: operatorCarryOutQuerySchema }) query: OperatorCarryOutQuery,
  ): Promise<Page<OperatorCarryOut>> {
    return this.requests.listRequests(query);
  }

  @Get(':id')
  @RequiresPermission('read_records')
  @Operation('Get a carry-out request', operatorCarryOutDetailSchema)
  getRequest(@IdParam() id: string): Promise<OperatorCarryOutDetail> {
    return this.requests.getRequest(id);
  }

  @Post(':id/cancel')
  @Idempotent()
  @RequiresPermission('correct_records')
  @Operation('Cancel a carry-out request', carryOutSchema)
  cancelRequest(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
    @Body({ schema: reasonRequestSchema }) { reason }: ReasonRequest,
  ): Promise<CarryOut> {
    return this.cancellations.cancelAsOperator(operatorId, id, reason);
  }
}

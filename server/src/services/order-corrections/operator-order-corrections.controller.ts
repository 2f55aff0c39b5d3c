import {
  type PutOutDateList,
  putOutDateListSchema,
} from '@holgabun/contracts/districts/put-out-dates';
import type { OperatorRole } from '@holgabun/contracts/identity/permissions';
import {
  type OperatorOrderDetail,
  operatorOrderDetailSchema,
} from '@holgabun/contracts/orders/operator-orders';
import {
  type MoveOrderRequest,
  moveOrderRequestSchema,
} from '@holgabun/contracts/support/order-corrections';
import { Body, Get, Post } from '@nestjs/common';
import { CurrentRole } from '../../identity/operators/current-role.ts';
import { type DistrictScope, OperatorScope } from '../../platform/http/district-scope.ts';
import {
  IdParam,
  Operation,
  OperatorController,
  OperatorId,
  RequiresPermission,
} from '../../platform/http/route-decorators.ts';
import { Idempotent } from '../../platform/idempotency/idempotent.decorator.ts';
import { OperatorOrderQueriesService } from '../orders/operator-order-queries.service.ts';
import { OrderCorrectionsService } from './order-corrections.service.ts';

@OperatorController('orders')
@RequiresPermission('correct_orders')
export class OperatorOrderCorrectionsController {
  constructor(
    private readonly corrections: OrderCorrectionsService,
    private readonly orders: OperatorOrderQueriesService,
  ) {}

  @Get(':id/put-out-dates')
  @Operation('List the dates to which an order can move', putOutDateListSchema)
  listPutOutDates(
    @OperatorScope() scope: DistrictScope,
    @IdParam() id: string,
  ): Promise<PutOutDateList> {
    return this.corrections.listPutOutDates(scope, id);
  }

  @Post(':id/reschedule')
  @Idempotent()
  @Operation('Move the put-out date of an order', operatorOrderDetailSchema)
  async moveOrder(
    @OperatorId() operatorId: string,
    @CurrentRole() role: OperatorRole,
    @OperatorScope() scope: DistrictScope,
    @IdParam() id: string,
    @Body({ schema: moveOrderRequestSchema }) { putOutDate }: MoveOrderRequest,
  ): Promise<OperatorOrderDetail> {
    await this.corrections.moveOrder({ operatorId, scope }, id, putOutDate);
    return this.orders.getOrder({ role, scope }, id);
  }

  @Post(':id/lines/:lineId/remove')
  @Idempotent()
  @Operation('Remove a line from an order and refund it', operatorOrderDetailSchema)
  async removeLine(
    @OperatorId() operatorId: string,
    @CurrentRole() role: OperatorRole,
    @OperatorScope() scope: DistrictScope,
    @IdParam() id: string,
    @IdParam('lineId') lineId: string,
  ): Promise<OperatorOrderDetail> {
    await this.corrections.removeLine({ operatorId, scope }, id, lineId);
    return this.orders.getOrder({ role, scope }, id);
  }
}

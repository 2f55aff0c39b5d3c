import {
  type PutOutDateList,
  putOutDateListSchema,
} from '@holgabun/contracts/districts/put-out-dates';
import { type OrderDetail, orderDetailSchema } from '@holgabun/contracts/orders/orders';
import {
  type MoveOrderRequest,
  moveOrderRequestSchema,
} from '@holgabun/contracts/support/order-corrections';
import { Body, Get, Post } from '@nestjs/common';
import { type DistrictScope, OperatorScope } from '../../platform/http/district-scope.ts';
import {
  IdParam,
  Operation,
  OperatorController,
  OperatorId,
  RequiresPermission,
} from '../../platform/http/route-decorators.ts';
import { OrdersService } from '../orders/orders.service.ts';
import { OrderCorrectionsService } from './order-corrections.service.ts';

@OperatorController('orders')
@RequiresPermission('correct_orders')
export class OperatorOrderCorrectionsController {
  constructor(
    private readonly corrections: OrderCorrectionsService,
    private readonly orders: OrdersService,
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
  @Operation('Move the put-out date of an order', orderDetailSchema)
  async moveOrder(
    @OperatorId() operatorId: string,
    @OperatorScope() scope: DistrictScope,
    @IdParam() id: string,
    @Body({ schema: moveOrderRequestSchema }) { putOutDate }: MoveOrderRequest,
  ): Promise<OrderDetail> {
    await this.corrections.moveOrder({ operatorId, scope }, id, putOutDate);
    return this.orders.getOrder({ id });
  }

  @Post(':id/lines/:lineId/remove')
  @Operation('Remove a line from an order and refund it', orderDetailSchema)
  async removeLine(
    @OperatorId() operatorId: string,
    @OperatorScope() scope: DistrictScope,
    @IdParam() id: string,
    @IdParam('lineId') lineId: string,
  ): Promise<OrderDetail> {
    await this.corrections.removeLine({ operatorId, scope }, id, lineId);
    return this.orders.getOrder({ id });
  }
}

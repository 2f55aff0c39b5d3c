import {
  type PutOutDateList,
  putOutDateListSchema,
} from '@holgabun/contracts/districts/put-out-dates';
import { Controller, Get } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { PutOutDatesService } from '../../catalog/districts/put-out-dates.service.ts';
import { IdParam, Operation, UserId } from '../../platform/http/route-decorators.ts';
import { OrdersService } from '../orders/orders.service.ts';

@Controller('orders')
export class OrderPutOutDatesController {
  constructor(
    private readonly manager: EntityManager,
    private readonly orders: OrdersService,
    private readonly putOutDates: PutOutDatesService,
  ) {}

  @Get(':id/put-out-dates')
  @Operation('List the put-out dates of the address in an order', putOutDateListSchema)
  async listOrderPutOutDates(
    @UserId() userId: string,
    @IdParam() id: string,
  ): Promise<PutOutDateList> {
    const order = await this.orders.getOrder({ id, userId });
    return this.putOutDates.listPutOutDates(this.manager, order.address);
  }
}

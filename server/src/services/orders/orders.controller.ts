import {
  type CreateOrderRequest,
  createOrderRequestSchema,
  type Order,
  type OrderDetail,
  orderDetailSchema,
  orderSchema,
  type RescheduleOrderRequest,
  rescheduleOrderRequestSchema,
} from '@holgabun/contracts/orders/orders';
import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@holgabun/contracts/common/pagination';
import { Body, Controller, Delete, Get, HttpCode, HttpStatus, Post, Query } from '@nestjs/common';
import { NewRecordId } from '../../platform/http/idempotency.ts';
import { IdParam, Operation, UserId } from '../../platform/http/route-decorators.ts';
import { Idempotent } from '../../platform/idempotency/idempotent.decorator.ts';
import { OrderCreationService } from './order-creation.service.ts';
import { OrdersService } from './orders.service.ts';

@Controller('orders')
export class OrdersController {
  constructor(
    private readonly orderCreation: OrderCreationService,
    private readonly orders: OrdersService,
  ) {}

  @Post()
  @Idempotent()
  @Operation('Create an order', orderSchema)
  createOrder(
    @UserId() userId: string,
    @NewRecordId() id: string,
    @Body({ schema: createOrderRequestSchema }) request: CreateOrderRequest,
  ): Promise<Order> {
    return this.orderCreation.createOrder(userId, id, request);
  }

  @Get()
  @Operation('List orders', createPageSchema(orderSchema))
  listOrders(
    @UserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Order>> {
    return this.orders.listOrders(userId, query);
  }

  @Get(':id')
  @Operation('Get an order', orderDetailSchema)
  getOrder(@UserId() userId: string, @IdParam() id: string): Promise<OrderDetail> {
    return this.orders.getOrder({ id, userId });
  }

  @Delete(':id')
  @Idempotent()
  @HttpCode(HttpStatus.NO_CONTENT)
  @Operation('Delete an unpaid order')
  deleteUnpaidOrder(@UserId() userId: string, @IdParam() id: string): Promise<void> {
    return this.orders.deleteUnpaidOrder(userId, id);
  }

  @Post(':id/cancel')
  @Idempotent()
  @Operation('Cancel an order', orderDetailSchema)
  cancelOrder(@UserId() userId: string, @IdParam() id: string): Promise<OrderDetail> {
    return this.orders.cancelOrder(userId, id);
  }

  @Post(':id/reschedule')
  @Idempotent()
  @Operation('Reschedule an order', orderDetailSchema)
  rescheduleOrder(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: rescheduleOrderRequestSchema }) { putOutDate }: RescheduleOrderRequest,
  ): Promise<OrderDetail> {
    return this.orders.rescheduleOrder(userId, id, putOutDate);
  }
}

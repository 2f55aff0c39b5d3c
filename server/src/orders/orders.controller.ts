import {
  type CreateOrderRequest,
  createOrderRequestSchema,
  type Order,
  type OrderDetail,
  orderDetailSchema,
  orderSchema,
  type RescheduleOrderRequest,
  rescheduleOrderRequestSchema,
} from '@holgabun/contracts/orders';
import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@holgabun/contracts/pagination';
import { Body, Controller, Delete, Get, HttpCode, HttpStatus, Post, Query } from '@nestjs/common';
import { NewRecordId } from '../http/idempotency.ts';
import { IdParam, Returns, UserId } from '../http/route-decorators.ts';
import { OrderCreationService } from './order-creation.service.ts';
import { OrdersService } from './orders.service.ts';

@Controller('orders')
export class OrdersController {
  constructor(
    private readonly orderCreation: OrderCreationService,
    private readonly orders: OrdersService,
  ) {}

  @Post()
  @Returns(orderSchema)
  createOrder(
    @UserId() userId: string,
    @NewRecordId() id: string,
    @Body({ schema: createOrderRequestSchema }) request: CreateOrderRequest,
  ): Promise<Order> {
    return this.orderCreation.createOrder(userId, id, request);
  }

  @Get()
  @Returns(createPageSchema(orderSchema))
  listOrders(
    @UserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Order>> {
    return this.orders.listOrders(userId, query);
  }

  @Get(':id')
  @Returns(orderDetailSchema)
  getOrder(@UserId() userId: string, @IdParam() id: string): Promise<OrderDetail> {
    return this.orders.getOrder({ id, userId });
  }

  @Delete(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  deleteUnpaidOrder(@UserId() userId: string, @IdParam() id: string): Promise<void> {
    return this.orders.deleteUnpaidOrder(userId, id);
  }

  @Post(':id/cancel')
  @Returns(orderDetailSchema)
  cancelOrder(@UserId() userId: string, @IdParam() id: string): Promise<OrderDetail> {
    return this.orders.cancelOrder(userId, id);
  }

  @Post(':id/reschedule')
  @Returns(orderDetailSchema)
  rescheduleOrder(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: rescheduleOrderRequestSchema }) { putOutDate }: RescheduleOrderRequest,
  ): Promise<OrderDetail> {
    return this.orders.rescheduleOrder(userId, id, putOutDate);
  }
}

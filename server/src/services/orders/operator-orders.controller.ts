import { type ReasonRequest, reasonRequestSchema } from '@holgabun/contracts/common/fields';
import {
  type BulkCollectionRequest,
  bulkCollectionRequestSchema,
  type BulkCollectionResult,
  bulkCollectionResultSchema,
  type CollectionListQuery,
  collectionListQuerySchema,
  type OperatorOrder,
  type OperatorOrderDetail,
  operatorOrderDetailSchema,
  type OperatorOrderQuery,
  operatorOrderQuerySchema,
  operatorOrderSchema,
} from '@holgabun/contracts/orders/operator-orders';
import { type CollectionFailure, collectionFailureSchema } from '@holgabun/contracts/orders/orders';
import { createPageSchema, type Page } from '@holgabun/contracts/common/pagination';
import { Body, Get, Post, Query } from '@nestjs/common';
import {
  IdParam,
  Operation,
  OperatorController,
  OperatorId,
  RequiresPermission,
} from '../../platform/http/route-decorators.ts';
import { OperatorOrderActionsService } from './operator-order-actions.service.ts';
import { OperatorOrdersService } from './operator-orders.service.ts';

@OperatorController('orders')
export class OperatorOrdersController {
  constructor(
    private readonly actions: OperatorOrderActionsService,
    private readonly orders: OperatorOrdersService,
  ) {}

  @Get()
  @RequiresPermission('read_orders')
  @Operation('List orders', createPageSchema(operatorOrderSchema))
  listOrders(
    @Query({ schema: operatorOrderQuerySchema }) query: OperatorOrderQuery,
  ): Promise<Page<OperatorOrder>> {
    return this.orders.listOrders(query);
  }

  @Get('collection-list')
  @RequiresPermission('record_collections')
  @Operation('Get a collection list', createPageSchema(operatorOrderSchema))
  getCollectionList(
    @OperatorId() operatorId: string,
    @Query({ schema: collectionListQuerySchema }) query: CollectionListQuery,
  ): Promise<Page<OperatorOrder>> {
    return this.orders.getCollectionList(operatorId, query);
  }

  @Post('collect')
  @RequiresPermission('manage_collections')
  @Operation('Mark several orders as collected', bulkCollectionResultSchema)
  collectOrders(
    @OperatorId() operatorId: string,
    @Body({ schema: bulkCollectionRequestSchema }) { orderIds }: BulkCollectionRequest,
  ): Promise<BulkCollectionResult> {
    return this.actions.collectOrders(operatorId, orderIds);
  }

  @Get(':id')
  @RequiresPermission('read_orders')
  @Operation('Get an order', operatorOrderDetailSchema)
  getOrder(@IdParam() id: string): Promise<OperatorOrderDetail> {
    return this.orders.getOrder(id);
  }

  @Post(':id/collect')
  @RequiresPermission('record_collections')
  @Operation('Mark an order as collected', operatorOrderDetailSchema)
  async collectOrder(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
  ): Promise<OperatorOrderDetail> {
    await this.actions.collectOrder(operatorId, id);
    return this.orders.getOrder(id);
  }

  @Post(':id/collection-failure')
  @RequiresPermission('record_collections')
  @Operation('Record a failed collection', operatorOrderDetailSchema)
  async recordFailure(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
    @Body({ schema: collectionFailureSchema }) failure: CollectionFailure,
  ): Promise<OperatorOrderDetail> {
    await this.actions.recordFailure(operatorId, id, failure);
    return this.orders.getOrder(id);
  }

  @Post(':id/refund')
  @RequiresPermission('correct_orders')
  @Operation('Refund an order', operatorOrderDetailSchema)
  async refundOrder(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
    @Body({ schema: reasonRequestSchema }) { reason }: ReasonRequest,
  ): Promise<OperatorOrderDetail> {
    await this.actions.refundOrder(operatorId, id, reason);
    return this.orders.getOrder(id);
  }
}

import { type ReasonRequest, reasonRequestSchema } from '@holgabun/contracts/common/fields';
import type { OperatorRole } from '@holgabun/contracts/identity/permissions';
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
import { OperatorOrderActionsService } from './operator-order-actions.service.ts';
import { OperatorOrderQueriesService } from './operator-order-queries.service.ts';

@OperatorController('orders')
export class OperatorOrdersController {
  constructor(
    private readonly actions: OperatorOrderActionsService,
    private readonly orders: OperatorOrderQueriesService,
  ) {}

  @Get()
  @RequiresPermission('read_orders')
  @Operation('List orders', createPageSchema(operatorOrderSchema))
  listOrders(
    @CurrentRole() role: OperatorRole,
    @OperatorScope() scope: DistrictScope,
    @Query({ schema: operatorOrderQuerySchema }) query: OperatorOrderQuery,
  ): Promise<Page<OperatorOrder>> {
    return this.orders.listOrders({ role, scope }, query);
  }

  @Get('collection-list')
  @RequiresPermission('record_collections')
  @Operation('Get a collection list', createPageSchema(operatorOrderSchema))
  getCollectionList(
    @OperatorId() operatorId: string,
    @CurrentRole() role: OperatorRole,
    @OperatorScope() scope: DistrictScope,
    @Query({ schema: collectionListQuerySchema }) query: CollectionListQuery,
  ): Promise<Page<OperatorOrder>> {
    return this.orders.getCollectionList(operatorId, { role, scope }, query);
  }

  @Post('collect')
  @Idempotent()
  @RequiresPermission('manage_collections')
  @Operation('Mark several orders as collected', bulkCollectionResultSchema)
  collectOrders(
    @OperatorId() operatorId: string,
    @OperatorScope() scope: DistrictScope,
    @Body({ schema: bulkCollectionRequestSchema }) { orderIds }: BulkCollectionRequest,
  ): Promise<BulkCollectionResult> {
    return this.actions.collectOrders({ operatorId, scope }, orderIds);
  }

  @Get(':id')
  @RequiresPermission('read_orders')
  @Operation('Get an order', operatorOrderDetailSchema)
  getOrder(
    @CurrentRole() role: OperatorRole,
    @OperatorScope() scope: DistrictScope,
    @IdParam() id: string,
  ): Promise<OperatorOrderDetail> {
    return this.orders.getOrder({ role, scope }, id);
  }

  @Post(':id/collect')
  @Idempotent()
  @RequiresPermission('record_collections')
  @Operation('Mark an order as collected', operatorOrderDetailSchema)
  async collectOrder(
    @OperatorId() operatorId: string,
    @CurrentRole() role: OperatorRole,
    @OperatorScope() scope: DistrictScope,
    @IdParam() id: string,
  ): Promise<OperatorOrderDetail> {
    await this.actions.collectOrder({ operatorId, scope }, id);
    return this.orders.getOrder({ role, scope }, id);
  }

  @Post(':id/collection-failure')
  @Idempotent()
  @RequiresPermission('record_collections')
  @Operation('Record a failed collection', operatorOrderDetailSchema)
  async recordFailure(
    @OperatorId() operatorId: string,
    @CurrentRole() role: OperatorRole,
    @OperatorScope() scope: DistrictScope,
    @IdParam() id: string,
    @Body({ schema: collectionFailureSchema }) failure: CollectionFailure,
  ): Promise<OperatorOrderDetail> {
    await this.actions.recordFailure({ operatorId, scope }, id, failure);
    return this.orders.getOrder({ role, scope }, id);
  }

  @Post(':id/refund')
  @Idempotent()
  @RequiresPermission('correct_orders')
  @Operation('Refund an order', operatorOrderDetailSchema)
  async refundOrder(
    @OperatorId() operatorId: string,
    @CurrentRole() role: OperatorRole,
    @OperatorScope() scope: DistrictScope,
    @IdParam() id: string,
    @Body({ schema: reasonRequestSchema }) { reason }: ReasonRequest,
  ): Promise<OperatorOrderDetail> {
    await this.actions.refundOrder({ operatorId, scope }, id, reason);
    return this.orders.getOrder({ role, scope }, id);
  }

  @Post(':id/reopen')
  @Idempotent()
  @RequiresPermission('correct_orders')
  @Operation('Reopen an order that was marked collected by mistake', operatorOrderDetailSchema)
  async reopenOrder(
    @OperatorId() operatorId: string,
    @CurrentRole() role: OperatorRole,
    @OperatorScope() scope: DistrictScope,
    @IdParam() id: string,
    @Body({ schema: reasonRequestSchema }) { reason }: ReasonRequest,
  ): Promise<OperatorOrderDetail> {
    await this.actions.reopenOrder({ operatorId, scope }, id, reason);
    return this.orders.getOrder({ role, scope }, id);
  }
}

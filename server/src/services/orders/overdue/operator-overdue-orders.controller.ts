import {
  type OverdueOrderQuery,
  overdueOrderQuerySchema,
} from '@holgabun/contracts/collections/collection-lists';
import { createPageSchema, type Page } from '@holgabun/contracts/common/pagination';
import type { OperatorRole } from '@holgabun/contracts/identity/permissions';
import {
  type OperatorOrder,
  operatorOrderSchema,
} from '@holgabun/contracts/orders/operator-orders';
import { Get, Query } from '@nestjs/common';
import { CurrentRole } from '../../../identity/operators/current-role.ts';
import { type DistrictScope, OperatorScope } from '../../../platform/http/district-scope.ts';
import {
  Operation,
  OperatorController,
  RequiresPermission,
} from '../../../platform/http/route-decorators.ts';
import { OverdueOrdersService } from './overdue-orders.service.ts';

@OperatorController('overdue-orders')
export class OperatorOverdueOrdersController {
  constructor(private readonly overdueOrders: OverdueOrdersService) {}

  @Get()
  @RequiresPermission('manage_collections')
  @Operation('List overdue orders', createPageSchema(operatorOrderSchema))
  listOverdueOrders(
    @CurrentRole() role: OperatorRole,
    @OperatorScope() scope: DistrictScope,
    @Query({ schema: overdueOrderQuerySchema }) query: OverdueOrderQuery,
  ): Promise<Page<OperatorOrder>> {
    return this.overdueOrders.listOrders({ role, scope }, query);
  }
}

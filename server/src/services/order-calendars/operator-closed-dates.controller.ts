import { createPageSchema, type Page } from '@holgabun/contracts/common/pagination';
import {
  type ClosedDate,
  closedDateSchema,
  type MoveOrdersRequest,
  moveOrdersRequestSchema,
  type MoveOrdersResult,
  moveOrdersResultSchema,
} from '@holgabun/contracts/districts/closed-dates';
import { Body, Get, Post } from '@nestjs/common';
import { DistrictCodeParam } from '../../catalog/districts/district-code-param.ts';
import {
  assertDistrictInScope,
  type DistrictScope,
  OperatorScope,
} from '../../platform/http/district-scope.ts';
import {
  Operation,
  OperatorController,
  OperatorId,
  RequiresPermission,
} from '../../platform/http/route-decorators.ts';
import { Idempotent } from '../../platform/idempotency/idempotent.decorator.ts';
import { ClosedDatesService } from './closed-dates.service.ts';

@OperatorController('districts')
export class OperatorClosedDatesController {
  constructor(private readonly closedDates: ClosedDatesService) {}

  @Get(':districtCode/closed-dates')
  @RequiresPermission('manage_districts')
  @Operation('List the orders on closed dates', createPageSchema(closedDateSchema))
  async listClosedDates(
    @OperatorScope() scope: DistrictScope,
    @DistrictCodeParam() districtCode: string,
  ): Promise<Page<ClosedDate>> {
    assertDistrictInScope(scope, districtCode);
    return { items: await this.closedDates.listClosedDates(districtCode), nextCursor: null };
  }

  @Post(':districtCode/move-orders')
  @Idempotent()
  @RequiresPermission('manage_districts')
  @Operation('Move the orders of a closed date and notify their residents', moveOrdersResultSchema)
  moveOrders(
    @OperatorId() operatorId: string,
    @OperatorScope() scope: DistrictScope,
    @DistrictCodeParam() districtCode: string,
    @Body({ schema: moveOrdersRequestSchema }) request: MoveOrdersRequest,
  ): Promise<MoveOrdersResult> {
    assertDistrictInScope(scope, districtCode);
    return this.closedDates.moveOrders(operatorId, districtCode, request);
  }
}

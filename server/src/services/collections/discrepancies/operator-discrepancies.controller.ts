import {
  type DecideDiscrepancyRequest,
  decideDiscrepancyRequestSchema,
  type Discrepancy,
  type DiscrepancyQuery,
  discrepancyQuerySchema,
  discrepancySchema,
} from '@holgabun/contracts/collections/discrepancies';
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
import { DiscrepanciesService } from './discrepancies.service.ts';

/** A decision can commit the company to a payment, so no district role may take one. */
@OperatorController('collection-discrepancies')
export class OperatorDiscrepanciesController {
  constructor(private readonly discrepancies: DiscrepanciesService) {}

  @Get()
  @RequiresPermission('manage_refunds')
  @Operation('List collections of refunded items', createPageSchema(discrepancySchema))
  listDiscrepancies(
    @Query({ schema: discrepancyQuerySchema }) query: DiscrepancyQuery,
  ): Promise<Page<Discrepancy>> {
    return this.discrepancies.listDiscrepancies(query);
  }

  @Post(':id/decide')
  @Idempotent()
  @RequiresPermission('manage_refunds')
  @Operation('Decide who bears the fee of a collected, refunded item', discrepancySchema)
  decideDiscrepancy(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
    @Body({ schema: decideDiscrepancyRequestSchema }) request: DecideDiscrepancyRequest,
  ): Promise<Discrepancy> {
    return this.discrepancies.decideDiscrepancy(operatorId, id, request);
  }
}

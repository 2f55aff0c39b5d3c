import {
  type Difference,
  type DifferenceQuery,
  differenceQuerySchema,
  differenceSchema,
  type Reconciliation,
  reconciliationSchema,
} from '@holgabun/contracts/billing/reconciliation';
import { type MonthQuery, monthQuerySchema } from '@holgabun/contracts/billing/statements';
import { createPageSchema, type Page } from '@holgabun/contracts/common/pagination';
import { Get, Query } from '@nestjs/common';
import {
  Operation,
  OperatorController,
  RequiresPermission,
} from '../../platform/http/route-decorators.ts';
import { ReconciliationService } from './reconciliation.service.ts';

@OperatorController('reconciliation')
export class OperatorReconciliationController {
  constructor(private readonly reconciliation: ReconciliationService) {}

  @Get()
  @RequiresPermission('manage_statements')
  @Operation('Get the reconciliation of a month', reconciliationSchema)
  getReconciliation(
    @Query({ schema: monthQuerySchema }) { month }: MonthQuery,
  ): Promise<Reconciliation> {
    return this.reconciliation.getReconciliation(month);
  }

  @Get('differences')
  @RequiresPermission('manage_statements')
  @Operation("List the differences of a month's reconciliation", createPageSchema(differenceSchema))
  listDifferences(
    @Query({ schema: differenceQuerySchema }) query: DifferenceQuery,
  ): Promise<Page<Difference>> {
    return this.reconciliation.listDifferences(query);
  }
}

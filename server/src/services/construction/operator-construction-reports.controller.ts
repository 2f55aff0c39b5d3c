import {
  type OperatorConstructionReport,
  type OperatorConstructionReportDetail,
  operatorConstructionReportDetailSchema,
  type OperatorConstructionReportQuery,
  operatorConstructionReportQuerySchema,
  operatorConstructionReportSchema,
} from '@holgabun/contracts/construction/construction';
import { type ReasonRequest, reasonRequestSchema } from '@holgabun/contracts/common/fields';
import { createPageSchema, type Page } from '@holgabun/contracts/common/pagination';
import { Body, Get, HttpCode, HttpStatus, Post, Query } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { type DistrictScope, OperatorScope } from '../../platform/http/district-scope.ts';
import {
  IdParam,
  Operation,
  OperatorController,
  OperatorId,
  RequiresPermission,
} from '../../platform/http/route-decorators.ts';
import { Idempotent } from '../../platform/idempotency/idempotent.decorator.ts';
import { OperatorConstructionReportsService } from './operator-construction-reports.service.ts';

@OperatorController('construction-reports')
export class OperatorConstructionReportsController {
  constructor(
    private readonly manager: EntityManager,
    private readonly reports: OperatorConstructionReportsService,
  ) {}

  @Get()
  @RequiresPermission('manage_construction_reports')
  @Operation('List construction reports', createPageSchema(operatorConstructionReportSchema))
  listReports(
    @OperatorScope() scope: DistrictScope,
    @Query({ schema: operatorConstructionReportQuerySchema })
    query: OperatorConstructionReportQuery,
  ): Promise<Page<OperatorConstructionReport>> {
    return this.reports.listReports(scope, query);
  }

  @Get(':id')
  @RequiresPermission('manage_construction_reports')
  @Operation('Get a construction report', operatorConstructionReportDetailSchema)
  getReport(
    @OperatorScope() scope: DistrictScope,
    @IdParam() id: string,
  ): Promise<OperatorConstructionReportDetail> {
    return this.reports.getReport(this.manager, scope, id);
  }

  @Post(':id/accept')
  @Idempotent()
  @HttpCode(HttpStatus.OK)
  @RequiresPermission('manage_construction_reports')
  @Operation('Accept a construction report', operatorConstructionReportDetailSchema)
  acceptReport(
    @OperatorId() operatorId: string,
    @OperatorScope() scope: DistrictScope,
    @IdParam() id: string,
  ): Promise<OperatorConstructionReportDetail> {
    return this.reports.recordDecision(operatorId, scope, id, { status: 'accepted' });
  }

  @Post(':id/reject')
  @Idempotent()
  @HttpCode(HttpStatus.OK)
  @RequiresPermission('manage_construction_reports')
  @Operation('Reject a construction report', operatorConstructionReportDetailSchema)
  rejectReport(
    @OperatorId() operatorId: string,
    @OperatorScope() scope: DistrictScope,
    @IdParam() id: string,
    @Body({ schema: reasonRequestSchema }) { reason }: ReasonRequest,
  ): Promise<OperatorConstructionReportDetail> {
    return this.reports.recordDecision(operatorId, scope, id, { status: 'rejected', reason });
  }

  @Post(':id/reopen')
  @Idempotent()
  @HttpCode(HttpStatus.OK)
  @RequiresPermission('manage_construction_reports')
  @Operation('Undo the decision on a construction report', operatorConstructionReportDetailSchema)
  reopenReport(
    @OperatorId() operatorId: string,
    @OperatorScope() scope: DistrictScope,
    @IdParam() id: string,
    @Body({ schema: reasonRequestSchema }) { reason }: ReasonRequest,
  ): Promise<OperatorConstructionReportDetail> {
    return this.reports.recordDecision(operatorId, scope, id, { status: 'submitted', reason });
  }
}

import {
  type OperatorConstructionReport,
  type OperatorConstructionReportQuery,
  operatorConstructionReportQuerySchema,
  operatorConstructionReportSchema,
} from '@holgabun/contracts/construction';
import { type ReasonRequest, reasonRequestSchema } from '@holgabun/contracts/fields';
import { createPageSchema, type Page } from '@holgabun/contracts/pagination';
import { Body, Get, HttpCode, HttpStatus, Post, Query } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { IdParam, OperatorController, OperatorId, Returns } from '../http/route-decorators.ts';
import { OperatorConstructionReportsService } from './operator-construction-reports.service.ts';

@OperatorController('construction-reports')
export class OperatorConstructionReportsController {
  constructor(
    private readonly manager: EntityManager,
    private readonly reports: OperatorConstructionReportsService,
  ) {}

  @Get()
  @Returns(createPageSchema(operatorConstructionReportSchema))
  listReports(
    @Query({ schema: operatorConstructionReportQuerySchema })
    query: OperatorConstructionReportQuery,
  ): Promise<Page<OperatorConstructionReport>> {
    return this.reports.listReports(query);
  }

  @Get(':id')
  @Returns(operatorConstructionReportSchema)
  getReport(@IdParam() id: string): Promise<OperatorConstructionReport> {
    return this.reports.getReport(this.manager, id);
  }

  @Post(':id/accept')
  @HttpCode(HttpStatus.OK)
  @Returns(operatorConstructionReportSchema)
  acceptReport(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
  ): Promise<OperatorConstructionReport> {
    return this.reports.recordDecision(operatorId, id, { status: 'accepted' });
  }

  @Post(':id/reject')
  @HttpCode(HttpStatus.OK)
  @Returns(operatorConstructionReportSchema)
  rejectReport(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
    @Body({ schema: reasonRequestSchema }) { reason }: ReasonRequest,
  ): Promise<OperatorConstructionReport> {
    return this.reports.recordDecision(operatorId, id, { status: 'rejected', reason });
  }
}

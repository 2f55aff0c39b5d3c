import {
  type Earning,
  earningSchema,
  type EarningsPeriod,
  earningsPeriodSchema,
  type EarningsQuery,
  earningsQuerySchema,
  type EarningTotals,
  earningTotalsSchema,
  type Job,
  type JobBoardQuery,
  jobBoardQuerySchema,
  jobSchema,
  type AssignmentsQuery,
  assignmentsQuerySchema,
  type PartnerStop,
  partnerStopSchema,
} from '@holgabun/contracts/partners/job-board';
import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@holgabun/contracts/common/pagination';
import { Controller, Get, Query } from '@nestjs/common';
import { Operation, UserId } from '../../platform/http/route-decorators.ts';
import { EarningQueriesService } from './earning-queries.service.ts';
import { JobBoardQueriesService } from './job-board-queries.service.ts';
import { StopQueriesService } from './stop-queries.service.ts';

@Controller('partner')
export class JobBoardController {
  constructor(
    private readonly earnings: EarningQueriesService,
    private readonly jobBoard: JobBoardQueriesService,
    private readonly stops: StopQueriesService,
  ) {}

  @Get('job-board')
  @Operation('List open jobs', createPageSchema(jobSchema))
  listOpenJobs(
    @UserId() userId: string,
    @Query({ schema: jobBoardQuerySchema }) query: JobBoardQuery,
  ): Promise<Page<Job>> {
    return this.jobBoard.listOpenJobs(userId, query);
  }

  @Get('jobs')
  @Operation('List assignments', createPageSchema(jobSchema))
  listAssignments(
    @UserId() userId: string,
    @Query({ schema: assignmentsQuerySchema }) query: AssignmentsQuery,
  ): Promise<Page<Job>> {
    return this.jobBoard.listAssignments(userId, query);
  }

  @Get('today')
  @Operation("List today's stops", createPageSchema(partnerStopSchema))
  listTodayStops(
    @UserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<PartnerStop>> {
    return this.stops.listTodayStops(userId, query);
  }

  @Get('earnings')
  @Operation('List earnings', createPageSchema(earningSchema))
  listEarnings(
    @UserId() userId: string,
    @Query({ schema: earningsQuerySchema }) query: EarningsQuery,
  ): Promise<Page<Earning>> {
    return this.earnings.listEarnings(userId, query);
  }

  @Get('earnings/totals')
  @Operation('Get earning totals', earningTotalsSchema)
  getEarningTotals(
    @UserId() userId: string,
    @Query({ schema: earningsPeriodSchema }) period: EarningsPeriod,
  ): Promise<EarningTotals> {
    return this.earnings.getTotals(userId, period);
  }
}

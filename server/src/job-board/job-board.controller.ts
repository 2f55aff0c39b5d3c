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
  type OwnJobsQuery,
  ownJobsQuerySchema,
} from '@holgabun/contracts/job-board';
import { createPageSchema, type Page } from '@holgabun/contracts/pagination';
import { Controller, Get, Query } from '@nestjs/common';
import { Returns, UserId } from '../http/route-decorators.ts';
import { EarningsService } from './earnings.service.ts';
import { JobBoardService } from './job-board.service.ts';

@Controller('partner')
export class JobBoardController {
  constructor(
    private readonly earnings: EarningsService,
    private readonly jobBoard: JobBoardService,
  ) {}

  @Get('job-board')
  @Returns(createPageSchema(jobSchema))
  listOpenJobs(
    @UserId() userId: string,
    @Query({ schema: jobBoardQuerySchema }) query: JobBoardQuery,
  ): Promise<Page<Job>> {
    return this.jobBoard.listOpenJobs(userId, query);
  }

  @Get('jobs')
  @Returns(createPageSchema(jobSchema))
  listOwnJobs(
    @UserId() userId: string,
    @Query({ schema: ownJobsQuerySchema }) query: OwnJobsQuery,
  ): Promise<Page<Job>> {
    return this.jobBoard.listOwnJobs(userId, query);
  }

  @Get('earnings')
  @Returns(createPageSchema(earningSchema))
  listEarnings(
    @UserId() userId: string,
    @Query({ schema: earningsQuerySchema }) query: EarningsQuery,
  ): Promise<Page<Earning>> {
    return this.earnings.listEarnings(userId, query);
  }

  @Get('earnings/totals')
  @Returns(earningTotalsSchema)
  getEarningTotals(
    @UserId() userId: string,
    @Query({ schema: earningsPeriodSchema }) period: EarningsPeriod,
  ): Promise<EarningTotals> {
    return this.earnings.getTotals(userId, period);
  }
}

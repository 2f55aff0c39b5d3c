import {
  type CarryOutJob,
  carryOutJobSchema,
  type CompleteJobRequest,
  completeJobRequestSchema,
} from '@holgabun/contracts/carry-out';
import { type ReasonRequest, reasonRequestSchema } from '@holgabun/contracts/fields';
import { Body, Controller, Get, Post } from '@nestjs/common';
import { IdParam, Returns, UserId } from '../../http/route-decorators.ts';
import { CancellationsService } from './cancellations.service.ts';
import { JobProgressService } from './job-progress.service.ts';
import { PartnerJobsService } from './partner-jobs.service.ts';

@Controller('partner/carry-out')
export class PartnerJobsController {
  constructor(
    private readonly cancellations: CancellationsService,
    private readonly jobProgress: JobProgressService,
    private readonly partnerJobs: PartnerJobsService,
  ) {}

  @Get(':id')
  @Returns(carryOutJobSchema)
  getJob(@UserId() userId: string, @IdParam() id: string): Promise<CarryOutJob> {
    return this.partnerJobs.getJob(userId, id);
  }

  @Post(':id/start')
  @Returns(carryOutJobSchema)
  async startJob(@UserId() userId: string, @IdParam() id: string): Promise<CarryOutJob> {
    await this.jobProgress.startJob(userId, id);
    return this.partnerJobs.getJob(userId, id);
  }

  @Post(':id/complete')
  @Returns(carryOutJobSchema)
  async completeJob(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: completeJobRequestSchema }) { photoIds }: CompleteJobRequest,
  ): Promise<CarryOutJob> {
    await this.jobProgress.completeJob(userId, id, photoIds);
    return this.partnerJobs.getJob(userId, id);
  }

  @Post(':id/cancel')
  @Returns(carryOutJobSchema)
  async cancelJob(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: reasonRequestSchema }) { reason }: ReasonRequest,
  ): Promise<CarryOutJob> {
    await this.cancellations.cancelAsPartner(userId, id, reason);
    return this.partnerJobs.getJob(userId, id);
  }
}

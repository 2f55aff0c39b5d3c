import {
  type ClothesJob,
  clothesJobSchema,
  type WeighClothesRequest,
  weighClothesRequestSchema,
} from '@holgabun/contracts/clothes';
import { type ReasonRequest, reasonRequestSchema } from '@holgabun/contracts/fields';
import { Body, Controller, Get, Post } from '@nestjs/common';
import { IdParam, Returns, UserId } from '../http/route-decorators.ts';
import { ClothesJobsService } from './clothes-jobs.service.ts';
import { ClothesQueriesService } from './clothes-queries.service.ts';

@Controller()
export class ClothesJobsController {
  constructor(
    private readonly jobs: ClothesJobsService,
    private readonly queries: ClothesQueriesService,
  ) {}

  @Get('partner/clothes-pickups/:id')
  @Returns(clothesJobSchema)
  getJob(@UserId() userId: string, @IdParam() id: string): Promise<ClothesJob> {
    return this.queries.getJob(userId, id);
  }

  @Post('clothes-pickups/:id/claim')
  @Returns(clothesJobSchema)
  claimJob(@UserId() userId: string, @IdParam() id: string): Promise<ClothesJob> {
    return this.jobs.claimJob(userId, id);
  }

  @Post('clothes-pickups/:id/weigh')
  @Returns(clothesJobSchema)
  weighClothes(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: weighClothesRequestSchema }) request: WeighClothesRequest,
  ): Promise<ClothesJob> {
    return this.jobs.weighClothes(userId, id, request);
  }

  @Post('clothes-pickups/:id/release')
  @Returns(clothesJobSchema)
  releaseJob(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: reasonRequestSchema }) { reason }: ReasonRequest,
  ): Promise<ClothesJob> {
    return this.jobs.releaseJob(userId, id, reason);
  }
}

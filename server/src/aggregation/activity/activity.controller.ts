import {
  type ActivityItem,
  activityItemSchema,
  type ActivityQuery,
  activityQuerySchema,
} from '@holgabun/contracts/aggregation/activity';
import { createPageSchema, type Page } from '@holgabun/contracts/common/pagination';
import { Controller, Get, Query } from '@nestjs/common';
import { Operation, UserId } from '../../platform/http/route-decorators.ts';
import { ActivityService } from './activity.service.ts';

@Controller('activity')
export class ActivityController {
  constructor(private readonly activity: ActivityService) {}

  @Get()
  @Operation('List the records of every service', createPageSchema(activityItemSchema))
  listActivity(
    @UserId() userId: string,
    @Query({ schema: activityQuerySchema }) query: ActivityQuery,
  ): Promise<Page<ActivityItem>> {
    return this.activity.listActivity(userId, query);
  }
}

import {
  type ActivityItem,
  activityItemSchema,
  type ActivityQuery,
  activityQuerySchema,
} from '@holgabun/contracts/activity';
import { createPageSchema, type Page } from '@holgabun/contracts/pagination';
import { Controller, Get, Query } from '@nestjs/common';
import { Returns, UserId } from '../http/route-decorators.ts';
import { ActivityService } from './activity.service.ts';

@Controller('activity')
export class ActivityController {
  constructor(private readonly activity: ActivityService) {}

  @Get()
  @Returns(createPageSchema(activityItemSchema))
  listActivity(
    @UserId() userId: string,
    @Query({ schema: activityQuerySchema }) query: ActivityQuery,
  ): Promise<Page<ActivityItem>> {
    return this.activity.listActivity(userId, query);
  }
}

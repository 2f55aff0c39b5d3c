import {
  type DueCollection,
  dueCollectionSchema,
  type QueueCounts,
  queueCountsSchema,
  type Statistics,
  type StatisticsQuery,
  statisticsQuerySchema,
  statisticsSchema,
} from '@holgabun/contracts/overview';
import { createPageSchema, type Page } from '@holgabun/contracts/pagination';
import { Get, Query } from '@nestjs/common';
import { OperatorController, Returns } from '../http/route-decorators.ts';
import { QueuesService } from './queues.service.ts';
import { StatisticsService } from './statistics.service.ts';

@OperatorController('overview')
export class OperatorOverviewController {
  constructor(
    private readonly queues: QueuesService,
    private readonly statistics: StatisticsService,
  ) {}

  @Get('queue-counts')
  @Returns(queueCountsSchema)
  countQueues(): Promise<QueueCounts> {
    return this.queues.countQueues();
  }

  @Get('due-collections')
  @Returns(createPageSchema(dueCollectionSchema))
  async listDueCollections(): Promise<Page<DueCollection>> {
    return { items: await this.queues.listDueCollections(), nextCursor: null };
  }

  @Get('statistics')
  @Returns(statisticsSchema)
  getStatistics(
    @Query({ schema: statisticsQuerySchema }) query: StatisticsQuery,
  ): Promise<Statistics> {
    return this.statistics.getStatistics(query);
  }
}

import {
  type DueCollection,
  dueCollectionSchema,
  type QueueCounts,
  queueCountsSchema,
  type Statistics,
  type StatisticsQuery,
  statisticsQuerySchema,
  statisticsSchema,
} from '@holgabun/contracts/aggregation/overview';
import { createPageSchema, type Page } from '@holgabun/contracts/common/pagination';
import { Get, Query } from '@nestjs/common';
import {
  Operation,
  OperatorController,
  RequiresPermission,
} from '../../platform/http/route-decorators.ts';
import { QueuesService } from './queues.service.ts';
import { StatisticsService } from './statistics.service.ts';

@OperatorController('overview')
export class OperatorOverviewController {
  constructor(
    private readonly queues: QueuesService,
    private readonly statistics: StatisticsService,
  ) {}

  @Get('queue-counts')
  @RequiresPermission('read_queues')
  @Operation('Count the entries of each work queue', queueCountsSchema)
  countQueues(): Promise<QueueCounts> {
    return this.queues.countQueues();
  }

  @Get('due-collections')
  @RequiresPermission('manage_collections')
  @Operation('List due collections', createPageSchema(dueCollectionSchema))
  async listDueCollections(): Promise<Page<DueCollection>> {
    return { items: await this.queues.listDueCollections(), nextCursor: null };
  }

  @Get('statistics')
  @RequiresPermission('read_statistics')
  @Operation('Get statistics', statisticsSchema)
  getStatistics(
    @Query({ schema: statisticsQuerySchema }) query: StatisticsQuery,
  ): Promise<Statistics> {
    return this.statistics.getStatistics(query);
  }
}

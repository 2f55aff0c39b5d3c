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
import type { OperatorRole } from '@holgabun/contracts/identity/permissions';
import { type SmsCounts, smsCountsSchema } from '@holgabun/contracts/messaging/sms';
import { Get, Query } from '@nestjs/common';
import { CurrentRole } from '../../identity/operators/current-role.ts';
import { SmsLogService } from '../../messaging/sms/sms-log.service.ts';
import { type DistrictScope, OperatorScope } from '../../platform/http/district-scope.ts';
import {
  Operation,
  OperatorController,
  RequiresPermission,
} from '../../platform/http/route-decorators.ts';
import { QueueQueriesService } from './queue-queries.service.ts';
import { StatisticsQueriesService } from './statistics-queries.service.ts';

@OperatorController('overview')
export class OperatorOverviewController {
  constructor(
    private readonly queues: QueueQueriesService,
    private readonly smsLog: SmsLogService,
    private readonly statistics: StatisticsQueriesService,
  ) {}

  @Get('queue-counts')
  @RequiresPermission('read_queues')
  @Operation('Count the entries of each work queue of the role', queueCountsSchema)
  countQueues(
    @CurrentRole() role: OperatorRole,
    @OperatorScope() scope: DistrictScope,
  ): Promise<QueueCounts> {
    return this.queues.countQueues(role, scope);
  }

  @Get('due-collections')
  @RequiresPermission('record_collections')
  @Operation('List due collections', createPageSchema(dueCollectionSchema))
  async listDueCollections(@OperatorScope() scope: DistrictScope): Promise<Page<DueCollection>> {
    return { items: await this.queues.listDueCollections(scope), nextCursor: null };
  }

  @Get('sms-counts')
  @RequiresPermission('read_statistics')
  @Operation("Count today's SMS by status", smsCountsSchema)
  countSmsMessages(): Promise<SmsCounts> {
    return this.smsLog.countTodaysMessages();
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

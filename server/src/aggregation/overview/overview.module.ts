import { Module } from '@nestjs/common';
import { OperatorOverviewController } from './operator-overview.controller.ts';
import { QueueQueriesService } from './queue-queries.service.ts';
import { StatisticsQueriesService } from './statistics-queries.service.ts';

/** Read-only reports over the tables of the other modules. */
@Module({
  controllers: [OperatorOverviewController],
  providers: [QueueQueriesService, StatisticsQueriesService],
})
export class OverviewModule {}

import { Module } from '@nestjs/common';
import { OperatorOverviewController } from './operator-overview.controller.ts';
import { QueuesService } from './queues.service.ts';
import { StatisticsService } from './statistics.service.ts';

/** Read-only reports over the tables of the other modules. */
@Module({
  controllers: [OperatorOverviewController],
  providers: [QueuesService, StatisticsService],
})
export class OverviewModule {}

import { Module } from '@nestjs/common';
import { SmsModule } from '../../messaging/sms/sms.module.ts';
import { OperatorOverviewController } from './operator-overview.controller.ts';
import { QueueQueriesService } from './queue-queries.service.ts';
import { StatisticsQueriesService } from './statistics-queries.service.ts';

/** Read-only reports over the tables of the other modules. */
@Module({
  imports: [SmsModule],
  controllers: [OperatorOverviewController],
  providers: [QueueQueriesService, StatisticsQueriesService],
})
export class OverviewModule {}

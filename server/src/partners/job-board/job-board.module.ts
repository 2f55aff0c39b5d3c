import { Module } from '@nestjs/common';
import { NotificationsModule } from '../../messaging/notifications/notifications.module.ts';
import { PartnersModule } from '../accounts/partners.module.ts';
import { PhotosModule } from '../../platform/media/photos.module.ts';
import { EarningQueriesService } from './earning-queries.service.ts';
import { JobBoardController } from './job-board.controller.ts';
import { JobBoardQueriesService } from './job-board-queries.service.ts';
import { JobSourceRegistry } from './job-source-registry.service.ts';
import { NewJobAlertsService } from './new-job-alerts.service.ts';

@Module({
  imports: [NotificationsModule, PartnersModule, PhotosModule],
  controllers: [JobBoardController],
  providers: [
    EarningQueriesService,
    JobBoardQueriesService,
    JobSourceRegistry,
    NewJobAlertsService,
  ],
  exports: [JobSourceRegistry, NewJobAlertsService],
})
export class JobBoardModule {}

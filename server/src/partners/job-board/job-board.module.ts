import { Module } from '@nestjs/common';
import { UsersModule } from '../../identity/users/users.module.ts';
import { NotificationsModule } from '../../messaging/notifications/notifications.module.ts';
import { PartnersModule } from '../accounts/partners.module.ts';
import { PhotosModule } from '../../platform/media/photos.module.ts';
import { EarningQueriesService } from './earning-queries.service.ts';
import { JobBoardController } from './job-board.controller.ts';
import { JobBoardQueriesService } from './job-board-queries.service.ts';
import { JobSourceRegistry } from './job-source-registry.service.ts';
import { NewJobAlertsService } from './new-job-alerts.service.ts';
import { StopQueriesService } from './stop-queries.service.ts';

@Module({
  imports: [NotificationsModule, PartnersModule, PhotosModule, UsersModule],
  controllers: [JobBoardController],
  providers: [
    EarningQueriesService,
    JobBoardQueriesService,
    JobSourceRegistry,
    NewJobAlertsService,
    StopQueriesService,
  ],
  exports: [JobSourceRegistry, NewJobAlertsService],
})
export class JobBoardModule {}

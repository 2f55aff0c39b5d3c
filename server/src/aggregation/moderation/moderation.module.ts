import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AuditLogModule } from '../../identity/audit-log/audit-log.module.ts';
import { RealtimeModule } from '../../identity/realtime/realtime.module.ts';
import { BlocksModule } from '../../messaging/blocks/blocks.module.ts';
import { ChatModule } from '../../messaging/chat/chat.module.ts';
import { PartnersModule } from '../../partners/accounts/partners.module.ts';
import { PhotosModule } from '../../platform/media/photos.module.ts';
import { QuotasModule } from '../../platform/quotas/quotas.module.ts';
import { StatusHistoryModule } from '../../platform/status-history/status-history.module.ts';
import { ShareModule } from '../../services/share/share.module.ts';
import { UsersModule } from '../../identity/users/users.module.ts';
import { BlocksController } from './blocks.controller.ts';
import { ContentReportEntity } from './content-report.entity.ts';
import { ContentReportsController } from './content-reports.controller.ts';
import { ContentReportsService } from './content-reports.service.ts';
import { ModerationPersonalDataService } from './moderation-personal-data.service.ts';
import { OperatorChatMessagesController } from './operator-chat-messages.controller.ts';
import { OperatorContentReportsController } from './operator-content-reports.controller.ts';
import { OperatorContentReportsService } from './operator-content-reports.service.ts';
import { OperatorReviewsController } from './operator-reviews.controller.ts';
import { OperatorSharePostsController } from './operator-share-posts.controller.ts';
import { UserBlockingService } from './user-blocking.service.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([ContentReportEntity]),
    AuditLogModule,
    BlocksModule,
    ChatModule,
    PartnersModule,
    PhotosModule,
    QuotasModule,
    RealtimeModule,
    ShareModule,
    StatusHistoryModule,
    UsersModule,
  ],
  controllers: [
    BlocksController,
    ContentReportsController,
    OperatorChatMessagesController,
    OperatorContentReportsController,
    OperatorReviewsController,
    OperatorSharePostsController,
  ],
  providers: [
    ContentReportsService,
    ModerationPersonalDataService,
    OperatorContentReportsService,
    UserBlockingService,
  ],
  exports: [ModerationPersonalDataService],
})
export class ModerationModule {}

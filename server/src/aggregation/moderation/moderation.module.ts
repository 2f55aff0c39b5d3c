import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AuditLogModule } from '../../identity/audit-log/audit-log.module.ts';
import { BlocksModule } from '../../messaging/blocks/blocks.module.ts';
import { ChatModule } from '../../messaging/chat/chat.module.ts';
import { PhotosModule } from '../../platform/media/photos.module.ts';
import { ShareModule } from '../../services/share/share.module.ts';
import { UsersModule } from '../../identity/users/users.module.ts';
import { ContentReportEntity } from './content-report.entity.ts';
import { ContentReportsController } from './content-reports.controller.ts';
import { ContentReportsService } from './content-reports.service.ts';
import { ModerationPersonalDataService } from './moderation-personal-data.service.ts';
import { OperatorChatMessagesController } from './operator-chat-messages.controller.ts';
import { OperatorContentReportsController } from './operator-content-reports.controller.ts';
import { OperatorContentReportsService } from './operator-content-reports.service.ts';
import { OperatorSharePostsController } from './operator-share-posts.controller.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([ContentReportEntity]),
    AuditLogModule,
    BlocksModule,
    ChatModule,
    PhotosModule,
    ShareModule,
    UsersModule,
  ],
  controllers: [
    ContentReportsController,
    OperatorChatMessagesController,
    OperatorContentReportsController,
    OperatorSharePostsController,
  ],
  providers: [ContentReportsService, ModerationPersonalDataService, OperatorContentReportsService],
  exports: [ModerationPersonalDataService],
})
export class ModerationModule {}

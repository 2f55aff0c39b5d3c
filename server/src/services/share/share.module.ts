import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AddressesModule } from '../../catalog/addresses/addresses.module.ts';
import { AuditLogModule } from '../../identity/audit-log/audit-log.module.ts';
import { BlocksModule } from '../../messaging/blocks/blocks.module.ts';
import { ChatModule } from '../../messaging/chat/chat.module.ts';
import { DictionaryModule } from '../../catalog/dictionary/dictionary.module.ts';
import { NotificationsModule } from '../../messaging/notifications/notifications.module.ts';
import { PhotosModule } from '../../platform/media/photos.module.ts';
import { RealtimeModule } from '../../identity/realtime/realtime.module.ts';
import { QuotasModule } from '../../platform/quotas/quotas.module.ts';
import { StatusHistoryModule } from '../../platform/status-history/status-history.module.ts';
import { UsersModule } from '../../identity/users/users.module.ts';
import { FeedQueriesService } from './feed-queries.service.ts';
import { AlertDeliveryService } from './keyword-alerts/alert-delivery.service.ts';
import { KeywordAlertEntity } from './keyword-alerts/keyword-alert.entity.ts';
import { KeywordAlertsController } from './keyword-alerts/keyword-alerts.controller.ts';
import { KeywordAlertsService } from './keyword-alerts/keyword-alerts.service.ts';
import { OperatorPickupRequestsController } from './operator-pickup-requests.controller.ts';
import { OperatorSharePostsService } from './operator-share-posts.service.ts';
import { PickupRequestQueriesService } from './pickup-request-queries.service.ts';
import { PickupRequestEntity } from './pickup-request.entity.ts';
import { PickupRequestsController } from './pickup-requests.controller.ts';
import { PickupRequestsService } from './pickup-requests.service.ts';
import { PostVisibilityService } from './post-visibility.service.ts';
import { OperatorProhibitedTermsController } from './prohibited-terms/operator-prohibited-terms.controller.ts';
import { ProhibitedTermEntity } from './prohibited-terms/prohibited-term.entity.ts';
import { ProhibitedTermsService } from './prohibited-terms/prohibited-terms.service.ts';
import { ReservationsService } from './reservations.service.ts';
import { SharePersonalDataService } from './share-personal-data.service.ts';
import { SharePostQueriesService } from './share-post-queries.service.ts';
import { SharePostEntity } from './share-post.entity.ts';
import { SharePostsController } from './share-posts.controller.ts';
import { SharePostsService } from './share-posts.service.ts';
import { ShareStatusService } from './share-status.service.ts';
import { ShareScheduler } from './share.scheduler.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([
      KeywordAlertEntity,
      PickupRequestEntity,
      ProhibitedTermEntity,
      SharePostEntity,
    ]),
    AddressesModule,
    AuditLogModule,
    BlocksModule,
    ChatModule,
    DictionaryModule,
    NotificationsModule,
    PhotosModule,
    QuotasModule,
    RealtimeModule,
    StatusHistoryModule,
    UsersModule,
  ],
  controllers: [
    KeywordAlertsController,
    OperatorPickupRequestsController,
    OperatorProhibitedTermsController,
    PickupRequestsController,
    SharePostsController,
  ],
  providers: [
    AlertDeliveryService,
    FeedQueriesService,
    KeywordAlertsService,
    OperatorSharePostsService,
    PickupRequestQueriesService,
    PickupRequestsService,
    PostVisibilityService,
    ProhibitedTermsService,
    ReservationsService,
    SharePersonalDataService,
    SharePostQueriesService,
    SharePostsService,
    ShareScheduler,
    ShareStatusService,
  ],
  exports: [
    OperatorSharePostsService,
    ReservationsService,
    SharePersonalDataService,
    SharePostQueriesService,
    SharePostsService,
  ],
})
export class ShareModule {}

import { Module, type OnModuleInit } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { ActivityModule } from '../activity/activity.module.ts';
import { ActivityService } from '../activity/activity.service.ts';
import { AddressesModule } from '../addresses/addresses.module.ts';
import { BlocksModule } from '../blocks/blocks.module.ts';
import { ChatModule } from '../chat/chat.module.ts';
import { DictionaryModule } from '../dictionary/dictionary.module.ts';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { PhotosModule } from '../photos/photos.module.ts';
import { RealtimeModule } from '../realtime/realtime.module.ts';
import { StatusHistoryModule } from '../status-history/status-history.module.ts';
import { UsersModule } from '../users/users.module.ts';
import { FeedService } from './feed.service.ts';
import { PickupRequestQueriesService } from './pickup-request-queries.service.ts';
import { PickupRequestEntity } from './pickup-request.entity.ts';
import { PickupRequestsController } from './pickup-requests.controller.ts';
import { PickupRequestsService } from './pickup-requests.service.ts';
import { ReservationsService } from './reservations.service.ts';
import { SharePersonalDataService } from './share-personal-data.service.ts';
import { SharePostQueriesService } from './share-post-queries.service.ts';
import { SharePostEntity } from './share-post.entity.ts';
import { SharePostsController } from './share-posts.controller.ts';
import { SharePostsService } from './share-posts.service.ts';
import { PICKUP_REQUEST_ACTIVITY_SOURCE, SHARE_POST_ACTIVITY_SOURCE } from './share-sources.ts';
import { ShareStatusService } from './share-status.service.ts';
import { ShareScheduler } from './share.scheduler.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([PickupRequestEntity, SharePostEntity]),
    ActivityModule,
    AddressesModule,
    BlocksModule,
    ChatModule,
    DictionaryModule,
    NotificationsModule,
    PhotosModule,
    RealtimeModule,
    StatusHistoryModule,
    UsersModule,
  ],
  controllers: [PickupRequestsController, SharePostsController],
  providers: [
    FeedService,
    PickupRequestQueriesService,
    PickupRequestsService,
    ReservationsService,
    SharePersonalDataService,
    SharePostQueriesService,
    SharePostsService,
    ShareScheduler,
    ShareStatusService,
  ],
  exports: [SharePersonalDataService, SharePostQueriesService, SharePostsService],
})
export class ShareModule implements OnModuleInit {
  constructor(private readonly activity: ActivityService) {}

  onModuleInit(): void {
    this.activity.registerSource(SHARE_POST_ACTIVITY_SOURCE);
    this.activity.registerSource(PICKUP_REQUEST_ACTIVITY_SOURCE);
  }
}

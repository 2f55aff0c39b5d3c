import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AddressesModule } from '../../catalog/addresses/addresses.module.ts';
import { BlocksModule } from '../../messaging/blocks/blocks.module.ts';
import { ChatModule } from '../../messaging/chat/chat.module.ts';
import { DictionaryModule } from '../../catalog/dictionary/dictionary.module.ts';
import { NotificationsModule } from '../../messaging/notifications/notifications.module.ts';
import { PhotosModule } from '../../platform/media/photos.module.ts';
import { RealtimeModule } from '../../identity/realtime/realtime.module.ts';
import { StatusHistoryModule } from '../../platform/status-history/status-history.module.ts';
import { UsersModule } from '../../identity/users/users.module.ts';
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
import { ShareStatusService } from './share-status.service.ts';
import { ShareScheduler } from './share.scheduler.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([PickupRequestEntity, SharePostEntity]),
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
export class ShareModule {}

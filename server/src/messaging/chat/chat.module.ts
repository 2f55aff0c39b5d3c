import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { UsersModule } from '../../identity/users/users.module.ts';
import { QuotasModule } from '../../platform/quotas/quotas.module.ts';
import { BlocksModule } from '../blocks/blocks.module.ts';
import { PhotosModule } from '../../platform/media/photos.module.ts';
import { RealtimeModule } from '../../identity/realtime/realtime.module.ts';
import { ChatMessageEntity } from './chat-message.entity.ts';
import { ChatMessagesService } from './chat-messages.service.ts';
import { ChatParticipantEntity } from './chat-participant.entity.ts';
import { ChatPersonalDataService } from './chat-personal-data.service.ts';
import { ChatThreadQueriesService } from './chat-thread-queries.service.ts';
import { ChatThreadEntity } from './chat-thread.entity.ts';
import { ChatThreadsService } from './chat-threads.service.ts';
import { ChatController } from './chat.controller.ts';
import { ThreadRecordRegistry } from './thread-record-registry.service.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([ChatMessageEntity, ChatParticipantEntity, ChatThreadEntity]),
    BlocksModule,
    PhotosModule,
    QuotasModule,
    RealtimeModule,
    UsersModule,
  ],
  controllers: [ChatController],
  providers: [
    ChatMessagesService,
    ChatPersonalDataService,
    ChatThreadQueriesService,
    ChatThreadsService,
    ThreadRecordRegistry,
  ],
  exports: [ChatMessagesService, ChatPersonalDataService, ChatThreadsService, ThreadRecordRegistry],
})
export class ChatModule {}

import { Module } from '@nestjs/common';
import { ActivityModule } from '../activity/activity.module.ts';
import { ChatModule } from '../chat/chat.module.ts';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { PartnersModule } from '../partners/partners.module.ts';
import { UsersModule } from '../users/users.module.ts';
import { HomeController } from './home.controller.ts';
import { HomeService } from './home.service.ts';

@Module({
  imports: [ActivityModule, ChatModule, NotificationsModule, PartnersModule, UsersModule],
  controllers: [HomeController],
  providers: [HomeService],
})
export class HomeModule {}

import { Module } from '@nestjs/common';
import { ActivityModule } from '../activity/activity.module.ts';
import { ChatModule } from '../../messaging/chat/chat.module.ts';
import { NotificationsModule } from '../../messaging/notifications/notifications.module.ts';
import { PartnersModule } from '../../partners/accounts/partners.module.ts';
import { UsersModule } from '../../identity/users/users.module.ts';
import { HomeController } from './home.controller.ts';
import { HomeService } from './home.service.ts';

@Module({
  imports: [ActivityModule, ChatModule, NotificationsModule, PartnersModule, UsersModule],
  controllers: [HomeController],
  providers: [HomeService],
})
export class HomeModule {}

import { type Notification, notificationSchema } from '@holgabun/contracts/notifications';
import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@holgabun/contracts/pagination';
import { Controller, Get, HttpCode, HttpStatus, Post, Query } from '@nestjs/common';
import { IdParam, Returns, UserId } from '../http/route-decorators.ts';
import { NotificationsService } from './notifications.service.ts';

@Controller('notifications')
export class NotificationsController {
  constructor(private readonly notifications: NotificationsService) {}

  @Get()
  @Returns(createPageSchema(notificationSchema))
  listNotifications(
    @UserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Notification>> {
    return this.notifications.listNotifications(userId, query);
  }

  @Post('read')
  @HttpCode(HttpStatus.NO_CONTENT)
  markAllRead(@UserId() userId: string): Promise<void> {
    return this.notifications.markAllRead(userId);
  }

  @Post(':id/read')
  @Returns(notificationSchema)
  markRead(@UserId() userId: string, @IdParam() id: string): Promise<Notification> {
    return this.notifications.markRead(userId, id);
  }
}

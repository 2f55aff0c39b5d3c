import { type Notification, notificationSchema } from '@holgabun/contracts/messaging/notifications';
import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@holgabun/contracts/common/pagination';
import { Controller, Get, HttpCode, HttpStatus, Post, Query } from '@nestjs/common';
import { IdParam, Operation, UserId } from '../../platform/http/route-decorators.ts';
import { Idempotent } from '../../platform/idempotency/idempotent.decorator.ts';
import { NotificationsService } from './notifications.service.ts';

@Controller('notifications')
export class NotificationsController {
  constructor(private readonly notifications: NotificationsService) {}

  @Get()
  @Operation('List notifications', createPageSchema(notificationSchema))
  listNotifications(
    @UserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Notification>> {
    return this.notifications.listNotifications(userId, query);
  }

  @Post('read')
  @Idempotent()
  @HttpCode(HttpStatus.NO_CONTENT)
  @Operation('Mark all notifications as read')
  markAllRead(@UserId() userId: string): Promise<void> {
    return this.notifications.markAllRead(userId);
  }

  @Post(':id/read')
  @Idempotent()
  @Operation('Mark a notification as read', notificationSchema)
  markRead(@UserId() userId: string, @IdParam() id: string): Promise<Notification> {
    return this.notifications.markRead(userId, id);
  }
}

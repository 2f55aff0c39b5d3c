import type { HomeSummary } from '@holgabun/contracts/home';
import { DEFAULT_PAGE_SIZE } from '@holgabun/contracts/pagination';
import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { ActivityService } from '../activity/activity.service.ts';
import { ChatThreadsService } from '../chat/chat-threads.service.ts';
import { NotificationsService } from '../notifications/notifications.service.ts';
import { PartnersService } from '../partners/partners.service.ts';
import { UsersService } from '../users/users.service.ts';

@Injectable()
export class HomeService {
  constructor(
    private readonly manager: EntityManager,
    private readonly activity: ActivityService,
    private readonly chatThreads: ChatThreadsService,
    private readonly notifications: NotificationsService,
    private readonly partners: PartnersService,
    private readonly users: UsersService,
  ) {}

  async getSummary(userId: string): Promise<HomeSummary> {
    const [user, activePage, unreadNotificationCount, unreadMessageCount, partnerStatus] =
      await Promise.all([
        this.users.getUser(this.manager, userId),
        this.activity.listActivity(userId, { state: 'active', limit: DEFAULT_PAGE_SIZE }),
        this.notifications.countUnreadNotifications(userId),
        this.chatThreads.countUnreadMessages(userId),
        this.partners.findPartnerStatus(userId),
      ]);
    return {
      user,
      activeItems: [
        ...activePage.items.filter((item) => item.pendingAction !== null),
        ...activePage.items.filter((item) => item.pendingAction === null),
      ],
      unreadNotificationCount,
      unreadMessageCount,
      partnerStatus,
    };
  }
}

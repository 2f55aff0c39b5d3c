import type { HomeSummary } from '@holgabun/contracts/aggregation/home';
import { DEFAULT_PAGE_SIZE } from '@holgabun/contracts/common/pagination';
import { MAX_UNREAD_COUNT } from '@holgabun/contracts/messaging/notifications';
import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { ActivityService } from '../activity/activity.service.ts';
import { ChatThreadsService } from '../../messaging/chat/chat-threads.service.ts';
import { NotificationsService } from '../../messaging/notifications/notifications.service.ts';
import { PartnersService } from '../../partners/accounts/partners.service.ts';
import { UsersService } from '../../identity/users/users.service.ts';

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
    const [user, activePage, unreadNotificationCount, unreadCountsByThreadId, partnerStatus] =
      await Promise.all([
        this.users.getUser(this.manager, userId),
        this.activity.listOwnRecords(userId, { state: 'active', limit: DEFAULT_PAGE_SIZE }),
        this.notifications.countUnreadNotifications(userId),
        this.chatThreads.countUnreadMessagesByThreadId(userId),
        this.partners.findPartnerStatus(userId),
      ]);
    const unreadMessageCount = Object.values(unreadCountsByThreadId).reduce(
      (sum, count) => sum + count,
      0,
    );
    return {
      user,
      activeItems: [
        ...activePage.items.filter((item) => item.pendingAction !== null),
        ...activePage.items.filter((item) => item.pendingAction === null),
      ],
      unreadNotificationCount,
      unreadMessageCount: Math.min(unreadMessageCount, MAX_UNREAD_COUNT),
      unreadCountsByThreadId,
      partnerStatus,
    };
  }
}

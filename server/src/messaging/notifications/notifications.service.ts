import type { MessageParams } from '@holgabun/contracts/common/errors';
import {
  getUrgency,
  isSmsNotificationType,
} from '@holgabun/contracts/messaging/notification-urgency';
import {
  MAX_UNREAD_COUNT,
  type Notification,
  type NotificationType,
} from '@holgabun/contracts/messaging/notifications';
import type { Page, PageQuery } from '@holgabun/contracts/common/pagination';
import type { RecordReference } from '@holgabun/contracts/common/records';
import { Injectable } from '@nestjs/common';
import { Any, DataSource, type EntityManager, IsNull } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { findNewestFirstPage, mapPage } from '../../platform/database/pagination.ts';
import { streamRows } from '../../platform/database/row-stream.ts';
import { NotFoundError } from '../../platform/http/api-error.ts';
import type { PersonalDataProvider } from '../../platform/personal-data-provider.ts';
import { RealtimeService } from '../../identity/realtime/realtime.service.ts';
import { SmsService } from '../sms/sms.service.ts';
import { insertNotifications } from './notification-queries.ts';
import { NotificationEntity } from './notification.entity.ts';

export interface NewNotification extends RecordReference {
  userId: string;
  type: NotificationType;
  /**
   * The record's `title`, `neighborhood` and `date`, which the inbox shows under the text, and any
   * amounts. Never a person's name, street address or message.
   */
  params?: MessageParams;
}

const SUBJECT_PARAM_NAMES = ['title', 'englishName', 'neighborhood', 'date'];

function toNotification({
  userId,
  smsDueAt,
  readAt,
  createdAt,
  ...fields
}: NotificationEntity): Notification {
  return { ...fields, readAt: readAt?.toISOString() ?? null, createdAt: createdAt.toISOString() };
}

@Injectable()
export class NotificationsService implements PersonalDataProvider {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly realtime: RealtimeService,
    private readonly sms: SmsService,
  ) {}

  /**
   * Adds inbox entries in one statement, and tells the recipients' open apps after the commit.
   * `NOTIFICATION_URGENCIES` decides which of them also go by SMS.
   */
  async notifyUsers(manager: EntityManager, notifications: NewNotification[]): Promise<void> {
    if (notifications.length === 0) {
      return;
    }
    await insertNotifications(manager, notifications, this.clock.now());
    const immediateMessages = notifications.flatMap(({ userId, type, params }) =>
      isSmsNotificationType(type) && getUrgency(type) === 'immediate'
        ? { userId, type, params }
        : [],
    );
    await this.sms.enqueueMessages(manager, immediateMessages);
    this.publishChanges(manager, notifications);
  }

  /**
   * Returns the `title`, `neighborhood` and `date` of the user's latest entry about `recordId`, for
   * a caller in a group that cannot read the record.
   */
  async findSubject(
    manager: EntityManager,
    userId: string,
    recordId: string,
  ): Promise<MessageParams> {
    const latest = await manager.findOne(NotificationEntity, {
      where: { userId, recordId },
      order: { createdAt: 'DESC' },
    });
    const entries = Object.entries(latest?.params ?? {});
    return Object.fromEntries(entries.filter(([name]) => SUBJECT_PARAM_NAMES.includes(name)));
  }

  async listNotifications(userId: string, query: PageQuery): Promise<Page<Notification>> {
    const queryBuilder = this.dataSource
      .createQueryBuilder(NotificationEntity, 'notification')
      .where({ userId });
    return mapPage(await findNewestFirstPage(queryBuilder, query), toNotification);
  }

  async countUnreadNotifications(userId: string): Promise<number> {
    const unread = await this.dataSource.manager.find(NotificationEntity, {
      select: { id: true },
      where: { userId, readAt: IsNull() },
      take: MAX_UNREAD_COUNT,
    });
    return unread.length;
  }

  async markRead(userId: string, id: string): Promise<Notification> {
    const { manager } = this.dataSource;
    await manager.update(
      NotificationEntity,
      { id, userId, readAt: IsNull() },
      { readAt: this.clock.now() },
    );
    const notification = await manager.findOneBy(NotificationEntity, { id, userId });
    if (!notification) {
      throw new NotFoundError('notification', id);
    }
    return toNotification(notification);
  }

  async markAllRead(userId: string): Promise<void> {
    await this.dataSource.manager.update(
      NotificationEntity,
      { userId, readAt: IsNull() },
      { readAt: this.clock.now() },
    );
  }

  /** Deletes everyone's entries about `recordIds`, for records that are purged. */
  async deleteNotifications(manager: EntityManager, recordIds: string[]): Promise<void> {
    await manager.delete(NotificationEntity, { recordId: Any(recordIds) });
  }

  async purgeRecords(manager: EntityManager, userId: string): Promise<void> {
    await manager.delete(NotificationEntity, { userId });
  }

  async exportRecords(manager: EntityManager, userId: string): Promise<Record<string, unknown>> {
    const queryBuilder = manager
      .createQueryBuilder(NotificationEntity, 'notification')
      .where({ userId });
    return { notifications: streamRows(queryBuilder, 'createdAt', toNotification) };
  }

  /** Sends one event for each record type, so that a large batch costs one broadcast. */
  private publishChanges(manager: EntityManager, notifications: NewNotification[]): void {
    for (const recordType of new Set(
      notifications.map((notification) => notification.recordType),
    )) {
      const group = notifications.filter((notification) => notification.recordType === recordType);
      const [recordId = null, ...otherRecordIds] = new Set(
        group.map((notification) => notification.recordId),
      );
      const userIds = group.map((notification) => notification.userId);
      this.realtime.publishChange(manager, userIds, {
        recordType,
        recordId: otherRecordIds.length > 0 ? null : recordId,
      });
    }
  }
}

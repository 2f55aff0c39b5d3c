import type { Notification } from '@holgabun/contracts/messaging/notifications';
import type { Page } from '@holgabun/contracts/common/pagination';
import { getJson, postJson } from './client';

export const notificationKeys = {
  root: 'notifications',
  list: ['notifications'],
};

export function listNotifications(cursor?: string): Promise<Page<Notification>> {
  return getJson('/notifications', { cursor });
}

export function markNotificationRead(id: string): Promise<Notification> {
  return postJson(`/notifications/${id}/read`);
}

export function markAllNotificationsRead(): Promise<void> {
  return postJson('/notifications/read');
}

import type { Notification } from '@holgabun/contracts/messaging/notifications';
import {
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
  notificationKeys,
} from '../api/notifications';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type PagedQuery, usePagedQuery } from './use-paged-query';

const invalidates = [notificationKeys.root];

export function useNotifications(): PagedQuery<Notification> {
  return usePagedQuery({ queryKey: notificationKeys.list, fetchPage: listNotifications });
}

/** A failure leaves the notification unread, which needs no message. */
export function useMarkNotificationRead(id: string): ApiMutation<Notification> {
  return useApiMutation({
    mutationFn: () => markNotificationRead(id),
    invalidates,
    hasInlineError: true,
  });
}

export function useMarkAllNotificationsRead(): ApiMutation<void> {
  return useApiMutation({ mutationFn: markAllNotificationsRead, invalidates });
}

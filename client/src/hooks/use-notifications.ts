import type { Notification } from '@holgabun/contracts/messaging/notifications';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';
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
export function useMarkNotificationRead(): ApiMutation<Notification, string> {
  return useApiMutation({
    mutationFn: markNotificationRead,
    invalidates,
    hasInlineError: true,
  });
}

/** Marks the entries of a record as read while it is on screen, so that none is sent by SMS. */
export function useMarkRecordNotificationsRead(recordId: string): void {
  const isFocused = useIsFocused();
  const { data: notifications } = useNotifications();
  const unreadId = notifications?.find((item) => item.recordId === recordId && !item.readAt)?.id;
  const { mutate: markRead } = useMarkNotificationRead();
  useEffect(() => {
    if (unreadId && isFocused && AppState.currentState !== 'background') {
      markRead(unreadId);
    }
  }, [unreadId, isFocused, markRead]);
}

export function useMarkAllNotificationsRead(): ApiMutation<void> {
  return useApiMutation({ mutationFn: markAllNotificationsRead, invalidates });
}

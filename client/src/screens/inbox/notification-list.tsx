import type { Notification } from '@holgabun/contracts/messaging/notifications';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openRow } from '../../components/open-row';
import { Card, EmptyState, PagedList, RowIcon, Text } from '../../components/ui';
import { useMarkNotificationRead, useNotifications } from '../../hooks/use-notifications';
import { useServerNow } from '../../hooks/use-server-now';
import { formatRelativeTime } from '../../localization/formatters';
import {
  formatNotificationSubject,
  getNotificationText,
} from '../../localization/notification-text';
import { getNotificationHref } from '../../utils/record-links';
import { RECORD_ICONS } from './record-icons';

function NotificationCard({
  notification,
  now,
}: {
  notification: Notification;
  now: Date;
}): ReactNode {
  const { t } = useTranslation();
  const { id, recordId, recordType } = notification;
  const isUnread = notification.readAt === null;
  const text = getNotificationText(notification);
  const subject = formatNotificationSubject(notification);
  const serviceName = t(`activity.types.${recordType}`, { defaultValue: '' });
  const age = formatRelativeTime(notification.createdAt, now);
  const markReadMutation = useMarkNotificationRead();

  function openRecord(): void {
    if (isUnread) {
      markReadMutation.mutate(id);
    }
    openRow(getNotificationHref(notification), { id: recordId, title: text, details: [subject] });
  }

  return (
    <Card
      className="flex-row"
      accessibilityLabel={[isUnread && t('inbox.unread'), text, subject, age]
        .filter(Boolean)
        .join(', ')}
      onPress={openRecord}
    >
      <RowIcon
        icon={RECORD_ICONS[recordType]}
        tone={isUnread ? 'primary' : 'neutral'}
        size="small"
      />
      <View className="flex-1 gap-1">
        <Text variant="label" weight={isUnread ? 'semibold' : 'regular'}>
          {text}
        </Text>
        {subject !== '' && <Text variant="caption">{subject}</Text>}
        <Text variant="caption" color="muted">
          {[serviceName, age].filter(Boolean).join(' · ')}
        </Text>
      </View>
      {isUnread && <View className="mt-1.5 h-2 w-2 rounded-full bg-primary" />}
    </Card>
  );
}

export function NotificationList(): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow();
  const query = useNotifications();
  return (
    <PagedList
      query={query}
      renderItem={(notification) => <NotificationCard notification={notification} now={now} />}
      emptyState={
        <EmptyState
          illustration="box"
          title={t('inbox.noUpdatesTitle')}
          message={t('inbox.noUpdatesMessage')}
          action={{ label: t('activity.empty.action'), onPress: () => router.navigate('/') }}
        />
      }
    />
  );
}

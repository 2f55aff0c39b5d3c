import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  formatBadgeCount,
  type Option,
  Screen,
  SegmentedControl,
} from '../../components/ui';
import { useHomeSummary } from '../../hooks/use-home-summary';
import { useMarkAllNotificationsRead } from '../../hooks/use-notifications';
import { NotificationList } from './notification-list';
import { ThreadList } from './thread-list';

type Segment = 'updates' | 'chats';

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const { unreadMessageCount = 0, unreadNotificationCount = 0 } = useHomeSummary().data ?? {};
  const [segment, setSegment] = useState<Segment>(unreadMessageCount > 0 ? 'chats' : 'updates');
  const markAllReadMutation = useMarkAllNotificationsRead();

  function buildOption(value: Segment, unreadCount: number): Option<Segment> {
    const label = t(`inbox.segments.${value}`);
    return { value, label: unreadCount > 0 ? `${label} ${formatBadgeCount(unreadCount)}` : label };
  }

  return (
    <Screen
      isTab
      isScrollable={false}
      title={t('inbox.title')}
      headerRight={
        segment === 'updates' &&
        unreadNotificationCount > 0 && (
          <Button
            label={t('inbox.markAllRead')}
            variant="ghost"
            size="small"
            isLoading={markAllReadMutation.isPending}
            onPress={markAllReadMutation.mutate}
          />
        )
      }
      subheader={
        <SegmentedControl
          label={t('inbox.title')}
          options={[
            buildOption('updates', unreadNotificationCount),
            buildOption('chats', unreadMessageCount),
          ]}
          value={segment}
          onChange={setSegment}
        />
      }
    >
      {segment === 'updates' ? <NotificationList /> : <ThreadList />}
    </Screen>
  );
}

import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  formatBadgeCount,
  IconButton,
  type Option,
  Screen,
  SegmentedControl,
} from '../../components/ui';
import { useHomeSummary } from '../../hooks/use-home-summary';
import { useIsLargeText } from '../../hooks/use-is-large-text';
import { useMarkAllNotificationsRead } from '../../hooks/use-notifications';
import { NotificationList } from './notification-list';
import { ThreadList } from './thread-list';

type Segment = 'updates' | 'chats';

/** With large text the label does not fit beside the title, so an icon replaces it. */
function MarkAllReadButton(): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { mutate: markAllRead, isPending } = useMarkAllNotificationsRead();
  const label = t('inbox.markAllRead');
  return isLargeText ? (
    <IconButton
      icon="check-all"
      color="primary"
      accessibilityLabel={label}
      isDisabled={isPending}
      onPress={markAllRead}
    />
  ) : (
    <Button
      label={label}
      variant="ghost"
      size="small"
      isLoading={isPending}
      onPress={markAllRead}
    />
  );
}

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const { unreadMessageCount = 0, unreadNotificationCount = 0 } = useHomeSummary().data ?? {};
  const [segment, setSegment] = useState<Segment>(unreadMessageCount > 0 ? 'chats' : 'updates');

  function buildOption(value: Segment, unreadCount: number): Option<Segment> {
    const label = t(`inbox.segments.${value}`);
    return { value, label: unreadCount > 0 ? `${label} ${formatBadgeCount(unreadCount)}` : label };
  }

  return (
    <Screen
      isTab
      isScrollable={false}
      title={t('inbox.title')}
      headerRight={segment === 'updates' && unreadNotificationCount > 0 && <MarkAllReadButton />}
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

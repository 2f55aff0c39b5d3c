import type { BlockedUser } from '@holgabun/contracts/aggregation/moderation';
import { getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UserRow } from '../../components/share/user-row';
import { Button, Card, EmptyState, PagedList, Screen } from '../../components/ui';
import { useIsLargeText } from '../../hooks/use-is-large-text';
import { useBlockedUsers, useUnblockUser } from '../../hooks/use-moderation';
import { formatLongDate } from '../../localization/formatters';
import { formatUserName } from '../../localization/messages';

function BlockedUserCard({ user }: { user: BlockedUser }): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const unblockMutation = useUnblockUser(user.id);
  const name = formatUserName(user.displayName);
  const unblockButton = (
    <Button
      label={t('moderation.unblock')}
      accessibilityLabel={t('moderation.unblockUser', { name })}
      variant="outline"
      size="small"
      isLoading={unblockMutation.isPending}
      requiresNetwork
      onPress={() => unblockMutation.mutate()}
    />
  );

  return (
    <Card>
      <UserRow
        name={user.displayName}
        caption={formatLongDate(getSeoulDate(new Date(user.createdAt)))}
        trailing={!isLargeText && unblockButton}
      />
      {isLargeText && unblockButton}
    </Card>
  );
}

export function BlockedUsersScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useBlockedUsers();
  return (
    <Screen title={t('moderation.blockedUsers')} isScrollable={false}>
      <PagedList
        query={query}
        renderItem={(user) => <BlockedUserCard user={user} />}
        emptyState={
          <EmptyState
            illustration="chat"
            title={t('moderation.noBlocksTitle')}
            message={t('moderation.noBlocksMessage')}
          />
        }
      />
    </Screen>
  );
}

import type { BlockedUser } from '@holgabun/contracts/moderation';
import { getSeoulDate } from '@holgabun/contracts/seoul-time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listBlockedUsers, unblockUser } from '../../api/moderation';
import { UserRow } from '../../components/share/user-row';
import { Button, Card, EmptyState, PagedList, Screen } from '../../components/ui';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { usePagedQuery } from '../../hooks/use-paged-query';
import { SHARE_QUERY_ROOTS } from '../../hooks/use-share';
import { formatLongDate } from '../../localization/formatters';

function BlockedUserCard({ user }: { user: BlockedUser }): ReactNode {
  const { t } = useTranslation();
  const mutation = useApiMutation({
    mutationFn: unblockUser,
    invalidates: ['blocks', ...SHARE_QUERY_ROOTS],
    successMessage: t('moderation.unblocked'),
  });
  const name = user.displayName ?? t('common.deletedUser');
  return (
    <Card>
      <UserRow
        name={user.displayName}
        caption={formatLongDate(getSeoulDate(new Date(user.createdAt)))}
        trailing={
          <Button
            label={t('moderation.unblock')}
            accessibilityLabel={t('moderation.unblockUser', { name })}
            variant="outline"
            size="small"
            isLoading={mutation.isPending}
            onPress={() => mutation.mutate(user.id)}
          />
        }
      />
    </Card>
  );
}

export function BlockedUsersScreen(): ReactNode {
  const { t } = useTranslation();
  const query = usePagedQuery({ queryKey: ['blocks'], fetchPage: listBlockedUsers });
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

import type { PickupRequest } from '@holgabun/contracts/share/pickup-requests';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ModerationMenu } from '../../components/moderation/moderation-menu';
import { UserRow } from '../../components/share/user-row';
import { Button, Card, Notice, QueryBoundary, Section, Text } from '../../components/ui';
import type { PagedQuery } from '../../hooks/use-paged-query';
import { useServerNow } from '../../hooks/use-server-now';
import { formatRelativeTime } from '../../localization/formatters';
import { openChat } from './open-chat';
import { PickupActionButton } from './pickup-action-button';
import { formatPickerRecord } from './share-text';

function RequestCard({ request }: { request: PickupRequest }): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow();
  return (
    <Card>
      <UserRow
        name={request.pickerName}
        caption={formatPickerRecord(request.pickerRecord)}
        trailing={
          request.pickerName !== null && (
            <View className="-my-1 -mr-3">
              <ModerationMenu userId={request.pickerId} userName={request.pickerName} />
            </View>
          )
        }
      />
      <View>
        {request.message !== '' && <Text>{request.message}</Text>}
        <Text variant="caption" color="muted">
          {formatRelativeTime(request.createdAt, now)}
        </Text>
      </View>
      <PickupActionButton
        request={request}
        action="accept"
        variant="secondary"
        size="small"
        accessibilityLabel={t('share.post.acceptRequestOf', { name: request.pickerName })}
        onSuccess={openChat}
      />
    </Card>
  );
}

/** The requests that the owner of an open post can accept. */
export function PendingRequests({ query }: { query: PagedQuery<PickupRequest> }): ReactNode {
  const { t } = useTranslation();

  function renderRequests(requests: PickupRequest[]): ReactNode {
    const pendingRequests = requests.filter((request) => request.status === 'pending');
    if (pendingRequests.length === 0 && !query.hasNextPage) {
      return <Notice tone="neutral" icon="bell-outline" message={t('share.post.noRequests')} />;
    }
    return pendingRequests.map((request) => <RequestCard key={request.id} request={request} />);
  }

  return (
    <Section title={t('share.post.requests')}>
      <QueryBoundary query={query} isInline>
        {renderRequests}
      </QueryBoundary>
      {query.hasNextPage && (
        <Button
          label={t('common.loadMore')}
          variant="ghost"
          size="small"
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Section>
  );
}

import type { AddressSnapshot } from '@holgabun/contracts/addresses/address-snapshot';
import { formatFullAddress } from '@holgabun/contracts/addresses/addresses';
import type { PickupRequestDetail } from '@holgabun/contracts/share/pickup-requests';
import type { PickupRequestStatus } from '@holgabun/contracts/share/share-rules';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChatButton } from '../../components/chat/chat-button';
import { UserRow } from '../../components/share/user-row';
import {
  Button,
  Card,
  Icon,
  ListGroup,
  ListRow,
  QueryScreen,
  Text,
  TimelineSection,
} from '../../components/ui';
import { useCurrentUser } from '../../context/auth-context';
import { useRouteId } from '../../hooks/use-route-id';
import { useServerNow } from '../../hooks/use-server-now';
import { usePickupRequest } from '../../hooks/use-share';
import { formatDateTime } from '../../localization/formatters';
import { copyText } from '../../services/clipboard';
import { getRecordHref } from '../../utils/record-links';
import { openChat } from './open-chat';
import { PickupActionButton } from './pickup-action-button';
import { PickupStatusPanel } from './pickup-status-panel';
import { PostCard } from './post-card';
import { formatPickerRecord } from './share-text';

const UPCOMING_STATUSES: Partial<Record<PickupRequestStatus, PickupRequestStatus[]>> = {
  pending: ['accepted', 'done'],
  accepted: ['done'],
};

function PickupAddress({ address }: { address: AddressSnapshot }): ReactNode {
  const { t } = useTranslation();

  return (
    <ListGroup>
      <ListRow
        icon="map-marker-outline"
        title={formatFullAddress(address)}
        subtitle={t('share.request.copyAddress')}
        trailing={<Icon name="content-copy" size={20} color="muted" />}
        onPress={() => copyText(formatFullAddress(address))}
      />
    </ListGroup>
  );
}

function NoShowButton({ request }: { request: PickupRequestDetail }): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow();
  const reportableAt = request.noShowReportableAt;
  if (!reportableAt) {
    return null;
  }
  const disabledReason =
    now < new Date(reportableAt)
      ? t('share.errors.NO_SHOW_TOO_EARLY', { reportableAt: formatDateTime(reportableAt) })
      : undefined;
  return (
    <PickupActionButton
      request={request}
      action="no-show"
      variant="destructive"
      size="small"
      disabledReason={disabledReason}
    />
  );
}

function RequestContent({ request }: { request: PickupRequestDetail }): ReactNode {
  const isPicker = useCurrentUser().id === request.pickerId;
  const { post, status } = request;
  const secondaryProps = { request, variant: 'outline', size: 'small' } as const;

  return (
    <>
      <PickupStatusPanel request={request} />
      {request.address && <PickupAddress address={request.address} />}
      <PostCard post={post} record={{ type: 'share_post', id: post.id, status: post.status }} />
      <Card>
        <UserRow name={request.pickerName} caption={formatPickerRecord(request.pickerRecord)} />
        {request.message !== '' && <Text>{request.message}</Text>}
      </Card>
      <TimelineSection
        recordType="pickup_request"
        history={request.history}
        upcomingStatuses={UPCOMING_STATUSES[status]}
      />
      {status === 'pending' && isPicker && (
        <PickupActionButton {...secondaryProps} action="withdraw" />
      )}
      {status === 'accepted' && <PickupActionButton {...secondaryProps} action="release" />}
      {!isPicker && <NoShowButton request={request} />}
    </>
  );
}

function RequestFooter({ request }: { request: PickupRequestDetail }): ReactNode {
  const { t } = useTranslation();
  const userId = useCurrentUser().id;

  if (request.status === 'pending' && request.pickerId !== userId) {
    return <PickupActionButton request={request} action="accept" onSuccess={openChat} />;
  }
  if (request.declineReason === 'post_reopened' && request.pickerId === userId) {
    return (
      <Button
        label={t('share.request.openPost')}
        onPress={() => router.push(getRecordHref('share_post', request.postId))}
      />
    );
  }
  if (!request.threadId) {
    return (
      <Button
        label={t('share.browse')}
        variant="secondary"
        onPress={() => router.dismissTo('/share')}
      />
    );
  }
  return (
    <View className="flex-row flex-wrap gap-2.5">
      <ChatButton threadId={request.threadId} className="grow" />
      {request.status === 'accepted' && request.confirmedById !== userId && (
        <PickupActionButton request={request} action="picked-up" className="grow" />
      )}
    </View>
  );
}

export function PickupRequestScreen(): ReactNode {
  const { t } = useTranslation();
  const query = usePickupRequest(useRouteId());
  return (
    <QueryScreen
      title={t('share.request.title')}
      query={query}
      renderFooter={(request) => <RequestFooter request={request} />}
    >
      {(request) => <RequestContent request={request} />}
    </QueryScreen>
  );
}

import type { ChatThread } from '@holgabun/contracts/messaging/chat';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PhotoThumbnail } from '../../components/photos/photo-thumbnail';
import { Card, Icon, Text } from '../../components/ui';
import { usePickupRequest } from '../../hooks/use-share';
import { getStatusLabel } from '../../localization/messages';
import { formatThreadTitle } from '../../localization/trade-text';
import { getRecordHref } from '../../utils/record-links';
import { RECORD_ICONS } from './record-icons';

function RecordCard({ thread, caption }: { thread: ChatThread; caption: string }): ReactNode {
  const title = formatThreadTitle(thread);
  return (
    <Card
      isPadded={false}
      className="flex-row items-center gap-3 p-2.5"
      accessibilityLabel={`${title}, ${caption}`}
      onPress={() => router.push(getRecordHref(thread.recordType, thread.recordId))}
    >
      <PhotoThumbnail photo={thread.coverPhoto} size={44} icon={RECORD_ICONS[thread.recordType]} />
      <View className="flex-1">
        <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        <Text variant="caption" color="primary" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {caption}
        </Text>
      </View>
      <Icon name="chevron-right" size={20} color="border-strong" />
    </Card>
  );
}

function ReservationCard({ thread }: { thread: ChatThread }): ReactNode {
  const { t } = useTranslation();
  const { data: request } = usePickupRequest(thread.recordId);
  const statusLabel = request
    ? getStatusLabel('pickup_request', request.declineReason ?? request.status)
    : t('chat.openRecord');
  const caption = request?.status === 'accepted' ? t('chat.reservationHint') : statusLabel;
  return <RecordCard thread={thread} caption={caption} />;
}

/** Opens the record that the thread belongs to. A pickup request also shows its status. */
export function ThreadRecordLink({ thread }: { thread: ChatThread }): ReactNode {
  const { t } = useTranslation();
  return thread.recordType === 'pickup_request' ? (
    <ReservationCard thread={thread} />
  ) : (
    <RecordCard thread={thread} caption={t('chat.openRecord')} />
  );
}

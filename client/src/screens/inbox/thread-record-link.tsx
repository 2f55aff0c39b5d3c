import type { ChatThreadDetail } from '@holgabun/contracts/messaging/chat';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PhotoThumbnail } from '../../components/photos/photo-thumbnail';
import { Card, Icon, Text } from '../../components/ui';
import { getStatusLabel } from '../../localization/messages';
import { formatThreadTitle } from '../../localization/trade-text';
import { getRecordHref } from '../../utils/record-links';
import { RECORD_ICONS } from './record-icons';

function getCaption({ recordType, recordStatus }: ChatThreadDetail, t: TFunction): string {
  if (!recordStatus) {
    return t('chat.openRecord');
  }
  return recordStatus === 'accepted'
    ? t('chat.reservationHint')
    : getStatusLabel(recordType, recordStatus);
}

/** Opens the record that the thread belongs to. A pickup request also shows its status. */
export function ThreadRecordLink({ thread }: { thread: ChatThreadDetail }): ReactNode {
  const { t } = useTranslation();
  const title = formatThreadTitle(thread);
  const caption = getCaption(thread, t);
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

import { formatFullAddress } from '@holgabun/contracts/addresses/addresses';
import type { CarryOutDetail } from '@holgabun/contracts/carry-out/carry-out';
import { formatItemsTitle } from '@holgabun/contracts/carry-out/item-list';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PhotoThumbnail } from '../../../components/photos/photo-thumbnail';
import {
  Button,
  Card,
  Icon,
  RecordHelpButton,
  StatusChip,
  Text,
  Timeline,
} from '../../../components/ui';
import { useIsLargeText } from '../../../hooks/use-is-large-text';
import { formatDate } from '../../../localization/formatters';
import { WorkSummary } from '../work-summary';
import { CancelActions } from './cancel-actions';

/** The request above its quotes. It expands to the details, the timeline and the actions. */
export function RequestOverview({ request }: { request: CarryOutDetail }): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const [isExpanded, setIsExpanded] = useState(false);
  const toggleLabel = t(
    isExpanded ? 'carryOut.comparison.hideRequest' : 'carryOut.comparison.showRequest',
  );
  return (
    <>
      <Card
        accessibilityLabel={toggleLabel}
        accessibilityValue={{ text: `${request.items}, ${formatDate(request.date)}` }}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <View className="flex-row items-center gap-3">
          {!isLargeText && (
            <PhotoThumbnail photo={request.photos[0]} size={64} icon="truck-outline" />
          )}
          <View className="flex-1 gap-0.5">
            <StatusChip recordType="carry_out" status={request.status} />
            <Text weight="bold" numberOfLines={2}>
              {formatItemsTitle(request.items)}
            </Text>
            <Text variant="caption" color="muted">
              {formatDate(request.date)} · {toggleLabel}
            </Text>
          </View>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" />
        </View>
      </Card>
      {isExpanded && (
        <>
          <WorkSummary work={request} location={formatFullAddress(request.address)} />
          <Button
            label={t('carryOut.edit.title')}
            icon="pencil-outline"
            variant="outline"
            size="small"
            disabledReason={
              request.hasPendingPayment ? t('carryOut.edit.paymentPending') : undefined
            }
            onPress={() => router.push(`/carry-out/${request.id}/edit`)}
          />
          <Card>
            <Timeline
              recordType="carry_out"
              history={request.history}
              upcomingStatuses={['booked', 'done']}
            />
          </Card>
          <CancelActions request={request} />
          <RecordHelpButton recordId={request.id} />
        </>
      )}
    </>
  );
}

import { JOB_RECORD_TYPES, type PartnerStop } from '@holgabun/contracts/partners/job-board';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openRecordRow } from '../../components/open-row';
import { CustomerDetails } from '../../components/partners/customer-card';
import { ReservationNumbers } from '../../components/partners/reservation-numbers';
import {
  Badge,
  Card,
  Divider,
  EmptyState,
  Icon,
  PagedList,
  PressableArea,
  Screen,
  StatusChip,
  Text,
} from '../../components/ui';
import { useTodayStops } from '../../hooks/use-partners';
import { describeJob } from '../../localization/partner-text';
import { formatTimeWindow } from '../../localization/time-window-text';

function StopCard({ stop }: { stop: PartnerStop }): ReactNode {
  const { t } = useTranslation();
  const recordType = JOB_RECORD_TYPES[stop.kind];
  const { title, detail } = describeJob(stop.summary);
  return (
    <Card>
      <PressableArea
        accessibilityLabel={`${title}, ${detail}`}
        onPress={() =>
          openRecordRow({ recordType, id: stop.id, status: stop.status, title, details: [detail] })
        }
        className="min-h-touch flex-row items-center gap-2"
      >
        <View className="flex-1 gap-1">
          <View className="flex-row flex-wrap gap-1.5 pb-0.5">
            <StatusChip recordType={recordType} status={stop.status} />
            <Badge label={t(`partners.kinds.${stop.kind}`)} tone="neutral" />
          </View>
          <Text variant="heading" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        </View>
        <Icon name="chevron-right" color="muted" />
      </PressableArea>
      <Divider />
      <CustomerDetails customer={stop.customer} threadId={stop.threadId} />
      {stop.kind === 'carry_out' && <ReservationNumbers reservationNos={stop.reservationNos} />}
    </Card>
  );
}

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useTodayStops();

  function renderStop(stop: PartnerStop, index: number): ReactElement {
    const isFirstOfWindow = query.data?.[index - 1]?.timeWindow !== stop.timeWindow;
    return (
      <View className="gap-2">
        {isFirstOfWindow && (
          <Text variant="heading" accessibilityRole="header">
            {formatTimeWindow(stop.timeWindow)}
          </Text>
        )}
        <StopCard stop={stop} />
      </View>
    );
  }

  return (
    <Screen title={t('partners.today.title')} isScrollable={false}>
      <PagedList
        query={query}
        renderItem={renderStop}
        emptyState={
          <EmptyState
            illustration="truck"
            title={t('partners.today.emptyTitle')}
            message={t('partners.today.emptyMessage')}
            action={{
              label: t('partners.today.openJobs'),
              onPress: () => router.dismissTo('/partner/jobs'),
            }}
          />
        }
      />
    </Screen>
  );
}

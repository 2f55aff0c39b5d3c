import type { RecordType } from '@holgabun/contracts/records';
import type { StatusChange } from '@holgabun/contracts/status-history';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, StatusChip, Text, Timeline } from '../ui';

interface ProgressCardProps {
  recordType: RecordType;
  status: string;
  history: StatusChange[];
  /** The timeline of a record that goes as planned. Leave it empty for one that has ended early. */
  expectedStatuses: readonly string[];
}

export function ProgressCard({
  recordType,
  status,
  history,
  expectedStatuses,
}: ProgressCardProps): ReactNode {
  const { t } = useTranslation();
  // A release takes the record back to its first status.
  const currentHistory = history.slice(
    history.findLastIndex((change) => change.status === 'released') + 1,
  );
  const currentIndex = Math.max(
    0,
    ...currentHistory.map((change) => expectedStatuses.indexOf(change.status)),
  );

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="heading" accessibilityRole="header">
          {t('common.progress')}
        </Text>
        <StatusChip recordType={recordType} status={status} />
      </View>
      <Timeline
        recordType={recordType}
        history={history}
        upcomingStatuses={expectedStatuses.slice(currentIndex + 1)}
      />
    </Card>
  );
}

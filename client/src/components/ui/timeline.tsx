import type { RecordType } from '@holgabun/contracts/common/records';
import type { StatusChange } from '@holgabun/contracts/common/status-history';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDateTime } from '../../localization/formatters';
import { getStatusLabel } from '../../localization/messages';
import { Card } from './card';
import { Icon, IconCircle } from './icon';
import { Section } from './section';
import { StatusChip } from './status-chip';
import { getStatusStyle } from './status-styles';
import { Text } from './text';

interface TimelineEntry {
  status: string;
  /** Undefined for a status that is not reached yet. */
  time?: string;
  reason?: string | null;
}

function TimelineRow({
  label,
  entry,
  isLast,
}: {
  label: string;
  entry: TimelineEntry;
  isLast: boolean;
}): ReactNode {
  const { icon, tone } = getStatusStyle(entry.status);
  const isReached = entry.time !== undefined;

  return (
    <View accessible className="flex-row gap-3">
      <View className="items-center">
        {isReached ? (
          <IconCircle
            icon={icon}
            tone={tone === 'error' || tone === 'neutral' ? tone : 'primary'}
            size="small"
          />
        ) : (
          <View className="h-9 w-9 items-center justify-center rounded-full border border-dashed border-border-strong">
            <Icon name={icon} size={18} color="border-strong" />
          </View>
        )}
        {!isLast && <View className="my-1 min-h-3 w-0.5 grow rounded-full bg-border" />}
      </View>
      <View className={clsx('flex-1', !isReached && 'pt-2', !isLast && 'pb-4')}>
        <Text
          variant="label"
          weight={isReached ? 'semibold' : 'regular'}
          color={isReached ? 'foreground' : 'muted'}
        >
          {label}
        </Text>
        {isReached && (
          <Text variant="caption" color="muted">
            {entry.time}
          </Text>
        )}
        {Boolean(entry.reason) && (
          <Text variant="caption" className="pt-1">
            {entry.reason}
          </Text>
        )}
      </View>
    </View>
  );
}

interface TimelineProps {
  recordType: RecordType;
  history: readonly StatusChange[];
  /** The statuses that normally follow. They show as outlines after the history. */
  upcomingStatuses?: readonly string[];
  /** Turns a reason code into text. By default a reason shows as it is. */
  formatReason?: (reason: string, change: StatusChange) => string | null | undefined;
}

export function Timeline({
  recordType,
  history,
  upcomingStatuses = [],
  formatReason = (reason) => reason,
}: TimelineProps): ReactNode {
  const entries: TimelineEntry[] = [
    ...history.map((change) => ({
      status: change.status,
      time: formatDateTime(change.createdAt),
      reason: change.reason && formatReason(change.reason, change),
    })),
    ...upcomingStatuses.map((status) => ({ status })),
  ];

  return (
    <View>
      {entries.map((entry, index) => (
        <TimelineRow
          key={index}
          label={getStatusLabel(recordType, entry.status)}
          entry={entry}
          isLast={index === entries.length - 1}
        />
      ))}
    </View>
  );
}

/** `status` adds a chip to the title row, for a screen that shows none elsewhere. */
export function TimelineSection({
  status,
  ...props
}: TimelineProps & { status?: string }): ReactNode {
  const { t } = useTranslation();
  const chip = status ? <StatusChip recordType={props.recordType} status={status} /> : null;
  return (
    <Section title={t('common.progress')} accessory={chip}>
      <Card>
        <Timeline {...props} />
      </Card>
    </Section>
  );
}

import {
  type Job,
  JOB_RECORD_TYPES,
  type AssignmentState,
} from '@holgabun/contracts/partners/job-board';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openRecordRow } from '../../components/open-row';
import { PhotoThumbnail } from '../../components/photos/photo-thumbnail';
import { Badge, Card, Divider, Icon, StatusChip, Text } from '../../components/ui';
import { useIsLargeText } from '../../hooks/use-is-large-text';
import { formatNeighborhood } from '../../localization/area-names';
import { formatDuration, formatMoney } from '../../localization/formatters';
import { getStatusLabel } from '../../localization/messages';
import { describeJob } from '../../localization/partner-text';
import { formatVisitTime } from '../../localization/time-window-text';
import { KIND_ICONS } from './kind-icons';

interface JobCardProps {
  job: Job;
  now: Date;
  /** The list of assignments that the card is in. A job on the board has none. */
  state?: AssignmentState;
}

export function JobCard({ job, now, state }: JobCardProps): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const recordType = JOB_RECORD_TYPES[job.kind];
  const { title, detail } = describeJob(job.summary);
  const location = formatNeighborhood(job);
  const remainingMs = job.closesAt ? Date.parse(job.closesAt) - now.getTime() : 0;
  const deadline =
    remainingMs > 0
      ? t('partners.job.closesIn', { duration: formatDuration(remainingMs) })
      : t('partners.job.dateUnset');
  const schedule = job.date ? formatVisitTime(job.date, job.timeWindow) : deadline;
  const amount = job.amountKrw === null ? '' : formatMoney(job.amountKrw);
  const details = [detail, location, schedule, amount];
  // Only an outstanding payout keeps an assignment active after the collection.
  const isPayoutDue = state === 'active' && ['collected', 'paid'].includes(job.status);

  return (
    <Card
      accessibilityLabel={[title, ...details].filter(Boolean).join(', ')}
      accessibilityValue={{ text: state ? getStatusLabel(recordType, job.status) : undefined }}
      onPress={() => openRecordRow({ recordType, id: job.id, title, details })}
    >
      <View className="flex-row gap-3">
        <View className="flex-1 gap-1">
          <View className="flex-row flex-wrap gap-1.5 pb-0.5">
            {job.isSameDay && !state && (
              <Badge label={t('partners.job.sameDay')} tone="error" icon="flash-outline" />
            )}
            {state && (
              <StatusChip
                recordType={recordType}
                status={isPayoutDue ? 'payout_due' : job.status}
              />
            )}
            <Badge label={t(`partners.kinds.${job.kind}`)} tone="neutral" />
          </View>
          <Text variant="heading" numberOfLines={isLargeText ? 4 : 2}>
            {title}
          </Text>
          <Text variant="caption" color="muted">
            {location}
          </Text>
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        </View>
        <PhotoThumbnail
          photo={job.photo}
          size={isLargeText ? 48 : 84}
          icon={KIND_ICONS[job.kind]}
        />
      </View>
      <Divider />
      <View className="flex-row flex-wrap items-center gap-1.5">
        {!isLargeText && (
          <Icon name={job.date ? 'calendar-outline' : 'clock-outline'} size={18} color="muted" />
        )}
        <Text variant="label" className="shrink grow">
          {schedule}
        </Text>
        {Boolean(amount) && (
          <Text weight="bold" color="primary">
            {state ? amount : t('partners.job.ownOffer', { amount })}
          </Text>
        )}
      </View>
    </Card>
  );
}

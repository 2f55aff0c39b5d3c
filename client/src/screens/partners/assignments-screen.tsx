import {
  type Job,
  ASSIGNMENT_STATES,
  type AssignmentState,
} from '@holgabun/contracts/partners/job-board';
import { getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipGroup, EmptyState, PagedList, Text } from '../../components/ui';
import { useAssignments } from '../../hooks/use-partners';
import { useServerNow } from '../../hooks/use-server-now';
import { formatDate } from '../../localization/formatters';
import { JobCard } from './job-card';
import { PartnerWorkspace } from './partner-workspace';
import { TodayLink } from './today-link';

function AssignmentList(): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow();
  const [state, setState] = useState<AssignmentState>('active');
  const query = useAssignments(state);
  const stateOptions = ASSIGNMENT_STATES.map((value) => ({
    value,
    label: t(`partners.ownJobs.states.${value}`),
  }));

  function formatDateHeading(date: string | null): string {
    if (!date) {
      return t('partners.job.dateUnset');
    }
    return date === getSeoulDate(now) ? t('common.today') : formatDate(date);
  }

  function renderJob(job: Job, index: number): ReactElement {
    const isFirstOfDate = query.data?.[index - 1]?.date !== job.date;
    return (
      <View className="gap-2">
        {isFirstOfDate && (
          <Text variant="heading" accessibilityRole="header">
            {formatDateHeading(job.date)}
          </Text>
        )}
        <JobCard job={job} now={now} state={state} />
      </View>
    );
  }

  return (
    <PagedList
      query={query}
      header={
        <>
          <TodayLink />
          <ChipGroup
            label={t('partners.ownJobs.title')}
            options={stateOptions}
            value={state}
            onChange={setState}
            isScrollable
          />
        </>
      }
      renderItem={renderJob}
      emptyState={
        <EmptyState
          illustration="truck"
          title={t(`partners.ownJobs.empty.${state}`)}
          message={t('partners.ownJobs.emptyMessage')}
          action={{
            label: t('partners.status.openBoard'),
            onPress: () => router.replace('/partner'),
          }}
        />
      }
    />
  );
}

export function AssignmentsScreen(): ReactNode {
  return <PartnerWorkspace href="/partner/jobs">{() => <AssignmentList />}</PartnerWorkspace>;
}

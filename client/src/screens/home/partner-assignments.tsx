import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/ui';
import { useAssignments } from '../../hooks/use-partners';
import { useServerNow } from '../../hooks/use-server-now';
import { JobCard } from '../partners/job-card';
import { TodayLink } from '../partners/today-link';

const SHOWN_JOB_COUNT = 2;

/** The next jobs of an approved partner. */
export function PartnerAssignments(): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow();
  const { data: jobs = [] } = useAssignments('active');

  if (jobs.length === 0) {
    return null;
  }
  return (
    <Section
      title={t('partners.ownJobs.title')}
      action={{ label: t('common.seeAll'), onPress: () => router.push('/partner/jobs') }}
    >
      <TodayLink />
      {jobs.slice(0, SHOWN_JOB_COUNT).map((job) => (
        <JobCard key={job.id} job={job} now={now} state="active" />
      ))}
    </Section>
  );
}

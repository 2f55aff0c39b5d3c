import type { Partner } from '@holgabun/contracts/partners/partners';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { JobFilters } from '../../api/partners';
import { EmptyState, PagedList } from '../../components/ui';
import { useOpenJobs } from '../../hooks/use-partners';
import { useServerNow } from '../../hooks/use-server-now';
import { MissingContactNotice } from './business-change-notice';
import { JobCard } from './job-card';
import { JobFilterBar } from './job-filter-bar';
import { PartnerWorkspace } from './partner-workspace';

function OpenJobList({ partner }: { partner: Partner | undefined }): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow();
  const [filters, setFilters] = useState<JobFilters>({});
  const query = useOpenJobs(filters);
  const emptyAction = Object.values(filters).some(Boolean)
    ? { label: t('partners.board.clearFilters'), onPress: () => setFilters({}) }
    : { label: t('partners.board.addRegions'), onPress: () => router.push('/partner/coverage') };

  return (
    <PagedList
      query={query}
      header={
        partner && (
          <>
            <MissingContactNotice partner={partner} />
            <JobFilterBar partner={partner} filters={filters} onChange={setFilters} />
          </>
        )
      }
      renderItem={(job) => <JobCard job={job} now={now} />}
      emptyState={
        <EmptyState
          illustration="truck"
          title={t('partners.board.emptyTitle')}
          message={t('partners.board.emptyMessage')}
          action={emptyAction}
        />
      }
    />
  );
}

export function JobBoardScreen(): ReactNode {
  return (
    <PartnerWorkspace href="/partner">
      {(partner) => <OpenJobList partner={partner} />}
    </PartnerWorkspace>
  );
}

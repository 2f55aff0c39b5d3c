import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Section } from '../../components/ui';
import { useHomeSummary } from '../../hooks/use-home-summary';

export function PartnerSection(): ReactNode {
  const { t } = useTranslation();
  const status = useHomeSummary().data?.partnerStatus;
  if (status === undefined) {
    return null;
  }
  const isApproved = status === 'approved';
  return (
    <Section title={t('profile.sections.partner')}>
      <ListGroup>
        {isApproved && (
          <ListRow
            icon="briefcase-search-outline"
            title={t('profile.partnerBoard')}
            onPress={() => router.push('/partner')}
          />
        )}
        {isApproved && (
          <ListRow
            icon="truck-outline"
            title={t('profile.partnerJobs')}
            onPress={() => router.push('/partner/jobs')}
          />
        )}
        {isApproved && (
          <ListRow
            icon="wallet-outline"
            title={t('profile.partnerEarnings')}
            onPress={() => router.push('/partner/earnings')}
          />
        )}
        {status === null ? (
          <ListRow
            icon="briefcase-plus-outline"
            title={t('profile.partnerApply')}
            subtitle={t('profile.partnerApplyDescription')}
            onPress={() => router.push('/partner/apply')}
          />
        ) : (
          <ListRow
            icon="check-decagram-outline"
            title={t('profile.partnerStatus')}
            onPress={() => router.push('/partner/status')}
          />
        )}
      </ListGroup>
    </Section>
  );
}

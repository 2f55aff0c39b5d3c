import type { HomeSummary } from '@holgabun/contracts/aggregation/home';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../components/ui';

const STATUS_CARDS = {
  approved: { icon: 'briefcase-search-outline', tone: 'primary', href: '/partner' },
  pending: { icon: 'briefcase-clock-outline', tone: 'warning', href: '/partner/status' },
  rejected: { icon: 'briefcase-remove-outline', tone: 'error', href: '/partner/status' },
  suspended: { icon: 'briefcase-off-outline', tone: 'error', href: '/partner/status' },
} as const;

export function PartnerStatusCard({
  status,
}: {
  status: NonNullable<HomeSummary['partnerStatus']>;
}): ReactNode {
  const { t } = useTranslation();
  const { icon, tone, href } = STATUS_CARDS[status];
  return (
    <ListGroup>
      <ListRow
        icon={icon}
        tone={tone}
        title={t(`home.partner.${status}.title`)}
        subtitle={t(`home.partner.${status}.description`)}
        onPress={() => router.push(href)}
      />
    </ListGroup>
  );
}

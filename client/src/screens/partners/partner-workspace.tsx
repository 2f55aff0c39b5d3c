import type { Partner } from '@holgabun/contracts/partners/partners';
import { router, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, IconButton, QueryScreen, Screen, SegmentedControl } from '../../components/ui';
import { useCurrentUser } from '../../context/auth-context';
import { usePartnerAccount } from '../../hooks/use-partners';
import { PartnerIntroduction } from './partner-introduction';

interface PartnerWorkspaceProps {
  href: '/partner' | '/partner/jobs' | '/partner/earnings';
  /** Returns a list. `partner` is approved, or undefined while the account loads. */
  children: (partner: Partner | undefined) => ReactNode;
}

function openStatus(): void {
  router.push('/partner/status');
}

/** The shared layout of the board, a partner's assignments and their earnings. */
export function PartnerWorkspace({ href, children }: PartnerWorkspaceProps): ReactNode {
  const { t } = useTranslation();
  const query = usePartnerAccount();
  const partner = query.data?.partner;
  // The list then loads together with the account, in one round trip.
  const isLoadingPartner = useCurrentUser().role === 'partner' && query.isPending;

  if (partner === null) {
    return <PartnerIntroduction />;
  }
  if (partner?.status !== 'approved' && !isLoadingPartner) {
    return (
      <QueryScreen title={t('partners.title')} query={query}>
        {() =>
          partner && (
            <EmptyState
              illustration="truck"
              title={t(`partners.status.${partner.status}.title`)}
              message={t(`partners.status.${partner.status}.message`)}
              action={{ label: t('partners.status.open'), onPress: openStatus }}
            />
          )
        }
      </QueryScreen>
    );
  }

  const sections = (
    <SegmentedControl
      label={t('partners.title')}
      options={[
        { value: '/partner', label: t('partners.board.title') },
        { value: '/partner/jobs', label: t('partners.ownJobs.title') },
        { value: '/partner/earnings', label: t('partners.earnings.title') },
      ]}
      value={href}
      onChange={(sectionHref) => router.replace(sectionHref)}
    />
  );
  const statusButton = (
    <IconButton
      icon="account-cog-outline"
      accessibilityLabel={t('partners.status.title')}
      onPress={openStatus}
    />
  );

  return (
    <Screen
      title={t('partners.title')}
      headerRight={statusButton}
      subheader={sections}
      isScrollable={false}
    >
      <Stack.Screen options={{ animation: 'fade' }} />
      {children(partner)}
    </Screen>
  );
}

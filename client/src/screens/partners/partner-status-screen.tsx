import {
  hasFailedRecordCheck,
  type PartnerStatus,
} from '@holgabun/contracts/partners/partner-rules';
import type { Partner } from '@holgabun/contracts/partners/partners';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OutstandingPayouts } from '../../components/payouts/outstanding-payouts';
import {
  Button,
  IconCircle,
  ListGroup,
  ListRow,
  Notice,
  QueryBoundary,
  Screen,
  Section,
  Text,
} from '../../components/ui';
import { getStatusStyle } from '../../components/ui/status-styles';
import { usePartnerAccount } from '../../hooks/use-partners';
import { useOutstandingPayouts } from '../../hooks/use-payouts';
import { useSettlements } from '../../hooks/use-settlements';
import { SettlementsLink } from '../settlements/settlements-link';
import { BusinessChangeNotice } from './business-change-notice';
import { BusinessDetails } from './business-details';
import { VerificationList } from './verification-list';
import { PartnerIntroduction } from './partner-introduction';

const NEXT_ACTIONS = {
  approved: { labelKey: 'partners.status.openBoard', href: '/partner' },
  rejected: { labelKey: 'partners.status.applyAgain', href: '/partner/apply' },
  pending: null,
  suspended: { labelKey: 'support.contact', href: '/help' },
} as const satisfies Record<PartnerStatus, unknown>;

function StatusDetails({ partner }: { partner: Partner }): ReactNode {
  const { t } = useTranslation();
  const { status, statusReason } = partner;
  return (
    <>
      <View className="items-center gap-2 py-3">
        <IconCircle {...getStatusStyle(status)} size="large" />
        <Text variant="title" accessibilityRole="header" className="pt-2 text-center">
          {t(`partners.status.${status}.title`)}
        </Text>
        <Text color="muted" className="text-center">
          {t(`partners.status.${status}.message`)}
        </Text>
      </View>
      {statusReason ? (
        <Notice tone="error" title={t('partners.status.reason')} message={statusReason} />
      ) : null}
      {status === 'approved' && <BusinessChangeNotice partner={partner} />}
      {status === 'approved' && (
        <ListGroup>
          <ListRow
            icon="map-marker-radius-outline"
            title={t('partners.coverage.title')}
            onPress={() => router.push('/partner/coverage')}
          />
          <ListRow
            icon="store-edit-outline"
            title={t('partners.change.title')}
            onPress={() => router.push('/partner/change')}
          />
          <ListRow
            icon="star-outline"
            title={t('partners.status.openProfile')}
            onPress={() => router.push(`/partners/${partner.id}`)}
          />
        </ListGroup>
      )}
      {status === 'suspended' && (
        <>
          <OutstandingPayouts />
          <SettlementsLink />
        </>
      )}
      <Section title={t('partners.checks.title')}>
        <VerificationList
          verification={partner.verification}
          isRecordCheckFailed={hasFailedRecordCheck(partner)}
          isUnderReview={status === 'pending'}
        />
      </Section>
      <BusinessDetails partner={partner} />
    </>
  );
}

export function PartnerStatusScreen(): ReactNode {
  const { t } = useTranslation();
  const query = usePartnerAccount();
  // Starts the requests for a suspended partner's payouts and settlements together with the account's.
  useOutstandingPayouts();
  useSettlements();
  const partner = query.data?.partner;
  if (partner === null) {
    return <PartnerIntroduction />;
  }
  const action = partner && NEXT_ACTIONS[partner.status];
  const footer = action && (
    <Button label={t(action.labelKey)} onPress={() => router.dismissTo(action.href)} />
  );
  return (
    <Screen title={t('partners.status.title')} footer={footer} onRefresh={query.refetch}>
      <QueryBoundary query={query}>
        {() => partner && <StatusDetails partner={partner} />}
      </QueryBoundary>
    </Screen>
  );
}

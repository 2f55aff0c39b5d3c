import {
  canReportMissingPayout,
  isPayoutOutstanding,
  type Payout,
} from '@holgabun/contracts/billing/payouts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../context/auth-context';
import { useReportMissingPayout } from '../../hooks/use-payouts';
import { useServerNow } from '../../hooks/use-server-now';
import { ConfirmButton } from '../confirm-button';
import { ListGroup, ListRow, Notice } from '../ui';

function openAccountSettings(): void {
  router.push('/settings/payout-account');
}

function OwnAccount(): ReactNode {
  const { t } = useTranslation();
  const { bankAccount } = useCurrentUser();
  if (!bankAccount) {
    return (
      <Notice
        tone="warning"
        icon="bank-outline"
        message={t('account.payout.needed')}
        action={{ label: t('account.payout.register'), onPress: openAccountSettings }}
      />
    );
  }
  return (
    <ListGroup>
      <ListRow
        icon="bank-outline"
        title={t('account.payout.title')}
        subtitle={`${t(`account.banks.${bankAccount.bank}`)} ${bankAccount.accountNo}`}
        onPress={openAccountSettings}
      />
    </ListGroup>
  );
}

function ReportButton({ payout }: { payout: Payout }): ReactNode {
  const { t } = useTranslation();
  const reportMutation = useReportMissingPayout(payout);
  if (!canReportMissingPayout(payout, useServerNow())) {
    return null;
  }
  return (
    <ConfirmButton
      variant="ghost"
      icon="help-circle-outline"
      label={t('account.report.action')}
      question={t('account.report.question')}
      message={t('account.report.message')}
      mutation={reportMutation}
    />
  );
}

/** Where the money goes, and what to do if it does not arrive. `payout` is null before collection. */
export function SellerPayout({ payout }: { payout: Payout | null }): ReactNode {
  if (!payout) {
    return <OwnAccount />;
  }
  return (
    <>
      {isPayoutOutstanding(payout) && <OwnAccount />}
      <ReportButton payout={payout} />
    </>
  );
}

import type { BankAccount } from '@holgabun/contracts/identity/bank-account';
import { isPayoutOutstanding, type Payout } from '@holgabun/contracts/billing/payouts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePayoutAccount } from '../../hooks/use-payouts';
import { copyText } from '../../services/clipboard';
import { Button, Card, Notice, QueryBoundary, RowIcon, Text } from '../ui';
import { PayoutReportNotice } from './payout-report-notice';

function AccountCard({ bank, accountNo, holderName }: BankAccount): ReactNode {
  const { t } = useTranslation();

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <RowIcon icon="bank-outline" size="small" />
        <Text variant="label" className="flex-1">
          {t(`account.banks.${bank}`)} · {holderName}
        </Text>
      </View>
      <Text variant="title" maxFontSizeMultiplier={1.3}>
        {accountNo}
      </Text>
      <Button
        variant="secondary"
        size="small"
        icon="content-copy"
        label={t('account.transfer.copy')}
        onPress={() => copyText(accountNo)}
      />
    </Card>
  );
}

function SellerAccount({ payoutId }: { payoutId: string }): ReactNode {
  const { t } = useTranslation();
  const query = usePayoutAccount(payoutId);
  return (
    <QueryBoundary query={query} isInline>
      {({ bankAccount }) =>
        bankAccount ? (
          <AccountCard {...bankAccount} />
        ) : (
          <Notice tone="warning" icon="bank-outline" message={t('account.transfer.noAccount')} />
        )
      }
    </QueryBoundary>
  );
}

/** The account to pay into, for as long as the partner owes the payout. */
export function PartnerPayout({ payout }: { payout: Payout }): ReactNode {
  return (
    <>
      <PayoutReportNotice payout={payout} reader="partner" />
      {isPayoutOutstanding(payout) && <SellerAccount payoutId={payout.id} />}
    </>
  );
}

import type { Payout } from '@holgabun/contracts/billing/payouts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePayoutAccount, useRecordTransfer } from '../../hooks/use-payouts';
import { formatMoney } from '../../localization/formatters';
import { ConfirmButton } from '../confirm-button';

export function RecordTransferButton({ payout }: { payout: Payout }): ReactNode {
  const { t } = useTranslation();
  const isAccountMissing = usePayoutAccount(payout.id).data?.bankAccount === null;
  const transferMutation = useRecordTransfer(payout.id);
  return (
    <ConfirmButton
      label={t('account.transfer.action')}
      question={t('account.transfer.question', { amount: formatMoney(payout.amountKrw) })}
      message={t('account.transfer.message')}
      disabledReason={isAccountMissing ? t('account.errors.PAYOUT_ACCOUNT_REQUIRED') : undefined}
      mutation={transferMutation}
    />
  );
}

import type { Payout } from '@holgabun/contracts/billing/payouts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../ui';

interface PayoutReportNoticeProps {
  payout: Payout;
  reader: 'seller' | 'partner';
}

export function PayoutReportNotice({ payout, reader }: PayoutReportNoticeProps): ReactNode {
  const { t } = useTranslation();
  if (payout.status === 'missing') {
    return (
      <Notice
        tone="warning"
        title={t('account.report.openTitle')}
        message={t(`account.report.open.${reader}`)}
      />
    );
  }
  return payout.resolution ? (
    <Notice tone="success" title={t('account.report.resolvedTitle')} message={payout.resolution} />
  ) : null;
}

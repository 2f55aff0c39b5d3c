import type { Payout } from '@holgabun/contracts/billing/payouts';
import { getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../localization/formatters';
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
  if (!payout.resolution) {
    return null;
  }
  switch (payout.status) {
    case 'due': {
      const date = formatDate(getSeoulDate(new Date(payout.dueAt)));
      return (
        <Notice
          tone="warning"
          title={t('account.report.stillDueTitle', { date })}
          message={payout.resolution}
        />
      );
    }
    case 'written_off':
      return (
        <Notice
          tone="neutral"
          title={t('account.report.writtenOffTitle')}
          message={payout.resolution}
        />
      );
    case 'resolved':
      return (
        <Notice
          tone="success"
          title={t('account.report.resolvedTitle')}
          message={payout.resolution}
        />
      );
    case 'transferred':
      return null;
  }
}

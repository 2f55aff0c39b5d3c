import type { Order } from '@holgabun/contracts/orders/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/notice';
import { useFormatters } from '../../hooks/use-formatters';

export function OverdueReportNotice({
  order: { status, overdueReport },
}: {
  order: Pick<Order, 'status' | 'overdueReport'>;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  if (status !== 'scheduled' || !overdueReport) {
    return null;
  }
  const { answer, note, reportedAt } = overdueReport;
  return (
    <Notice tone={answer === 'still_here' ? 'warning' : 'info'}>
      <p className="font-bold">{t(`orders.statuses.reported_${answer}`)}</p>
      <p>{note}</p>
      <p className="text-sm">{formatDateTime(reportedAt)}</p>
    </Notice>
  );
}

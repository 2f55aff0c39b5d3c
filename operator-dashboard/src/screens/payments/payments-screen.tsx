'use client';

import { idSchema } from '@holgabun/contracts/common/fields';
import { type Payment, PAYMENT_STATUSES } from '@holgabun/contracts/billing/payments';
import { XIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listPayments } from '../../api/payments';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { CopyButton } from '../../components/copy-button';
import { SegmentedControl } from '../../components/filters/segmented-control';
import { Screen } from '../../components/screen';
import type { Column } from '../../components/tables/data-table';
import { PagedTable } from '../../components/tables/paged-table';
import { useFormatters } from '../../hooks/use-formatters';
import { usePagedQuery } from '../../hooks/use-paged-query';
import { useStatusFilter } from '../../hooks/use-status-filter';
import { useUrlParam } from '../../hooks/use-url-param';
import { PayableLink } from './payable-link';
import { PaymentStatusBadge } from './status-badges';

export function PaymentsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney } = useFormatters();
  const [orderRef, setOrderRef] = useUrlParam('orderRef', idSchema);
  const { status, controlProps } = useStatusFilter(PAYMENT_STATUSES, (value) =>
    t(`payments.statuses.${value}`),
  );
  const payments = usePagedQuery('payments', listPayments, { status, orderRef });

  const columns: Column<Payment>[] = [
    {
      header: t('payments.requestedAt'),
      kind: 'compact',
      renderCell: (payment) => formatDateTime(payment.createdAt),
    },
    { header: t('common.service'), renderCell: (payment) => <PayableLink {...payment} /> },
    {
      header: t('payments.providerRef'),
      renderCell: ({ providerRef }) =>
        providerRef && <CopyButton label={t('payments.copyProviderRef')} text={providerRef} />,
    },
    {
      header: t('common.amount'),
      kind: 'number',
      renderCell: (payment) => <strong>{formatMoney(payment.amountKrw)}</strong>,
    },
    {
      header: t('payments.refundedAmount'),
      kind: 'number',
      renderCell: ({ refundedKrw }) => (refundedKrw > 0 ? formatMoney(refundedKrw) : '–'),
    },
    {
      header: t('common.status'),
      renderCell: (payment) => <PaymentStatusBadge status={payment.status} />,
    },
  ];

  return (
    <Screen title={t('navigation.payments')} description={t('payments.description')}>
      <Card
        toolbar={
          <>
            <SegmentedControl {...controlProps} />
            {orderRef && (
              <Button icon={XIcon} onClick={() => setOrderRef(undefined)}>
                {t('payments.clearOrderFilter')}
              </Button>
            )}
          </>
        }
      >
        <PagedTable list={payments} columns={columns} emptyMessage={t('payments.empty')} />
      </Card>
    </Screen>
  );
}

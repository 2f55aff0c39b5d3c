'use client';

import {
  type Difference,
  DIFFERENCE_CAUSES,
  differenceCauseSchema,
} from '@holgabun/contracts/billing/reconciliation';
import { formatReservationNo } from '@holgabun/contracts/orders/reservation-number';
import { useQuery } from '@tanstack/react-query';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getReconciliation, listDifferences } from '../../api/reconciliation';
import { Badge } from '../../components/badge';
import { Card } from '../../components/card';
import { Select } from '../../components/filters/select';
import { QueryBoundary } from '../../components/query-states';
import { Screen } from '../../components/screen';
import type { Column } from '../../components/tables/data-table';
import { PagedTable } from '../../components/tables/paged-table';
import { useFormatters } from '../../hooks/use-formatters';
import { useMonthFilter } from '../../hooks/use-month-filter';
import { usePagedQuery } from '../../hooks/use-paged-query';
import { useUrlParam } from '../../hooks/use-url-param';
import { ReconciliationSummary } from './reconciliation-summary';

export function ReconciliationScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { month, selectProps } = useMonthFilter();
  const [cause, setCause] = useUrlParam('cause', differenceCauseSchema);
  const reconciliation = useQuery({
    queryKey: ['reconciliation', month],
    queryFn: () => getReconciliation(month),
  });
  const differences = usePagedQuery('reconciliationDifferences', listDifferences, { month, cause });
  const causeOptions = [
    { value: '', label: t('reconciliation.allCauses') },
    ...DIFFERENCE_CAUSES.map((value) => ({ value, label: t(`reconciliation.causes.${value}`) })),
  ];

  const columns: Column<Difference>[] = [
    {
      header: t('reconciliation.record'),
      renderCell: ({ id, recordType, reservationNo }) => (
        <Link
          href={
            recordType === 'settlement' ? `/settlements/?id=${id}` : `/payments/?orderRef=${id}`
          }
          prefetch={false}
          className="link"
        >
          {`${t(`recordTypes.${recordType}`)} ${reservationNo ? formatReservationNo(reservationNo) : id.slice(0, 8)}`}
        </Link>
      ),
    },
    {
      header: t('reconciliation.cause'),
      renderCell: (row) => (
        <Badge tone={row.cause === 'unexplained' ? 'error' : 'neutral'}>
          {t(`reconciliation.causes.${row.cause}`)}
        </Badge>
      ),
    },
    {
      header: t('reconciliation.received'),
      kind: 'number',
      renderCell: (row) => formatMoney(row.receivedKrw),
    },
    {
      header: t('reconciliation.owed'),
      kind: 'number',
      renderCell: (row) => formatMoney(row.owedKrw),
    },
    {
      header: t('reconciliation.difference'),
      kind: 'number',
      renderCell: (row) => <strong>{formatMoney(row.receivedKrw - row.owedKrw)}</strong>,
    },
  ];

  return (
    <Screen
      title={t('navigation.reconciliation')}
      description={t('reconciliation.description')}
      actions={<Select {...selectProps} />}
    >
      <QueryBoundary query={reconciliation}>
        {(data) => <ReconciliationSummary reconciliation={data} />}
      </QueryBoundary>
      <Card
        title={t('reconciliation.differences')}
        toolbar={
          <Select
            label={t('reconciliation.cause')}
            value={cause ?? ''}
            options={causeOptions}
            onChange={setCause}
          />
        }
      >
        <PagedTable
          list={differences}
          columns={columns}
          emptyMessage={t(cause ? 'reconciliation.noMatch' : 'reconciliation.empty')}
        />
      </Card>
    </Screen>
  );
}

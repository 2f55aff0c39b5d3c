import type { StatementEntry } from '@holgabun/contracts/billing/statements';
import { formatReservationNo } from '@holgabun/contracts/orders/reservation-number';
import { useQuery } from '@tanstack/react-query';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getStatement, listStatementEntries, type StatementKey } from '../../api/statements';
import { Card } from '../../components/card';
import { QueryBoundary } from '../../components/query-states';
import type { Column } from '../../components/tables/data-table';
import { PagedTable } from '../../components/tables/paged-table';
import { useFormatters } from '../../hooks/use-formatters';
import { usePagedQuery } from '../../hooks/use-paged-query';
import { useHasPermission } from '../../hooks/use-permission';
import { RemittancesCard } from './remittances-card';
import { TotalCards } from './total-cards';

export function DistrictStatement(statementKey: StatementKey): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney } = useFormatters();
  const canReadOrders = useHasPermission('read_orders');
  const statement = useQuery({
    queryKey: ['statement', statementKey],
    queryFn: () => getStatement(statementKey),
  });
  const entries = usePagedQuery('statementEntries', listStatementEntries, statementKey);

  const columns: Column<StatementEntry>[] = [
    {
      header: t('statements.occurredAt'),
      kind: 'compact',
      renderCell: (entry) => formatDateTime(entry.occurredAt),
    },
    {
      header: t('statements.reservationNo'),
      kind: 'compact',
      renderCell: ({ orderId, reservationNo }) => (
        <Link
          href={canReadOrders ? `/orders/?id=${orderId}` : `/payments/?orderRef=${orderId}`}
          prefetch={false}
          className="link tabular-nums"
        >
          {formatReservationNo(reservationNo)}
        </Link>
      ),
    },
    { header: t('statements.type'), renderCell: (entry) => t(`statements.types.${entry.type}`) },
    {
      header: t('statements.amount'),
      kind: 'number',
      renderCell: (entry) => formatMoney(entry.amountKrw),
    },
  ];

  return (
    <>
      <TotalCards totals={statement.data && [statement.data]} />
      <QueryBoundary query={statement}>
        {(data) => <RemittancesCard statement={data} />}
      </QueryBoundary>
      <Card title={t('statements.entries')}>
        <PagedTable list={entries} columns={columns} emptyMessage={t('statements.empty')} />
      </Card>
    </>
  );
}

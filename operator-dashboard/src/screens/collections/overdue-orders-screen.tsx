'use client';

import { knownDistrictCodeSchema } from '@holgabun/contracts/addresses/districts';
import { formatFullAddress } from '@holgabun/contracts/addresses/addresses';
import { OVERDUE_FILTERS } from '@holgabun/contracts/collections/collection-lists';
import type { OperatorOrder } from '@holgabun/contracts/orders/operator-orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listOverdueOrders } from '../../api/collections';
import { Badge } from '../../components/badge';
import { CaptionedText } from '../../components/captioned-text';
import { Card } from '../../components/card';
import { Contact } from '../../components/contact';
import { DistrictSelect } from '../../components/filters/district-select';
import { SegmentedControl } from '../../components/filters/segmented-control';
import { Screen } from '../../components/screen';
import type { Column } from '../../components/tables/data-table';
import { PagedTable } from '../../components/tables/paged-table';
import { useFormatters } from '../../hooks/use-formatters';
import { usePagedQuery } from '../../hooks/use-paged-query';
import { useStatusFilter } from '../../hooks/use-status-filter';
import { useOpenRecord } from '../../hooks/use-open-record';
import { useUrlParam } from '../../hooks/use-url-param';
import { OpenOrderDialog } from '../orders/order-dialog';
import { OrderStatusBadge } from '../orders/order-status-badge';
import { formatOrderNo, summarizeOrderItems } from '../orders/order-text';

const ANSWER_TONES = { still_here: 'warning', taken: 'info', unanswered: 'neutral' } as const;

function AnswerBadge({ order }: { order: OperatorOrder }): ReactNode {
  const { t } = useTranslation();
  const answer = order.overdueReport?.answer ?? 'unanswered';
  return <Badge tone={ANSWER_TONES[answer]}>{t(`overdueOrders.answers.${answer}`)}</Badge>;
}

export function OverdueOrdersScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { openRecord } = useOpenRecord();
  const [districtCode, setDistrictCode] = useUrlParam('districtCode', knownDistrictCodeSchema);
  const { status: answer, controlProps } = useStatusFilter(OVERDUE_FILTERS, (value) =>
    t(`overdueOrders.answers.${value}`),
  );
  const orders = usePagedQuery('overdueOrders', listOverdueOrders, { answer, districtCode });

  const columns: Column<OperatorOrder>[] = [
    {
      header: t('orders.reservationNo'),
      kind: 'compact',
      renderCell: (order) => formatOrderNo(t, order),
    },
    {
      header: t('common.address'),
      renderCell: (order) => (
        <CaptionedText caption={summarizeOrderItems(t, order)}>
          {formatFullAddress(order.address)}
        </CaptionedText>
      ),
    },
    {
      header: t('common.resident'),
      kind: 'compact',
      renderCell: ({ resident }) => (
        <Contact name={resident?.displayName} phone={resident?.phone} />
      ),
    },
    {
      header: t('overdueOrders.expectedDate'),
      kind: 'compact',
      renderCell: (order) => formatDate(order.expectedCollectionDate),
    },
    { header: t('overdueOrders.answer'), renderCell: (order) => <AnswerBadge order={order} /> },
    { header: t('common.status'), renderCell: (order) => <OrderStatusBadge order={order} /> },
  ];
  const toolbar = (
    <>
      <SegmentedControl {...controlProps} />
      <DistrictSelect
        value={districtCode}
        emptyLabel={t('common.allDistricts')}
        onChange={setDistrictCode}
      />
    </>
  );

  return (
    <Screen title={t('navigation.overdueOrders')} description={t('overdueOrders.description')}>
      <Card toolbar={toolbar}>
        <PagedTable
          list={orders}
          columns={columns}
          emptyMessage={t('overdueOrders.empty')}
          onOpenRow={openRecord}
        />
      </Card>
      <OpenOrderDialog />
    </Screen>
  );
}

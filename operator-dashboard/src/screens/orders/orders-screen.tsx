'use client';

import { knownDistrictCodeSchema } from '@holgabun/contracts/addresses/districts';
import { calendarDateSchema, searchQuerySchema } from '@holgabun/contracts/common/fields';
import type { OperatorOrder } from '@holgabun/contracts/orders/operator-orders';
import { ORDER_STATUSES } from '@holgabun/contracts/orders/order-rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listOrders } from '../../api/orders';
import { Card } from '../../components/card';
import { Contact } from '../../components/contact';
import { DateFilter } from '../../components/filters/date-filter';
import { DistrictSelect } from '../../components/filters/district-select';
import { SearchForm } from '../../components/filters/search-form';
import { SegmentedControl } from '../../components/filters/segmented-control';
import { Screen } from '../../components/screen';
import type { Column } from '../../components/tables/data-table';
import { PagedTable } from '../../components/tables/paged-table';
import { useFormatters } from '../../hooks/use-formatters';
import { useOpenRecord } from '../../hooks/use-open-record';
import { usePagedQuery } from '../../hooks/use-paged-query';
import { useStatusFilter } from '../../hooks/use-status-filter';
import { useUrlParam } from '../../hooks/use-url-param';
import { OpenOrderDialog } from './order-dialog';
import { OrderStatusBadge } from './order-status-badge';
import { formatOrderNo, summarizeOrderItems } from './order-text';

export function OrdersScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatRegion } = useFormatters();
  const [searchText, setSearchText] = useUrlParam('q', searchQuerySchema);
  const [districtCode, setDistrictCode] = useUrlParam('districtCode', knownDistrictCodeSchema);
  const [putOutDate, setPutOutDate] = useUrlParam('putOutDate', calendarDateSchema);
  const { status, controlProps } = useStatusFilter(ORDER_STATUSES, (value) =>
    t(`orders.statuses.${value}`),
  );
  const { openRecord } = useOpenRecord();
  const orders = usePagedQuery('orders', listOrders, {
    q: searchText,
    status,
    districtCode,
    putOutDate,
  });

  const columns: Column<OperatorOrder>[] = [
    {
      header: t('orders.reservationNo'),
      kind: 'compact',
      renderCell: (order) => formatOrderNo(t, order),
    },
    {
      header: t('common.resident'),
      kind: 'compact',
      renderCell: ({ resident }) => (
        <Contact name={resident?.displayName} phone={resident?.phone} />
      ),
    },
    {
      header: t('common.district'),
      renderCell: (order) => formatRegion(order.address.districtCode),
    },
    { header: t('common.item'), renderCell: (order) => summarizeOrderItems(t, order) },
    {
      header: t('orders.putOutDate'),
      kind: 'compact',
      renderCell: (order) => formatDate(order.putOutDate),
    },
    {
      header: t('common.amount'),
      kind: 'number',
      renderCell: (order) => formatMoney(order.totalKrw),
    },
    { header: t('common.status'), renderCell: (order) => <OrderStatusBadge order={order} /> },
  ];

  return (
    <Screen title={t('navigation.orders')} description={t('orders.description')}>
      <Card
        toolbar={
          <>
            <SearchForm
              label={t('shell.findOrder')}
              value={searchText ?? ''}
              onSearch={setSearchText}
            />

            <DistrictSelect
              value={districtCode}
              emptyLabel={t('common.allDistricts')}
              onChange={setDistrictCode}
            />
            <DateFilter
              label={t('orders.putOutDate')}
              value={putOutDate}
              onChange={setPutOutDate}
            />
            <SegmentedControl {...controlProps} />
          </>
        }
      >
        <PagedTable
          list={orders}
          columns={columns}
          emptyMessage={t('orders.empty')}
          onOpenRow={openRecord}
        />
      </Card>
      <OpenOrderDialog />
    </Screen>
  );
}

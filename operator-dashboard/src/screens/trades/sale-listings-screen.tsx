'use client';

import { type OperatorSaleListing, SALE_FILTERS } from '@holgabun/contracts/sales/sales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getSaleListing, listSaleListings } from '../../api/trades';
import { CaptionedText } from '../../components/captioned-text';
import { Card } from '../../components/card';
import { Contact } from '../../components/contact';
import { RecordDialogLoader } from '../../components/dialogs/record-dialog-loader';
import { SegmentedControl } from '../../components/filters/segmented-control';
import { Screen } from '../../components/screen';
import type { Column } from '../../components/tables/data-table';
import { PagedTable } from '../../components/tables/paged-table';
import { useFormatters } from '../../hooks/use-formatters';
import { useOpenRecord } from '../../hooks/use-open-record';
import { usePagedQuery } from '../../hooks/use-paged-query';
import { useStatusFilter } from '../../hooks/use-status-filter';
import { SaleListingDialog } from './sale-listing-dialog';
import { TradeStatusBadge, VisitTime } from './trade-details';

export function SaleListingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatRegion } = useFormatters();
  const { status, controlProps } = useStatusFilter(SALE_FILTERS, (value) =>
    t(`trades.statuses.${value}`),
  );
  const { openRecord } = useOpenRecord();
  const listings = usePagedQuery('saleListings', listSaleListings, { status });

  const columns: Column<OperatorSaleListing>[] = [
    {
      header: t('trades.seller'),
      kind: 'compact',
      renderCell: (listing) => <Contact name={listing.sellerName} phone={listing.sellerPhone} />,
    },
    {
      header: t('common.district'),
      renderCell: ({ address }) => (
        <CaptionedText caption={address.neighborhood}>
          {formatRegion(address.districtCode)}
        </CaptionedText>
      ),
    },
    {
      header: t('common.item'),
      renderCell: ({ category, brand }) => (
        <CaptionedText caption={brand}>{t(`saleListings.categories.${category}`)}</CaptionedText>
      ),
    },
    {
      header: t('saleListings.price'),
      kind: 'number',
      renderCell: ({ priceKrw }) => (priceKrw === null ? '–' : formatMoney(priceKrw)),
    },
    {
      header: t('trades.visit'),
      kind: 'compact',
      renderCell: ({ collectionDate, collectionSlot }) =>
        collectionDate ? <VisitTime date={collectionDate} timeWindow={collectionSlot} /> : '–',
    },
    {
      header: t('common.partner'),
      renderCell: ({ partnerName }) =>
        partnerName === null ? '–' : <Contact name={partnerName} />,
    },
    { header: t('common.status'), renderCell: (listing) => <TradeStatusBadge trade={listing} /> },
  ];

  return (
    <Screen title={t('navigation.saleListings')} description={t('saleListings.description')}>
      <Card toolbar={<SegmentedControl {...controlProps} />}>
        <PagedTable
          list={listings}
          columns={columns}
          emptyMessage={t('saleListings.empty')}
          onOpenRow={openRecord}
        />
      </Card>
      <RecordDialogLoader recordName="saleListing" fetchRecord={getSaleListing}>
        {(listing, closeDialog) => <SaleListingDialog listing={listing} onClose={closeDialog} />}
      </RecordDialogLoader>
    </Screen>
  );
}

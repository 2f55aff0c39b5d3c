'use client';

import { CLOTHES_FILTERS, type OperatorClothesPickup } from '@holgabun/contracts/clothes/clothes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getClothesPickup, listClothesPickups } from '../../api/trades';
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
import { ClothesPickupDialog } from './clothes-pickup-dialog';
import { TradeStatusBadge, VisitTime } from './trade-details';

export function ClothesPickupsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatRegion } = useFormatters();
  const { status, controlProps } = useStatusFilter(CLOTHES_FILTERS, (value) =>
    t(`trades.statuses.${value}`),
  );
  const { openRecord } = useOpenRecord();
  const pickups = usePagedQuery('clothesPickups', listClothesPickups, { status });

  const columns: Column<OperatorClothesPickup>[] = [
    {
      header: t('trades.seller'),
      kind: 'compact',
      renderCell: (pickup) => <Contact name={pickup.sellerName} phone={pickup.sellerPhone} />,
    },
    {
      header: t('common.district'),
      renderCell: ({ address }) => (
        <CaptionedText caption={address.neighborhood}>
          {formatRegion(address.districtCode)}
        </CaptionedText>
      ),
    },
    { header: t('clothesPickups.bags'), kind: 'number', renderCell: (pickup) => pickup.bags },
    {
      header: t('trades.payout'),
      kind: 'number',
      renderCell: ({ payoutKrw }) => (payoutKrw === null ? '–' : formatMoney(payoutKrw)),
    },
    {
      header: t('trades.visit'),
      kind: 'compact',
      renderCell: (pickup) => (
        <VisitTime date={pickup.pickupDate} timeWindow={pickup.pickupWindow} />
      ),
    },
    {
      header: t('common.partner'),
      renderCell: ({ partnerName }) =>
        partnerName === null ? '–' : <Contact name={partnerName} />,
    },
    { header: t('common.status'), renderCell: (pickup) => <TradeStatusBadge trade={pickup} /> },
  ];

  return (
    <Screen title={t('navigation.clothesPickups')} description={t('clothesPickups.description')}>
      <Card toolbar={<SegmentedControl {...controlProps} />}>
        <PagedTable
          list={pickups}
          columns={columns}
          emptyMessage={t('clothesPickups.empty')}
          onOpenRow={openRecord}
        />
      </Card>
      <RecordDialogLoader recordName="clothesPickup" fetchRecord={getClothesPickup}>
        {(pickup, closeDialog) => <ClothesPickupDialog pickup={pickup} onClose={closeDialog} />}
      </RecordDialogLoader>
    </Screen>
  );
}

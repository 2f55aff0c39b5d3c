'use client';

import { formatFullAddress } from '@holgabun/contracts/addresses/addresses';
import type { OperatorDonation } from '@holgabun/contracts/donations/donations';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getDonation, listDonations } from '../../api/donations';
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
import { useQueueCounts } from '../../hooks/use-queue-counts';
import { useStatusFilter } from '../../hooks/use-status-filter';
import { DonationDialog } from './donation-dialog';
import { DonationStatusBadge } from './donation-status-badge';

const FILTERS_IN_WORK_ORDER = [
  'booked',
  'awaiting_valuation',
  'collected',
  'receipted',
  'cancelled',
] as const;

export function DonationsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatQueueCount } = useFormatters();
  const { data: queueCounts } = useQueueCounts();
  const countsByFilter: Record<string, number | undefined> = {
    booked: queueCounts?.donationPickups,
    awaiting_valuation: queueCounts?.donationValuations,
  };
  const { status, controlProps } = useStatusFilter(
    FILTERS_IN_WORK_ORDER,
    (value) => {
      const label = t(`donations.statuses.${value}`);
      const count = countsByFilter[value];
      return count ? `${label} ${formatQueueCount(count)}` : label;
    },
    'awaiting_valuation',
  );
  const { openRecord } = useOpenRecord();
  const donations = usePagedQuery('donations', listDonations, { status });

  const columns: Column<OperatorDonation>[] = [
    {
      header: t('donations.donor'),
      kind: 'compact',
      renderCell: (donation) => <Contact name={donation.donorName} phone={donation.donorPhone} />,
    },
    { header: t('common.item'), renderCell: ({ kind }) => t(`donations.kinds.${kind}`) },
    { header: t('donations.boxes'), kind: 'number', renderCell: (donation) => donation.boxes },
    { header: t('common.address'), renderCell: (donation) => formatFullAddress(donation.address) },
    {
      header: t('donations.pickupDate'),
      kind: 'compact',
      renderCell: (donation) => formatDate(donation.pickupDate),
    },
    {
      header: t('donations.valuation'),
      kind: 'number',
      renderCell: ({ amountKrw }) => (amountKrw === null ? '–' : formatMoney(amountKrw)),
    },
    {
      header: t('common.status'),
      renderCell: (donation) => <DonationStatusBadge donation={donation} />,
    },
  ];

  return (
    <Screen
      title={t('navigation.donations')}
      description={t('donations.description')}
      actions={
        <Link href="/donations/receipts/" className="link">
          {t('donations.register.title')}
        </Link>
      }
    >
      <Card toolbar={<SegmentedControl {...controlProps} />}>
        <PagedTable
          list={donations}
          columns={columns}
          emptyMessage={t('donations.empty')}
          onOpenRow={openRecord}
        />
      </Card>
      <RecordDialogLoader recordName="donation" fetchRecord={getDonation}>
        {(donation, closeDialog) => <DonationDialog donation={donation} onClose={closeDialog} />}
      </RecordDialogLoader>
    </Screen>
  );
}

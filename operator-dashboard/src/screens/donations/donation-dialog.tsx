import { formatFullAddress } from '@holgabun/contracts/addresses/addresses';
import type {
  OperatorDonationDetail,
  ValuationLine,
} from '@holgabun/contracts/donations/donations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/card';
import { Contact } from '../../components/contact';
import { Detail, DetailList } from '../../components/details';
import { Dialog } from '../../components/dialogs/dialog';
import { type Column, DataTable } from '../../components/tables/data-table';
import { Timeline } from '../../components/timeline';
import { useFormatters } from '../../hooks/use-formatters';
import { DonationActions } from './donation-actions';
import { DonationStatusBadge } from './donation-status-badge';

export function DonationDialog({
  donation,
  onClose,
}: {
  donation: OperatorDonationDetail;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const valuationColumns: Column<ValuationLine>[] = [
    { header: t('common.item'), renderCell: (line) => line.itemName },
    { header: t('common.quantity'), kind: 'number', renderCell: (line) => line.qty },
    {
      header: t('donations.unitPrice'),
      kind: 'number',
      renderCell: (line) => formatMoney(line.unitPriceKrw),
    },
  ];

  return (
    <Dialog
      title={t(`donations.titles.${donation.kind}`)}
      badge={<DonationStatusBadge donation={donation} />}
      width="medium"
      actions={<DonationActions donation={donation} />}
      onClose={onClose}
    >
      <DetailList>
        <Detail label={t('donations.donor')}>
          <Contact name={donation.donorName} phone={donation.donorPhone} />
        </Detail>
        <Detail label={t('common.address')}>{formatFullAddress(donation.address)}</Detail>
        <Detail label={t('donations.boxes')}>{donation.boxes}</Detail>
        <Detail label={t('donations.pickupDate')}>{formatDate(donation.pickupDate)}</Detail>
        <Detail label={t('donations.collectedDate')}>
          {donation.collectedDate && formatDate(donation.collectedDate)}
        </Detail>
        <Detail label={t('donations.receipt')}>
          {donation.receiptNo ??
            t(
              donation.isReceiptRequested
                ? 'donations.receiptRequested'
                : 'donations.receiptNotRequested',
            )}
        </Detail>
        <Detail label={t('donations.valuation')}>
          {donation.amountKrw !== null && formatMoney(donation.amountKrw)}
        </Detail>
      </DetailList>
      {donation.items.length > 0 && (
        <Card>
          <DataTable rows={donation.items} columns={valuationColumns} />
        </Card>
      )}
      <Timeline
        history={donation.history}
        statusLabels={t('donations.statuses', { returnObjects: true })}
      />
    </Dialog>
  );
}

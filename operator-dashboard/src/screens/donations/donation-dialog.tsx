import { formatFullAddress } from '@holgabun/contracts/addresses/addresses';
import type { OperatorDonationDetail } from '@holgabun/contracts/donations/donations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Contact } from '../../components/contact';
import { Detail, DetailList } from '../../components/details';
import { Dialog } from '../../components/dialogs/dialog';
import { Timeline } from '../../components/timeline';
import { useFormatters } from '../../hooks/use-formatters';
import { DonationActions } from './donation-actions';
import { DonationStatusBadge } from './donation-status-badge';
import { ValuationTable } from './valuation-table';

export function DonationDialog({
  donation,
  onClose,
}: {
  donation: OperatorDonationDetail;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();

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
          <Contact userId={donation.userId} name={donation.donorName} phone={donation.donorPhone} />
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
      {donation.items.length > 0 && <ValuationTable items={donation.items} />}
      <Timeline
        history={donation.history}
        statusLabels={t('donations.statuses', { returnObjects: true })}
      />
    </Dialog>
  );
}

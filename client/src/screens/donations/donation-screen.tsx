import { formatFullAddress } from '@holgabun/contracts/addresses/addresses';
import {
  calculateValuationTotal,
  DONATION_STATUS_TRANSITIONS,
} from '@holgabun/contracts/donations/donation-rules';
import type { Donation, DonationDetail } from '@holgabun/contracts/donations/donations';
import { canTransition } from '@holgabun/contracts/common/status-history';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '../../components/confirm-button';
import { StatusPanel } from '../../components/status-panel';
import { ProgressCard } from '../../components/pickups/progress-card';
import { Card, Divider, QueryScreen, SummaryRow, Text } from '../../components/ui';
import { useCancelDonation, useDonation } from '../../hooks/use-donations';
import { useRouteId } from '../../hooks/use-route-id';
import { formatDate, formatLongDate, formatMoney } from '../../localization/formatters';
import { DONATION_KIND_ICONS } from './donation-icons';
import { OpenReceiptButton, ReceiptNameRow, ReceiptRequestNotice } from './receipt-actions';
import { RescheduleDonationButton } from './reschedule-donation-button';

function getExpectedStatuses({ status, isReceiptRequested }: Donation): string[] {
  if (status === 'cancelled') {
    return [];
  }
  return isReceiptRequested ? ['booked', 'collected', 'receipted'] : ['booked', 'collected'];
}

function ValuationCard({ items }: Pick<Donation, 'items'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Text variant="heading" accessibilityRole="header">
        {t('donations.receipt.valuation')}
      </Text>
      {items.map((item, index) => (
        <SummaryRow
          key={index}
          label={`${item.itemName} × ${item.qty}`}
          value={formatMoney(calculateValuationTotal([item]))}
        />
      ))}
      <Divider />
      <SummaryRow
        label={t('common.total')}
        value={formatMoney(calculateValuationTotal(items))}
        isEmphasized
      />
    </Card>
  );
}

function DonationDetails({ donation }: { donation: DonationDetail }): ReactNode {
  const { t } = useTranslation();
  const { kind, status, boxes, receiptNo } = donation;
  const cancelMutation = useCancelDonation(donation.id);
  const stage = status === 'collected' && donation.isReceiptRequested ? 'inspecting' : status;
  const date = donation.collectedDate ?? donation.pickupDate;
  const params = { date: formatDate(date), year: date.slice(0, 4) };

  return (
    <>
      <StatusPanel
        icon={DONATION_KIND_ICONS[kind]}
        title={t(`donations.stages.${stage}.title`, params)}
        message={t(`donations.stages.${stage}.message`, params)}
      />
      {(status === 'booked' || status === 'collected') && (
        <>
          <ReceiptRequestNotice donation={donation} />
          {donation.isReceiptRequested && <ReceiptNameRow donationId={donation.id} />}
        </>
      )}
      {status === 'receipted' && <ValuationCard items={donation.items} />}
      <Card>
        <SummaryRow
          label={t('donations.goods')}
          value={t('activity.donationTitle', { kind: t(`donations.kinds.${kind}`), count: boxes })}
        />
        <SummaryRow label={t('clothes.pickupDate')} value={formatLongDate(date)} />
        <SummaryRow label={t('clothes.address')} value={formatFullAddress(donation.address)} />
        {receiptNo !== null && (
          <SummaryRow label={t('donations.receipt.number')} value={receiptNo} />
        )}
      </Card>
      <ProgressCard
        recordType="donation"
        status={status}
        history={donation.history}
        expectedStatuses={getExpectedStatuses(donation)}
      />
      {status === 'booked' && <RescheduleDonationButton donationId={donation.id} />}
      {canTransition(DONATION_STATUS_TRANSITIONS, status, 'cancelled') && (
        <ConfirmButton
          variant="destructive"
          size="small"
          label={t('donations.cancel.action')}
          question={t('donations.cancel.question')}
          message={t('donations.cancel.message')}
          mutation={cancelMutation}
        />
      )}
    </>
  );
}

export function DonationScreen(): ReactNode {
  const { t } = useTranslation();
  const id = useRouteId();
  const query = useDonation(id);
  return (
    <QueryScreen
      title={t('donations.title')}
      query={query}
      renderFooter={({ receiptNo }) => receiptNo !== null && <OpenReceiptButton donationId={id} />}
    >
      {(donation) => <DonationDetails donation={donation} />}
    </QueryScreen>
  );
}

import { DONATION_FILTERS, type OperatorDonation } from '@holgabun/contracts/donations/donations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, type Tone } from '../../components/badge';

type DonationStage = (typeof DONATION_FILTERS)[number];

const STAGE_TONES: Record<DonationStage, Tone> = {
  booked: 'info',
  awaiting_valuation: 'warning',
  collected: 'success',
  receipted: 'success',
  cancelled: 'neutral',
};

export function getDonationStage({ status, isReceiptRequested }: OperatorDonation): DonationStage {
  return status === 'collected' && isReceiptRequested ? 'awaiting_valuation' : status;
}

export function DonationStatusBadge({ donation }: { donation: OperatorDonation }): ReactNode {
  const { t } = useTranslation();
  const stage = getDonationStage(donation);
  return <Badge tone={STAGE_TONES[stage]}>{t(`donations.statuses.${stage}`)}</Badge>;
}

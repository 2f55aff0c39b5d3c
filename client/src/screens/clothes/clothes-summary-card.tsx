import type { ClothesSummary } from '@holgabun/contracts/clothes/clothes';
import type { Photo } from '@holgabun/contracts/common/photos';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoStrip } from '../../components/photos/photo-strip';
import { Card, Divider, SummaryRow } from '../../components/ui';
import { formatMoney, formatWeight } from '../../localization/formatters';
import { formatVisitTime } from '../../localization/time-window-text';
import { PayoutEstimate } from './payout-estimate';

interface ClothesSummaryCardProps {
  pickup: ClothesSummary;
  scalePhotos?: Photo[];
  /** The row that says where the pickup is. */
  children: ReactNode;
}

export function ClothesSummaryCard({
  pickup,
  scalePhotos = [],
  children,
}: ClothesSummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const { actualKg, estKg, ratePerKg, payoutKrw } = pickup;
  return (
    <Card>
      <SummaryRow
        label={t('clothes.pickupDate')}
        value={formatVisitTime(pickup.pickupDate, pickup.pickupWindow)}
      />
      {children}
      <SummaryRow label={t('clothes.bags')} value={t('clothes.bagCount', { count: pickup.bags })} />
      <Divider />
      <SummaryRow
        label={actualKg === null ? t('clothes.estimatedFormula') : t('clothes.actualFormula')}
        value={`${formatWeight(actualKg ?? estKg)} × ${formatMoney(ratePerKg)}`}
      />
      {payoutKrw === null ? (
        <PayoutEstimate
          label={t('clothes.estimatedPayout')}
          kilograms={estKg}
          ratePerKg={ratePerKg}
        />
      ) : (
        <SummaryRow label={t('clothes.payout')} value={formatMoney(payoutKrw)} isEmphasized />
      )}
      <PhotoStrip photos={scalePhotos} />
    </Card>
  );
}

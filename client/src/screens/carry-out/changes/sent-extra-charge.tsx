import type { ExtraCharge } from '@holgabun/contracts/carry-out/booking-changes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '../../../components/confirm-button';
import { useWithdrawExtraCharge } from '../../../hooks/use-carry-out-assignment';
import { ExtraChargeCard } from './extra-charge-card';

/** The partner's view of a charge that awaits the resident. */
export function SentExtraCharge({ charge }: { charge: ExtraCharge }): ReactNode {
  const { t } = useTranslation();
  const withdrawMutation = useWithdrawExtraCharge(charge);
  return (
    <ExtraChargeCard charge={charge}>
      <ConfirmButton
        label={t('carryOut.extraCharge.withdraw')}
        variant="outline"
        size="small"
        question={t('carryOut.extraCharge.withdrawTitle')}
        message={t('carryOut.extraCharge.withdrawMessage')}
        mutation={withdrawMutation}
      />
    </ExtraChargeCard>
  );
}

import type { Payment } from '@holgabun/contracts/billing/payments';
import type { ExtraCharge } from '@holgabun/contracts/carry-out/booking-changes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '../../../components/confirm-button';
import { PayButton } from '../../../components/payments/pay-button';
import { Text } from '../../../components/ui';
import { useDeclineExtraCharge } from '../../../hooks/use-carry-out';
import { usePayment } from '../../../hooks/use-payment';
import { ExtraChargeCard } from './extra-charge-card';

interface ExtraChargeApprovalProps {
  charge: ExtraCharge;
  /** The request's pending payment, which can belong to an earlier charge. */
  pendingPayment: Payment | null;
}

export function ExtraChargeApproval({
  charge,
  pendingPayment,
}: ExtraChargeApprovalProps): ReactNode {
  const { t } = useTranslation();
  const { id: orderRef, amountKrw } = charge;
  const declineMutation = useDeclineExtraCharge(charge);
  const payment = usePayment({
    recordType: 'carry_out',
    pendingPayment: pendingPayment?.orderRef === orderRef ? pendingPayment : null,
  });

  return (
    <ExtraChargeCard charge={charge}>
      <Text variant="caption" color="muted">
        {t('carryOut.extraCharge.residentHint')}
      </Text>
      <PayButton
        payment={payment}
        amountKrw={amountKrw}
        onPress={() => payment.startPayment({ orderRef, amountKrw })}
      />
      {!payment.isBusy && (
        <ConfirmButton
          label={t('carryOut.extraCharge.decline')}
          variant="outline"
          size="small"
          question={t('carryOut.extraCharge.declineTitle')}
          message={t('carryOut.extraCharge.declineMessage')}
          mutation={declineMutation}
        />
      )}
    </ExtraChargeCard>
  );
}

import type { CarryOut } from '@holgabun/contracts/carry-out/carry-out';
import { calculatePaidTotal } from '@holgabun/contracts/carry-out/carry-out-rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, SummaryRow } from '../../components/ui';
import { formatMoney } from '../../localization/formatters';

interface BookingAmounts extends Pick<CarryOut, 'priceKrw' | 'extraKrw' | 'refundKrw'> {
  /** Only a partner's booking has it. */
  compensationKrw?: number;
}

export function calculateNetTotal(amounts: BookingAmounts): number {
  return calculatePaidTotal(amounts) - amounts.refundKrw + (amounts.compensationKrw ?? 0);
}

interface AmountSummaryProps {
  totalLabel: string;
  amounts: BookingAmounts;
}

export function AmountSummary({ totalLabel, amounts }: AmountSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { priceKrw, extraKrw, refundKrw, compensationKrw = 0 } = amounts;
  if (priceKrw === null) {
    return null;
  }
  return (
    <Card>
      {(extraKrw > 0 || refundKrw > 0) && (
        <>
          <SummaryRow label={t('carryOut.quote.price')} value={formatMoney(priceKrw)} />
          {extraKrw > 0 && (
            <SummaryRow label={t('carryOut.extraCharge.title')} value={formatMoney(extraKrw)} />
          )}
          {refundKrw > 0 && (
            <SummaryRow label={t('carryOut.fields.refund')} value={formatMoney(-refundKrw)} />
          )}
          {compensationKrw > 0 && (
            <SummaryRow
              label={t('settlements.entryTypes.compensation')}
              value={formatMoney(compensationKrw)}
            />
          )}
          <Divider />
        </>
      )}
      <SummaryRow label={totalLabel} value={formatMoney(calculateNetTotal(amounts))} isEmphasized />
    </Card>
  );
}

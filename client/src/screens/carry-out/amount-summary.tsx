import type { CarryOut } from '@holgabun/contracts/carry-out/carry-out';
import { calculatePaidTotal } from '@holgabun/contracts/carry-out/carry-out-rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, SummaryRow } from '../../components/ui';
import { formatMoney } from '../../localization/formatters';

interface AmountSummaryProps {
  totalLabel: string;
  amounts: Pick<CarryOut, 'priceKrw' | 'extraKrw' | 'refundKrw'> & { compensationKrw?: number };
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
      <SummaryRow
        label={totalLabel}
        value={formatMoney(calculatePaidTotal(amounts) - refundKrw + compensationKrw)}
        isEmphasized
      />
    </Card>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, SummaryRow } from '../../components/ui';
import { formatMoney } from '../../localization/formatters';

interface AmountSummaryProps {
  totalLabel: string;
  priceKrw: number;
  refundKrw: number;
}

export function AmountSummary({ totalLabel, priceKrw, refundKrw }: AmountSummaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      {refundKrw > 0 && (
        <>
          <SummaryRow label={t('carryOut.quote.price')} value={formatMoney(priceKrw)} />
          <SummaryRow label={t('carryOut.fields.refund')} value={formatMoney(-refundKrw)} />
          <Divider />
        </>
      )}
      <SummaryRow label={totalLabel} value={formatMoney(priceKrw - refundKrw)} isEmphasized />
    </Card>
  );
}

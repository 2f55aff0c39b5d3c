import type { DisposalPlan } from '@holgabun/contracts/disposal-plans/plans';
import { calculateUncollectedTotal } from '@holgabun/contracts/orders/order-rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, Section, SummaryRow, Text } from '../../../components/ui';
import { formatMoney } from '../../../localization/formatters';

/** Returns the part of the order's total that is not being refunded. */
function calculateKeptFee({ order }: DisposalPlan): number {
  if (!order?.paymentId) {
    return 0;
  }
  const isCancelled = order.status === 'cancelled' || order.status === 'refunded';
  return order.totalKrw - (isCancelled ? calculateUncollectedTotal(order.items) : 0);
}

export function MoneySection({ plan }: { plan: DisposalPlan }): ReactNode {
  const { t } = useTranslation();
  const { paidKrw, refundedKrw, refundableKrw } = plan.totals;
  if (paidKrw === 0) {
    return null;
  }
  const feeKrw = calculateKeptFee(plan);
  const refundingKrw = paidKrw - refundedKrw - feeKrw;
  return (
    <Section title={t('plans.money.title')}>
      <Card>
        <SummaryRow label={t('plans.money.paid')} value={formatMoney(paidKrw)} />
        {refundedKrw > 0 && (
          <SummaryRow label={t('plans.money.refunded')} value={formatMoney(-refundedKrw)} />
        )}
        {refundingKrw > 0 && (
          <SummaryRow label={t('plans.money.refunding')} value={formatMoney(-refundingKrw)} />
        )}
        <Divider />
        <SummaryRow label={t('plans.money.fee')} value={formatMoney(feeKrw)} isEmphasized />
        {refundableKrw > 0 && (
          <Text variant="caption" color="muted">
            {t('plans.totals.refundHint', { amount: formatMoney(refundableKrw) })}
          </Text>
        )}
      </Card>
    </Section>
  );
}

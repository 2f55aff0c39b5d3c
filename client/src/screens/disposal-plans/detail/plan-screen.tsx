import type { DisposalPlan } from '@holgabun/contracts/disposal-plans/plans';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '../../../components/ui';
import { usePlan } from '../../../hooks/use-disposal-plans';
import { type PaymentFlow, usePayment } from '../../../hooks/use-payment';
import { useRouteId } from '../../../hooks/use-route-id';
import { playSuccessHaptic } from '../../../services/feedback';
import { PaymentFooter } from '../../orders/payment-footer';
import { CarryOutSection } from './carry-out-section';
import { Checklists } from './checklists';
import { ItemsSection } from './items-section';
import { MoneySection } from './money-section';
import { NextStepCard } from './next-step-card';
import { PlanActions } from './plan-actions';
import { PlanWarnings } from './plan-warnings';
import { ProgressPanel } from './progress-panel';
import { PutOutSection } from './put-out-section';
import { RestartButton } from './restart-button';

/** Receives its payment as a prop, so that the plan form can pass a pending one. */
export function PlanView({ id, payment }: { id: string; payment: PaymentFlow }): ReactNode {
  const { t } = useTranslation();
  const query = usePlan(id);

  function renderFooter(plan: DisposalPlan): ReactNode {
    const { order } = plan;
    if (order?.paymentDueAt) {
      return (
        <PaymentFooter
          orderRef={order.id}
          amountKrw={order.totalKrw}
          paymentDueAt={order.paymentDueAt}
          payment={payment}
          onExpired={query.refetch}
        />
      );
    }
    const items = plan.items.filter(
      (item) => item.status === 'cancelled' && item.dictionaryEntryId,
    );
    return items.length > 0 && <RestartButton plan={plan} items={items} />;
  }

  return (
    <QueryScreen title={t('plans.title')} query={query} renderFooter={renderFooter}>
      {(plan) => (
        <>
          <ProgressPanel plan={plan} />
          {plan.status === 'active' && <PlanWarnings plan={plan} onRetry={query.refetch} />}
          {plan.status === 'active' && <NextStepCard plan={plan} />}
          <ItemsSection plan={plan} />
          <PutOutSection plan={plan} />
          <Checklists plan={plan} />
          <CarryOutSection plan={plan} />
          <MoneySection plan={plan} />
          <PlanActions plan={plan} />
        </>
      )}
    </QueryScreen>
  );
}

export function PlanScreen(): ReactNode {
  const id = useRouteId();
  const payment = usePayment({
    recordType: 'disposal_plan',
    pendingPayment: usePlan(id).data?.pendingPayment,
    onPaid: playSuccessHaptic,
  });
  return <PlanView id={id} payment={payment} />;
}

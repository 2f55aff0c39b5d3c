import type { DisposalPlan } from '@holgabun/contracts/disposal-plans/plans';
import { type ReactNode, useState } from 'react';
import { usePayment } from '../../../hooks/use-payment';
import { useScreenRouter } from '../../../hooks/use-screen-router';
import { playSuccessHaptic } from '../../../services/feedback';
import { getRecordHref } from '../../../utils/record-links';
import { useHasUnpaidAttempt } from '../../orders/use-has-unpaid-attempt';
import { PlanView } from '../detail/plan-screen';
import { PlanFormSteps } from './plan-form-steps';

/** The form stays until its payment is paid. Any other result shows the unpaid plan in its place. */
export function NewPlanScreen(): ReactNode {
  const screenRouter = useScreenRouter();
  const [planId, setPlanId] = useState<string>();
  const payment = usePayment({
    recordType: 'disposal_plan',
    onPaid: () => planId && openPlan(planId),
  });
  const hasUnpaidAttempt = useHasUnpaidAttempt(payment);

  function openPlan(id: string): void {
    playSuccessHaptic();
    screenRouter.replace(getRecordHref('disposal_plan', id));
  }

  function startPlan({ id, order }: DisposalPlan): void {
    setPlanId(id);
    if (order?.status === 'pending_payment') {
      payment.startPayment({ orderRef: order.id, amountKrw: order.totalKrw });
    } else {
      openPlan(id);
    }
  }

  return planId && hasUnpaidAttempt ? (
    <PlanView id={planId} payment={payment} />
  ) : (
    <PlanFormSteps payment={payment} onCreated={startPlan} />
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StepHeading } from '../../../components/ui';
import { useStableCallback } from '../../../hooks/use-stable-callback';
import { SampleFeesNotice } from '../../orders/new/cart-notices';
import { CoverageNotice } from './coverage-notice';
import { updateItem } from './draft-items';
import type { PlanForm } from './plan-draft';
import type { PricedPlan } from './planned-items';
import { ProposalCard } from './proposal-card';

interface ProposalStepProps {
  form: PlanForm;
  plan: PricedPlan;
  onChangeSize: (itemKey: string) => void;
  onEmptied: () => void;
}

export function ProposalStep({
  form,
  plan,
  onChangeSize,
  onEmptied,
}: ProposalStepProps): ReactNode {
  const { t } = useTranslation();

  const removeItem = useStableCallback((key: string) => {
    updateItem(form, key, { qty: 0 });
    if (plan.items.length === 1) {
      onEmptied();
    }
  });

  return (
    <>
      <StepHeading
        title={t('plans.proposal.title')}
        description={t('plans.proposal.description')}
      />
      {plan.hasStickers && plan.tableRows.some((row) => row.isSample) && <SampleFeesNotice />}
      {plan.proposal.stickerStatus !== 'available' && <CoverageNotice form={form} plan={plan} />}
      {plan.items.map((item) => (
        <ProposalCard
          key={item.key}
          form={form}
          item={item}
          onChangeSize={onChangeSize}
          onRemove={removeItem}
        />
      ))}
    </>
  );
}

import { isAddressComplete } from '@holgabun/contracts/addresses/street-address';
import type { DisposalPlan } from '@holgabun/contracts/disposal-plans/plans';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FormError,
  NextStepButton,
  QueryBoundary,
  Screen,
  StepIndicator,
  SummaryRow,
} from '../../../components/ui';
import { useAddress } from '../../../hooks/use-addresses';
import { useFormSteps } from '../../../hooks/use-form-steps';
import type { PaymentFlow } from '../../../hooks/use-payment';
import type { AssistedLine } from '../../fee-picker/assisted-lines';
import { countPieces } from '../plan-text';
import { canSplitItem, splitItem, updateItem } from './draft-items';
import { ListStep } from './list-step';
import { usePlanDraft } from './plan-draft';
import { PlanTotals, StartPlanButton } from './plan-footer';
import type { PricedPlan } from './planned-items';
import { ProposalStep } from './proposal-step';
import { ReviewStep } from './review-step';
import { SizeScreen } from './size-screen';
import { usePricedPlan } from './use-priced-plan';

const STEP_NAMES = ['list', 'proposal', 'review'] as const;
const STEP_FIELDS = [['addressId', 'deadlineDate', 'typedList'], [], ['putOutLocation']] as const;

interface PlanFormStepsProps {
  payment: PaymentFlow;
  onCreated: (plan: DisposalPlan) => void;
}

export function PlanFormSteps({ payment, onCreated }: PlanFormStepsProps): ReactNode {
  const { t } = useTranslation();
  const { form, clearDraft } = usePlanDraft();
  const steps = useFormSteps(form, STEP_FIELDS);
  const [resizedItemKey, setResizedItemKey] = useState<string>();
  const [addressId, deadlineDate, items] = useWatch({
    control: form.control,
    name: ['addressId', 'deadlineDate', 'items'],
  });
  const address = useAddress(addressId);
  const isListStep = steps.index === 0;
  const planQuery = usePricedPlan({ addressId, deadlineDate, items }, !isListStep);
  const plan = planQuery.data;
  const unsizedItems = plan?.items.filter((item) => !item.pieceLines) ?? [];
  const sizedItem = plan?.items.find((item) => item.key === resizedItemKey) ?? unsizedItems[0];
  const stepLabels = STEP_NAMES.map((name) => t(`plans.steps.${name}`));
  const stepIndicator = <StepIndicator labels={stepLabels} currentIndex={steps.index} />;

  function selectSize(itemKey: string, lines: AssistedLine[]): void {
    const unitLines = lines.map(({ row, ...amount }) => ({ ...amount, feeItemId: row.id }));
    updateItem(form, itemKey, { unitLines });
    setResizedItemKey(undefined);
  }

  function handleCreated(createdPlan: DisposalPlan): void {
    clearDraft();
    onCreated(createdPlan);
  }

  function findDisabledReason(): string | undefined {
    if (address && !isAddressComplete(address.roadAddress)) {
      return t('addresses.errors.ADDRESS_INCOMPLETE');
    }
    if (plan?.items.some((item) => !item.entry)) {
      return t('plans.proposal.needsRemoval');
    }
    return items.length === 0 ? t('plans.list.needsItem') : undefined;
  }

  function renderFooter(): ReactNode {
    if (!isListStep && !plan) {
      return null;
    }
    if (steps.isLast && plan) {
      return (
        <StartPlanButton
          form={form}
          plan={plan}
          payment={payment}
          onCreated={handleCreated}
          onOutdated={planQuery.refetch}
        />
      );
    }
    const count = countPieces(items);
    return (
      <>
        <FormError control={form.control} />
        {plan?.hasStickers && <PlanTotals plan={plan} />}
        {isListStep && count > 0 && (
          <SummaryRow label={t('plans.list.listed')} value={t('plans.pieceCount', { count })} />
        )}
        <NextStepButton disabledReason={findDisabledReason()} onPress={steps.goToNextStep} />
      </>
    );
  }

  function renderPricedStep(pricedPlan: PricedPlan): ReactNode {
    return steps.isLast && address ? (
      <ReviewStep form={form} plan={pricedPlan} address={address} deadlineDate={deadlineDate} />
    ) : (
      <ProposalStep
        form={form}
        plan={pricedPlan}
        onChangeSize={setResizedItemKey}
        onEmptied={steps.goToPreviousStep}
      />
    );
  }

  if (plan && address && sizedItem) {
    return (
      <SizeScreen
        key={sizedItem.key}
        item={sizedItem}
        remainingCount={unsizedItems.length}
        address={address}
        tableRows={plan.tableRows}
        subheader={stepIndicator}
        onSelect={(lines) => selectSize(sizedItem.key, lines)}
        onSplit={canSplitItem(form, sizedItem) ? () => splitItem(form, sizedItem.key) : undefined}
        onBack={resizedItemKey ? () => setResizedItemKey(undefined) : () => steps.goToStep(0)}
      />
    );
  }
  return (
    <Screen
      title={t('plans.title')}
      onBack={steps.goToPreviousStep}
      scrollResetKey={steps.index}
      subheader={stepIndicator}
      footer={renderFooter()}
    >
      {isListStep ? (
        <ListStep form={form} items={items} />
      ) : (
        <QueryBoundary query={planQuery}>{renderPricedStep}</QueryBoundary>
      )}
    </Screen>
  );
}

import type { DisposalPlan, PlanItem } from '@holgabun/contracts/disposal-plans/plans';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui';
import { useOpenPrefilledForm } from '../../../hooks/use-open-prefilled-form';
import type { DraftItem } from '../form/plan-draft';

/** Returns null, which asks for the size again, unless every piece has the same lines. */
function toUnitLines({ stickerLines, qty }: PlanItem): DraftItem['unitLines'] {
  const unitLines = stickerLines.map(({ feeItemId, qty: lineQty, measurement }) => ({
    feeItemId,
    qty: lineQty / qty,
    measurement,
  }));
  const isDivisible = unitLines.every(
    (line) => Number.isInteger(line.qty) && (qty === 1 || !line.measurement),
  );
  return unitLines.length > 0 && isDivisible ? unitLines : null;
}

/** Opens the form with the `items` of a plan that was cancelled or not paid. */
export function RestartButton({
  plan,
  items,
}: {
  plan: DisposalPlan;
  items: PlanItem[];
}): ReactNode {
  const { t } = useTranslation();
  const openForm = useOpenPrefilledForm();
  const formValues = {
    addressId: plan.addressId,
    deadlineDate: plan.deadlineDate,
    isSharingUnsold: plan.isSharingUnsold,
    items: items.map((item) => ({
      ...item,
      key: item.id,
      entryId: item.dictionaryEntryId,
      chosenOptionType: item.optionType,
      unitLines: toUnitLines(item),
    })),
  };
  return (
    <Button label={t('plans.restart')} onPress={() => openForm('disposal_plan', { formValues })} />
  );
}

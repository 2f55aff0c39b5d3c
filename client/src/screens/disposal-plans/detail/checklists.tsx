import { E_WASTE_PHONE } from '@holgabun/contracts/catalog/disposal-options';
import { isReused } from '@holgabun/contracts/disposal-plans/plan-rules';
import type { DisposalPlan, PlanItem } from '@holgabun/contracts/disposal-plans/plans';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DistrictContact } from '../../../components/districts/district-contact';
import { Button, Card, Checkbox, Section, Text } from '../../../components/ui';
import { useConfirm } from '../../../hooks/use-confirm';
import { useCheckOffItem } from '../../../hooks/use-disposal-plans';
import { usePhoneCall } from '../../../hooks/use-phone-call';
import { formatPlanItem } from '../plan-text';

function ItemCheckbox({ planId, item }: { planId: string; item: PlanItem }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { mutate, isPending, variables } = useCheckOffItem(planId);
  const isOffered = item.status === 'offered';

  async function changeValue(isCheckedOff: boolean): Promise<void> {
    const question = {
      title: formatPlanItem(item),
      message: t('plans.checklist.closeOfferMessage'),
      confirmLabel: t('plans.checklist.closeOffer'),
      isDestructive: true,
    };
    if (!isOffered || (await confirm(question))) {
      mutate({ itemId: item.id, isCheckedOff });
    }
  }

  return (
    <Checkbox
      label={formatPlanItem(item)}
      description={isOffered ? t('plans.checklist.offered') : undefined}
      value={isPending ? variables.isCheckedOff : item.status === 'checked_off'}
      onChange={(isCheckedOff) => void changeValue(isCheckedOff)}
    />
  );
}

/** The items without a sticker, which the resident reports as gone. */
export function Checklists({ plan }: { plan: DisposalPlan }): ReactNode {
  const { t } = useTranslation();
  const callPhone = usePhoneCall();
  if (plan.status !== 'active' && plan.status !== 'completed') {
    return null;
  }
  const items = plan.items.filter((item) => !item.hasSticker && !isReused(item.status));
  const appliances = items.filter((item) => item.hasFreePickup);
  const otherItems = items.filter((item) => !item.hasFreePickup && item.status !== 'offered');
  const renderCheckbox = (item: PlanItem): ReactNode => (
    <ItemCheckbox key={item.id} planId={plan.id} item={item} />
  );

  return (
    <>
      {appliances.length > 0 && (
        <Section title={t('plans.checklist.eWaste')} description={t('plans.checklist.eWasteHint')}>
          <Card>
            {appliances.map(renderCheckbox)}
            <Button
              label={t('dictionary.eWaste.call', { phone: E_WASTE_PHONE })}
              variant="secondary"
              size="small"
              icon="phone-outline"
              onPress={() => callPhone(E_WASTE_PHONE)}
            />
            <Text variant="caption" color="muted">
              {t('dictionary.eWaste.message')} {t('dictionary.eWaste.terms')}
            </Text>
          </Card>
        </Section>
      )}
      {otherItems.length > 0 && (
        <Section
          title={t('plans.checklist.uncovered')}
          description={t('plans.checklist.uncoveredHint')}
        >
          <Card>{otherItems.map(renderCheckbox)}</Card>
          <DistrictContact address={plan.address} />
        </Section>
      )}
    </>
  );
}

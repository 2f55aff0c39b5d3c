import type { AddressSnapshot } from '@holgabun/contracts/addresses/address-snapshot';
import { formatFullAddress } from '@holgabun/contracts/addresses/addresses';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, Section, StepHeading, SwitchRow } from '../../../components/ui';
import { formatDate } from '../../../localization/formatters';
import { LocationField } from '../../orders/new/location-field';
import { AccessFields } from '../access-fields';
import { CoverageNotice } from './coverage-notice';
import { PhotoSection } from './photo-section';
import type { PlanForm } from './plan-draft';
import { hasSticker, isUncovered, type PricedPlan } from './planned-items';
import { ScheduleCard } from './schedule-card';

export function hasItemsToCarry({ items }: PricedPlan): boolean {
  return items.some((item) => hasSticker(item) || isUncovered(item));
}

interface ReviewStepProps {
  form: PlanForm;
  plan: PricedPlan;
  address: AddressSnapshot;
  deadlineDate: string;
}

export function ReviewStep({ form, plan, address, deadlineDate }: ReviewStepProps): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const { field: sharingField } = useController({ control, name: 'isSharingUnsold' });
  const { field: carryOutField } = useController({ control, name: 'isCarryOutRequested' });
  const { field: accessField } = useController({ control, name: 'access' });

  return (
    <>
      <StepHeading
        title={t('plans.review.title', { date: formatDate(deadlineDate) })}
        description={formatFullAddress(address)}
      />
      <CoverageNotice form={form} plan={plan} />
      <PhotoSection form={form} items={plan.items} />
      <Section title={t('plans.review.schedule')}>
        <ScheduleCard plan={plan} deadlineDate={deadlineDate} />
      </Section>
      {plan.items.some((item) => item.optionType === 'sale') && (
        <Card>
          <SwitchRow
            label={t('plans.review.shareUnsold')}
            description={t('plans.review.shareUnsoldHint')}
            value={sharingField.value}
            onChange={sharingField.onChange}
          />
        </Card>
      )}
      {hasItemsToCarry(plan) && (
        <Card>
          <SwitchRow
            label={t('plans.carryOut.action')}
            description={t('plans.carryOut.hint')}
            value={carryOutField.value}
            onChange={carryOutField.onChange}
          />
          {carryOutField.value && (
            <AccessFields value={accessField.value} onChange={accessField.onChange} />
          )}
        </Card>
      )}
      {plan.hasStickers && <LocationField control={control} name="putOutLocation" />}
    </>
  );
}

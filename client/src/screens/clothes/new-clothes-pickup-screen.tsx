import { createClothesPickupRequestSchema } from '@holgabun/contracts/clothes/clothes';
import { MAX_BAG_COUNT } from '@holgabun/contracts/clothes/clothes-rules';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AddressField } from '../../components/addresses/address-field';
import { IntermediaryNotice } from '../../components/partners/intermediary-notice';
import { TimeWindowField } from '../../components/partners/time-window-field';
import { StatusPanel } from '../../components/status-panel';
import { AcceptedItems } from '../../components/pickups/accepted-items';
import { CountField } from '../../components/pickups/count-field';
import { PickupDateField } from '../../components/pickups/pickup-date-field';
import { StepFormScreen } from '../../components/step-form-screen';
import { FormTextField, Notice, QueryBoundary, StepHeading } from '../../components/ui';
import { useCreateClothesPickup } from '../../hooks/use-clothes-pickups';
import { useDraftForm } from '../../hooks/use-draft-form';
import { useFormSteps } from '../../hooks/use-form-steps';
import { useScreenRouter } from '../../hooks/use-screen-router';
import { useServiceSettings } from '../../hooks/use-service-settings';
import { createSubmitHandler } from '../../hooks/use-zod-form';
import { formatMoney } from '../../localization/formatters';
import { CLOTHES_PICKUP_DRAFT } from '../../store/draft-definitions/clothes';
import { PayoutEstimate } from './payout-estimate';

const STEP_FIELDS = [
  ['bags', 'estKg'],
  ['addressId', 'pickupDate', 'pickupWindow'],
] as const;

export function NewClothesPickupScreen(): ReactNode {
  const { t } = useTranslation();
  const screenRouter = useScreenRouter();
  const settingsQuery = useServiceSettings();
  const createMutation = useCreateClothesPickup();
  const { form, clearDraft } = useDraftForm({
    draft: CLOTHES_PICKUP_DRAFT,
    schema: createClothesPickupRequestSchema,
    defaultValues: { bags: 1, estKg: '', addressId: '', pickupDate: '', pickupWindow: null },
    applyPrefill: ({ addressId, date }) => ({ addressId, pickupDate: date }),
  });
  const { control } = form;
  const steps = useFormSteps(form, STEP_FIELDS);
  const [estKg, pickupDate] = useWatch({ control, name: ['estKg', 'pickupDate'] });
  const stepLabels = [t('clothes.form.steps.amount'), t('clothes.form.steps.pickup')];

  const submitPickup = createSubmitHandler(form, async (values) => {
    const pickup = await createMutation.mutateAsync(values);
    clearDraft();
    screenRouter.replace(`/clothes-pickups/${pickup.id}`);
  });

  const estimate = settingsQuery.data && (
    <PayoutEstimate
      label={t('clothes.estimatedPayout')}
      kilograms={estKg}
      ratePerKg={settingsQuery.data.clothesRatePerKg}
    />
  );

  return (
    <StepFormScreen
      title={t('clothes.title')}
      control={control}
      steps={steps}
      stepLabels={stepLabels}
      summary={estimate}
      submitLabel={t('clothes.form.submit')}
      onSubmit={submitPickup}
    >
      {steps.index === 0 && (
        <>
          <QueryBoundary query={settingsQuery} isInline>
            {({ clothesRatePerKg }) => (
              <StatusPanel
                icon="tshirt-crew-outline"
                title={t('clothes.form.rateTitle', { rate: formatMoney(clothesRatePerKg) })}
                message={t('clothes.form.rateMessage')}
              />
            )}
          </QueryBoundary>
          <CountField
            control={control}
            name="bags"
            label={t('clothes.bags')}
            hint={t('clothes.form.bagsHint')}
            max={MAX_BAG_COUNT}
          />
          <FormTextField
            control={control}
            name="estKg"
            label={t('clothes.estimatedWeight')}
            hint={t('clothes.form.weightHint')}
            suffix="kg"
            keyboardType="decimal-pad"
          />
          <AcceptedItems
            acceptedText={t('clothes.form.acceptedItems')}
            refusedText={t('clothes.form.refusedItems')}
          />
        </>
      )}
      {steps.isLast && (
        <>
          <StepHeading title={t('clothes.pickupHeading')} />
          <AddressField control={control} name="addressId" label={t('clothes.address')} />
          <PickupDateField control={control} name="pickupDate" />
          <TimeWindowField
            control={control}
            name="pickupWindow"
            label={t('clothes.pickupWindow')}
            date={pickupDate}
            isOptional
          />
          <Notice tone="primary" message={t('clothes.form.accountHint')} />
          <IntermediaryNotice />
        </>
      )}
    </StepFormScreen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StepFormScreen } from '../../components/step-form-screen';
import { useFormSteps } from '../../hooks/use-form-steps';
import { useSubmitWithPhotos } from '../../hooks/use-photo-uploads';
import { useCreateSaleListing } from '../../hooks/use-sale-listings';
import { useScreenRouter } from '../../hooks/use-screen-router';
import { createSubmitHandler } from '../../hooks/use-zod-form';
import { SALE_STEP_FIELDS, useSaleForm } from './sale-form';
import { AddressStep, ConditionStep, ItemStep } from './sale-form-steps';

export function NewSaleListingScreen(): ReactNode {
  const { t } = useTranslation();
  const screenRouter = useScreenRouter();
  const { form, clearDraft } = useSaleForm();
  const steps = useFormSteps(form, SALE_STEP_FIELDS);
  const createMutation = useCreateSaleListing();
  const submitWithPhotos = useSubmitWithPhotos();
  const stepLabels = [
    t('sales.form.steps.item'),
    t('sales.form.steps.condition'),
    t('sales.form.steps.address'),
  ];

  const submitListing = createSubmitHandler(form, async ({ photos, ...fields }) => {
    const listing = await submitWithPhotos(photos, (getPhotoIds) =>
      createMutation.mutateAsync({ ...fields, photoIds: getPhotoIds(photos) }),
    );
    clearDraft();
    screenRouter.replace(`/sale-listings/${listing.id}`);
  });

  return (
    <StepFormScreen
      title={t('sales.title')}
      control={form.control}
      steps={steps}
      stepLabels={stepLabels}
      submitLabel={t('sales.form.submit')}
      onSubmit={submitListing}
    >
      {steps.index === 0 && <ItemStep form={form} />}
      {steps.index === 1 && <ConditionStep form={form} />}
      {steps.isLast && <AddressStep form={form} />}
    </StepFormScreen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StepFormScreen } from '../../../components/step-form-screen';
import { useAccountStore } from '../../../context/auth-context';
import { useCreateCarryOut } from '../../../hooks/use-carry-out';
import { useDraftForm } from '../../../hooks/use-draft-form';
import { useFormSteps } from '../../../hooks/use-form-steps';
import { useSubmitWithPhotos } from '../../../hooks/use-photo-uploads';
import { useScreenRouter } from '../../../hooks/use-screen-router';
import { useSeoulToday } from '../../../hooks/use-server-now';
import { createSubmitHandler } from '../../../hooks/use-zod-form';
import { CARRY_OUT_DRAFT } from '../../../store/draft-definitions/carry-out';
import { getRecordHref } from '../../../utils/record-links';
import { DateStep } from './date-step';
import { ItemsStep } from './items-step';
import { LocationStep } from './location-step';
import {
  REQUEST_DEFAULTS,
  REQUEST_STEP_FIELDS,
  REQUEST_STEP_NAMES,
  requestFormSchema,
  toSignedFloor,
} from './request-form';
import { readSavedAccess, useSavedAccess } from './use-saved-access';

export function NewCarryOutScreen(): ReactNode {
  const { t } = useTranslation();
  const screenRouter = useScreenRouter();
  const store = useAccountStore();
  const today = useSeoulToday();
  const createMutation = useCreateCarryOut();
  const submitWithPhotos = useSubmitWithPhotos();
  const { form, clearDraft } = useDraftForm({
    draft: CARRY_OUT_DRAFT,
    schema: requestFormSchema,
    defaultValues: REQUEST_DEFAULTS,
    applyPrefill: ({ itemName, photos, addressId = '', date }) => ({
      ...readSavedAccess(store, addressId),
      items: itemName,
      photos,
      addressId,
      date,
    }),
  });
  const steps = useFormSteps(form, REQUEST_STEP_FIELDS);
  const [, saveAccess] = useSavedAccess(form);
  const stepName = REQUEST_STEP_NAMES[steps.index];

  const submitRequest = createSubmitHandler(form, async ({ photos, isBasement, ...values }) => {
    const fields = {
      ...values,
      floor: toSignedFloor(values.floor, isBasement),
      sameDay: values.date === today,
    };
    const request = await submitWithPhotos(photos, (getPhotoIds) =>
      createMutation.mutateAsync({ ...fields, photoIds: getPhotoIds(photos) }),
    );
    clearDraft();
    saveAccess({ floor: String(values.floor), isBasement, hasLift: values.hasLift });
    screenRouter.replace(getRecordHref('carry_out', request.id));
  });

  const stepLabels = REQUEST_STEP_NAMES.map((name) => t(`carryOut.form.steps.${name}`));

  return (
    <StepFormScreen
      title={t('carryOut.form.title')}
      control={form.control}
      steps={steps}
      stepLabels={stepLabels}
      submitLabel={t('carryOut.form.submit')}
      onSubmit={submitRequest}
    >
      {stepName === 'items' && <ItemsStep form={form} />}
      {stepName === 'location' && <LocationStep form={form} />}
      {stepName === 'date' && <DateStep form={form} />}
    </StepFormScreen>
  );
}

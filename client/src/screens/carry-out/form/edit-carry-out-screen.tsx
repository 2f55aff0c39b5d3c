import type { CarryOutDetail } from '@holgabun/contracts/carry-out/carry-out';
import { isAcceptingQuotes } from '@holgabun/contracts/carry-out/carry-out-rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StepFormScreen } from '../../../components/step-form-screen';
import { getAccessibleData, Notice, QueryScreen } from '../../../components/ui';
import { useCarryOut, useUpdateCarryOut } from '../../../hooks/use-carry-out';
import { useDraftForm } from '../../../hooks/use-draft-form';
import { useFormSteps } from '../../../hooks/use-form-steps';
import { useSubmitWithPhotos } from '../../../hooks/use-photo-uploads';
import { useRouteId } from '../../../hooks/use-route-id';
import { useScreenRouter } from '../../../hooks/use-screen-router';
import { createSubmitHandler } from '../../../hooks/use-zod-form';
import { CARRY_OUT_EDIT_DRAFT } from '../../../store/draft-definitions/carry-out';
import { getRecordDraft } from '../../../store/drafts';
import { DateStep } from './date-step';
import { ItemsStep } from './items-step';
import { LocationStep } from './location-step';
import {
  REQUEST_STEP_FIELDS,
  REQUEST_STEP_NAMES,
  requestFormSchema,
  toRequestValues,
  toSignedFloor,
} from './request-form';

function EditForm({ request }: { request: CarryOutDetail }): ReactNode {
  const { t } = useTranslation();
  const screenRouter = useScreenRouter();
  const updateMutation = useUpdateCarryOut(request.id);
  const submitWithPhotos = useSubmitWithPhotos();
  const { form, clearDraft } = useDraftForm({
    draft: getRecordDraft(CARRY_OUT_EDIT_DRAFT, request.id),
    isEdit: true,
    schema: requestFormSchema,
    defaultValues: toRequestValues(request),
  });
  const steps = useFormSteps(form, REQUEST_STEP_FIELDS);
  const stepName = REQUEST_STEP_NAMES[steps.index];

  const saveRequest = createSubmitHandler(
    form,
    async ({ photos, isBasement, addressId, ...values }) => {
      const floor = toSignedFloor(values.floor, isBasement);
      await submitWithPhotos(photos, (getPhotoIds) =>
        updateMutation.mutateAsync({ ...values, floor, photoIds: getPhotoIds(photos) }),
      );
      clearDraft();
      screenRouter.goBack();
    },
  );

  return (
    <StepFormScreen
      title={t('carryOut.edit.title')}
      control={form.control}
      steps={steps}
      stepLabels={REQUEST_STEP_NAMES.map((name) => t(`carryOut.form.steps.${name}`))}
      submitLabel={t('common.save')}
      onSubmit={saveRequest}
    >
      {request.status === 'quoted' && stepName === 'items' && (
        <Notice message={t('carryOut.edit.quotesNeedConfirmation')} />
      )}
      {stepName === 'items' && <ItemsStep form={form} />}
      {stepName === 'location' && <LocationStep form={form} fixedAddress={request.address} />}
      {stepName === 'date' && <DateStep form={form} />}
    </StepFormScreen>
  );
}

export function EditCarryOutScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useCarryOut(useRouteId());
  const request = getAccessibleData(query);
  if (request && isAcceptingQuotes(request.status)) {
    return <EditForm request={request} />;
  }
  return (
    <QueryScreen title={t('carryOut.edit.title')} query={query}>
      {() => <Notice tone="neutral" message={t('carryOut.edit.unavailable')} />}
    </QueryScreen>
  );
}

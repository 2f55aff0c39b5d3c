import { createExtraChargeRequestSchema } from '@holgabun/contracts/carry-out/booking-changes';
import { MAX_REASON_LENGTH } from '@holgabun/contracts/common/fields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../../components/amount-field';
import { PhotoField } from '../../../components/photos/photo-field';
import { FormTextField, Notice, Screen, SubmitButton } from '../../../components/ui';
import { useCreateExtraCharge } from '../../../hooks/use-carry-out-assignment';
import { useDraftForm } from '../../../hooks/use-draft-form';
import { useSubmitWithPhotos } from '../../../hooks/use-photo-uploads';
import { useRouteId } from '../../../hooks/use-route-id';
import { useScreenRouter } from '../../../hooks/use-screen-router';
import { createSubmitHandler } from '../../../hooks/use-zod-form';
import { EXTRA_CHARGE_DRAFT } from '../../../store/draft-definitions/carry-out';
import { requiredDraftPhotosSchema } from '../../../store/draft-photos';
import { getRecordDraft } from '../../../store/drafts';

const schema = createExtraChargeRequestSchema
  .omit({ photoIds: true })
  .extend({ photos: requiredDraftPhotosSchema });

export function ExtraChargeScreen(): ReactNode {
  const { t } = useTranslation();
  const screenRouter = useScreenRouter();
  const id = useRouteId();
  const createMutation = useCreateExtraCharge(id);
  const submitWithPhotos = useSubmitWithPhotos();
  const { form, clearDraft } = useDraftForm({
    draft: getRecordDraft(EXTRA_CHARGE_DRAFT, id),
    schema,
    defaultValues: { amountKrw: '', reason: '', photos: [] },
  });
  const { control } = form;

  const submitCharge = createSubmitHandler(form, async ({ photos, ...fields }) => {
    await submitWithPhotos(photos, (getPhotoIds) =>
      createMutation.mutateAsync({ ...fields, photoIds: getPhotoIds(photos) }),
    );
    clearDraft();
    screenRouter.goBack();
  });

  const footer = (
    <SubmitButton
      control={control}
      label={t('carryOut.extraCharge.submit')}
      onPress={submitCharge}
    />
  );

  return (
    <Screen title={t('carryOut.extraCharge.title')} footer={footer}>
      <Notice message={t('carryOut.extraCharge.partnerHint')} />
      <AmountField control={control} name="amountKrw" label={t('carryOut.extraCharge.amount')} />
      <FormTextField
        control={control}
        name="reason"
        label={t('carryOut.extraCharge.reason')}
        placeholder={t('carryOut.extraCharge.reasonPlaceholder')}
        maxCharacters={MAX_REASON_LENGTH}
        multiline
      />
      <PhotoField
        control={control}
        name="photos"
        hint={t('carryOut.extraCharge.photosHint')}
        isRequired
      />
    </Screen>
  );
}

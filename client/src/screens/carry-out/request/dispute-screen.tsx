import { disputeRequestSchema } from '@holgabun/contracts/carry-out/carry-out-claims';
import { MAX_REASON_LENGTH } from '@holgabun/contracts/common/fields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoField } from '../../../components/photos/photo-field';
import { FormTextField, Notice, Screen, SubmitButton } from '../../../components/ui';
import { useCreateDispute } from '../../../hooks/use-carry-out';
import { useDraftForm } from '../../../hooks/use-draft-form';
import { useSubmitWithPhotos } from '../../../hooks/use-photo-uploads';
import { useRouteId } from '../../../hooks/use-route-id';
import { useScreenRouter } from '../../../hooks/use-screen-router';
import { createSubmitHandler } from '../../../hooks/use-zod-form';
import { DISPUTE_DRAFT } from '../../../store/draft-definitions/carry-out';
import { draftPhotosSchema } from '../../../store/draft-photos';
import { getRecordDraft } from '../../../store/drafts';

const schema = disputeRequestSchema.omit({ photoIds: true }).extend({ photos: draftPhotosSchema });

export function DisputeScreen(): ReactNode {
  const { t } = useTranslation();
  const screenRouter = useScreenRouter();
  const id = useRouteId();
  const createMutation = useCreateDispute(id);
  const submitWithPhotos = useSubmitWithPhotos();
  const { form, clearDraft } = useDraftForm({
    draft: getRecordDraft(DISPUTE_DRAFT, id),
    schema,
    defaultValues: { reason: '', photos: [] },
  });

  const submitDispute = createSubmitHandler(form, async ({ photos, reason }) => {
    await submitWithPhotos(photos, (getPhotoIds) =>
      createMutation.mutateAsync({ reason, photoIds: getPhotoIds(photos) }),
    );
    clearDraft();
    screenRouter.goBack();
  });

  const footer = (
    <SubmitButton
      control={form.control}
      label={t('carryOut.dispute.submit')}
      onPress={submitDispute}
    />
  );

  return (
    <Screen title={t('carryOut.claims.types.dispute')} footer={footer}>
      <Notice message={t('carryOut.dispute.explanation')} />
      <FormTextField
        control={form.control}
        name="reason"
        label={t('carryOut.dispute.reason')}
        placeholder={t('carryOut.dispute.reasonPlaceholder')}
        maxCharacters={MAX_REASON_LENGTH}
        multiline
      />
      <PhotoField control={form.control} name="photos" />
    </Screen>
  );
}

import { MAX_REASON_LENGTH } from '@holgabun/contracts/common/fields';
import { missedCollectionRequestSchema } from '@holgabun/contracts/orders/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { PhotoField } from '../../components/photos/photo-field';
import { FormTextField, Notice, Screen, SubmitButton } from '../../components/ui';
import { useDraftForm } from '../../hooks/use-draft-form';
import { useReportMissedCollection } from '../../hooks/use-orders';
import { useSubmitWithPhotos } from '../../hooks/use-photo-uploads';
import { useRouteId } from '../../hooks/use-route-id';
import { useScreenRouter } from '../../hooks/use-screen-router';
import { createSubmitHandler } from '../../hooks/use-zod-form';
import { MISSED_COLLECTION_DRAFT } from '../../store/draft-definitions/orders';
import { draftPhotosSchema } from '../../store/draft-photos';
import { getRecordDraft } from '../../store/drafts';

const schema = z.object({
  note: missedCollectionRequestSchema.shape.note.unwrap(),
  photos: draftPhotosSchema,
});

export function MissedCollectionScreen(): ReactNode {
  const { t } = useTranslation();
  const screenRouter = useScreenRouter();
  const id = useRouteId();
  const reportMutation = useReportMissedCollection(id);
  const submitWithPhotos = useSubmitWithPhotos();
  const { form, clearDraft } = useDraftForm({
    draft: getRecordDraft(MISSED_COLLECTION_DRAFT, id),
    schema,
    defaultValues: { note: '', photos: [] },
  });

  const submitReport = createSubmitHandler(form, async ({ note, photos }) => {
    await submitWithPhotos(photos, (getPhotoIds) =>
      reportMutation.mutateAsync({ note, photoIds: getPhotoIds(photos) }),
    );
    clearDraft();
    screenRouter.goBack();
  });

  return (
    <Screen
      title={t('orders.missed.title')}
      footer={
        <SubmitButton
          control={form.control}
          label={t('orders.missed.submit')}
          onPress={submitReport}
        />
      }
    >
      <Notice message={t('orders.missed.explanation')} />
      <FormTextField
        control={form.control}
        name="note"
        label={t('orders.missed.note')}
        placeholder={t('orders.missed.notePlaceholder')}
        maxCharacters={MAX_REASON_LENGTH}
        multiline
      />
      <PhotoField control={form.control} name="photos" />
    </Screen>
  );
}

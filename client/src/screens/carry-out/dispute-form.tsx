import {
  type DisputeRequest,
  disputeRequestSchema,
} from '@holgabun/contracts/carry-out/carry-out-claims';
import { MAX_REASON_LENGTH } from '@holgabun/contracts/common/fields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { PhotoField } from '../../components/photos/photo-field';
import { FormTextField, Notice, Screen, SubmitButton } from '../../components/ui';
import { useDraftForm } from '../../hooks/use-draft-form';
import { useSubmitWithPhotos } from '../../hooks/use-photo-uploads';
import { useScreenRouter } from '../../hooks/use-screen-router';
import { createSubmitHandler } from '../../hooks/use-zod-form';
import { draftPhotosSchema } from '../../store/draft-photos';
import type { DraftDefinition } from '../../store/drafts';

const schema = disputeRequestSchema.omit({ photoIds: true }).extend({ photos: draftPhotosSchema });

interface DisputeFormProps {
  /** The key of the form's texts under `carryOut`. */
  textKey: 'dispute' | 'disputeResponse';
  draft: DraftDefinition<z.input<typeof schema>>;
  onSubmit: (request: DisputeRequest) => Promise<unknown>;
}

/** One party's statement in a dispute. */
export function DisputeForm({ textKey, draft, onSubmit }: DisputeFormProps): ReactNode {
  const { t } = useTranslation();
  const screenRouter = useScreenRouter();
  const submitWithPhotos = useSubmitWithPhotos();
  const { form, clearDraft } = useDraftForm({
    draft,
    schema,
    defaultValues: { reason: '', photos: [] },
  });

  const submitDispute = createSubmitHandler(form, async ({ photos, reason }) => {
    await submitWithPhotos(photos, (getPhotoIds) =>
      onSubmit({ reason, photoIds: getPhotoIds(photos) }),
    );
    clearDraft();
    screenRouter.goBack();
  });

  const footer = (
    <SubmitButton
      control={form.control}
      label={t(`carryOut.${textKey}.submit`)}
      onPress={submitDispute}
    />
  );

  return (
    <Screen title={t(`carryOut.${textKey}.title`)} footer={footer}>
      <Notice message={t(`carryOut.${textKey}.explanation`)} />
      <FormTextField
        control={form.control}
        name="reason"
        label={t(`carryOut.${textKey}.reason`)}
        placeholder={t(`carryOut.${textKey}.reasonPlaceholder`)}
        maxCharacters={MAX_REASON_LENGTH}
        multiline
      />
      <PhotoField control={form.control} name="photos" />
    </Screen>
  );
}

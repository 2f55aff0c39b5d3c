import type {
  CreateSharePostRequest,
  SharePostDetail,
} from '@holgabun/contracts/share/share-posts';
import {
  MAX_POST_DESCRIPTION_LENGTH,
  MAX_POST_TITLE_LENGTH,
} from '@holgabun/contracts/share/share-rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddressField } from '../../components/addresses/address-field';
import { PhotoField } from '../../components/photos/photo-field';
import { FormTextField, Notice, Screen, SubmitButton } from '../../components/ui';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { useDraftForm } from '../../hooks/use-draft-form';
import { useSubmitWithPhotos } from '../../hooks/use-photo-uploads';
import { SHARE_QUERY_ROOTS } from '../../hooks/use-share';
import { createSubmitHandler } from '../../hooks/use-zod-form';
import type { DraftDefinition } from '../../store/drafts';
import { PickupWindowFields } from './pickup-window-fields';
import { type PostDraft, postFormSchema } from './post-form-schema';

interface PostFormProps {
  mode: 'create' | 'edit';
  draft: DraftDefinition<PostDraft>;
  defaultValues: PostDraft;
  recordAddress?: string;
  savePost: (request: CreateSharePostRequest) => Promise<SharePostDetail>;
  onSaved: (post: SharePostDetail) => void;
}

export function PostForm({
  mode,
  draft,
  defaultValues,
  recordAddress,
  savePost,
  onSaved,
}: PostFormProps): ReactNode {
  const { t } = useTranslation();
  const submitWithPhotos = useSubmitWithPhotos();
  const { form, clearDraft } = useDraftForm({
    draft,
    isEdit: mode === 'edit',
    schema: postFormSchema,
    defaultValues,
    applyPrefill: ({ itemName, description, photos, addressId }) => ({
      title: itemName,
      description,
      photos,
      addressId,
    }),
  });
  const { control } = form;
  const saveMutation = useApiMutation({
    mutationFn: savePost,
    invalidates: SHARE_QUERY_ROOTS,
    successMessage: t(`share.form.${mode}.success`),
    hasInlineError: true,
  });

  const submitPost = createSubmitHandler(form, async ({ photos, ...fields }) => {
    const post = await submitWithPhotos(photos, (getPhotoIds) =>
      saveMutation.mutateAsync({ ...fields, photoIds: getPhotoIds(photos) }),
    );
    clearDraft();
    onSaved(post);
  });

  return (
    <Screen
      title={t(`share.form.${mode}.title`)}
      footer={
        <SubmitButton
          control={control}
          label={t(`share.form.${mode}.submit`)}
          onPress={submitPost}
        />
      }
    >
      <PhotoField control={control} name="photos" />
      <FormTextField
        control={control}
        name="title"
        label={t('share.form.title')}
        placeholder={t('share.form.titlePlaceholder')}
        maxCharacters={MAX_POST_TITLE_LENGTH}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('description')}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('share.form.description')}
        placeholder={t('share.form.descriptionPlaceholder')}
        maxCharacters={MAX_POST_DESCRIPTION_LENGTH}
        multiline
      />
      <AddressField
        control={control}
        name="addressId"
        label={t('share.pickupLocation')}
        recordAddress={recordAddress}
      />
      <Notice tone="primary" icon="shield-lock-outline" message={t('share.form.privacy')} />
      <PickupWindowFields control={control} />
    </Screen>
  );
}

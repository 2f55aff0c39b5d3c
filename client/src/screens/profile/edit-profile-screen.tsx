import {
  MAX_DISPLAY_NAME_LENGTH,
  updateUserRequestSchema,
} from '@holgabun/contracts/identity/users';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RoleField } from '../../components/role-field';
import { FormTextField, Screen, SubmitButton } from '../../components/ui';
import { useCurrentUser } from '../../context/auth-context';
import { useDraftForm } from '../../hooks/use-draft-form';
import { useUpdateProfile } from '../../hooks/use-profile';
import { useScreenRouter } from '../../hooks/use-screen-router';
import { createSubmitHandler } from '../../hooks/use-zod-form';
import { showSuccessToast } from '../../services/feedback';
import { PROFILE_DRAFT } from '../../store/draft-definitions/profile';

const profileSchema = updateUserRequestSchema.pick({ displayName: true, role: true });

export function EditProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const screenRouter = useScreenRouter();
  const { displayName, role } = useCurrentUser();
  const updateMutation = useUpdateProfile();
  const { form, clearDraft } = useDraftForm({
    draft: PROFILE_DRAFT,
    schema: profileSchema,
    isEdit: true,
    defaultValues: { displayName, role: role === 'partner' ? undefined : role },
  });

  const submitProfile = createSubmitHandler(form, async (values) => {
    await updateMutation.mutateAsync(values);
    clearDraft();
    showSuccessToast(t('common.saved'));
    screenRouter.goBack();
  });

  const footer = (
    <SubmitButton control={form.control} label={t('common.save')} onPress={submitProfile} />
  );

  return (
    <Screen title={t('profile.edit')} footer={footer}>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('profile.displayName')}
        hint={t('profile.displayNameHint')}
        maxCharacters={MAX_DISPLAY_NAME_LENGTH}
        autoComplete="nickname"
      />
      {role !== 'partner' && (
        <Controller
          control={form.control}
          name="role"
          render={({ field }) => <RoleField value={field.value} onChange={field.onChange} />}
        />
      )}
    </Screen>
  );
}

import {
  MAX_DISPLAY_NAME_LENGTH,
  onboardingRequestSchema,
} from '@holgabun/contracts/identity/users';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RoleField } from '../../components/role-field';
import {
  Checkbox,
  FormTextField,
  ListGroup,
  ListRow,
  Screen,
  SubmitButton,
  Text,
} from '../../components/ui';
import { useAuth } from '../../context/auth-context';
import { useCompleteOnboarding } from '../../hooks/use-profile';
import { createSubmitHandler, useZodForm } from '../../hooks/use-zod-form';

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const { signOut } = useAuth();
  const onboardingMutation = useCompleteOnboarding();
  const form = useZodForm({
    schema: onboardingRequestSchema,
    defaultValues: { displayName: '', role: 'resident', hasAcceptedTerms: false },
  });
  const submitProfile = createSubmitHandler(form, onboardingMutation.mutateAsync);

  // The consent is in the footer, so that its error is never scrolled out of view.
  const footer = (
    <>
      <Controller
        control={form.control}
        name="hasAcceptedTerms"
        render={({ field, fieldState }) => (
          <Checkbox
            label={t('auth.onboarding.consent')}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <SubmitButton
        control={form.control}
        label={t('auth.onboarding.submit')}
        onPress={submitProfile}
      />
    </>
  );

  return (
    <Screen title={t('auth.onboarding.title')} onBack={signOut} footer={footer}>
      <Text variant="title" className="py-2">
        {t('auth.onboarding.headline')}
      </Text>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('profile.displayName')}
        hint={t('profile.displayNameHint')}
        maxCharacters={MAX_DISPLAY_NAME_LENGTH}
        autoComplete="nickname"
      />
      <Controller
        control={form.control}
        name="role"
        render={({ field }) => <RoleField value={field.value} onChange={field.onChange} />}
      />
      <ListGroup>
        <ListRow title={t('legal.terms.title')} onPress={() => router.push('/legal/terms')} />
        <ListRow title={t('legal.privacy.title')} onPress={() => router.push('/legal/privacy')} />
      </ListGroup>
    </Screen>
  );
}

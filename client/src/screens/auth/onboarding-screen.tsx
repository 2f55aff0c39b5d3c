import { MAX_DISPLAY_NAME_LENGTH, onboardingFormSchema } from '@holgabun/contracts/identity/users';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RoleField } from '../../components/role-field';
import { FormTextField, ListGroup, ListRow, Screen, SubmitButton, Text } from '../../components/ui';
import { useAuth } from '../../context/auth-context';
import { useCompleteOnboarding } from '../../hooks/use-profile';
import { createSubmitHandler, useZodForm } from '../../hooks/use-zod-form';
import { ConsentFields } from './consent-fields';

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const { signOut } = useAuth();
  const onboardingMutation = useCompleteOnboarding();
  const form = useZodForm({
    schema: onboardingFormSchema,
    defaultValues: {
      displayName: '',
      role: 'resident',
      isAtLeast14: false,
      hasAcceptedTerms: false,
      hasAcceptedDataUse: false,
      hasAcceptedDisclosure: false,
    },
  });
  const submitProfile = createSubmitHandler(form, onboardingMutation.mutateAsync);

  const footer = (
    <SubmitButton
      control={form.control}
      label={t('auth.onboarding.submit')}
      onPress={submitProfile}
    />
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
      <ConsentFields form={form} />
      <ListGroup>
        <ListRow title={t('legal.terms.title')} onPress={() => router.push('/legal/terms')} />
        <ListRow title={t('legal.privacy.title')} onPress={() => router.push('/legal/privacy')} />
      </ListGroup>
    </Screen>
  );
}

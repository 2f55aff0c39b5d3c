import { codeRequestSchema } from '@holgabun/contracts/identity/auth';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isConnectionError } from '../../api/api-error';
import { Logo } from '../../components/logo';
import { PhoneField } from '../../components/phone-field';
import { Button, FormError, GradientPanel, Screen, Text, TextLink } from '../../components/ui';
import { useScreenRouter } from '../../hooks/use-screen-router';
import { useRequestCode } from '../../hooks/use-sign-in';
import { createSubmitHandler, useZodForm } from '../../hooks/use-zod-form';
import { getLanguage } from '../../localization/i18n';
import { isPendingCodeValid } from '../../store/pending-code';
import { usePreferences } from '../../store/preferences';

function LanguageButton(): ReactNode {
  const { t } = useTranslation();
  const language = getLanguage() === 'ko' ? 'en' : 'ko';
  return (
    <Button
      variant="ghost"
      size="small"
      icon="web"
      label={t(`profile.languages.${language}`)}
      onPress={() => usePreferences.setState({ language })}
    />
  );
}

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const screenRouter = useScreenRouter();
  const form = useZodForm({ schema: codeRequestSchema, defaultValues: { phone: '' } });
  const codeMutation = useRequestCode();

  const submitPhone = createSubmitHandler(form, async ({ phone }) => {
    // After back navigation, an unchanged `phone` reuses the sent code while it is valid.
    const isCodeSent = codeMutation.isSuccess && codeMutation.variables.phone === phone;
    if (!isCodeSent || !isPendingCodeValid()) {
      await codeMutation.mutateAsync({ phone });
    }
    screenRouter.navigate('/verify-code');
  });

  const footer = (
    <>
      <FormError control={form.control} />
      <Button
        label={isConnectionError(codeMutation.error) ? t('common.retry') : t('auth.signIn.submit')}
        isLoading={codeMutation.isPending}
        requiresNetwork
        onPress={submitPhone}
      />
    </>
  );

  return (
    <Screen title={t('common.appName')} isRoot headerRight={<LanguageButton />} footer={footer}>
      <GradientPanel className="items-center gap-2 rounded-header px-gutter py-9">
        <Logo size={112} />
        <Text variant="display" color="on-gradient" className="pt-3 text-center">
          {t('auth.signIn.headline')}
        </Text>
        <Text variant="label" weight="regular" color="on-gradient" className="text-center">
          {t('auth.signIn.tagline')}
        </Text>
      </GradientPanel>
      <View className="pt-2">
        <PhoneField
          control={form.control}
          label={t('auth.signIn.phone')}
          hint={t('auth.signIn.phoneHint')}
          onSubmitEditing={submitPhone}
        />
      </View>
      <View className="mt-auto flex-row flex-wrap justify-center gap-6 pt-2">
        <TextLink
          color="muted"
          label={t('legal.terms.title')}
          onPress={() => router.push('/legal/terms')}
        />
        <TextLink
          color="muted"
          label={t('legal.privacy.title')}
          onPress={() => router.push('/legal/privacy')}
        />
      </View>
    </Screen>
  );
}

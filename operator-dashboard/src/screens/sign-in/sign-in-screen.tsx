import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Logo } from '../../components/logo';
import { PreferenceButtons } from '../../components/preference-buttons';
import { SignInForm } from './sign-in-form';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <main className="grid min-h-screen lg:grid-cols-2">
      <title>{t('shell.documentTitle', { title: t('signIn.title') })}</title>
      <div className="relative hidden flex-col justify-end overflow-hidden bg-gradient-to-b from-gradient-start via-gradient-middle to-gradient-end p-16 text-on-gradient lg:flex">
        <div className="absolute -right-32 -top-32 size-[28rem] rounded-full bg-on-gradient opacity-10" />
        <div className="absolute -left-20 top-1/3 size-56 rounded-full bg-on-gradient opacity-10" />
        <p className="max-w-md text-balance text-4xl font-bold leading-tight">
          {t('signIn.headline')}
        </p>
        <p className="mt-4 text-base">{t('signIn.tagline')}</p>
      </div>
      <div className="flex flex-col bg-surface p-6">
        <div className="flex justify-end gap-1">
          <PreferenceButtons />
        </div>
        <div className="m-auto w-full max-w-sm space-y-6">
          <p className="flex items-center gap-2.5 text-lg font-bold">
            <Logo />
            {t('shell.brand')}
          </p>
          <h1 className="text-2xl font-bold">{t('signIn.title')}</h1>
          <SignInForm />
        </div>
      </div>
    </main>
  );
}

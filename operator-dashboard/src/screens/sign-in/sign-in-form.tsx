import { operatorCredentialsSchema } from '@holgabun/contracts/identity/operators';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { requestSignInCode } from '../../api/operators';
import { Button } from '../../components/button';
import { TextField } from '../../components/form-fields';
import { ErrorNotice } from '../../components/notice';
import { useZodForm } from '../../hooks/use-zod-form';
import { CodeForm } from './code-form';

export function SignInForm(): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(operatorCredentialsSchema, { email: '', password: '' });
  const codeMutation = useMutation({ mutationFn: requestSignInCode });

  if (codeMutation.isSuccess) {
    return <CodeForm credentials={codeMutation.variables} onBack={codeMutation.reset} />;
  }
  return (
    <form
      noValidate
      className="grid gap-4"
      onSubmit={form.handleSubmit((credentials) => codeMutation.mutate(credentials))}
    >
      <TextField
        control={form.control}
        name="email"
        label={t('common.email')}
        type="email"
        autoComplete="username"
      />
      <TextField
        control={form.control}
        name="password"
        label={t('common.password')}
        type="password"
        autoComplete="current-password"
      />
      <ErrorNotice error={codeMutation.error} />
      <Button type="submit" variant="primary" isPending={codeMutation.isPending}>
        {t('signIn.requestCode')}
      </Button>
      <p className="text-muted">{t('signIn.forgottenPassword')}</p>
    </form>
  );
}

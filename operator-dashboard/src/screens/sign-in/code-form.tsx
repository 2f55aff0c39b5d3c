import { OTP_LIFETIME_MS } from '@holgabun/contracts/identity/auth';
import {
  type OperatorCredentials,
  operatorVerifyRequestSchema,
} from '@holgabun/contracts/identity/operators';
import { MINUTE_MS } from '@holgabun/contracts/common/seoul-time';
import { useMutation } from '@tanstack/react-query';
import { ArrowLeftIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import { translateError } from '../../api/error-messages';
import { requestSignInCode, verifySignInCode } from '../../api/operators';
import { Button } from '../../components/button';
import { TextField } from '../../components/form-fields';
import { ErrorNotice } from '../../components/notice';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { useZodForm } from '../../hooks/use-zod-form';

const codeFormSchema = operatorVerifyRequestSchema.pick({ code: true });

interface CodeFormProps {
  credentials: OperatorCredentials;
  onBack: () => void;
}

export function CodeForm({ credentials, onBack }: CodeFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(codeFormSchema, { code: '' });
  const verifyMutation = useApiMutation(verifySignInCode);
  const resendMutation = useMutation({
    mutationFn: requestSignInCode,
    onSuccess: () => toast.success(t('signIn.codeResent')),
    onError: (error) => toast.error(translateError(t, error)),
  });

  return (
    <form
      noValidate
      className="grid gap-4"
      onSubmit={form.handleSubmit(({ code }) => verifyMutation.mutate({ ...credentials, code }))}
    >
      <TextField
        control={form.control}
        name="code"
        label={t('signIn.code')}
        hint={t('signIn.codeHint', { minutes: OTP_LIFETIME_MS / MINUTE_MS })}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <ErrorNotice error={verifyMutation.error} />
      <Button type="submit" variant="primary" isPending={verifyMutation.isPending}>
        {t('signIn.submit')}
      </Button>
      <div className="flex justify-between">
        <Button variant="ghost" icon={ArrowLeftIcon} onClick={onBack}>
          {t('common.back')}
        </Button>
        <Button
          variant="ghost"
          isPending={resendMutation.isPending}
          onClick={() => resendMutation.mutate(credentials)}
        >
          {t('signIn.resendCode')}
        </Button>
      </div>
    </form>
  );
}

import { OTP_LIFETIME_MS } from '@holgabun/contracts/identity/auth';
import {
  type Operator,
  type OperatorCredentials,
  type OperatorVerifyRequest,
  operatorVerifyRequestSchema,
} from '@holgabun/contracts/identity/operators';
import { MINUTE_MS } from '@holgabun/contracts/common/seoul-time';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { ArrowLeftIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import { translateError } from '../../api/error-messages';
import { requestSignInCode, verifySignInCode } from '../../api/operators';
import { SESSION_QUERY_KEY } from '../../api/query-client';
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
  const queryClient = useQueryClient();

  /** After an expired session, another operator must not see the records that the first one loaded. */
  async function signIn(request: OperatorVerifyRequest): Promise<void> {
    const previousOperator = queryClient.getQueryData<Operator>(SESSION_QUERY_KEY);
    const operator = await verifySignInCode(request);
    if (previousOperator && previousOperator.id !== operator.id) {
      await queryClient.resetQueries();
    }
  }

  const verifyMutation = useApiMutation(signIn);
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

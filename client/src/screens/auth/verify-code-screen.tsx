import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { CodeEntryScreen } from '../../components/code-entry-screen';
import { useRequestCode, useVerifyCode } from '../../hooks/use-sign-in';
import { usePendingCode, usePendingConfirmation } from '../../store/pending-code';

export function VerifyCodeScreen(): ReactNode {
  const pendingCode = usePendingCode();
  const pendingConfirmation = usePendingConfirmation();
  const verifyMutation = useVerifyCode();
  const codeMutation = useRequestCode();

  if (!pendingCode) {
    return <Redirect href="/sign-in" />;
  }
  if (pendingConfirmation) {
    return <Redirect href="/confirm-account" />;
  }
  const { phone } = pendingCode;
  return (
    <CodeEntryScreen
      pendingCode={pendingCode}
      onSubmit={(code) => verifyMutation.mutateAsync({ phone, code })}
      onResend={() => codeMutation.mutateAsync({ phone })}
    />
  );
}

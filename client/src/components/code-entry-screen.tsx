import { OTP_LENGTH } from '@holgabun/contracts/identity/auth';
import { formatPhone } from '@holgabun/contracts/common/phone';
import { SECOND_MS } from '@holgabun/contracts/common/seoul-time';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorMessage, hasErrorCode, isConnectionError } from '../api/api-error';
import { CodeInput } from './code-input';
import { Badge, Button, FieldErrorText, Screen, Text } from './ui';
import { useServerNow } from '../hooks/use-server-now';
import { formatCountdown } from '../localization/formatters';
import { showSuccessToast } from '../services/feedback';
import type { PendingCode } from '../store/pending-code';

interface CodeEntryScreenProps {
  pendingCode: PendingCode;
  /** A rejection shows under the code, as does one of `onResend`. */
  onSubmit: (code: string) => Promise<unknown>;
  onResend: () => Promise<unknown>;
  onBack?: () => void;
}

export function CodeEntryScreen({
  pendingCode,
  onSubmit,
  onResend,
  onBack,
}: CodeEntryScreenProps): ReactNode {
  const { phone, expiresAt, resendAt } = pendingCode;
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const verifyMutation = useMutation({
    mutationFn: (completeCode: string) => onSubmit(completeCode),
  });
  const codeMutation = useMutation({ mutationFn: () => onResend() });
  const now = useServerNow(SECOND_MS);
  const remainingMs = expiresAt.getTime() - now.getTime();
  const resendInSeconds = Math.ceil((resendAt.getTime() - now.getTime()) / SECOND_MS);
  const error = codeMutation.error ?? verifyMutation.error;
  const expiryMessage = remainingMs <= 0 ? t('common.errors.CODE_EXPIRED') : undefined;

  function submitCode(completeCode: string): void {
    codeMutation.reset();
    verifyMutation.mutate(completeCode, {
      onError(verificationError) {
        if (hasErrorCode(verificationError, 'CODE_INCORRECT')) {
          setCode('');
        }
      },
    });
  }

  function changeCode(newCode: string): void {
    setCode(newCode);
    if (newCode.length === OTP_LENGTH && newCode !== code && !verifyMutation.isPending) {
      submitCode(newCode);
    }
  }

  function resendCode(): void {
    verifyMutation.reset();
    setCode('');
    codeMutation.mutate(undefined, { onSuccess: () => showSuccessToast(t('auth.verify.resent')) });
  }

  const footer = (
    <Button
      label={isConnectionError(verifyMutation.error) ? t('common.retry') : t('common.confirm')}
      disabledReason={code.length < OTP_LENGTH ? t('auth.verify.incomplete') : undefined}
      isLoading={verifyMutation.isPending}
      requiresNetwork
      onPress={() => submitCode(code)}
    />
  );

  return (
    <Screen title={t('auth.verify.title')} onBack={onBack} footer={footer}>
      <View className="gap-2 py-2">
        <Text variant="title">{t('auth.verify.headline')}</Text>
        <Text color="muted">{t('auth.verify.sentTo', { phone: formatPhone(phone) })}</Text>
      </View>
      <CodeInput
        label={t('auth.verify.code')}
        value={code}
        onChange={changeCode}
        hasError={verifyMutation.isError && code === ''}
      />
      <FieldErrorText error={error ? getErrorMessage(error) : expiryMessage} />
      {remainingMs > 0 && (
        <Badge
          icon="timer-outline"
          label={t('auth.verify.remaining', { time: formatCountdown(remainingMs) })}
        />
      )}
      <Button
        label={t('auth.verify.resend')}
        variant="outline"
        size="small"
        disabledReason={
          resendInSeconds > 0 ? t('auth.verify.resendIn', { count: resendInSeconds }) : undefined
        }
        isLoading={codeMutation.isPending}
        requiresNetwork
        onPress={resendCode}
      />
    </Screen>
  );
}

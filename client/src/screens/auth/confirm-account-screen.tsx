import { confirmAccountRequestSchema } from '@holgabun/contracts/identity/account-security';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasErrorCode } from '../../api/api-error';
import { ConfirmButton } from '../../components/confirm-button';
import { Card, FormTextField, Notice, Screen, SubmitButton, Text } from '../../components/ui';
import { useConfirmAccount, useStartNewAccount } from '../../hooks/use-sign-in';
import { useSupportAction } from '../../hooks/use-support-action';
import { createSubmitHandler, useZodForm } from '../../hooks/use-zod-form';
import { type PendingConfirmation, usePendingConfirmation } from '../../store/pending-code';

const answerSchema = confirmAccountRequestSchema.pick({ answer: true });

function NewAccountCard({ confirmationToken }: { confirmationToken: string }): ReactNode {
  const { t } = useTranslation();
  const newAccountMutation = useStartNewAccount(confirmationToken);
  return (
    <Card>
      <Text variant="heading" accessibilityRole="header">
        {t('security.confirmation.newHeading')}
      </Text>
      <Text color="muted">{t('security.confirmation.newDescription')}</Text>
      <ConfirmButton
        variant="outline"
        size="small"
        label={t('security.confirmation.newLabel')}
        question={t('security.confirmation.newQuestion')}
        message={t('security.confirmation.newMessage')}
        isDestructive
        mutation={newAccountMutation}
      />
    </Card>
  );
}

function ConfirmAccountForm({
  confirmationToken,
  remainingAttemptCount,
}: PendingConfirmation): ReactNode {
  const { t } = useTranslation();
  const supportAction = useSupportAction();
  const confirmMutation = useConfirmAccount();
  const form = useZodForm({ schema: answerSchema, defaultValues: { answer: '' } });
  const isLocked =
    remainingAttemptCount === 0 || hasErrorCode(confirmMutation.error, 'CONFIRMATION_LOCKED');
  const submitAnswer = createSubmitHandler(form, ({ answer }) =>
    confirmMutation.mutateAsync({ confirmationToken, answer }),
  );

  const footer = (
    <SubmitButton
      control={form.control}
      label={t('security.confirmation.submit')}
      onPress={submitAnswer}
    />
  );

  return (
    <Screen title={t('security.confirmation.title')} footer={isLocked ? undefined : footer}>
      <View className="gap-2 py-2">
        <Text variant="title">{t('security.confirmation.headline')}</Text>
        <Text color="muted">{t('security.confirmation.description')}</Text>
      </View>
      {isLocked ? (
        <Notice
          tone="error"
          message={t('security.errors.CONFIRMATION_LOCKED')}
          action={supportAction}
        />
      ) : (
        <FormTextField
          control={form.control}
          name="answer"
          label={t('security.confirmation.answer')}
          hint={t('security.confirmation.answerHint')}
          autoComplete="off"
          autoCorrect={false}
          onSubmitEditing={submitAnswer}
        />
      )}
      <NewAccountCard confirmationToken={confirmationToken} />
    </Screen>
  );
}

export function ConfirmAccountScreen(): ReactNode {
  const confirmation = usePendingConfirmation();
  return confirmation ? <ConfirmAccountForm {...confirmation} /> : <Redirect href="/sign-in" />;
}

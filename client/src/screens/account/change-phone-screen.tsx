import { formatPhone } from '@holgabun/contracts/common/phone';
import {
  type CodeRequest,
  codeRequestSchema,
  type VerifyRequest,
} from '@holgabun/contracts/identity/auth';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { requestPhoneCode } from '../../api/users';
import { CodeEntryScreen } from '../../components/code-entry-screen';
import { PhoneField } from '../../components/phone-field';
import { Notice, Screen, SubmitButton } from '../../components/ui';
import { useCurrentUser } from '../../context/auth-context';
import { useCodeStep } from '../../hooks/use-code-step';
import { useChangePhone } from '../../hooks/use-profile';
import { useScreenRouter } from '../../hooks/use-screen-router';
import { createSubmitHandler, useZodForm } from '../../hooks/use-zod-form';
import { showSuccessToast } from '../../services/feedback';
import { SavedValuePanel } from './saved-value-panel';

export function ChangePhoneScreen(): ReactNode {
  const { t } = useTranslation();
  const screenRouter = useScreenRouter();
  const { phone: currentPhone } = useCurrentUser();
  const changeMutation = useChangePhone();
  const { step, openStep, closeStep, sendCode } = useCodeStep<CodeRequest>(requestPhoneCode);
  const form = useZodForm({ schema: codeRequestSchema, defaultValues: { phone: '' } });

  const submitPhone = createSubmitHandler(form, async (values) => {
    if (values.phone === currentPhone) {
      form.setError('phone', { message: t('security.phone.unchanged') });
      return;
    }
    await openStep(values.phone, values);
  });

  async function savePhone(request: VerifyRequest): Promise<void> {
    await changeMutation.mutateAsync(request);
    showSuccessToast(t('security.phone.success'));
    screenRouter.goBack();
  }

  if (step) {
    return (
      <CodeEntryScreen
        pendingCode={step.pendingCode}
        onSubmit={(code) => savePhone({ ...step.values, code })}
        onResend={() => sendCode(step.values.phone)}
        onBack={closeStep}
      />
    );
  }

  const footer = (
    <SubmitButton control={form.control} label={t('auth.signIn.submit')} onPress={submitPhone} />
  );

  return (
    <Screen title={t('security.phone.title')} footer={footer}>
      {currentPhone !== '' && (
        <SavedValuePanel
          icon="cellphone"
          title={t('security.phone.current')}
          value={formatPhone(currentPhone)}
          caption={t('security.phone.currentCaption')}
        />
      )}
      <PhoneField
        control={form.control}
        label={t('security.phone.newPhone')}
        hint={t('security.phone.newPhoneHint')}
        onSubmitEditing={submitPhone}
      />
      {currentPhone !== '' && (
        <Notice tone="neutral" icon="lock-outline" message={t('security.phone.notice')} />
      )}
    </Screen>
  );
}

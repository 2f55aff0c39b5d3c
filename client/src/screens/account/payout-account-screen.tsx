import type { SaveBankAccountRequest } from '@holgabun/contracts/identity/account-security';
import {
  type BankAccount,
  bankAccountSchema,
  BANKS,
} from '@holgabun/contracts/identity/bank-account';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/api-error';
import { requestBankAccountCode } from '../../api/payouts';
import { CodeEntryScreen } from '../../components/code-entry-screen';
import { ConfirmButton } from '../../components/confirm-button';
import {
  FormTextField,
  Notice,
  Screen,
  SelectField,
  SubmitButton,
  Text,
} from '../../components/ui';
import { useCurrentUser } from '../../context/auth-context';
import { useCodeStep } from '../../hooks/use-code-step';
import { useDeleteBankAccount, useSaveBankAccount } from '../../hooks/use-payouts';
import { useScreenRouter } from '../../hooks/use-screen-router';
import { createSubmitHandler, useZodForm } from '../../hooks/use-zod-form';
import { showSuccessToast } from '../../services/feedback';
import { SavedValuePanel } from './saved-value-panel';

/** The form keeps no draft, because an account number must not be stored on the phone. */
export function PayoutAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const screenRouter = useScreenRouter();
  const { bankAccount, phone } = useCurrentUser();
  const saveMutation = useSaveBankAccount();
  const deleteMutation = useDeleteBankAccount();
  const { step, openStep, closeStep, sendCode } = useCodeStep<BankAccount>(requestBankAccountCode);
  const form = useZodForm({
    schema: bankAccountSchema,
    defaultValues: { accountNo: '', holderName: bankAccount?.holderName ?? '' },
  });
  const { control } = form;
  const bankOptions = BANKS.map((bank) => ({ value: bank, label: t(`account.banks.${bank}`) }));

  async function saveAccount(request: SaveBankAccountRequest): Promise<void> {
    await saveMutation.mutateAsync(request);
    showSuccessToast(t('common.saved'));
    screenRouter.goBack();
  }

  const submitAccount = createSubmitHandler(form, async (values) => {
    try {
      await saveAccount(values);
    } catch (error) {
      if (!hasErrorCode(error, 'CODE_REQUIRED')) {
        throw error;
      }
      await openStep(phone, values);
    }
  });

  if (step) {
    return (
      <CodeEntryScreen
        pendingCode={step.pendingCode}
        onSubmit={(code) => saveAccount({ ...step.values, code })}
        onResend={() => sendCode(phone)}
        onBack={closeStep}
      />
    );
  }

  const footer = (
    <SubmitButton control={control} label={t('common.save')} onPress={submitAccount} />
  );

  return (
    <Screen title={t('account.payout.title')} footer={footer}>
      {bankAccount && (
        <SavedValuePanel
          icon="bank-outline"
          title={t(`account.banks.${bankAccount.bank}`)}
          value={bankAccount.accountNo}
          caption={bankAccount.holderName}
        />
      )}
      <Text variant="heading" accessibilityRole="header">
        {bankAccount ? t('account.payout.changeHeading') : t('account.payout.heading')}
      </Text>
      <Controller
        control={control}
        name="bank"
        render={({ field, fieldState }) => (
          <SelectField
            label={t('account.payout.bank')}
            options={bankOptions}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error && t('account.payout.bankRequired')}
          />
        )}
      />
      <FormTextField
        control={control}
        name="accountNo"
        label={t('account.payout.accountNo')}
        placeholder={t('account.payout.accountNoPlaceholder')}
        keyboardType="number-pad"
        autoComplete="off"
        importantForAutofill="no"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('holderName')}
      />
      <FormTextField
        control={control}
        name="holderName"
        label={t('account.payout.holderName')}
        autoComplete="name"
      />
      <Notice tone="neutral" icon="lock-outline" message={t('account.payout.privacy')} />
      {bankAccount && (
        <ConfirmButton
          variant="destructive"
          size="small"
          label={t('account.payout.delete')}
          question={t('account.payout.deleteQuestion')}
          message={t('account.payout.deleteMessage')}
          mutation={deleteMutation}
        />
      )}
    </Screen>
  );
}

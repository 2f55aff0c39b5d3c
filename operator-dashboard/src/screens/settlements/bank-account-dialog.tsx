import type { SettlementBalance } from '@holgabun/contracts/billing/settlements';
import { bankAccountSchema, BANKS } from '@holgabun/contracts/identity/bank-account';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { setPayeeBankAccount } from '../../api/settlements';
import { FormDialog } from '../../components/dialogs/form-dialog';
import { SelectField, TextField } from '../../components/form-fields';
import { useInitialValue } from '../../hooks/use-initial-value';
import { useZodForm } from '../../hooks/use-zod-form';

export function BankAccountDialog({
  balance,
  onClose,
}: {
  balance: SettlementBalance;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { partnerId, businessName, bankAccountDigest } = balance;
  const expectedFields = useInitialValue({ bankAccountDigest });
  const form = useZodForm(bankAccountSchema, { accountNo: '', holderName: '' });
  const bankOptions = BANKS.map((value) => ({ value, label: t(`common.banks.${value}`) }));
  return (
    <FormDialog
      texts={{
        ...t('settlements.setAccount', { returnObjects: true, businessName }),
        label: t('common.save'),
      }}
      form={form}
      onSubmit={(bankAccount) => setPayeeBankAccount(partnerId, { ...bankAccount, expectedFields })}
      onClose={onClose}
    >
      <SelectField
        control={form.control}
        name="bank"
        label={t('settlements.bank')}
        options={[{ value: '', label: t('common.select') }, ...bankOptions]}
      />
      <TextField
        control={form.control}
        name="accountNo"
        label={t('settlements.accountNo')}
        inputMode="numeric"
      />
      <TextField control={form.control} name="holderName" label={t('settlements.holderName')} />
    </FormDialog>
  );
}

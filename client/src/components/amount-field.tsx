import { parseInteger } from '@holgabun/contracts/common/fields';
import type { ReactNode } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatMoney } from '../localization/formatters';
import { type FormFieldProps, FormTextField } from './ui';

interface AmountFieldProps<Input extends FieldValues, Output> extends FormFieldProps<
  Input,
  Output
> {
  label: string;
  /** Shows until an amount is typed. */
  hint?: string;
}

/** Repeats the typed amount with separators, where a missing or extra zero is easy to see. */
export function AmountField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: AmountFieldProps<Input, Output>): ReactNode {
  const { t } = useTranslation();
  const amountKrw = parseInteger(useWatch({ control, name }));
  return (
    <FormTextField
      control={control}
      name={name}
      label={label}
      hint={amountKrw > 0 ? formatMoney(amountKrw) : hint}
      suffix={t('partners.currencyUnit')}
      keyboardType="number-pad"
    />
  );
}

import type { ReactNode } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from './ui';

interface TaxIdFieldProps<Input extends FieldValues, Output> {
  /** The form must not be a draft form, which would store the number on the phone. */
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
}

export function TaxIdField<Input extends FieldValues, Output>(
  props: TaxIdFieldProps<Input, Output>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      label={t('account.taxId.label')}
      placeholder={t('account.taxId.placeholder')}
      hint={t('account.taxId.hint')}
      keyboardType="number-pad"
      autoComplete="off"
      autoCorrect={false}
      importantForAutofill="no"
    />
  );
}

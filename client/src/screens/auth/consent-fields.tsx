import { CONSENT_NAMES, type OnboardingForm } from '@holgabun/contracts/identity/users';
import type { ReactNode } from 'react';
import { Controller, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, Checkbox, Divider } from '../../components/ui';

/** Korean privacy law requires that each consent can be read and given on its own. */
export function ConsentFields({ form }: { form: UseFormReturn<OnboardingForm> }): ReactNode {
  const { t } = useTranslation();
  const values = useWatch({ control: form.control, name: CONSENT_NAMES });

  function setAllConsents(value: boolean): void {
    for (const name of CONSENT_NAMES) {
      form.setValue(name, value, { shouldValidate: value });
    }
  }

  return (
    <Card>
      <Checkbox
        label={t('auth.onboarding.consentToAll')}
        value={values.every(Boolean)}
        onChange={setAllConsents}
      />
      <Divider />
      {CONSENT_NAMES.map((name) => (
        <Controller
          key={name}
          control={form.control}
          name={name}
          render={({ field, fieldState }) => (
            <Checkbox
              label={t(`legal.consents.${name}.label`)}
              description={t(`legal.consents.${name}.description`)}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      ))}
    </Card>
  );
}

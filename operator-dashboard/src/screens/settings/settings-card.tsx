import type { OperatorSettings, UpdateSettingsRequest } from '@holgabun/contracts/common/settings';
import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { updateSettings } from '../../api/settings';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { ErrorNotice } from '../../components/notice';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { useLeaveConfirmation } from '../../hooks/use-leave-confirmation';
import { showServerFieldErrors, type ZodForm } from '../../hooks/use-zod-form';

interface SettingsCardProps<Input extends FieldValues, Output> {
  title: string;
  initialSettings: OperatorSettings;
  form: ZodForm<Input, Output>;
  children: ReactNode;
}

export function SettingsCard<Input extends FieldValues, Output extends UpdateSettingsRequest>({
  title,
  initialSettings,
  form,
  children,
}: SettingsCardProps<Input, Output>): ReactNode {
  const { t } = useTranslation();
  const [expectedFields, setExpectedFields] = useState(initialSettings);
  const saveMutation = useApiMutation(updateSettings, t('settings.saved'));
  useLeaveConfirmation(form.formState.isDirty);

  const saveSettings = form.handleSubmit((request) => {
    const savedValues = form.getValues();
    saveMutation.mutate(
      { ...request, expectedFields },
      {
        onSuccess: (settings) => {
          setExpectedFields(settings);
          form.reset(savedValues);
        },
        onError: (error) => showServerFieldErrors(t, form, error),
      },
    );
  });

  return (
    <Card title={title}>
      <form noValidate aria-label={title} className="grid gap-4 p-5" onSubmit={saveSettings}>
        {children}
        <ErrorNotice error={saveMutation.error} />
        <Button
          type="submit"
          variant="primary"
          className="justify-self-end"
          isPending={saveMutation.isPending}
        >
          {t('common.save')}
        </Button>
      </form>
    </Card>
  );
}

import type { UpdateSettingsRequest } from '@holgabun/contracts/settings';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { updateSettings } from '../../api/settings';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { ErrorNotice } from '../../components/notice';
import { useAction } from '../../hooks/use-action';
import type { SchemaForm } from '../../hooks/use-schema-form';

interface SettingsCardProps<Input extends FieldValues, Output> {
  title: string;
  form: SchemaForm<Input, Output>;
  children: ReactNode;
}

export function SettingsCard<Input extends FieldValues, Output extends UpdateSettingsRequest>({
  title,
  form,
  children,
}: SettingsCardProps<Input, Output>): ReactNode {
  const { t } = useTranslation();
  const saveAction = useAction(updateSettings, t('settings.saved'));
  return (
    <Card title={title}>
      <form
        noValidate
        aria-label={title}
        className="grid gap-4 p-5"
        onSubmit={form.handleSubmit((request) => saveAction.mutate(request))}
      >
        {children}
        <ErrorNotice error={saveAction.error} />
        <Button
          type="submit"
          variant="primary"
          className="justify-self-end"
          isPending={saveAction.isPending}
        >
          {t('common.save')}
        </Button>
      </form>
    </Card>
  );
}

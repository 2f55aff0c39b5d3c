import { formatPhone } from '@holgabun/contracts/common/phone';
import { reattachAccountRequestSchema } from '@holgabun/contracts/support/operator-users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { reattachAccount } from '../../api/users';
import { FormDialog } from '../../components/dialogs/form-dialog';
import { TextField } from '../../components/form-fields';
import { Notice } from '../../components/notice';
import { useZodForm } from '../../hooks/use-zod-form';

interface ReattachDialogProps {
  userId: string;
  currentPhone: string;
  onClose: () => void;
}

export function ReattachDialog({ userId, currentPhone, onClose }: ReattachDialogProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(reattachAccountRequestSchema, {
    phone: formatPhone(currentPhone),
    shouldDetachHolder: false,
  });
  return (
    <FormDialog
      texts={t('users.reattach', { returnObjects: true })}
      form={form}
      onSubmit={(request, idempotencyKey) => reattachAccount(userId, request, idempotencyKey)}
      onClose={onClose}
    >
      <Notice tone="warning">{t('users.reattachWarning')}</Notice>
      <TextField
        control={form.control}
        name="phone"
        type="tel"
        label={t('common.phone')}
        hint={t('users.reattachHint')}
      />
      <label className="flex items-center gap-2">
        <input
          type="checkbox"
          className="checkbox shrink-0"
          {...form.register('shouldDetachHolder')}
        />
        {t('users.detachHolder')}
      </label>
    </FormDialog>
  );
}

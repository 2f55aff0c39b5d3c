import {
  createOperatorRequestSchema,
  MIN_PASSWORD_LENGTH,
  type Operator,
  type UpdateOperatorRequest,
  updateOperatorRequestSchema,
} from '@holgabun/contracts/identity/operators';
import { formatPhone } from '@holgabun/contracts/common/phone';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createOperator, updateOperator } from '../../api/operators';
import { ConfirmButton } from '../../components/dialogs/confirm-button';
import { FormDialog } from '../../components/dialogs/form-dialog';
import { TextField } from '../../components/form-fields';
import { useInitialValue } from '../../hooks/use-initial-value';
import { useZodForm } from '../../hooks/use-zod-form';
import { useSession } from '../../hooks/use-session';
import { RoleFields } from './role-fields';

/** An empty password keeps the current one. */
const editAccountSchema = updateOperatorRequestSchema.extend({
  password: z
    .string()
    .transform((password) => password || undefined)
    .pipe(updateOperatorRequestSchema.shape.password),
  editorPassword: z.string().transform((password) => password || undefined),
});

export function CreateAccountDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(createOperatorRequestSchema, {
    name: '',
    email: '',
    phone: '',
    password: '',
    role: 'support',
    districtCodes: [],
  });
  return (
    <FormDialog
      texts={t('accounts.create', { returnObjects: true })}
      form={form}
      onSubmit={createOperator}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label={t('common.name')} />
      <TextField control={form.control} name="email" type="email" label={t('common.email')} />
      <FormProvider {...form}>
        <RoleFields />
      </FormProvider>
      <TextField
        control={form.control}
        name="phone"
        type="tel"
        label={t('common.phone')}
        hint={t('accounts.phoneHint')}
      />
      <TextField
        control={form.control}
        name="password"
        type="password"
        autoComplete="new-password"
        label={t('common.password')}
        hint={t('accounts.passwordHint', { limit: MIN_PASSWORD_LENGTH })}
      />
    </FormDialog>
  );
}

export function EditAccountDialog({
  operator,
  onClose,
}: {
  operator: Operator;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { id, email, isEnabled } = operator;
  const expectedFields = useInitialValue(operator);
  const { name, phone, role, districtCodes } = expectedFields;
  const isOwnAccount = useSession().data?.id === id;
  const form = useZodForm(editAccountSchema, {
    name,
    phone: formatPhone(phone),
    role,
    districtCodes,
    password: '',
    editorPassword: '',
  });
  const { dirtyFields } = form.formState;

  /** Sends only the changed fields, which are what the audit log names. */
  function saveChanges(request: UpdateOperatorRequest): Promise<Operator> {
    const hasNewDistricts = request.districtCodes?.join() !== districtCodes.join();
    return updateOperator(id, {
      name: request.name === name ? undefined : request.name,
      phone: request.phone === phone ? undefined : request.phone,
      role: request.role === role ? undefined : request.role,
      districtCodes: hasNewDistricts ? request.districtCodes : undefined,
      password: request.password,
      editorPassword: request.editorPassword,
      expectedFields,
    });
  }

  return (
    <FormDialog
      texts={t('accounts.update', { returnObjects: true, email })}
      form={form}
      onSubmit={saveChanges}
      onClose={onClose}
      secondaryAction={
        !isOwnAccount && (
          <ConfirmButton
            key={String(isEnabled)}
            variant={isEnabled ? 'destructive' : undefined}
            texts={t(isEnabled ? 'accounts.disable' : 'accounts.enable', { returnObjects: true })}
            onConfirm={() => updateOperator(id, { isEnabled: !isEnabled })}
          />
        )
      }
    >
      <TextField control={form.control} name="name" label={t('common.name')} />
      {!isOwnAccount && (
        <FormProvider {...form}>
          <RoleFields />
        </FormProvider>
      )}
      <TextField
        control={form.control}
        name="phone"
        type="tel"
        label={t('common.phone')}
        hint={t('accounts.phoneHint')}
      />
      <TextField
        control={form.control}
        name="password"
        type="password"
        autoComplete="new-password"
        label={t('accounts.newPassword')}
        hint={t('accounts.newPasswordHint')}
      />
      {(dirtyFields.phone || dirtyFields.password) && (
        <TextField
          control={form.control}
          name="editorPassword"
          type="password"
          autoComplete="current-password"
          label={t('accounts.editorPassword')}
          hint={t('accounts.editorPasswordHint')}
        />
      )}
    </FormDialog>
  );
}

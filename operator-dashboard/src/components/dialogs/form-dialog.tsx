import { type ReactNode, useId, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { useLeaveConfirmation } from '../../hooks/use-leave-confirmation';
import { showServerFieldErrors, type ZodForm } from '../../hooks/use-zod-form';
import { Button, type ButtonProps } from '../button';
import { ErrorNotice } from '../notice';
import type { ActionTexts } from './confirm-button';
import { Dialog, type DialogProps } from './dialog';
import { DiscardDialog } from './discard-dialog';

interface FormDialogProps<Input extends FieldValues, Output>
  extends Pick<ButtonProps, 'variant'>, Pick<DialogProps, 'width'> {
  texts: Omit<ActionTexts, 'success'> & { success?: string };
  form: ZodForm<Input, Output>;
  /** `idempotencyKey` stays the same while the dialog is open, so that a retry creates one record. */
  onSubmit: (values: Output, idempotencyKey: string) => Promise<unknown>;
  /** For a form whose submission opens a further step. */
  staysOpen?: boolean;
  onClose: () => void;
  secondaryAction?: ReactNode;
  children: ReactNode;
}

export function FormDialog<Input extends FieldValues, Output>({
  texts,
  variant = 'primary',
  width,
  form,
  onSubmit,
  staysOpen = false,
  onClose,
  secondaryAction,
  children,
}: FormDialogProps<Input, Output>): ReactNode {
  const { t } = useTranslation();
  const formId = useId();
  const [idempotencyKey] = useState(() => crypto.randomUUID());
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const mutation = useApiMutation(
    (values: Output) => onSubmit(values, idempotencyKey),
    texts.success,
  );
  useLeaveConfirmation(form.formState.isDirty);
  const requestClose = form.formState.isDirty ? () => setIsConfirmingDiscard(true) : onClose;

  return (
    <Dialog
      title={texts.title}
      description={texts.description}
      width={width}
      onClose={requestClose}
      actions={
        <>
          <div className="w-full pb-2 empty:hidden">
            <ErrorNotice error={mutation.error} />
          </div>
          <div className="mr-auto">{secondaryAction}</div>
          <Button variant="ghost" disabled={mutation.isPending} onClick={requestClose}>
            {t('common.back')}
          </Button>
          <Button type="submit" form={formId} variant={variant} isPending={mutation.isPending}>
            {texts.label}
          </Button>
        </>
      }
    >
      <form
        id={formId}
        noValidate
        className="grid gap-4"
        onSubmit={form.handleSubmit((values) =>
          mutation.mutate(values, {
            onSuccess: staysOpen ? undefined : onClose,
            onError: (error) => showServerFieldErrors(t, form, error),
          }),
        )}
      >
        {children}
      </form>
      {isConfirmingDiscard && (
        <DiscardDialog onKeep={() => setIsConfirmingDiscard(false)} onDiscard={onClose} />
      )}
    </Dialog>
  );
}

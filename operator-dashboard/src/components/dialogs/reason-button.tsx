import { type ReasonRequest, reasonRequestSchema } from '@holgabun/contracts/common/fields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useZodForm } from '../../hooks/use-zod-form';
import type { ButtonProps } from '../button';
import { TextAreaField } from '../form-fields';
import type { ActionTexts } from './confirm-button';
import { DialogButton } from './dialog-button';
import { FormDialog } from './form-dialog';

interface ReasonButtonProps extends Pick<ButtonProps, 'variant'> {
  texts: ActionTexts;
  onConfirm: (request: ReasonRequest, idempotencyKey: string) => Promise<unknown>;
}

function ReasonDialog({
  texts,
  variant,
  onConfirm,
  onClose,
}: ReasonButtonProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(reasonRequestSchema, { reason: '' });
  return (
    <FormDialog texts={texts} variant={variant} form={form} onSubmit={onConfirm} onClose={onClose}>
      <TextAreaField control={form.control} name="reason" label={t('common.reason')} />
    </FormDialog>
  );
}

/** An action whose request requires a `reason`. */
export function ReasonButton(props: ReasonButtonProps): ReactNode {
  return (
    <DialogButton label={props.texts.label} variant={props.variant}>
      {(closeDialog) => <ReasonDialog {...props} onClose={closeDialog} />}
    </DialogButton>
  );
}

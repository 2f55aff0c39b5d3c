import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { Button, type ButtonProps } from '../button';
import { ErrorNotice } from '../notice';
import { Dialog } from './dialog';
import { DialogButton } from './dialog-button';

/** The texts of an action with a confirmation dialog. */
export interface ActionTexts {
  label: string;
  title: string;
  description: string;
  success: string;
}

interface ConfirmButtonProps extends Pick<ButtonProps, 'variant' | 'disabled'> {
  texts: ActionTexts;
  onConfirm: () => Promise<unknown>;
}

function ConfirmDialog({
  texts,
  variant,
  onConfirm,
  onClose,
}: ConfirmButtonProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const mutation = useApiMutation(onConfirm, texts.success);
  return (
    <Dialog
      title={texts.title}
      description={texts.description}
      onClose={onClose}
      actions={
        <>
          <Button variant="ghost" disabled={mutation.isPending} onClick={onClose}>
            {t('common.back')}
          </Button>
          <Button
            variant={variant ?? 'primary'}
            isPending={mutation.isPending}
            onClick={() => mutation.mutate(undefined, { onSuccess: onClose })}
          >
            {texts.label}
          </Button>
        </>
      }
    >
      <ErrorNotice error={mutation.error} />
    </Dialog>
  );
}

export function ConfirmButton(props: ConfirmButtonProps): ReactNode {
  return (
    <DialogButton label={props.texts.label} variant={props.variant} disabled={props.disabled}>
      {(closeDialog) => <ConfirmDialog {...props} onClose={closeDialog} />}
    </DialogButton>
  );
}

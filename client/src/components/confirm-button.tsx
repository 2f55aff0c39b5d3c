import type { ReactNode } from 'react';
import type { ApiMutation } from '../hooks/use-api-mutation';
import { useConfirm } from '../hooks/use-confirm';
import { Button } from './ui';
import type { ButtonProps } from './ui/button';

interface ConfirmButtonProps<Result> extends Pick<
  ButtonProps,
  'label' | 'variant' | 'icon' | 'disabledReason'
> {
  /** The title of the dialog. */
  question: string;
  message: string;
  mutation: ApiMutation<Result>;
}

/** Runs a mutation that cannot be undone, after the user has confirmed it. */
export function ConfirmButton<Result>({
  question,
  message,
  mutation,
  ...buttonProps
}: ConfirmButtonProps<Result>): ReactNode {
  const confirm = useConfirm();

  async function runMutation(): Promise<void> {
    const isDestructive = buttonProps.variant === 'destructive';
    if (
      await confirm({ title: question, message, confirmLabel: buttonProps.label, isDestructive })
    ) {
      mutation.mutate();
    }
  }

  return (
    <Button {...buttonProps} isLoading={mutation.isPending} requiresNetwork onPress={runMutation} />
  );
}

import type { ReactNode } from 'react';
import type { ApiMutation } from '../hooks/use-api-mutation';
import { useConfirm } from '../hooks/use-confirm';
import { Button } from './ui';
import type { ButtonProps } from './ui/button';

interface ConfirmButtonProps<Result> extends Omit<ButtonProps, 'onPress'> {
  /** The title of the dialog. */
  question: string;
  message: string;
  confirmLabel?: string;
  isDestructive?: boolean;
  mutation: ApiMutation<Result>;
}

/** Runs a mutation that cannot be undone, after the user has confirmed it. */
export function ConfirmButton<Result>({
  label,
  variant,
  question,
  message,
  confirmLabel = label,
  isDestructive = variant === 'destructive',
  mutation,
  ...buttonProps
}: ConfirmButtonProps<Result>): ReactNode {
  const confirm = useConfirm();

  async function runMutation(): Promise<void> {
    if (await confirm({ title: question, message, confirmLabel, isDestructive })) {
      mutation.mutate();
    }
  }

  return (
    <Button
      {...buttonProps}
      label={label}
      variant={variant}
      isLoading={mutation.isPending}
      requiresNetwork
      onPress={runMutation}
    />
  );
}

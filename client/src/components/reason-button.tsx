import { MAX_REASON_LENGTH, reasonRequestSchema } from '@holgabun/contracts/common/fields';
import type { ReactNode } from 'react';
import { useZodForm } from '../hooks/use-zod-form';
import { FormSheetButton } from './form-sheet-button';
import { FormTextField } from './ui';

interface ReasonButtonProps {
  label: string;
  title: string;
  description: string;
  reasonLabel: string;
  submitLabel: string;
  onSubmit: (reason: string) => Promise<unknown>;
}

/** Asks for the reason for a destructive action. */
export function ReasonButton({
  reasonLabel,
  onSubmit,
  ...sheetProps
}: ReasonButtonProps): ReactNode {
  const form = useZodForm({ schema: reasonRequestSchema, defaultValues: { reason: '' } });

  async function submitReason({ reason }: { reason: string }): Promise<void> {
    await onSubmit(reason);
    form.reset();
  }

  return (
    <FormSheetButton
      variant="destructive"
      size="small"
      {...sheetProps}
      form={form}
      submitVariant="destructive"
      onSubmit={submitReason}
    >
      <FormTextField
        control={form.control}
        name="reason"
        label={reasonLabel}
        maxCharacters={MAX_REASON_LENGTH}
        multiline
      />
    </FormSheetButton>
  );
}

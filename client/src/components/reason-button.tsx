import { MAX_REASON_LENGTH, reasonRequestSchema } from '@holgabun/contracts/common/fields';
import { type ReactNode, useState } from 'react';
import { useZodForm } from '../hooks/use-zod-form';
import { FormSheet } from './form-sheet';
import { Button, FormTextField } from './ui';

interface ReasonButtonProps {
  label: string;
  title: string;
  description: string;
  reasonLabel: string;
  submitLabel: string;
  onSubmit: (reason: string) => Promise<unknown>;
}

/** Asks for the reason for a destructive action. Typed text stays when the sheet is closed. */
export function ReasonButton({
  label,
  reasonLabel,
  onSubmit,
  ...sheetProps
}: ReasonButtonProps): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const form = useZodForm({ schema: reasonRequestSchema, defaultValues: { reason: '' } });

  async function submitReason({ reason }: { reason: string }): Promise<void> {
    await onSubmit(reason);
    form.reset();
  }

  return (
    <>
      <Button
        label={label}
        variant="destructive"
        size="small"
        onPress={() => setIsSheetVisible(true)}
      />
      <FormSheet
        {...sheetProps}
        form={form}
        isVisible={isSheetVisible}
        submitVariant="destructive"
        onSubmit={submitReason}
        onClose={() => setIsSheetVisible(false)}
      >
        <FormTextField
          control={form.control}
          name="reason"
          label={reasonLabel}
          maxCharacters={MAX_REASON_LENGTH}
          multiline
        />
      </FormSheet>
    </>
  );
}

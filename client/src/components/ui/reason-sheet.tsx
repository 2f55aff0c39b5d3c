import { MAX_REASON_LENGTH, reasonRequestSchema } from '@holgabun/contracts/fields';
import type { ReactNode } from 'react';
import { createSubmitHandler, useZodForm } from '../../hooks/use-zod-form';
import { Button } from './button';
import { FormError, FormTextField } from './form';
import { Sheet } from './sheet';
import { Text } from './text';

interface ReasonSheetProps {
  isVisible: boolean;
  title: string;
  description?: string;
  label: string;
  placeholder?: string;
  submitLabel: string;
  isDestructive?: boolean;
  /** The sheet closes when the promise resolves, and shows the error when it rejects. */
  onSubmit: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks why an action is taken. Typed text stays when the sheet is closed and opened again. */
export function ReasonSheet(props: ReasonSheetProps): ReactNode {
  const form = useZodForm({ schema: reasonRequestSchema, defaultValues: { reason: '' } });
  const submitReason = createSubmitHandler(form, async ({ reason }) => {
    await props.onSubmit(reason);
    form.reset();
    props.onClose();
  });

  const footer = (
    <>
      <FormError control={form.control} />
      <Button
        label={props.submitLabel}
        variant={props.isDestructive ? 'destructive' : 'primary'}
        isLoading={form.formState.isSubmitting}
        requiresNetwork
        onPress={submitReason}
      />
    </>
  );

  return (
    <Sheet isVisible={props.isVisible} title={props.title} onClose={props.onClose} footer={footer}>
      {Boolean(props.description) && <Text color="muted">{props.description}</Text>}
      <FormTextField
        control={form.control}
        name="reason"
        label={props.label}
        placeholder={props.placeholder}
        maxCharacters={MAX_REASON_LENGTH}
        multiline
      />
    </Sheet>
  );
}

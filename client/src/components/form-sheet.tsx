import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { createSubmitHandler, type ZodForm } from '../hooks/use-zod-form';
import { type ButtonVariant, Sheet, SubmitButton, Text } from './ui';

export interface FormSheetProps<Input extends FieldValues, Output> {
  form: ZodForm<Input, Output>;
  isVisible: boolean;
  title: string;
  description?: string;
  submitLabel: string;
  submitVariant?: ButtonVariant;
  disabledReason?: string;
  /** The sheet closes when the result resolves, and shows the error when it rejects. */
  onSubmit: (values: Output) => unknown;
  onClose: () => void;
  /** Shows under the submit button. */
  secondaryButton?: ReactNode;
  children: ReactNode;
}

export function FormSheet<Input extends FieldValues, Output>(
  props: FormSheetProps<Input, Output>,
): ReactNode {
  const { form, onClose } = props;
  const submitForm = createSubmitHandler(form, async (values) => {
    await props.onSubmit(values);
    onClose();
  });

  const footer = (
    <>
      <SubmitButton
        control={form.control}
        label={props.submitLabel}
        variant={props.submitVariant}
        disabledReason={props.disabledReason}
        onPress={submitForm}
      />
      {props.secondaryButton}
    </>
  );

  return (
    <Sheet isVisible={props.isVisible} title={props.title} onClose={onClose} footer={footer}>
      {Boolean(props.description) && <Text color="muted">{props.description}</Text>}
      {props.children}
    </Sheet>
  );
}

import type { ReactNode } from 'react';
import {
  type Control,
  type FieldValues,
  type Path,
  useController,
  useFormState,
} from 'react-hook-form';
import { Notice } from './notice';
import { TextField, type TextFieldProps } from './text-field';

interface FormProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
}

interface FormTextFieldProps<Input extends FieldValues, Output>
  extends FormProps<Input, Output>, Omit<TextFieldProps, 'value' | 'onChange' | 'error'> {
  name: Path<Input>;
}

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Input, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={String(field.value ?? '')}
      onChange={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

/** Shows why the last submission failed. */
export function FormError<Input extends FieldValues, Output>({
  control,
}: FormProps<Input, Output>): ReactNode {
  const message = useFormState({ control }).errors.root?.submit?.message;
  return message ? <Notice tone="error" message={message} /> : null;
}

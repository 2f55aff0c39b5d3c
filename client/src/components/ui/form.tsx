import type { ReactNode } from 'react';
import {
  type Control,
  type FieldValues,
  type Path,
  useController,
  useFormState,
} from 'react-hook-form';
import { Button, type ButtonProps } from './button';
import { DateField, type DateFieldProps } from './date-field';
import { Notice } from './notice';
import { TextField, type TextFieldProps } from './text-field';

interface FormProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
}

export interface FormFieldProps<Input extends FieldValues, Output> extends FormProps<
  Input,
  Output
> {
  name: Path<Input>;
}

type FormTextFieldProps<Input extends FieldValues, Output> = FormFieldProps<Input, Output> &
  Omit<TextFieldProps, 'value' | 'onChange' | 'error'>;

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

type FormDateFieldProps<Input extends FieldValues, Output> = FormFieldProps<Input, Output> &
  Pick<DateFieldProps, 'label' | 'minimumDate' | 'maximumDate'>;

export function FormDateField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormDateFieldProps<Input, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      value={field.value}
      onChange={field.onChange}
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

interface SubmitButtonProps<Input extends FieldValues, Output>
  extends FormProps<Input, Output>, ButtonProps {
  /** Shows between the error and the button. */
  summary?: ReactNode;
}

export function SubmitButton<Input extends FieldValues, Output>({
  control,
  summary,
  ...buttonProps
}: SubmitButtonProps<Input, Output>): ReactNode {
  const { isSubmitting } = useFormState({ control });
  return (
    <>
      <FormError control={control} />
      {summary}
      <Button isLoading={isSubmitting} requiresNetwork {...buttonProps} />
    </>
  );
}

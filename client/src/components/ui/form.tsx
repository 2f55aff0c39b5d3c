import { type ReactNode, use, useEffect } from 'react';
import {
  type Control,
  type FieldValues,
  type Path,
  useController,
  useFormState,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from './button';
import { DateField, type DateFieldProps } from './date-field';
import { ErrorScrollContext } from './error-scroll';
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

/** Shows why the last submission failed, and scrolls to its first field error. */
export function FormError<Input extends FieldValues, Output>({
  control,
}: FormProps<Input, Output>): ReactNode {
  const errorScroll = use(ErrorScrollContext);
  const { errors, submitCount } = useFormState({ control });
  useEffect(() => {
    if (submitCount > 0) {
      errorScroll?.scrollToFirstError();
    }
  }, [errorScroll, submitCount]);

  const message = errors.root?.submit?.message;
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

interface NextStepButtonProps extends Pick<ButtonProps, 'disabledReason'> {
  /** Validates the step, and opens the next one if it has no errors. */
  onPress: () => Promise<void>;
}

export function NextStepButton({ disabledReason, onPress }: NextStepButtonProps): ReactNode {
  const { t } = useTranslation();
  const errorScroll = use(ErrorScrollContext);

  async function submitStep(): Promise<void> {
    await onPress();
    errorScroll?.scrollToFirstError();
  }

  return <Button label={t('common.next')} disabledReason={disabledReason} onPress={submitStep} />;
}

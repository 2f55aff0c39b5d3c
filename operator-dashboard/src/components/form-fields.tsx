import { clsx } from 'clsx';
import { type ComponentProps, type ReactNode, useId } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import type { ChoiceOption } from '../utils/choices';
import { NativeSelect } from './native-select';

interface FieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
  label: string;
  hint?: string;
}

interface ControlAttributes {
  id: string;
  className: string;
  'aria-invalid': boolean;
  'aria-describedby': string;
}

interface FieldLayoutProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  children: (attributes: ControlAttributes) => ReactNode;
}

export function FieldLayout({ label, hint, errorMessage, children }: FieldLayoutProps): ReactNode {
  const id = useId();
  const messageId = useId();
  return (
    <div className="flex min-w-0 flex-col gap-1.5">
      <label htmlFor={id} className="font-semibold">
        {label}
      </label>
      {children({
        id,
        className: 'input w-full',
        'aria-invalid': Boolean(errorMessage),
        'aria-describedby': messageId,
      })}
      <p
        id={messageId}
        role={errorMessage ? 'alert' : undefined}
        className={clsx('text-xs empty:hidden', errorMessage ? 'text-error' : 'text-muted')}
      >
        {errorMessage ?? hint}
      </p>
    </div>
  );
}

/** An input that holds a whole list as text receives an array with the errors of its items. */
function getErrorMessage(error: { message?: string } | undefined): string | undefined {
  return Array.isArray(error) ? getErrorMessage(error.find(Boolean)) : error?.message;
}

type InputAttributes = Pick<
  ComponentProps<'input'>,
  'type' | 'inputMode' | 'autoComplete' | 'autoFocus'
>;

export function TextField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...inputAttributes
}: FieldProps<Input, Output> & InputAttributes): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldLayout label={label} hint={hint} errorMessage={getErrorMessage(fieldState.error)}>
      {(attributes) => <input autoComplete="off" {...attributes} {...inputAttributes} {...field} />}
    </FieldLayout>
  );
}

export function TextAreaField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Input, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldLayout label={label} hint={hint} errorMessage={getErrorMessage(fieldState.error)}>
      {(attributes) => <textarea rows={4} {...attributes} {...field} />}
    </FieldLayout>
  );
}

export function SelectField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: FieldProps<Input, Output> & { options: ChoiceOption[] }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldLayout label={label} hint={hint} errorMessage={getErrorMessage(fieldState.error)}>
      {(attributes) => (
        <NativeSelect {...attributes} {...field}>
          {options.map((option) => (
            <option key={option.value} value={option.value}>
              {option.label}
            </option>
          ))}
        </NativeSelect>
      )}
    </FieldLayout>
  );
}

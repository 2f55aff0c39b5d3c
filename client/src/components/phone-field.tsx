import { formatPhone } from '@holgabun/contracts/common/phone';
import type { CodeRequest } from '@holgabun/contracts/identity/auth';
import type { ReactNode } from 'react';
import { type Control, Controller } from 'react-hook-form';
import { TextField } from './ui';

interface PhoneFieldProps {
  control: Control<CodeRequest>;
  label: string;
  hint: string;
  onSubmitEditing: () => void;
}

/** The `phone` field of a form that requests an SMS code. */
export function PhoneField({ control, label, hint, onSubmitEditing }: PhoneFieldProps): ReactNode {
  return (
    <Controller
      control={control}
      name="phone"
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          label={label}
          hint={hint}
          placeholder="010-1234-5678"
          value={field.value}
          onChange={(text) => field.onChange(formatPhone(text))}
          error={fieldState.error?.message}
          keyboardType="phone-pad"
          autoComplete="tel"
          onSubmitEditing={onSubmitEditing}
        />
      )}
    />
  );
}

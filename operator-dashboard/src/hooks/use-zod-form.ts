import { toFieldErrors } from '@holgabun/contracts/common/errors';
import { toNestErrors } from '@hookform/resolvers';
import type { TFunction } from 'i18next';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  get,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { translateFieldError } from '../api/error-messages';
import { ApiError } from '../api/api-error';

export type ZodForm<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output>;

/** A form that validates with a schema of the contracts and translates its errors by code. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): ZodForm<Input, Output> {
  const { t } = useTranslation();
  return useForm<Input, unknown, Output>({
    defaultValues,
    resolver: (values, _context, options) => {
      const result = schema.safeParse(values);
      if (result.success) {
        return { values: result.data, errors: {} };
      }
      const errorEntries = Object.entries(toFieldErrors(result.error.issues)).map(
        ([path, fieldError]) => [
          path,
          { type: fieldError.code, message: translateFieldError(t, fieldError) },
        ],
      );
      return { values: {}, errors: toNestErrors(Object.fromEntries(errorEntries), options) };
    },
  });
}

function isFieldPath<Input extends FieldValues>(
  values: Input,
  path: string,
): path is FieldPath<Input> {
  return get(values, path) !== undefined;
}

/** Shows the field errors of a refused request beside their fields. */
export function showServerFieldErrors<Input extends FieldValues, Output>(
  t: TFunction,
  form: ZodForm<Input, Output>,
  error: Error,
): void {
  const fieldErrors = error instanceof ApiError ? error.response?.fieldErrors : undefined;
  for (const [path, fieldError] of Object.entries(fieldErrors ?? {})) {
    if (isFieldPath(form.getValues(), path)) {
      form.setError(path, { message: translateFieldError(t, fieldError) }, { shouldFocus: true });
    }
  }
}

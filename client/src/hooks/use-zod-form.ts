import {
  type FieldError,
  type MessageParams,
  toFieldErrors,
} from '@holgabun/contracts/common/errors';
import { toNestErrors } from '@hookform/resolvers';
import {
  type DefaultValues,
  type FieldValues,
  get,
  type Path,
  type Resolver,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { ApiError, getErrorMessage } from '../api/api-error';
import { getErrorCodeText } from '../localization/messages';

export type ZodForm<Input extends FieldValues, Output = Input> = UseFormReturn<
  Input,
  unknown,
  Output
>;

export interface ZodFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: NoInfer<DefaultValues<Input>>;
}

function translateFieldError(
  { code, limit }: FieldError,
  params: MessageParams = {},
): { type: string; message: string } {
  return {
    type: code,
    message: getErrorCodeText(code, limit === undefined ? params : { ...params, limit }),
  };
}

/** Reports the same codes as the server, where the stock zod resolver would report zod's English. */
function createResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  return (values, _context, options) => {
    const result = schema.safeParse(values);
    if (result.success) {
      return { values: result.data, errors: {} };
    }
    const errors = Object.entries(toFieldErrors(result.error.issues)).map(([path, fieldError]) => [
      path,
      translateFieldError(fieldError),
    ]);
    return { values: {}, errors: toNestErrors(Object.fromEntries(errors), options) };
  };
}

/** A react-hook-form whose error messages are text for the user. */
export function useZodForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
}: ZodFormOptions<Input, Output>): ZodForm<Input, Output> {
  return useForm({ resolver: createResolver(schema), defaultValues });
}

/** A form that starts from a record's `values`, and resets to them whenever they change. */
export function useRecordForm<Input extends FieldValues, Output>({
  schema,
  values,
}: {
  schema: z.ZodType<Output, Input>;
  values: NoInfer<Input>;
}): ZodForm<Input, Output> {
  return useForm({ resolver: createResolver(schema), values });
}

function isFieldPath<Input extends FieldValues>(values: Input, path: string): path is Path<Input> {
  return get(values, path) !== undefined;
}

function showSubmitError<Input extends FieldValues, Output>(
  form: ZodForm<Input, Output>,
  error: unknown,
): void {
  let message = getErrorMessage(error);
  if (error instanceof ApiError) {
    for (const [path, fieldError] of Object.entries(error.fieldErrors)) {
      if (isFieldPath(form.getValues(), path)) {
        form.setError(path, translateFieldError(fieldError, error.params));
        message = getErrorCodeText('VALIDATION_FAILED');
      }
    }
  }
  form.setError('root.submit', { message });
}

/** Validates and submits. A rejection shows beside its fields and in `FormError`, and the values stay. */
export function createSubmitHandler<Input extends FieldValues, Output>(
  form: ZodForm<Input, Output>,
  onSubmit: (values: Output) => unknown,
): () => Promise<void> {
  return async () => {
    await form.handleSubmit(async (values) => {
      try {
        await onSubmit(values);
      } catch (error) {
        showSubmitError(form, error);
      }
    })();
  };
}

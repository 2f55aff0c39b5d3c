import { toFieldErrors } from '@holgabun/contracts/common/errors';
import type { ArgumentMetadata, PipeTransform } from '@nestjs/common';
import { z } from 'zod';
import { ApiError } from './api-error.ts';

const MAX_REPORTED_ISSUE_COUNT = 50;

/** Returns the parsed input, or throws `VALIDATION_FAILED` with an error for each field. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
  inputName = 'body',
): Output {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const fieldErrors = toFieldErrors(result.error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT));
  const messages = Object.entries(fieldErrors).map(
    ([path, error]) => `${path || inputName}: ${error.message}`,
  );
  throw new ApiError('VALIDATION_FAILED', messages.join('; '), { fieldErrors });
}

/** Applies the schema of `@Body({ schema })`, `@Query({ schema })` and `@Param(name, { schema })`. */
export class SchemaValidationPipe implements PipeTransform {
  transform(value: unknown, { schema, type, data: parameterName }: ArgumentMetadata): unknown {
    if (!(schema instanceof z.ZodType)) {
      return value;
    }
    // A request whose fields are all optional may have no body.
    const input = type === 'body' && value === undefined ? {} : value;
    return parseInput(schema, input, parameterName ?? type);
  }
}

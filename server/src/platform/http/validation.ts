import { toFieldErrors } from '@holgabun/contracts/common/errors';
import { type ArgumentMetadata, StandardSchemaValidationPipe } from '@nestjs/common';
import type { z } from 'zod';
import { ApiError } from './api-error.ts';

const MAX_REPORTED_ISSUE_COUNT = 50;

function isZodIssue(issue: object): issue is z.core.$ZodIssue {
  return 'code' in issue;
}

function createValidationError(issues: readonly object[], inputName = 'input'): ApiError {
  const fieldErrors = toFieldErrors(issues.slice(0, MAX_REPORTED_ISSUE_COUNT).filter(isZodIssue));
  const messages = Object.entries(fieldErrors).map(
    ([path, error]) => `${path || inputName}: ${error.message}`,
  );
  return new ApiError('VALIDATION_FAILED', messages.join('; '), { fieldErrors });
}

/** Returns the parsed input, or throws `VALIDATION_FAILED` with an error for each field. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
  inputName?: string,
): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw createValidationError(result.error.issues, inputName);
  }
  return result.data;
}

/** Applies the schema of `@Body({ schema })`, `@Query({ schema })` and `@Param(name, { schema })`. */
export class SchemaValidationPipe extends StandardSchemaValidationPipe {
  constructor() {
    super({ exceptionFactory: (issues) => createValidationError(issues) });
  }

  /** A request whose fields are all optional may have no body. */
  override transform<Value>(value: Value, metadata: ArgumentMetadata): Promise<Value>;
  override transform(value: unknown, metadata: ArgumentMetadata): Promise<unknown> {
    return super.transform(metadata.type === 'body' && value === undefined ? {} : value, metadata);
  }
}

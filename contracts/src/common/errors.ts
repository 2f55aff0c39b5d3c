import { z } from 'zod';
import { ERROR_CODES, type ErrorCode } from './error-codes.ts';

const fieldErrorSchema = z.object({
  code: z.enum(ERROR_CODES),
  message: z.string(),
  limit: z.number().optional(),
});
export type FieldError = z.infer<typeof fieldErrorSchema>;

/** Keyed by the dotted path of the field, such as `items.0.qty`. */
export type FieldErrors = Record<string, FieldError>;

/** Values that a translated message interpolates. */
export const messageParamsSchema = z.record(z.string(), z.union([z.string(), z.number()]));
export type MessageParams = z.infer<typeof messageParamsSchema>;

export const errorResponseSchema = z.object({
  code: z.enum(ERROR_CODES),
  message: z.string(),
  params: messageParamsSchema.optional(),
  fieldErrors: z.record(z.string(), fieldErrorSchema).optional(),
  /** With `IDEMPOTENCY_KEY_REUSED`, the response to the first request, if it is stored. */
  firstResult: z.unknown().optional(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

interface IssueOptions {
  message: string;
  params: Omit<FieldError, 'message'>;
  abort: true;
}

/** Builds the second argument of `refine`, so that a failed rule carries a translatable code. */
export function describeIssue(code: ErrorCode, message: string, limit?: number): IssueOptions {
  return { message, params: { code, limit }, abort: true };
}

const MINIMUM_CODES: Record<string, ErrorCode> = { string: 'TOO_SHORT', array: 'TOO_FEW' };
const MAXIMUM_CODES: Record<string, ErrorCode> = { string: 'TOO_LONG', array: 'TOO_MANY' };

function toFieldError(issue: z.core.$ZodIssue): FieldError {
  const { message } = issue;
  switch (issue.code) {
    case 'custom':
      return { code: 'INVALID_VALUE', message, ...issue.params };
    case 'too_small':
      return {
        code: MINIMUM_CODES[issue.origin] ?? 'TOO_SMALL',
        message,
        limit: Number(issue.minimum),
      };
    case 'too_big':
      return {
        code: MAXIMUM_CODES[issue.origin] ?? 'TOO_LARGE',
        message,
        limit: Number(issue.maximum),
      };
    case 'invalid_type':
      return { code: 'REQUIRED', message };
    case 'invalid_format':
      return { code: issue.format.startsWith('date') ? 'INVALID_DATE' : 'INVALID_VALUE', message };
    default:
      return { code: 'INVALID_VALUE', message };
  }
}

/** Keeps the first issue of each field. Forms and the server both report errors through this. */
export function toFieldErrors(issues: readonly z.core.$ZodIssue[]): FieldErrors {
  const fieldErrors = new Map<string, FieldError>();
  for (const issue of issues) {
    const path = issue.path.join('.');
    if (!fieldErrors.has(path)) {
      fieldErrors.set(path, toFieldError(issue));
    }
  }
  return Object.fromEntries(fieldErrors);
}

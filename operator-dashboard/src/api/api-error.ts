import type { ErrorCode } from '@holgabun/contracts/common/error-codes';
import { type ErrorResponse, errorResponseSchema } from '@holgabun/contracts/common/errors';
import { isAxiosError } from 'axios';

/** `response` is undefined when the request did not reach the API or timed out. */
export class ApiError extends Error {
  constructor(readonly response?: ErrorResponse) {
    super(response?.message ?? 'the API did not respond');
  }
}

export async function toApiError(error: unknown): Promise<ApiError> {
  const data: unknown = isAxiosError(error) ? error.response?.data : undefined;
  // The JSON error of a file request arrives as a Blob.
  const body: unknown =
    data instanceof Blob && data.type.includes('json') ? JSON.parse(await data.text()) : data;
  return new ApiError(errorResponseSchema.safeParse(body).data);
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.response?.code === code;
}

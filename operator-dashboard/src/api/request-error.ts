import type { ErrorCode } from '@holgabun/contracts/error-codes';
import { type ErrorResponse, errorResponseSchema } from '@holgabun/contracts/errors';
import { isAxiosError } from 'axios';

/** `response` is undefined when the request did not reach the API or timed out. */
export class RequestError extends Error {
  constructor(readonly response?: ErrorResponse) {
    super(response?.message ?? 'the API did not respond');
  }
}

export async function toRequestError(error: unknown): Promise<RequestError> {
  const data: unknown = isAxiosError(error) ? error.response?.data : undefined;
  // The JSON error of a file request arrives as a Blob.
  const body: unknown =
    data instanceof Blob && data.type.includes('json') ? JSON.parse(await data.text()) : data;
  return new RequestError(errorResponseSchema.safeParse(body).data);
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof RequestError && error.response?.code === code;
}

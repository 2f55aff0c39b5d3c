import type { ErrorCode } from '@holgabun/contracts/common/error-codes';
import {
  errorResponseSchema,
  type FieldErrors,
  type MessageParams,
} from '@holgabun/contracts/common/errors';
import { AxiosError } from 'axios';
import { getErrorCodeText } from '../localization/messages';

export type ApiErrorCode = ErrorCode | 'NETWORK_UNAVAILABLE' | 'REQUEST_TIMEOUT';

/** For the responses that a proxy sends in the API's place. */
const ERROR_CODES_BY_STATUS: Record<number, ErrorCode> = {
  413: 'PAYLOAD_TOO_LARGE',
  429: 'RATE_LIMITED',
  502: 'SERVICE_UNAVAILABLE',
  503: 'SERVICE_UNAVAILABLE',
  504: 'SERVICE_UNAVAILABLE',
};

interface ApiErrorDetails {
  code: ApiErrorCode;
  message: string;
  params?: MessageParams;
  fieldErrors?: FieldErrors;
  firstResult?: unknown;
}

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly params: MessageParams;
  readonly fieldErrors: FieldErrors;
  readonly firstResult: unknown;

  constructor({ code, message, params = {}, fieldErrors = {}, firstResult }: ApiErrorDetails) {
    super(message);
    this.code = code;
    this.params = params;
    this.fieldErrors = fieldErrors;
    this.firstResult = firstResult;
  }
}

/** The request was not applied, because an earlier attempt with another body was. */
export class AlreadySavedError<Result> extends ApiError {
  constructor(readonly savedResult: Result) {
    super({ code: 'IDEMPOTENCY_KEY_REUSED', message: 'an attempt with another body was saved' });
  }
}

/** React Native on Android reports an elapsed `timeout` as a network error. */
function hasTimedOut({ code, config }: AxiosError): boolean {
  const isPastDeadline = config?.timeout && Date.now() - config.startTimeMs >= config.timeout;
  return code === AxiosError.ETIMEDOUT || Boolean(isPastDeadline);
}

export function toApiError(error: AxiosError): ApiError {
  const { message, response } = error;
  if (!response) {
    const code = hasTimedOut(error) ? 'REQUEST_TIMEOUT' : 'NETWORK_UNAVAILABLE';
    return new ApiError({ code, message });
  }
  const body = errorResponseSchema.safeParse(response.data).data;
  return new ApiError(
    body ?? { code: ERROR_CODES_BY_STATUS[response.status] ?? 'INTERNAL_ERROR', message },
  );
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'NETWORK_UNAVAILABLE', 'REQUEST_TIMEOUT');
}

/** True when the server may have applied the request that failed with `error`. */
export function isOutcomeUnknown(error: unknown): boolean {
  return isConnectionError(error) || hasErrorCode(error, 'SERVICE_UNAVAILABLE', 'INTERNAL_ERROR');
}

/** True when the server says that the account cannot see a record, so a cached copy is void. */
export function isAccessError(error: unknown): boolean {
  return hasErrorCode(error, 'NOT_FOUND', 'FORBIDDEN', 'PARTNER_NOT_APPROVED');
}

/** Returns text for the user, in the app's language. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError
    ? getErrorCodeText(error.code, error.params)
    : getErrorCodeText('INTERNAL_ERROR');
}

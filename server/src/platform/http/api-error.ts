import type { ErrorCode } from '@holgabun/contracts/common/error-codes';
import type { ErrorResponse } from '@holgabun/contracts/common/errors';
import { HttpStatus } from '@nestjs/common';

/** Every other code is a business rule, and has status 422. */
const STATUS_BY_CODE: Partial<Record<ErrorCode, HttpStatus>> = {
  VALIDATION_FAILED: HttpStatus.BAD_REQUEST,
  UNAUTHENTICATED: HttpStatus.UNAUTHORIZED,
  FORBIDDEN: HttpStatus.FORBIDDEN,
  PARTNER_NOT_APPROVED: HttpStatus.FORBIDDEN,
  ACCOUNT_SUSPENDED: HttpStatus.FORBIDDEN,
  NOT_FOUND: HttpStatus.NOT_FOUND,
  INVALID_STATUS_TRANSITION: HttpStatus.CONFLICT,
  STALE_WRITE: HttpStatus.CONFLICT,
  PAYLOAD_TOO_LARGE: HttpStatus.PAYLOAD_TOO_LARGE,
  IMPORT_TOO_MANY_ROWS: HttpStatus.PAYLOAD_TOO_LARGE,
  IMPORT_TOO_MANY_PARTS: HttpStatus.PAYLOAD_TOO_LARGE,
  PHOTO_TOO_MANY_PIXELS: HttpStatus.PAYLOAD_TOO_LARGE,
  RATE_LIMITED: HttpStatus.TOO_MANY_REQUESTS,
  PHONE_LOCKED: HttpStatus.TOO_MANY_REQUESTS,
  CODE_RESEND_TOO_SOON: HttpStatus.TOO_MANY_REQUESTS,
  CODE_DAILY_LIMIT_REACHED: HttpStatus.TOO_MANY_REQUESTS,
  OPEN_LIMIT_REACHED: HttpStatus.TOO_MANY_REQUESTS,
  DAILY_LIMIT_REACHED: HttpStatus.TOO_MANY_REQUESTS,
  INTERNAL_ERROR: HttpStatus.INTERNAL_SERVER_ERROR,
  SERVICE_UNAVAILABLE: HttpStatus.SERVICE_UNAVAILABLE,
  SMS_UNAVAILABLE: HttpStatus.SERVICE_UNAVAILABLE,
};

/** An error that the client receives as `{code, message}`. */
export class ApiError extends Error {
  readonly status: HttpStatus;

  constructor(
    readonly code: ErrorCode,
    message: string,
    private readonly details: Omit<ErrorResponse, 'code' | 'message'> = {},
  ) {
    super(message);
    this.status = STATUS_BY_CODE[code] ?? HttpStatus.UNPROCESSABLE_ENTITY;
  }

  toResponse(): ErrorResponse {
    return { code: this.code, message: this.message, ...this.details };
  }
}

/** A business rule that one field breaks. The form shows it beside that field. */
export class FieldRuleError extends ApiError {
  constructor(field: string, code: ErrorCode, message: string, limit?: number) {
    const params = limit === undefined ? undefined : { limit };
    super(code, message, { params, fieldErrors: { [field]: { code, message, limit } } });
  }
}

/** One response for a record that is missing and for one that belongs to someone else. */
export class NotFoundError extends ApiError {
  constructor(recordName: string, id: string) {
    super('NOT_FOUND', `${recordName} ${id} was not found`);
  }
}

export class InvalidStatusError extends ApiError {
  constructor(message: string) {
    super('INVALID_STATUS_TRANSITION', message);
  }
}

export class PayloadTooLargeError extends ApiError {
  constructor(subject: string, limit: string) {
    super('PAYLOAD_TOO_LARGE', `${subject} must be at most ${limit}`, { params: { limit } });
  }
}

import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  HttpStatus,
} from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { ApiError, PayloadTooLargeError } from './api-error.ts';
import { isSignedLinkNavigation, sendLinkErrorPage } from './link-error-page.ts';

export const MAX_JSON_BODY_BYTES = 100 * 1024;

/** Nest's errors and Fastify's errors each carry their status in their own way. */
function getHttpStatus(error: Error): number {
  if (error instanceof HttpException) {
    return error.getStatus();
  }
  return 'statusCode' in error ? Number(error.statusCode) : HttpStatus.INTERNAL_SERVER_ERROR;
}

function toApiError(error: Error): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const status = getHttpStatus(error);
  if (status === HttpStatus.NOT_FOUND) {
    return new ApiError('NOT_FOUND', 'route was not found');
  }
  if (status === HttpStatus.PAYLOAD_TOO_LARGE) {
    return new PayloadTooLargeError('JSON body', `${MAX_JSON_BODY_BYTES / 1024} KB`);
  }
  if (status < HttpStatus.INTERNAL_SERVER_ERROR) {
    return new ApiError('VALIDATION_FAILED', error.message);
  }
  return new ApiError('INTERNAL_ERROR', 'the server could not complete the request');
}

export function sendError(reply: FastifyReply, error: Error): void {
  const apiError = toApiError(error);
  if (apiError.code === 'INTERNAL_ERROR') {
    reply.log.error({ err: error }, 'request failed');
  }
  if (isSignedLinkNavigation(reply.request)) {
    sendLinkErrorPage(reply, apiError.status);
    return;
  }
  void reply.status(apiError.status).type('application/json').send(apiError.toResponse());
}

@Catch()
export class ErrorFilter implements ExceptionFilter {
  catch(error: Error, host: ArgumentsHost): void {
    sendError(host.switchToHttp().getResponse<FastifyReply>(), error);
  }
}

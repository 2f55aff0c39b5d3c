import { idSchema } from '@holgabun/contracts/common/fields';
import type { Permission } from '@holgabun/contracts/identity/permissions';
import {
  applyDecorators,
  Controller,
  createParamDecorator,
  type ExecutionContext,
  Param,
  UseInterceptors,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiBody, ApiConsumes, ApiOperation } from '@nestjs/swagger';
import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { AccessLogInterceptor } from './access-log.interceptor.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** The id of the user or the operator that `AccessGuard` authenticated. */
    accountId: string;
  }
}

export type AccessLevel = 'public' | 'user' | 'operator';

/** Routes are closed by default: one without `@Access` needs a user's bearer token. */
export const Access = Reflector.createDecorator<AccessLevel>();

/** The permission that the operator's role needs. Every operator route declares one. */
export const RequiresPermission = Reflector.createDecorator<Permission>();

export const Returns = Reflector.createDecorator<z.ZodType | string>();

/** Describes a route in the OpenAPI document. `response` is a schema for JSON, or else a media type. */
export function Operation(summary: string, response?: z.ZodType | string): MethodDecorator {
  return applyDecorators(ApiOperation({ summary }), ...(response ? [Returns(response)] : []));
}

/** Declares that the body is multipart, with the field `file`. */
export function AcceptsFile(): MethodDecorator {
  const file = { type: 'string', format: 'binary' };
  return applyDecorators(
    ApiConsumes('multipart/form-data'),
    ApiBody({ schema: { type: 'object', required: ['file'], properties: { file } } }),
  );
}

/** A controller under `/operator` whose routes need an operator's cookie and write the access log. */
export function OperatorController(path: string): ClassDecorator {
  return applyDecorators(
    Controller(`operator/${path}`),
    Access('operator'),
    UseInterceptors(AccessLogInterceptor),
  );
}

export function IdParam(name = 'id'): ParameterDecorator {
  return Param(name, { schema: idSchema });
}

function getAccountId(_data: unknown, context: ExecutionContext): string {
  return context.switchToHttp().getRequest<FastifyRequest>().accountId;
}

export const UserId = createParamDecorator(getAccountId);
export const OperatorId = createParamDecorator(getAccountId);

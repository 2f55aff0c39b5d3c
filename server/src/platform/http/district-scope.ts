import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { NotFoundError } from './api-error.ts';

/** The codes of the districts that an operator may access, or null for all districts. */
export type DistrictScope = string[] | null;

declare module 'fastify' {
  interface FastifyRequest {
    /** Set by `AccessGuard` on operator routes. */
    districtScope: DistrictScope;
  }
}

export const OperatorScope = createParamDecorator(
  (_data: unknown, context: ExecutionContext) =>
    context.switchToHttp().getRequest<FastifyRequest>().districtScope,
);

export function isDistrictInScope(scope: DistrictScope, districtCode: string): boolean {
  return scope === null || scope.includes(districtCode);
}

export function assertDistrictInScope(scope: DistrictScope, districtCode: string): void {
  if (!isDistrictInScope(scope, districtCode)) {
    throw new NotFoundError('district', districtCode);
  }
}

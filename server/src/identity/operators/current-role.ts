import type { OperatorRole } from '@holgabun/contracts/identity/permissions';
import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set by `AccessGuard` on operator routes. */
    operatorRole: OperatorRole;
  }
}

/** The role of the signed-in operator, for a route whose response differs by permission. */
export const CurrentRole = createParamDecorator(
  (_data: unknown, context: ExecutionContext) =>
    context.switchToHttp().getRequest<FastifyRequest>().operatorRole,
);

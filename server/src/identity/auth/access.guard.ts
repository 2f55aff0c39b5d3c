import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { FastifyRequest } from 'fastify';
import { Config } from '../../platform/config/config.ts';
import { ApiError } from '../../platform/http/api-error.ts';
import { RequestRateLimiter } from '../../platform/http/request-rate-limiter.ts';
import { Access } from '../../platform/http/route-decorators.ts';
import { assertSameOrigin } from '../../platform/http/same-origin.ts';
import { getOperatorToken } from '../operators/operator-cookie.ts';
import { OperatorSessionsService } from '../operators/operator-sessions.service.ts';
import { SessionsService } from '../sessions/sessions.service.ts';
import { getBearerToken } from './bearer-token.ts';

/** Authenticates every route that is not marked `@Access('public')`. */
@Injectable()
export class AccessGuard implements CanActivate {
  private readonly rateLimiter: RequestRateLimiter;

  constructor(
    config: Config,
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
    private readonly operatorSessions: OperatorSessionsService,
  ) {
    this.rateLimiter = new RequestRateLimiter(config.requestLimits.requestsPerMinutePerAccount);
  }

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const accessLevel = this.reflector.getAllAndOverride(Access, [
      context.getHandler(),
      context.getClass(),
    ]);
    if (accessLevel === 'public') {
      return true;
    }
    const request = context.switchToHttp().getRequest<FastifyRequest>();
    const accountId =
      accessLevel === 'operator'
        ? await this.findOperatorId(request)
        : await this.sessions.findUserId(getBearerToken(request));
    if (!accountId) {
      throw new ApiError('UNAUTHENTICATED', 'the session is expired or revoked');
    }
    await this.rateLimiter.countRequest(accountId);
    request.accountId = accountId;
    request.districtScope = null;
    return true;
  }

  private findOperatorId(request: FastifyRequest): Promise<string | null> {
    assertSameOrigin(request);
    return this.operatorSessions.findOperatorId(getOperatorToken(request));
  }
}

import {
  hasPermission,
  isDistrictRole,
  type Permission,
} from '@holgabun/contracts/identity/permissions';
import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { FastifyRequest } from 'fastify';
import { Clock } from '../../platform/clock.ts';
import { Config } from '../../platform/config/config.ts';
import { ApiError } from '../../platform/http/api-error.ts';
import { ConcurrencyLimiter } from '../../platform/http/concurrency-limiter.ts';
import { RequestRateLimiter } from '../../platform/http/request-rate-limiter.ts';
import { Access, RequiresPermission } from '../../platform/http/route-decorators.ts';
import { assertSameOrigin } from '../../platform/http/same-origin.ts';
import { getOperatorToken } from '../operators/operator-cookie.ts';
import { OperatorSessionsService } from '../operators/operator-sessions.service.ts';
import { SessionsService } from '../sessions/sessions.service.ts';
import { getBearerToken } from './bearer-token.ts';

// A screen's reads wait briefly for each other, and a second lookup would slow each of them.
const MAX_READ_AUTHENTICATION_AGE_MS = 500;

/**
 * Authenticates every route that is not marked `@Access('public')`. An operator route without
 * `@RequiresPermission` admits nobody.
 */
@Injectable()
export class AccessGuard implements CanActivate {
  private readonly concurrencyLimiter: ConcurrencyLimiter;
  private readonly rateLimiter: RequestRateLimiter;

  constructor(
    config: Config,
    private readonly clock: Clock,
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
    private readonly operatorSessions: OperatorSessionsService,
  ) {
    const { requestsPerMinutePerAccount } = config.requestLimits;
    this.concurrencyLimiter = new ConcurrencyLimiter(requestsPerMinutePerAccount);
    this.rateLimiter = new RequestRateLimiter(requestsPerMinutePerAccount);
  }

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const targets = [context.getHandler(), context.getClass()];
    const accessLevel = this.reflector.getAllAndOverride(Access, targets);
    const request = context.switchToHttp().getRequest<FastifyRequest>();
    if (accessLevel === 'public') {
      await this.limitPublicRequest(request);
      return true;
    }
    if (accessLevel === 'operator') {
      const permission = this.reflector.getAllAndOverride(RequiresPermission, targets);
      await this.admitAccountRequest(request, () => this.authorizeOperator(request, permission));
    } else {
      await this.admitAccountRequest(request, () => this.authenticateUser(request));
    }
    return true;
  }

  /** Calls `authenticateCaller` again after a wait, during which the session or the role can end. */
  private async admitAccountRequest(
    request: FastifyRequest,
    authenticateCaller: () => Promise<void>,
  ): Promise<void> {
    await authenticateCaller();
    const authenticatedAt = this.clock.now();
    await this.rateLimiter.countRequest(request.accountId);
    const hasWaited = await this.concurrencyLimiter.waitForPermit(request, request.accountId);
    const ageMs = this.clock.now().getTime() - authenticatedAt.getTime();
    if (hasWaited && (request.method !== 'GET' || ageMs > MAX_READ_AUTHENTICATION_AGE_MS)) {
      await authenticateCaller();
    }
  }

  /**
   * A carrier's customers share an IP address, so each route has its own permits. A public write
   * takes none, because it can wait for a provider.
   */
  private async limitPublicRequest(request: FastifyRequest): Promise<void> {
    if (request.method !== 'POST') {
      await this.concurrencyLimiter.waitForPermit(
        request,
        `${request.ip} ${request.routeOptions.url}`,
      );
    }
  }

  private async authenticateUser(request: FastifyRequest): Promise<void> {
    const userId = await this.sessions.authenticateToken(getBearerToken(request));
    if (!userId) {
      throw new ApiError('UNAUTHENTICATED', 'the session is expired or revoked');
    }
    request.accountId = userId;
  }

  private async authorizeOperator(
    request: FastifyRequest,
    permission: Permission | undefined,
  ): Promise<void> {
    assertSameOrigin(request);
    const operator = await this.operatorSessions.findOperator(getOperatorToken(request));
    if (!operator) {
      throw new ApiError('UNAUTHENTICATED', 'the session is expired or revoked');
    }
    if (!permission) {
      throw new ApiError('FORBIDDEN', 'the route declares no permission');
    }
    if (!hasPermission(operator.role, permission)) {
      throw new ApiError('FORBIDDEN', `role ${operator.role} lacks the permission ${permission}`);
    }
    request.accountId = operator.id;
    request.permission = permission;
    request.operatorRole = operator.role;
    request.districtScope = isDistrictRole(operator.role) ? operator.districtCodes : null;
  }
}

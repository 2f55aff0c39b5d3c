import {
  type CallHandler,
  type ExecutionContext,
  Injectable,
  type NestInterceptor,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { FastifyRequest } from 'fastify';
import { mergeMap, type Observable } from 'rxjs';
import { RequiresPermission } from '../../platform/http/route-decorators.ts';
import { AccessLogService } from './access-log.service.ts';
import { UNLOGGED_PATHS } from './unlogged-paths.ts';

/** `q` can be a name or a phone number, and an entry outlives the account. The subjects replace it. */
function removeSearchText(url: string): string {
  const { pathname, searchParams } = new URL(url, 'http://localhost');
  searchParams.delete('q');
  return searchParams.size > 0 ? `${pathname}?${searchParams}` : pathname;
}

/**
 * Logs each response of an operator route before it is sent, unless the route is in
 * `UNLOGGED_PATHS`. If the entry cannot be stored, the operator receives an error and no data.
 */
@Injectable()
export class AccessLogInterceptor implements NestInterceptor {
  constructor(
    private readonly accessLog: AccessLogService,
    private readonly reflector: Reflector,
  ) {}

  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    const request = context.switchToHttp().getRequest<FastifyRequest>();
    // `AccessGuard` admits an operator only to a route that declares a permission.
    const permission = this.reflector.getAllAndOverride(RequiresPermission, [
      context.getHandler(),
      context.getClass(),
    ]);
    if (!permission || UNLOGGED_PATHS.has(request.routeOptions.url ?? '')) {
      return next.handle();
    }
    const access = {
      operatorId: request.accountId,
      ipAddress: request.ip,
      method: request.method,
      url: removeSearchText(request.url),
      permission,
    };
    return next.handle().pipe(
      mergeMap(async (responseBody: unknown) => {
        await this.accessLog.recordAccess(access, [request.params, responseBody]);
        return responseBody;
      }),
    );
  }
}

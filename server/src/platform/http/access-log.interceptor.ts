import {
  type CallHandler,
  type ExecutionContext,
  Injectable,
  type NestInterceptor,
} from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { mergeMap, type Observable } from 'rxjs';
import { AccessLog } from './access-log.ts';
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
  constructor(private readonly accessLog: AccessLog) {}

  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    const request = context.switchToHttp().getRequest<FastifyRequest>();
    const { permission } = request;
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

import type { CallHandler, ExecutionContext, NestInterceptor } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { from, lastValueFrom, type Observable } from 'rxjs';
import { AccountQueues } from './account-queues.ts';

const MAX_RUNNING_REQUEST_COUNT = 4;

/**
 * Makes an account's requests wait for its own earlier ones, so that a burst takes neither every
 * database connection nor the whole event loop. A waiting upload's body stays unread.
 */
export class AccountConcurrencyInterceptor implements NestInterceptor {
  // A write can wait for a provider and an upload for the phone. Neither delays the other kinds.
  private readonly readQueues = new AccountQueues(MAX_RUNNING_REQUEST_COUNT);
  private readonly writeQueues = new AccountQueues(MAX_RUNNING_REQUEST_COUNT);
  private readonly uploadQueues = new AccountQueues(MAX_RUNNING_REQUEST_COUNT);

  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    const request = context.switchToHttp().getRequest<FastifyRequest>();
    if (!request.accountId) {
      return next.handle();
    }
    const queues = this.selectQueues(request);
    return from(queues.runTask(request.accountId, () => lastValueFrom(next.handle())));
  }

  private selectQueues(request: FastifyRequest): AccountQueues {
    if (request.method === 'GET') {
      return this.readQueues;
    }
    return request.isMultipart() ? this.uploadQueues : this.writeQueues;
  }
}

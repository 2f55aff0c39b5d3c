import { createHash } from 'node:crypto';
import { MAX_IDEMPOTENCY_KEY_LENGTH } from '@holgabun/contracts/common/idempotency';
import {
  type CallHandler,
  type ExecutionContext,
  Injectable,
  type NestInterceptor,
} from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { from, lastValueFrom, type Observable } from 'rxjs';
import { v5 as createNameBasedUuid } from 'uuid';
import { ApiError } from '../http/api-error.ts';
import { isCreateRoute, keyedRequests } from '../http/idempotency.ts';
import { CompletedRequestError, IdempotencyKeysService } from './idempotency-keys.service.ts';

function sortObjectKeys(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) {
    return value;
  }
  return Object.fromEntries(
    Object.entries(value).sort(([first], [second]) => (first < second ? -1 : 1)),
  );
}

function serializeBody({ method, body = {} }: FastifyRequest): string {
  try {
    return JSON.stringify({ method, body }, sortObjectKeys);
  } catch {
    throw new ApiError('VALIDATION_FAILED', 'body is nested too deeply');
  }
}

/**
 * Applies `Idempotency-Key`. A repeat with the same body returns the first result, and a repeat
 * with another body fails without running the handler.
 */
@Injectable()
export class IdempotencyInterceptor implements NestInterceptor {
  constructor(private readonly keys: IdempotencyKeysService) {}

  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    const request = context.switchToHttp().getRequest<FastifyRequest>();
    const key = request.headers['idempotency-key'];
    if (!key) {
      return next.handle();
    }
    if (key.length > MAX_IDEMPOTENCY_KEY_LENGTH) {
      throw new ApiError(
        'VALIDATION_FAILED',
        `Idempotency-Key must be at most ${MAX_IDEMPOTENCY_KEY_LENGTH} characters`,
      );
    }
    const keyName = `${request.accountId} ${request.url} ${key}`;
    const keyId = createNameBasedUuid(keyName, createNameBasedUuid.URL);
    // A create route finds its record by `keyId`, which saves it a statement.
    return from(this.handleKeyedRequest(request, keyId, !isCreateRoute(context), next));
  }

  private async handleKeyedRequest(
    request: FastifyRequest,
    keyId: string,
    storesResponse: boolean,
    next: CallHandler,
  ): Promise<unknown> {
    let isFirstRequest = false;
    let isRepeat = false;
    const claimKey = async (requestBody: string): Promise<void> => {
      isFirstRequest = await this.keys.claimKey(keyId, requestBody, storesResponse);
      isRepeat = !isFirstRequest;
    };
    keyedRequests.set(request, {
      keyId,
      onFileRead: (bytes) => claimKey(createHash('sha256').update(bytes).digest('hex')),
    });

    try {
      if (!request.isMultipart()) {
        await claimKey(serializeBody(request));
      }
      const responseBody: unknown = await lastValueFrom(next.handle());
      if (storesResponse) {
        await this.keys.storeResponse(keyId, responseBody);
      }
      return responseBody;
    } catch (error) {
      if (error instanceof CompletedRequestError) {
        return error.responseBody;
      }
      // A repeat that overlaps a slow first request is refused because of that request's own write.
      const canHaveResponse = isRepeat && storesResponse;
      const firstResponse = canHaveResponse ? await this.keys.waitForResponse(keyId) : null;
      if (firstResponse) {
        return firstResponse.body;
      }
      // The caller can correct a refused request and send it with the same key. After any other
      // error the handler may have committed its transaction.
      if (isFirstRequest && error instanceof ApiError) {
        await this.keys.releaseKey(keyId);
      }
      throw error;
    }
  }
}

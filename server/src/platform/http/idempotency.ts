import { randomUUID } from 'node:crypto';
import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { v5 as createNameBasedUuid } from 'uuid';
import { ApiError } from './api-error.ts';

const MAX_IDEMPOTENCY_KEY_LENGTH = 255;

/**
 * The id for the record that a request creates. With an `Idempotency-Key` header the id derives
 * from the account, the URL and the key, so a repeated request collides on the primary key.
 */
export const NewRecordId = createParamDecorator((_data: unknown, context: ExecutionContext) => {
  const request = context.switchToHttp().getRequest<FastifyRequest>();
  const key = request.headers['idempotency-key'];
  if (!key) {
    return randomUUID();
  }
  if (key.length > MAX_IDEMPOTENCY_KEY_LENGTH) {
    throw new ApiError(
      'VALIDATION_FAILED',
      `Idempotency-Key must be at most ${MAX_IDEMPOTENCY_KEY_LENGTH} characters`,
    );
  }
  return createNameBasedUuid(`${request.accountId} ${request.url} ${key}`, createNameBasedUuid.URL);
});

/**
 * Returns the record of an earlier request with the same `NewRecordId` when `create` fails.
 * A repeat fails on the primary key, or on a rule that the first request passed.
 */
export async function createIdempotentRecord<Result>(
  create: () => Promise<Result>,
  findExisting: () => Promise<Result | null>,
): Promise<Result> {
  try {
    return await create();
  } catch (error) {
    const existing = await findExisting();
    if (existing) {
      return existing;
    }
    throw error;
  }
}

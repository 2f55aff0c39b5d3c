import { randomUUID } from 'node:crypto';
import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';

const CREATE_ROUTE_KEY = Symbol('createRoute');

/** The state of a write that has an `Idempotency-Key` header. `IdempotencyInterceptor` sets it. */
export interface KeyedRequest {
  /** Derives from the account, the URL and the key. */
  keyId: string;
  /** A multipart body is known only once the handler has read it. */
  onFileRead: (bytes: Buffer) => Promise<void>;
}

export const keyedRequests = new WeakMap<FastifyRequest, KeyedRequest>();

/**
 * The id for the record that a request creates. With an `Idempotency-Key` header it is the id of
 * the key, so a repeated request collides on the primary key.
 */
export const NewRecordId = createParamDecorator(
  (_data: unknown, context: ExecutionContext) =>
    keyedRequests.get(context.switchToHttp().getRequest<FastifyRequest>())?.keyId ?? randomUUID(),
  [
    (controller, methodName = '') =>
      Reflect.defineMetadata(CREATE_ROUTE_KEY, true, controller, methodName),
  ],
);

/** Returns whether the route's handler takes `@NewRecordId()`. */
export function isCreateRoute(context: ExecutionContext): boolean {
  return Reflect.hasMetadata(
    CREATE_ROUTE_KEY,
    context.getClass().prototype,
    context.getHandler().name,
  );
}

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

import { UseInterceptors } from '@nestjs/common';
import { IdempotencyInterceptor } from './idempotency.interceptor.ts';

/**
 * Every POST and DELETE route of a signed-in account takes it. A repeated PUT or PATCH has the same
 * effect without a key. It is not a global interceptor, which would slow every read.
 */
export function Idempotent(): MethodDecorator {
  return UseInterceptors(IdempotencyInterceptor);
}

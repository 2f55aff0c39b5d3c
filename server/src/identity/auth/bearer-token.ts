import type { FastifyRequest } from 'fastify';
import { ApiError } from '../../platform/http/api-error.ts';

const BEARER_PATTERN = /^Bearer (\S+)$/i;

export function getBearerToken(request: FastifyRequest): string {
  const token = request.headers.authorization?.match(BEARER_PATTERN)?.[1];
  if (!token) {
    throw new ApiError('UNAUTHENTICATED', 'the Authorization header must hold a bearer token');
  }
  return token;
}

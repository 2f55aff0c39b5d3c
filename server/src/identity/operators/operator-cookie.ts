import '@fastify/cookie';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Config } from '../../platform/config/config.ts';
import { ApiError } from '../../platform/http/api-error.ts';

const COOKIE_NAME = 'operator_session';
const COOKIE_PATH = '/operator';

export function getOperatorToken(request: FastifyRequest): string {
  const token = request.cookies[COOKIE_NAME];
  if (!token) {
    throw new ApiError('UNAUTHENTICATED', `the ${COOKIE_NAME} cookie is missing`);
  }
  return token;
}

export function setOperatorCookie(reply: FastifyReply, token: string, config: Config): void {
  const secure = config.publicUrl.startsWith('https:');
  reply.setCookie(COOKIE_NAME, token, {
    path: COOKIE_PATH,
    httpOnly: true,
    sameSite: 'strict',
    secure,
  });
}

export function clearOperatorCookie(reply: FastifyReply): void {
  reply.clearCookie(COOKIE_NAME, { path: COOKIE_PATH });
}

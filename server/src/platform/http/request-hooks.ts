import type { FastifyInstance } from 'fastify';
import type { Clock } from '../clock.ts';
import type { Config } from '../config/config.ts';
import { RequestRateLimiter } from './request-rate-limiter.ts';

/** A route that serves a page or a cacheable file replaces the header that it must. */
const DEFAULT_RESPONSE_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
};

export function registerRequestHooks(fastify: FastifyInstance, config: Config, clock: Clock): void {
  const rateLimiter = new RequestRateLimiter(config.requestLimits.requestsPerMinutePerIp);

  fastify.decorateRequest('accountId', '');

  fastify.addHook('onRequest', (request, reply) => {
    reply.headers(DEFAULT_RESPONSE_HEADERS);
    reply.header('x-request-id', request.id);
    // The app computes dates and countdowns from this header, whatever the phone's clock says.
    reply.header('x-server-time', clock.now().toISOString());
    return rateLimiter.countRequest(request.ip);
  });

  // The route pattern is logged in place of the URL, whose query can hold an address or a phone number.
  fastify.addHook('onResponse', (request, reply, done) => {
    request.log.info({
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    });
    done();
  });
}

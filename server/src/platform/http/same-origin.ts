import type { FastifyRequest } from 'fastify';
import { ApiError } from './api-error.ts';

function isCrossOrigin({ headers, host }: FastifyRequest): boolean {
  const fetchSite = headers['sec-fetch-site'];
  if (fetchSite) {
    return fetchSite !== 'same-origin' && fetchSite !== 'none';
  }
  // A request with neither header does not come from a browser, so it carries no ambient cookie.
  return headers.origin !== undefined && URL.parse(headers.origin)?.host !== host;
}

/** CSRF protection for the routes that authenticate by cookie. */
export function assertSameOrigin(request: FastifyRequest): void {
  if (isCrossOrigin(request)) {
    throw new ApiError('FORBIDDEN', 'operator routes accept only same-origin requests');
  }
}

import type { FastifyInstance, FastifyRequest } from 'fastify';
import { KeyedSemaphore } from '../keyed-semaphore.ts';
import { ApiError } from './api-error.ts';

declare module 'fastify' {
  interface FastifyRequest {
    releasePermit: (() => void) | null;
  }
}

const MAX_RUNNING_REQUEST_COUNT = 4;

/**
 * Makes a caller's requests wait for its own earlier ones, so that a burst takes neither every
 * database connection nor the whole event loop. A waiting upload's body stays unread.
 */
export class ConcurrencyLimiter {
  // A write can wait for a provider and an upload for the phone. Neither delays the other kinds.
  private readonly reads = new KeyedSemaphore(MAX_RUNNING_REQUEST_COUNT);
  private readonly writes = new KeyedSemaphore(MAX_RUNNING_REQUEST_COUNT);
  private readonly uploads = new KeyedSemaphore(MAX_RUNNING_REQUEST_COUNT);

  constructor(private readonly maxWaitingRequestCount: number) {}

  /** Returns whether the request waited. Throws if the queue is full, or the client left it. */
  async waitForPermit(request: FastifyRequest, callerKey: string): Promise<boolean> {
    const semaphore = this.selectSemaphore(request);
    const queueIndex = semaphore.countCallers(callerKey) - MAX_RUNNING_REQUEST_COUNT;
    if (queueIndex >= this.maxWaitingRequestCount) {
      const message = `the limit is ${this.maxWaitingRequestCount} waiting requests`;
      throw new ApiError('RATE_LIMITED', message);
    }
    request.releasePermit = await semaphore.acquirePermit(callerKey);
    const hasWaited = queueIndex >= 0;
    if (hasWaited && request.socket.destroyed) {
      throw new ApiError('RATE_LIMITED', 'the connection closed while the request waited');
    }
    return hasWaited;
  }

  private selectSemaphore(request: FastifyRequest): KeyedSemaphore {
    if (request.method === 'GET') {
      return this.reads;
    }
    return request.isMultipart() ? this.uploads : this.writes;
  }
}

/** `onSend` runs when the handler has ended, even if the client has disconnected. An error can repeat it. */
export function registerPermitRelease(fastify: FastifyInstance): void {
  fastify.decorateRequest('releasePermit', null);
  fastify.addHook('onSend', (request, _reply, _payload, done) => {
    request.releasePermit?.();
    request.releasePermit = null;
    done();
  });
}

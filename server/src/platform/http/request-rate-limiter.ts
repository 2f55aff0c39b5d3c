import { RateLimiterMemory } from 'rate-limiter-flexible';
import { ApiError } from './api-error.ts';

/** Counts requests on this replica. The SMS limits, which span replicas, are in the database. */
export class RequestRateLimiter {
  private readonly limiter: RateLimiterMemory;

  constructor(private readonly requestsPerMinute: number) {
    this.limiter = new RateLimiterMemory({ points: requestsPerMinute, duration: 60 });
  }

  /** Counts the request, and returns false when `key` is over the limit. */
  admitRequest(key: string): Promise<boolean> {
    return this.limiter.consume(key).then(
      () => true,
      () => false,
    );
  }

  async countRequest(key: string): Promise<void> {
    if (!(await this.admitRequest(key))) {
      throw new ApiError(
        'RATE_LIMITED',
        `the limit is ${this.requestsPerMinute} requests per minute`,
      );
    }
  }
}

import { RateLimiterMemory } from 'rate-limiter-flexible';
import { ApiError } from './api-error.ts';

/** Counts requests on this replica. The SMS limits, which span replicas, are in the database. */
export class RequestRateLimiter {
  private readonly limiter: RateLimiterMemory;

  constructor(private readonly requestsPerMinute: number) {
    this.limiter = new RateLimiterMemory({ points: requestsPerMinute, duration: 60 });
  }

  async countRequest(key: string): Promise<void> {
    try {
      await this.limiter.consume(key);
    } catch {
      throw new ApiError(
        'RATE_LIMITED',
        `the limit is ${this.requestsPerMinute} requests per minute`,
      );
    }
  }
}

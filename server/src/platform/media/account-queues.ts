import PQueue from 'p-queue';
import { ApiError } from '../http/api-error.ts';

/** Runs each account's tasks one at a time, so that one account cannot fill a shared queue. */
export class AccountQueues {
  private readonly queuesByAccount = new Map<string, PQueue>();

  constructor(private readonly maxWaitingTaskCount: number) {}

  runTask<Result>(accountId: string, task: () => Promise<Result>): Promise<Result> {
    const queue = this.queuesByAccount.get(accountId) ?? this.createQueue(accountId);
    if (queue.size >= this.maxWaitingTaskCount) {
      throw new ApiError(
        'RATE_LIMITED',
        `at most ${this.maxWaitingTaskCount} uploads of one account can wait`,
      );
    }
    return queue.add(task, { throwOnTimeout: true });
  }

  private createQueue(accountId: string): PQueue {
    const queue = new PQueue({ concurrency: 1 });
    queue.on('idle', () => this.queuesByAccount.delete(accountId));
    this.queuesByAccount.set(accountId, queue);
    return queue;
  }
}

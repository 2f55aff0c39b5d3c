import PQueue from 'p-queue';

/** Limits how many of each account's tasks run at once, so that one account cannot fill a shared queue. */
export class AccountQueues {
  private readonly queuesByAccount = new Map<string, PQueue>();

  constructor(private readonly concurrency: number) {}

  runTask<Result>(accountId: string, task: () => Promise<Result>): Promise<Result> {
    const queue = this.queuesByAccount.get(accountId) ?? this.createQueue(accountId);
    return queue.add(task, { throwOnTimeout: true });
  }

  private createQueue(accountId: string): PQueue {
    const queue = new PQueue({ concurrency: this.concurrency });
    queue.on('idle', () => this.queuesByAccount.delete(accountId));
    this.queuesByAccount.set(accountId, queue);
    return queue;
  }
}

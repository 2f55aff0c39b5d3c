import {
  type EntityManager,
  type EntitySubscriberInterface,
  EventSubscriber,
  type QueryRunner,
  type TransactionCommitEvent,
} from 'typeorm';

// Each transaction has its own query runner, so a rollback discards its callbacks with it.
const callbacksByQueryRunner = new WeakMap<QueryRunner, (() => void)[]>();

/** Runs `callback` once the transaction of `manager` has committed, or at once outside a transaction. */
export function runAfterCommit(manager: EntityManager, callback: () => void): void {
  const { queryRunner } = manager;
  if (!queryRunner?.isTransactionActive) {
    callback();
    return;
  }
  const callbacks = callbacksByQueryRunner.get(queryRunner) ?? [];
  callbacks.push(callback);
  callbacksByQueryRunner.set(queryRunner, callbacks);
}

@EventSubscriber()
export class AfterCommitSubscriber implements EntitySubscriberInterface {
  afterTransactionCommit({ queryRunner }: TransactionCommitEvent): void {
    // The release of a savepoint raises this event too.
    if (queryRunner.isTransactionActive) {
      return;
    }
    callbacksByQueryRunner.get(queryRunner)?.forEach((callback) => callback());
    callbacksByQueryRunner.delete(queryRunner);
  }
}

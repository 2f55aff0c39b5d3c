import type { DataSource, EntityManager, EntityTarget, FindOptionsWhere } from 'typeorm';
import { NotFoundError } from '../http/api-error.ts';

/** Serializes the transactions that pass the same `lockName`, on every replica. */
export async function acquireAdvisoryLock(manager: EntityManager, lockName: string): Promise<void> {
  await manager.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [lockName]);
}

/** Blocks only the transactions that pass the same `lockName` to `acquireAdvisoryLock`. */
export async function acquireSharedAdvisoryLock(
  manager: EntityManager,
  lockName: string,
): Promise<void> {
  await manager.query('SELECT pg_advisory_xact_lock_shared(hashtextextended($1, 0))', [lockName]);
}

/** Serializes the calls that pass the same `lockName`, on every replica, without a transaction. */
export async function runExclusively(
  dataSource: DataSource,
  lockName: string,
  run: () => Promise<void>,
): Promise<void> {
  const queryRunner = dataSource.createQueryRunner();
  try {
    await queryRunner.query('SELECT pg_advisory_lock(hashtextextended($1, 0))', [lockName]);
    await run().finally(() =>
      queryRunner.query('SELECT pg_advisory_unlock(hashtextextended($1, 0))', [lockName]),
    );
  } finally {
    await queryRunner.release();
  }
}

/** Locks one row until the transaction ends. Throws a 404 that names `recordName` if none matches. */
export async function lockRecord<Entity extends { id: string }>(
  manager: EntityManager,
  entityClass: EntityTarget<Entity>,
  where: FindOptionsWhere<Entity> & { id: string },
  recordName: string,
): Promise<Entity> {
  const record = await manager.findOne(entityClass, { where, lock: { mode: 'for_no_key_update' } });
  if (!record) {
    throw new NotFoundError(recordName, where.id);
  }
  return record;
}

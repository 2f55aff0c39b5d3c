import type { Pool } from 'pg';
import type { EntityManager } from 'typeorm';

/** graphile-worker's own `addJob` cannot join the transaction of `manager`. */
export async function insertJob(
  manager: EntityManager,
  name: string,
  payload: unknown,
): Promise<void> {
  await manager.query('SELECT id FROM graphile_worker.add_job($1, $2::json)', [
    name,
    JSON.stringify(payload),
  ]);
}

/**
 * Unlocks the jobs of a killed replica, which graphile-worker would keep locked for four hours.
 * A queued job ends within one provider timeout, so a lock older than 30 seconds has no live holder.
 */
export async function unlockAbandonedJobs(pool: Pool, queuedJobNames: string[]): Promise<void> {
  await pool.query(
    `SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
     FROM graphile_worker.jobs
     WHERE locked_at < now() - interval '30 seconds' AND task_identifier = ANY($1)
     HAVING count(*) > 0`,
    [queuedJobNames],
  );
}

import type { EntityManager } from 'typeorm';
import { acquireAdvisoryLock } from './locks.ts';

/**
 * Serializes the transactions that change a whole account: a partner's application, an operator's
 * decision, the deletion of documents, and account deletion. Each locks rows of several tables and
 * of other people, so no common row order exists. Call it before any other lock.
 */
export async function lockAccountChanges(manager: EntityManager): Promise<void> {
  await acquireAdvisoryLock(manager, 'account_changes');
}

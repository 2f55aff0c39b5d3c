import { getStatementMonth } from '@holgabun/contracts/billing/statements';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, MoreThanOrEqual } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { acquireAdvisoryLock, acquireSharedAdvisoryLock } from '../../platform/database/locks.ts';
import { StatementClosingEntity } from './statement-closing.entity.ts';
import { insertEntry, type NewStatementEntry } from './statement-queries.ts';

const CLOSING_LOCK_NAME = 'statement_closing';

/**
 * Keeps a month that has ended from changing. Its first reader closes it, and the lock makes that
 * reader wait for every uncommitted entry. A later entry with an instant in that month, such as one
 * from a replica whose clock is behind, goes into the first open month.
 */
@Injectable()
export class StatementEntriesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  async addEntry(manager: EntityManager, entry: NewStatementEntry): Promise<void> {
    await acquireSharedAdvisoryLock(manager, CLOSING_LOCK_NAME);
    await insertEntry(manager, entry);
  }

  /** Returns whether `month` is closed. Call it outside a transaction, before reading the month's entries. */
  async closeEndedMonth(month: string): Promise<boolean> {
    if (month >= getStatementMonth(this.clock.now())) {
      return false;
    }
    if (
      !(await this.dataSource.manager.existsBy(StatementClosingEntity, {
        month: MoreThanOrEqual(month),
      }))
    ) {
      await this.dataSource.transaction(async (manager) => {
        await acquireAdvisoryLock(manager, CLOSING_LOCK_NAME);
        await manager.upsert(StatementClosingEntity, { month, createdAt: this.clock.now() }, [
          'month',
        ]);
      });
    }
    return true;
  }
}

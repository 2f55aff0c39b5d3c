import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { DictionaryEntryEntity } from './dictionary-entry.entity.ts';
import { toOperatorEntry } from './dictionary-responses.ts';
import { Dictionary } from './dictionary.ts';
import { STARTER_ENTRIES } from './starter/starter-entries.ts';

const REVISION_CHECK_INTERVAL_MS = 250;

/**
 * Keeps the dictionary in memory. A read compares revisions with the database at most once per
 * interval, so a replica sees every edit without a notification that a lost connection could drop.
 */
@Injectable()
export class DictionaryCache implements OnModuleInit {
  private dictionary?: Dictionary;
  private latestCheck?: { startedAtMs: number; result: Promise<Dictionary> };

  constructor(private readonly dataSource: DataSource) {}

  async onModuleInit(): Promise<void> {
    await this.getDictionary();
  }

  /** It may use a database connection, so call it outside a transaction. */
  getDictionary(): Promise<Dictionary> {
    // The age of a cache needs a monotonic timer, which Clock is not.
    const nowMs = performance.now();
    if (!this.latestCheck || nowMs - this.latestCheck.startedAtMs > REVISION_CHECK_INTERVAL_MS) {
      this.latestCheck = { startedAtMs: nowMs, result: this.loadLatestRevision() };
    }
    return this.latestCheck.result;
  }

  /** Makes the next read on this replica check the revision. */
  markStale(): void {
    this.latestCheck = undefined;
  }

  private async loadLatestRevision(): Promise<Dictionary> {
    const { manager } = this.dataSource;
    const revision = await manager.maximum(DictionaryEntryEntity, 'revision');
    if (this.dictionary?.revision === revision) {
      return this.dictionary;
    }
    const entriesById = new Map(STARTER_ENTRIES);
    for (const row of await manager.find(DictionaryEntryEntity, { order: { revision: 'ASC' } })) {
      if (row.isDeleted) {
        entriesById.delete(row.id);
      } else {
        entriesById.set(row.id, toOperatorEntry(row));
      }
    }
    this.dictionary = new Dictionary(entriesById, revision);
    return this.dictionary;
  }
}

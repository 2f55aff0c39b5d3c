import { Injectable, Logger, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import PQueue from 'p-queue';
import { DataSource, type EntityManager } from 'typeorm';
import { getErrorMessage } from '../../platform/logging/error-message.ts';
import { getLatestRevision, loadCurrentEntries } from './current-entries.ts';
import { Dictionary } from './dictionary.ts';
import type { FeeLabel } from './fee-matching/fee-labels.ts';

const REVISION_CHECK_INTERVAL_MS = 250;

/**
 * Keeps the dictionary in memory. A timer compares revisions with the database, so a replica sees
 * every edit without a notification that a lost connection could drop. Requests read the previous
 * revision until the next one is indexed.
 */
@Injectable()
export class DictionaryCache implements OnModuleInit, OnModuleDestroy {
  private readonly logger = new Logger(DictionaryCache.name);
  private readonly refreshQueue = new PQueue({ concurrency: 1 });
  private dictionary?: Dictionary;
  private revisionCheckTimer?: NodeJS.Timeout;
  private hasRefreshFailed = false;

  constructor(private readonly dataSource: DataSource) {}

  async onModuleInit(): Promise<void> {
    await this.loadLatestRevision();
    this.revisionCheckTimer = setInterval(() => {
      if (this.refreshQueue.pending === 0) {
        void this.refreshDictionary();
      }
    }, REVISION_CHECK_INTERVAL_MS).unref();
  }

  async onModuleDestroy(): Promise<void> {
    clearInterval(this.revisionCheckTimer);
    await this.refreshQueue.onIdle();
  }

  getDictionary(): Dictionary {
    if (!this.dictionary) {
      throw new Error('DictionaryCache was read before onModuleInit completed');
    }
    return this.dictionary;
  }

  /** Returns null when the dictionary does not know the item of the fee row. */
  getEnglishName(row: FeeLabel): string | null {
    return this.getDictionary().feeMatcher.describeRow(row).englishName;
  }

  /**
   * Resolves when this replica has every edit that was committed before the call. After a database
   * error it keeps the previous revision, and the timer retries.
   */
  async refreshDictionary(): Promise<void> {
    try {
      await this.refreshQueue.add(() => this.loadLatestRevision());
      this.hasRefreshFailed = false;
    } catch (error) {
      // One line for an outage, not one for each interval.
      if (!this.hasRefreshFailed) {
        this.logger.warn(`dictionary refresh failed: ${getErrorMessage(error)}`);
      }
      this.hasRefreshFailed = true;
    }
  }

  /** Returns the dictionary that `manager` sees, which is the cached one unless that is outdated. */
  async loadDictionary(manager: EntityManager): Promise<Dictionary> {
    const revision = await getLatestRevision(manager);
    const { dictionary } = this;
    if (dictionary?.revision === revision) {
      return dictionary;
    }
    // A database that was restored from a backup has an earlier revision.
    const base = dictionary && dictionary.revision < revision ? dictionary : undefined;
    return Dictionary.fromEntries(await loadCurrentEntries(manager, base), revision);
  }

  private async loadLatestRevision(): Promise<void> {
    this.dictionary = await this.loadDictionary(this.dataSource.manager);
  }
}

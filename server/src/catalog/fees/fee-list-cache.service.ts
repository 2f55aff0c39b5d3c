import { hash } from 'node:crypto';
import { DISTRICTS } from '@holgabun/contracts/addresses/districts';
import { listSurcharges } from '@holgabun/contracts/catalog/fee-lines';
import { getRowSizeFields } from '@holgabun/contracts/catalog/fee-sizes/size-fields';
import type { FeeItem, FeeRow } from '@holgabun/contracts/catalog/fees';
import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { DataSource } from 'typeorm';
import { yieldToEventLoop } from '../../platform/event-loop.ts';
import { DictionaryCache } from '../dictionary/dictionary-cache.service.ts';
import type { Dictionary } from '../dictionary/dictionary.ts';
import { findSeveralFeeGroups } from './fee-keys.ts';
import { getFeeTableVersion, selectFeeRows } from './fee-queries.ts';

const MAX_CACHED_BYTES = 16 * 2 ** 20;
const ROWS_PER_EVENT_LOOP_TURN = 20;

interface FeeListResponse {
  items: FeeItem[];
  body: Buffer;
  etag: string;
}

interface CachedResponse extends FeeListResponse {
  tableVersion: string;
  dictionaryRevision: number;
}

async function buildResponse(rows: FeeRow[], { feeMatcher }: Dictionary): Promise<FeeListResponse> {
  const surcharges = listSurcharges(rows);
  const rowsWithSeveralFees = new Set((await findSeveralFeeGroups(rows)).flat());
  const items: FeeItem[] = [];
  for (const row of rows) {
    if (items.length % ROWS_PER_EVENT_LOOP_TURN === 0) {
      await yieldToEventLoop();
    }
    // With a spread first, V8 gives each item its own hidden class, which slows every search.
    items.push({
      hasSeveralFees: rowsWithSeveralFees.has(row),
      ...row,
      ...getRowSizeFields(row),
      ...feeMatcher.describeRow(row),
      isSurcharge: surcharges.includes(row),
    });
  }
  const body = Buffer.from(JSON.stringify({ items, nextCursor: null }));
  return { items, body, etag: `"${hash('sha256', body, 'base64url')}"` };
}

/**
 * Keeps the serialized fee list of each district. Every request reads the table's version from the
 * database, so an edit on any replica, or by the importer, shows at once.
 */
@Injectable()
export class FeeListCache {
  private readonly responses = new LRUCache<string, CachedResponse>({
    max: DISTRICTS.length,
    maxSize: MAX_CACHED_BYTES,
    sizeCalculation: ({ body }) => body.length,
  });

  constructor(
    private readonly dataSource: DataSource,
    private readonly dictionaryCache: DictionaryCache,
  ) {}

  async getResponse(districtCode: string): Promise<FeeListResponse> {
    const dictionary = this.dictionaryCache.getDictionary();
    const tableVersion = await getFeeTableVersion(this.dataSource.manager, districtCode);
    const response = this.responses.get(districtCode);
    const isCurrent =
      response?.tableVersion === tableVersion &&
      response.dictionaryRevision === dictionary.revision;
    return isCurrent ? response : this.loadResponse(districtCode, dictionary);
  }

  private async loadResponse(
    districtCode: string,
    dictionary: Dictionary,
  ): Promise<FeeListResponse> {
    // One snapshot, so that the version is that of the rows.
    const { tableVersion, rows } = await this.dataSource.transaction(
      'REPEATABLE READ',
      async (manager) => ({
        tableVersion: await getFeeTableVersion(manager, districtCode),
        rows: await selectFeeRows(manager, districtCode),
      }),
    );
    const response = await buildResponse(rows, dictionary);
    this.responses.set(districtCode, {
      ...response,
      tableVersion,
      dictionaryRevision: dictionary.revision,
    });
    return response;
  }
}

import type { FeeItemFields, FeeRow } from '@holgabun/contracts/catalog/fees';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { prepareStatement, queryRows } from '../../platform/database/sql.ts';
import { DictionaryCache } from '../dictionary/dictionary-cache.service.ts';
import type { FeeMatcher } from '../dictionary/fee-matching/fee-matcher.ts';
import { selectFeeRows } from './fee-rows.ts';

export interface FeeItemSnapshot extends FeeItemFields {
  id: string;
}

@Injectable()
export class FeesService {
  constructor(private readonly dictionaryCache: DictionaryCache) {}

  /** The whole table of a district, by item name and then by fee. */
  listRows(manager: EntityManager, districtCode: string): Promise<FeeRow[]> {
    return selectFeeRows(manager, districtCode);
  }

  /** Can query the database on its own connection, so call it outside a transaction. */
  async getFeeMatcher(): Promise<FeeMatcher> {
    const { feeMatcher } = await this.dictionaryCache.getDictionary();
    return feeMatcher;
  }

  /** An id that is unknown or belongs to another district is missing from the result. */
  async findItemsById(
    manager: EntityManager,
    districtCode: string,
    feeItemIds: readonly string[],
  ): Promise<Map<string, FeeItemSnapshot>> {
    const items = await queryRows<FeeItemSnapshot>(
      manager,
      prepareStatement(`SELECT id, category, "itemName", "sizeLabel", "feeKrw"
       FROM fee_items WHERE id = ANY($1) AND "districtCode" = $2`),
      [feeItemIds, districtCode],
    );
    return new Map(items.map((item) => [item.id, item]));
  }
}

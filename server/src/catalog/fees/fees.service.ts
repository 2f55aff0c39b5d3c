import { listSurcharges } from '@holgabun/contracts/catalog/fee-lines';
import { isSurchargeLabel } from '@holgabun/contracts/catalog/fee-sizes/size-fields';
import {
  type FeeItem,
  type FeeItemFields,
  type FeeRow,
  feeRowSchema,
  type FeeSearchQuery,
  type FeeSearchResult,
} from '@holgabun/contracts/catalog/fees';
import { Injectable } from '@nestjs/common';
import { type EntityManager, In } from 'typeorm';
import { DictionaryCache } from '../dictionary/dictionary-cache.service.ts';
import { FeeItemEntity } from './fee-item.entity.ts';
import { FeeListCache } from './fee-list-cache.service.ts';
import { selectFeeRows } from './fee-queries.ts';
import { searchFeeRows } from './fee-search.ts';

export interface FeeItemSnapshot extends FeeItemFields {
  id: string;
  isSurcharge: boolean;
}

@Injectable()
export class FeesService {
  constructor(
    private readonly dictionaryCache: DictionaryCache,
    private readonly feeListCache: FeeListCache,
  ) {}

  /** The cached table as the app receives it. Uses its own connection, so call it outside a transaction. */
  async listItems(districtCode: string): Promise<readonly FeeItem[]> {
    const { items } = await this.feeListCache.getResponse(districtCode);
    return items;
  }

  async searchItems({ districtCode, q }: FeeSearchQuery): Promise<FeeSearchResult> {
    const dictionary = this.dictionaryCache.getDictionary();
    const { rows, isAppliance } = searchFeeRows(dictionary, q, await this.listItems(districtCode));
    return { feeItemIds: rows.map((row) => row.id), isAppliance };
  }

  /** The whole table of a district, by item name and then by fee. */
  listRows(manager: EntityManager, districtCode: string): Promise<FeeRow[]> {
    return selectFeeRows(manager, districtCode);
  }

  async findRow(manager: EntityManager, id: string): Promise<FeeRow | null> {
    const row = await manager.findOneBy(FeeItemEntity, { id });
    return row && feeRowSchema.parse(row);
  }

  /** An id that is unknown or belongs to another district is missing from the result. */
  async findItemsById(
    manager: EntityManager,
    districtCode: string,
    feeItemIds: readonly string[],
  ): Promise<Map<string, FeeItemSnapshot>> {
    const rows = await manager.findBy(FeeItemEntity, { id: In(feeItemIds), districtCode });
    // Whether such a label is a surcharge depends on the other rows of the table.
    const tableRows = rows.some((row) => isSurchargeLabel(row.sizeLabel))
      ? await manager.findBy(FeeItemEntity, { districtCode })
      : [];
    const surchargeIds = new Set(listSurcharges(tableRows).map((row) => row.id));
    return new Map(
      rows.map(({ id, category, itemName, sizeLabel, feeKrw }) => [
        id,
        { id, category, itemName, sizeLabel, feeKrw, isSurcharge: surchargeIds.has(id) },
      ]),
    );
  }
}

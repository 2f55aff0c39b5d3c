import {
  findSurchargeWithoutBase,
  isMeasurementConsistent,
} from '@holgabun/contracts/catalog/fee-lines';
import type { OrderLineRequest, PricedItem } from '@holgabun/contracts/orders/orders';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { DictionaryCache } from '../../catalog/dictionary/dictionary-cache.service.ts';
import { FeesService } from '../../catalog/fees/fees.service.ts';
import { ApiError, FieldRuleError } from '../../platform/http/api-error.ts';
import { toPricedItem } from './order-responses.ts';

export type RequestedItem = Pick<OrderLineRequest, 'feeItemId' | 'qty' | 'measurement'>;

/** The current rows of a district's fee table, by `feeItemId`. */
export type PriceList = Map<
  string,
  Omit<PricedItem, 'qty' | 'measurement'> & { isSurcharge: boolean }
>;

/** `index` is the position of the item in the request, for the field of an error. */
export function priceItem(
  priceList: PriceList,
  { feeItemId, qty, measurement = null }: RequestedItem,
  index: number,
): PricedItem {
  const feeItem = priceList.get(feeItemId);
  if (!feeItem) {
    const message = `feeItemId ${feeItemId} is not in the fee table of the order's district`;
    throw new FieldRuleError(`items.${index}.feeItemId`, 'FEE_ITEM_UNAVAILABLE', message);
  }
  const item = toPricedItem({ ...feeItem, qty, measurement });
  assertMeasurement(item, index);
  return item;
}

export function assertMeasurement(item: PricedItem, index: number): void {
  if (!isMeasurementConsistent(item)) {
    const message = `measurement does not give qty ${item.qty} for sizeLabel ${item.sizeLabel}`;
    throw new FieldRuleError(`items.${index}.measurement`, 'INVALID_VALUE', message);
  }
}

export function assertSurchargesHaveBase(priceList: PriceList, items: PricedItem[]): void {
  const index = findSurchargeWithoutBase(
    items.map((item) => ({
      ...item,
      isSurcharge: priceList.get(item.feeItemId)?.isSurcharge ?? false,
    })),
  );
  if (index >= 0) {
    const message = `items.${index} is a surcharge, and the order has no base row of that item`;
    throw new FieldRuleError(`items.${index}.feeItemId`, 'SURCHARGE_WITHOUT_BASE', message);
  }
}

export function assertExpectedTotal(totalKrw: number, expectedTotalKrw = totalKrw): void {
  if (expectedTotalKrw !== totalKrw) {
    const message = `expectedTotalKrw is ${expectedTotalKrw}, but the current fees total ${totalKrw}`;
    throw new ApiError('ORDER_TOTAL_CHANGED', message, { params: { totalKrw } });
  }
}

@Injectable()
export class OrderPricingService {
  constructor(
    private readonly dictionaryCache: DictionaryCache,
    private readonly fees: FeesService,
  ) {}

  async loadPriceList(
    manager: EntityManager,
    districtCode: string,
    items: RequestedItem[],
  ): Promise<PriceList> {
    const feeItemIds = items.map((item) => item.feeItemId);
    const feeItemsById = await this.fees.findItemsById(manager, districtCode, feeItemIds);
    const priceList: PriceList = new Map();
    for (const [feeItemId, feeItem] of feeItemsById) {
      const englishName = this.dictionaryCache.getEnglishName(feeItem);
      priceList.set(feeItemId, { ...feeItem, feeItemId, englishName });
    }
    return priceList;
  }
}

import { randomUUID } from 'node:crypto';
import type { OperatorEntry } from '@holgabun/contracts/catalog/dictionary';
import type { DisposalOption } from '@holgabun/contracts/catalog/disposal-options';
import {
  findOption,
  hasTimeForOption,
  isEWasteVisitPossible,
  type PlanDates,
  type PlanOptionType,
} from '@holgabun/contracts/disposal-plans/plan-rules';
import type { PlanItemRequest } from '@holgabun/contracts/disposal-plans/plans';
import type { OrderLineRequest } from '@holgabun/contracts/orders/orders';
import { FieldRuleError } from '../../platform/http/api-error.ts';
import type { OrderLineEntity } from '../../services/orders/order.entity.ts';
import { NO_ITEM_PROGRESS, type PlanItemEntity } from './disposal-plan.entity.ts';
import { toStickerLine } from './line-matching.ts';

/** An item of a create request, with what the dictionary knows about it at the plan's address. */
export interface RequestedItem extends PlanItemRequest {
  entry: OperatorEntry;
  options: DisposalOption[];
}

function getOptionType({ optionType }: RequestedItem): PlanOptionType {
  return optionType === 'carry_out' ? 'sticker' : optionType;
}

export function listOrderLines(item: RequestedItem): OrderLineRequest[] {
  const { optionType, feeItemId, qty, photoIds } = item;
  if (optionType === 'e_waste') {
    return [];
  }
  const lines = item.stickerLines ?? (feeItemId ? [{ feeItemId, qty }] : []);
  return lines.map((line, index) => ({ ...line, photoIds: index === 0 ? photoIds : [] }));
}

/** Any item can take a sticker, as in an ordinary order. */
export function assertItemOption(
  item: RequestedItem,
  index: number,
  dates: PlanDates,
  now: Date,
): void {
  const optionType = getOptionType(item);
  if (optionType === 'sticker') {
    const isListed = findOption(item.options, 'sticker')?.feeStatus === 'listed';
    if (isListed && !item.feeItemId && !item.stickerLines) {
      const message = `items.${index} needs a feeItemId, because the district lists fees for it`;
      throw new FieldRuleError(`items.${index}.feeItemId`, 'REQUIRED', message);
    }
  } else if (!findOption(item.options, optionType) || !hasTimeForOption(optionType, dates, now)) {
    const message = `optionType ${optionType} is not available for items.${index} by ${dates.deadlineDate}`;
    throw new FieldRuleError(`items.${index}.optionType`, 'PLAN_OPTION_UNAVAILABLE', message);
  }
}

/** `orderLines` are in the order of `items.flatMap(listOrderLines)`. */
export function toItemEntities(
  planId: string,
  items: RequestedItem[],
  orderLines: OrderLineEntity[],
): PlanItemEntity[] {
  const remainingLines = orderLines.map(toStickerLine);
  const hasEWasteVisit = isEWasteVisitPossible(
    items.map(({ qty, options }) => ({
      qty,
      eWasteMinItemCount: findOption(options, 'e_waste')?.minItemCount ?? null,
    })),
  );
  return items.map((item, position) => {
    const { entry, options, qty, photoIds } = item;
    const optionType = getOptionType(item);
    const isAppliance = findOption(options, 'e_waste') !== undefined;
    return {
      ...NO_ITEM_PROGRESS,
      id: randomUUID(),
      planId,
      position,
      dictionaryEntryId: entry.id,
      name: entry.name,
      englishName: entry.englishName || null,
      qty,
      optionType,
      photoIds,
      saleCategory: entry.saleCategory,
      donationKind: findOption(options, 'donation')?.kind ?? null,
      hasFreePickup: optionType === 'e_waste' || (isAppliance && hasEWasteVisit),
      stickerLines: remainingLines.splice(0, listOrderLines(item).length),
    };
  });
}

import { MAX_PLAN_ITEM_COUNT } from '@holgabun/contracts/disposal-plans/plan-rules';
import type { NamedEntry } from '@holgabun/contracts/disposal-plans/proposals';
import { MAX_LINE_QTY } from '@holgabun/contracts/orders/order-rules';
import { randomUUID } from 'expo-crypto';
import type { DraftItem, PlanForm } from './plan-draft';

export function createDraftItem(
  { entryId, name, englishName }: NamedEntry,
  qty: number,
): DraftItem {
  const choices = { chosenOptionType: null, unitLines: null, photos: [] };
  return { ...choices, key: randomUUID(), entryId, name, englishName, qty };
}

export function updateItem(form: PlanForm, key: string, changes: Partial<DraftItem>): void {
  const items = form
    .getValues('items')
    .map((item) => (item.key === key ? { ...item, ...changes } : item))
    .filter((item) => item.qty > 0);
  form.setValue('items', items);
}

/** Adds to the entry's item if the list has one. Returns false, and adds nothing, at a limit. */
export function addEntry(form: PlanForm, entry: NamedEntry, qty: number): boolean {
  const items = form.getValues('items');
  const listedItem = items.find(({ entryId }) => entryId === entry.entryId);
  const totalQty = qty + (listedItem?.qty ?? 0);
  if (totalQty > MAX_LINE_QTY || (!listedItem && items.length >= MAX_PLAN_ITEM_COUNT)) {
    return false;
  }
  if (listedItem) {
    updateItem(form, listedItem.key, { qty: totalQty });
  } else {
    form.setValue('items', [...items, createDraftItem(entry, qty)]);
  }
  return true;
}

export function removeEntry(form: PlanForm, entryId: string): void {
  const items = form.getValues('items').filter((item) => item.entryId !== entryId);
  form.setValue('items', items);
}

export function canSplitItem(form: PlanForm, { qty }: DraftItem): boolean {
  return qty > 1 && form.getValues('items').length + qty - 1 <= MAX_PLAN_ITEM_COUNT;
}

/** Gives each piece an item of its own, so that each can have its own size and option. */
export function splitItem(form: PlanForm, key: string): void {
  const items = form.getValues('items').flatMap((item) => {
    const otherPieces = Array.from({ length: item.qty - 1 }, () => createDraftItem(item, 1));
    return item.key === key ? [{ ...item, qty: 1 }, ...otherPieces] : item;
  });
  form.setValue('items', items);
}

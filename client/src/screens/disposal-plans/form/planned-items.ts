import { addLineAmounts } from '@holgabun/contracts/catalog/fee-lines';
import { listSeparateParts } from '@holgabun/contracts/catalog/fee-sizes/separate-parts';
import { isChargedBySection } from '@holgabun/contracts/catalog/fee-sizes/size-selection';
import type { FeeItem } from '@holgabun/contracts/catalog/fees';
import {
  isEWasteVisitPossible,
  isOfferType,
  type PlanOptionType,
} from '@holgabun/contracts/disposal-plans/plan-rules';
import type { StickerLineRequest } from '@holgabun/contracts/disposal-plans/plans';
import type { EntryProposal, PlanProposal } from '@holgabun/contracts/disposal-plans/proposals';
import { MAX_LINE_QTY } from '@holgabun/contracts/orders/order-rules';
import { type AssistedLine, calculateLinesTotal } from '../../fee-picker/assisted-lines';
import type { DraftItem } from './plan-draft';

/** A listed item with its option and its sticker. */
export interface PlannedItem extends DraftItem {
  /** Undefined when the dictionary no longer has the entry. */
  entry: EntryProposal | undefined;
  optionTypes: PlanOptionType[];
  optionType: PlanOptionType;
  /** The e-waste service collects the item if nobody else does. */
  hasFreePickup: boolean;
  /** Without a taker the item would be left, and the district sells a sticker for it. */
  needsSticker: boolean;
  feeRows: FeeItem[];
  relatedFeeRows: FeeItem[];
  /** The sticker lines of one piece. Undefined while the fee depends on a size that is not chosen. */
  pieceLines: AssistedLine[] | undefined;
  feeKrw: number;
}

export interface PricedPlan {
  proposal: PlanProposal;
  tableRows: FeeItem[];
  items: PlannedItem[];
  hasStickers: boolean;
  totalKrw: number;
  refundableKrw: number;
}

/** True where choosing `row` does not determine the fee: it has a rate, sections or separate parts. */
export function needsAssistant(row: FeeItem, tableRows: FeeItem[]): boolean {
  return (
    row.sizeRate !== null ||
    row.hasSeveralFees ||
    isChargedBySection(row) ||
    listSeparateParts(row, tableRows).length > 0 ||
    tableRows.some((other) => other.isSurcharge && other.itemName === row.itemName)
  );
}

/** Returns undefined once a chosen row is not in the table, as after a change of district. */
function findChosenLines(
  item: DraftItem,
  rowsById: Map<string, FeeItem>,
): AssistedLine[] | undefined {
  const lines = item.unitLines?.flatMap(({ feeItemId, ...amount }) => {
    const row = rowsById.get(feeItemId);
    return row ? { ...amount, row } : [];
  });
  return lines?.length === item.unitLines?.length ? lines : undefined;
}

function buildPlannedItem(
  item: DraftItem,
  entry: EntryProposal | undefined,
  hasEWasteVisit: boolean,
  rowsById: Map<string, FeeItem>,
): PlannedItem {
  const optionTypes =
    entry?.optionTypes.filter((type) => type !== 'e_waste' || hasEWasteVisit) ?? [];
  const optionType =
    optionTypes.find((type) => type === item.chosenOptionType) ?? optionTypes[0] ?? 'sticker';
  const hasFreePickup = optionTypes.includes('e_waste');
  const canRemainUncollected = (optionType === 'sale' || optionType === 'share') && !hasFreePickup;
  const needsSticker =
    optionTypes.includes('sticker') && (optionType === 'sticker' || canRemainUncollected);

  const findBaseRows = (ids: string[] = []): FeeItem[] =>
    ids.flatMap((id) => rowsById.get(id) ?? []).filter((row) => !row.isSurcharge);
  const feeRows = findBaseRows(entry?.feeItemIds);
  const relatedFeeRows = findBaseRows(entry?.relatedFeeItemIds);

  function findOnlyLine(): AssistedLine[] | undefined {
    const [row, ...otherRows] = feeRows;
    const isOnlyRow = row && otherRows.length + relatedFeeRows.length === 0;
    return isOnlyRow && !needsAssistant(row, [...rowsById.values()])
      ? [{ row, qty: 1 }]
      : undefined;
  }

  const pieceLines = needsSticker ? (findChosenLines(item, rowsById) ?? findOnlyLine()) : [];
  const feeKrw = calculateLinesTotal(pieceLines ?? []) * item.qty;
  const sticker = { needsSticker, feeRows, relatedFeeRows, pieceLines, feeKrw };
  return { ...item, ...sticker, entry, optionTypes, optionType, hasFreePickup };
}

function sumFees(items: PlannedItem[]): number {
  return items.reduce((totalKrw, item) => totalKrw + item.feeKrw, 0);
}

export function hasSticker({ pieceLines = [] }: PlannedItem): boolean {
  return pieceLines.length > 0;
}

/** True for an item that stays in the home if no taker comes. */
export function isUncovered(item: PlannedItem): boolean {
  const hasPickup = item.optionType === 'clothes_sale' || item.optionType === 'donation';
  return !hasPickup && !item.hasFreePickup && !hasSticker(item);
}

export function pricePlan(
  draftItems: DraftItem[],
  proposal: PlanProposal,
  tableRows: FeeItem[],
): PricedPlan {
  const rowsById = new Map(tableRows.map((row) => [row.id, row]));
  const entriesById = new Map(proposal.entries.map((entry) => [entry.entryId, entry]));
  const hasEWasteVisit = isEWasteVisitPossible(
    draftItems.map(({ entryId, qty }) => ({
      qty,
      eWasteMinItemCount: entriesById.get(entryId)?.eWasteMinItemCount ?? null,
    })),
  );
  const items = draftItems.map((item) =>
    buildPlannedItem(item, entriesById.get(item.entryId), hasEWasteVisit, rowsById),
  );
  return {
    proposal,
    tableRows,
    items,
    hasStickers: items.some(hasSticker),
    totalKrw: sumFees(items),
    refundableKrw: sumFees(items.filter((item) => isOfferType(item.optionType))),
  };
}

/** Repeats the lines of one piece `qty` times, in as few order lines as their limit allows. */
export function listStickerLines({ pieceLines = [], qty }: PlannedItem): StickerLineRequest[] {
  return pieceLines.flatMap(({ row, ...pieceAmount }) => {
    const piecesPerLine = Math.max(1, Math.floor(MAX_LINE_QTY / pieceAmount.qty));
    const lines: StickerLineRequest[] = [];
    for (let pieceIndex = 0; pieceIndex < qty; pieceIndex += 1) {
      const lineIndex = Math.floor(pieceIndex / piecesPerLine);
      lines[lineIndex] = { ...addLineAmounts(lines[lineIndex], pieceAmount), feeItemId: row.id };
    }
    return lines;
  });
}

import type { AddressSnapshot } from '@holgabun/contracts/addresses/address-snapshot';
import {
  canBeBulky,
  type EntryService,
  type OperatorEntry,
} from '@holgabun/contracts/catalog/dictionary';
import type {
  DisposalOption,
  StickerOption,
  TypicalPrice,
} from '@holgabun/contracts/catalog/disposal-options';
import type { FeeItem } from '@holgabun/contracts/catalog/fees';
import type { SaleCategory } from '@holgabun/contracts/sales/sale-rules';
import type { FeeMatches } from '../../catalog/dictionary/fee-matching/fee-matcher.ts';

/** What the options of several entries share. A value that none of them needs is null. */
export interface OptionContext {
  address: Pick<AddressSnapshot, 'districtCode' | 'isCapital'> | null;
  feeTable: readonly FeeItem[];
  hasPurchasePartner: boolean | null;
  salePrices: Map<SaleCategory, TypicalPrice | null>;
  carryOutPrice: TypicalPrice | null;
  clothesRatePerKg: number | null;
}

/** The national e-waste service visits for one large appliance or for five small ones. */
const FREE_OPTIONS: [EntryService, DisposalOption][] = [
  ['large_e_waste', { type: 'e_waste', minItemCount: 1 }],
  ['small_e_waste', { type: 'e_waste', minItemCount: 5 }],
  ['share', { type: 'share' }],
  ['clothes_donation', { type: 'donation', kind: 'clothes' }],
  ['book_donation', { type: 'donation', kind: 'books' }],
];

function listSellingOptions(
  { saleCategory, services }: OperatorEntry,
  context: OptionContext,
): DisposalOption[] {
  const options: DisposalOption[] = [];
  if (saleCategory) {
    const typicalPrice = context.salePrices.get(saleCategory) ?? null;
    options.push({
      type: 'sale',
      saleCategory,
      typicalPrice,
      hasPartner: context.hasPurchasePartner,
    });
  }
  if (services.includes('clothes_sale') && context.clothesRatePerKg !== null) {
    options.push({ type: 'clothes_sale', ratePerKg: context.clothesRatePerKg });
  }
  return options;
}

function listFreeOptions({ services }: OperatorEntry): DisposalOption[] {
  return FREE_OPTIONS.filter(([service]) => services.includes(service)).map(([, option]) => option);
}

function getFeeStatus(feeItems: FeeItem[], context: OptionContext): StickerOption['feeStatus'] {
  if (!context.address) {
    return 'address_missing';
  }
  if (context.feeTable.length === 0) {
    return 'table_missing';
  }
  return feeItems.length > 0 ? 'listed' : 'item_unlisted';
}

function listChargedOptions(
  entry: OperatorEntry,
  { feeItems, relatedFeeItems }: FeeMatches<FeeItem>,
  context: OptionContext,
): DisposalOption[] {
  const options: DisposalOption[] = [];
  if (canBeBulky(entry) || feeItems.length > 0 || relatedFeeItems.length > 0) {
    options.push({
      type: 'sticker',
      feeStatus: getFeeStatus(feeItems, context),
      feeItems,
      relatedFeeItems,
      hasSeveralFees: feeItems.some((feeItem) => feeItem.hasSeveralFees),
    });
  }
  if (entry.services.includes('carry_out')) {
    options.push({ type: 'carry_out', typicalPrice: context.carryOutPrice });
  }
  if (entry.wasteType === 'construction' && (!context.address || context.address.isCapital)) {
    options.push({
      type: 'construction_report',
      wasteType: entry.constructionWasteType ?? undefined,
    });
  }
  return options;
}

export function buildOptions(
  entry: OperatorEntry,
  feeMatches: FeeMatches<FeeItem>,
  context: OptionContext,
): DisposalOption[] {
  return [
    ...listSellingOptions(entry, context),
    ...listFreeOptions(entry),
    ...listChargedOptions(entry, feeMatches, context),
  ];
}

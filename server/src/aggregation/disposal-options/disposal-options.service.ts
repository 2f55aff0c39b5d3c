import type { AddressSnapshot } from '@holgabun/contracts/addresses/address-snapshot';
import type { EntryService, OperatorEntry } from '@holgabun/contracts/catalog/dictionary';
import type {
  DisposalOption,
  DisposalOptions,
  StickerOption,
} from '@holgabun/contracts/catalog/disposal-options';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { AddressesService } from '../../catalog/addresses/addresses.service.ts';
import { DictionaryCache } from '../../catalog/dictionary/dictionary-cache.service.ts';
import type { FeeMatcher } from '../../catalog/dictionary/fee-matching/fee-matcher.ts';
import { findSeveralFeeGroups } from '../../catalog/fees/fee-keys.ts';
import { FeesService } from '../../catalog/fees/fees.service.ts';
import { SettingsService } from '../../catalog/settings/settings.service.ts';
import { findTypicalCarryOutPrice, findTypicalSalePrice } from './typical-prices.ts';

/** The national e-waste service visits for one large appliance or for five small ones. */
const FREE_OPTIONS: [EntryService, DisposalOption][] = [
  ['large_e_waste', { type: 'e_waste', minItemCount: 1 }],
  ['small_e_waste', { type: 'e_waste', minItemCount: 5 }],
  ['share', { type: 'share' }],
  ['clothes_donation', { type: 'donation', kind: 'clothes' }],
  ['book_donation', { type: 'donation', kind: 'books' }],
];

function listFreeOptions({ services }: OperatorEntry): DisposalOption[] {
  return FREE_OPTIONS.filter(([service]) => services.includes(service)).map(([, option]) => option);
}

function canBeBulky(entry: OperatorEntry): boolean {
  return [entry, ...entry.conditions].some(({ wasteType }) => wasteType === 'bulky');
}

@Injectable()
export class DisposalOptionsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly dictionaryCache: DictionaryCache,
    private readonly addresses: AddressesService,
    private readonly fees: FeesService,
    private readonly settings: SettingsService,
  ) {}

  async listOptions(userId: string, entryId: string, addressId?: string): Promise<DisposalOptions> {
    const dictionary = this.dictionaryCache.getDictionary();
    const entry = dictionary.getEntry(entryId);
    const address = addressId
      ? await this.addresses.getAddressSnapshot(this.dataSource.manager, userId, addressId)
      : null;
    const options = [
      ...(await this.listSellingOptions(entry)),
      ...listFreeOptions(entry),
      ...(await this.listChargedOptions(entry, address, dictionary.feeMatcher)),
    ];
    return { districtCode: address?.districtCode ?? null, options };
  }

  private async listSellingOptions({
    saleCategory,
    services,
  }: OperatorEntry): Promise<DisposalOption[]> {
    const { manager } = this.dataSource;
    const options: DisposalOption[] = [];
    if (saleCategory) {
      const typicalPrice = await findTypicalSalePrice(manager, saleCategory);
      options.push({ type: 'sale', saleCategory, typicalPrice });
    }
    if (services.includes('clothes_sale')) {
      options.push({
        type: 'clothes_sale',
        ratePerKg: await this.settings.getClothesRate(manager),
      });
    }
    return options;
  }

  private async listChargedOptions(
    entry: OperatorEntry,
    address: AddressSnapshot | null,
    feeMatcher: FeeMatcher,
  ): Promise<DisposalOption[]> {
    const { manager } = this.dataSource;
    const options: DisposalOption[] = [];
    const sticker = await this.getStickerOption(entry, address, feeMatcher);
    if (canBeBulky(entry) || sticker.feeStatus === 'listed') {
      options.push(sticker);
    }
    if (entry.services.includes('carry_out')) {
      const typicalPrice =
        address && (await findTypicalCarryOutPrice(manager, address.districtCode));
      options.push({ type: 'carry_out', typicalPrice });
    }
    if (entry.wasteType === 'construction' && (!address || address.isCapital)) {
      options.push({ type: 'construction_report' });
    }
    return options;
  }

  private async getStickerOption(
    entry: OperatorEntry,
    address: AddressSnapshot | null,
    feeMatcher: FeeMatcher,
  ): Promise<StickerOption> {
    if (!address) {
      return { type: 'sticker', feeStatus: 'address_missing', feeItems: [], hasSeveralFees: false };
    }
    const rows = await this.fees.listRows(this.dataSource.manager, address.districtCode);
    if (rows.length === 0) {
      return { type: 'sticker', feeStatus: 'table_missing', feeItems: [], hasSeveralFees: false };
    }
    const feeItems = feeMatcher
      .findRows(entry, rows)
      .sort((left, right) => left.feeKrw - right.feeKrw);
    const severalFeeGroups = await findSeveralFeeGroups(feeItems);
    return {
      type: 'sticker',
      feeStatus: feeItems.length > 0 ? 'listed' : 'item_unlisted',
      feeItems,
      hasSeveralFees: severalFeeGroups.length > 0,
    };
  }
}

import type { OperatorEntry } from '@holgabun/contracts/catalog/dictionary';
import type { DisposalOption, DisposalOptions } from '@holgabun/contracts/catalog/disposal-options';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { AddressesService } from '../../catalog/addresses/addresses.service.ts';
import { DictionaryCache } from '../../catalog/dictionary/dictionary-cache.service.ts';
import { FeesService } from '../../catalog/fees/fees.service.ts';
import { SettingsService } from '../../catalog/settings/settings.service.ts';
import { PartnersService } from '../../partners/accounts/partners.service.ts';
import { buildOptions, type OptionContext } from './option-builder.ts';
import { findTypicalCarryOutPrice, findTypicalSalePrice } from './typical-price-queries.ts';

@Injectable()
export class DisposalOptionsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly dictionaryCache: DictionaryCache,
    private readonly addresses: AddressesService,
    private readonly fees: FeesService,
    private readonly partners: PartnersService,
    private readonly settings: SettingsService,
  ) {}

  async listOptions(userId: string, entryId: string, addressId?: string): Promise<DisposalOptions> {
    const address = addressId
      ? await this.addresses.getAddress(this.dataSource.manager, userId, addressId)
      : null;
    const optionsByEntryId = await this.listOptionsByEntry(userId, [entryId], address);
    return {
      districtCode: address?.districtCode ?? null,
      options: optionsByEntryId.get(entryId) ?? [],
    };
  }

  /**
   * Reads the district's data once for all of `entryIds`, and throws NotFoundError for an unknown
   * one. It uses its own connection, so call it outside a transaction.
   */
  async listOptionsByEntry(
    userId: string,
    entryIds: readonly string[],
    address: OptionContext['address'],
  ): Promise<Map<string, DisposalOption[]>> {
    const dictionary = this.dictionaryCache.getDictionary();
    const entries = [...new Set(entryIds)].map((id) => dictionary.getEntry(id));
    const context = await this.loadContext(userId, entries, address);
    return new Map(
      entries.map((entry) => {
        const feeMatches = dictionary.feeMatcher.matchRows(entry, context.feeTable);
        return [entry.id, buildOptions(entry, feeMatches, context)];
      }),
    );
  }

  private async loadContext(
    userId: string,
    entries: OperatorEntry[],
    address: OptionContext['address'],
  ): Promise<OptionContext> {
    const { manager } = this.dataSource;
    const services = new Set(entries.flatMap((entry) => entry.services));
    const salePrices: OptionContext['salePrices'] = new Map();
    for (const category of new Set(entries.flatMap((entry) => entry.saleCategory ?? []))) {
      salePrices.set(category, await findTypicalSalePrice(manager, category));
    }
    return {
      address,
      salePrices,
      feeTable: address ? await this.fees.listItems(address.districtCode) : [],
      hasPurchasePartner:
        address && salePrices.size > 0
          ? await this.partners.isDistrictCovered(address.districtCode, 'purchase', userId)
          : null,
      carryOutPrice:
        address && services.has('carry_out')
          ? await findTypicalCarryOutPrice(manager, address.districtCode)
          : null,
      clothesRatePerKg: services.has('clothes_sale')
        ? await this.settings.getClothesRate(manager)
        : null,
    };
  }
}

import type { DisposalOption } from '@holgabun/contracts/catalog/disposal-options';
import type { Page } from '@holgabun/contracts/common/pagination';
import { parseItemList } from '@holgabun/contracts/disposal-plans/item-list';
import {
  findOption,
  hasTimeForOption,
  MAX_PLAN_ITEM_COUNT,
  PLAN_OPTION_TYPES,
  type PlanOptionType,
} from '@holgabun/contracts/disposal-plans/plan-rules';
import type {
  EntryProposal,
  ItemMatch,
  PlanProposal,
  PlanProposalQuery,
} from '@holgabun/contracts/disposal-plans/proposals';
import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { AddressesService } from '../../catalog/addresses/addresses.service.ts';
import { DictionaryCache } from '../../catalog/dictionary/dictionary-cache.service.ts';
import { DictionaryService } from '../../catalog/dictionary/dictionary.service.ts';
import { DistrictsService } from '../../catalog/districts/districts.service.ts';
import { FeesService } from '../../catalog/fees/fees.service.ts';
import { PartnersService } from '../../partners/accounts/partners.service.ts';
import { Clock } from '../../platform/clock.ts';
import { FieldRuleError } from '../../platform/http/api-error.ts';
import { DisposalOptionsService } from '../disposal-options/disposal-options.service.ts';
import { PlanDatesService } from './plan-dates.service.ts';

function toEntryProposal(
  entryId: string,
  options: DisposalOption[],
  availableTypes: PlanOptionType[],
): EntryProposal {
  const sticker = findOption(options, 'sticker');
  return {
    entryId,
    optionTypes: availableTypes.filter((type) => findOption(options, type)),
    eWasteMinItemCount: findOption(options, 'e_waste')?.minItemCount ?? null,
    clothesRatePerKg: findOption(options, 'clothes_sale')?.ratePerKg ?? null,
    feeItemIds: sticker?.feeItems.map((row) => row.id) ?? [],
    relatedFeeItemIds: sticker?.relatedFeeItems.map((row) => row.id) ?? [],
  };
}

@Injectable()
export class PlanProposalsService {
  constructor(
    private readonly manager: EntityManager,
    private readonly addresses: AddressesService,
    private readonly clock: Clock,
    private readonly dictionary: DictionaryService,
    private readonly dictionaryCache: DictionaryCache,
    private readonly disposalOptions: DisposalOptionsService,
    private readonly districts: DistrictsService,
    private readonly fees: FeesService,
    private readonly partners: PartnersService,
    private readonly planDates: PlanDatesService,
  ) {}

  matchItems(text: string): Page<ItemMatch> {
    const listedItems = parseItemList(text);
    if (listedItems.length > MAX_PLAN_ITEM_COUNT) {
      const message = `text must list at most ${MAX_PLAN_ITEM_COUNT} items, received ${listedItems.length}`;
      throw new FieldRuleError('text', 'TOO_MANY', message, MAX_PLAN_ITEM_COUNT);
    }
    const names = listedItems.map((item) => item.name);
    const results = this.dictionary.resolveNames(names, 'en');
    const items = listedItems.map((item, index) => {
      const result = results[index];
      return {
        ...item,
        entry: result
          ? { entryId: result.id, name: result.koreanName, englishName: result.name }
          : null,
        isPartialMatch: result?.isPartialMatch ?? false,
      };
    });
    return { items, nextCursor: null };
  }

  async proposePlan(userId: string, query: PlanProposalQuery): Promise<PlanProposal> {
    const { addressId, deadlineDate } = query;
    const address = await this.addresses.getAddressSnapshot(this.manager, userId, addressId);
    const { districtCode } = address;
    this.planDates.assertDeadline(deadlineDate);
    const dates = await this.planDates.findPutOutDates(this.manager, address, deadlineDate);
    const stickerStatus = await this.getStickerStatus(districtCode, dates.putOutDate);
    const putOutDate = stickerStatus === 'available' ? dates.putOutDate : null;

    const isInDistrict: Partial<Record<PlanOptionType, boolean>> = {
      sale: await this.partners.isDistrictCovered(districtCode, 'purchase', userId),
      clothes_sale: await this.partners.isDistrictCovered(districtCode, 'clothes', userId),
      sticker: stickerStatus === 'available',
    };
    const availableTypes = PLAN_OPTION_TYPES.filter(
      (type) =>
        isInDistrict[type] !== false &&
        hasTimeForOption(type, { deadlineDate, putOutDate }, this.clock.now()),
    );

    const dictionary = this.dictionaryCache.getDictionary();
    const entryIds = query.entryIds.filter((id) => dictionary.hasEntry(id));
    const optionsByEntryId = await this.disposalOptions.listOptionsByEntry(
      userId,
      entryIds,
      address,
    );
    return {
      addressId,
      deadlineDate,
      stickerStatus,
      putOutDate,
      nextPutOutDate: dates.nextPutOutDate,
      entries: Array.from(optionsByEntryId, ([entryId, options]) =>
        toEntryProposal(entryId, options, availableTypes),
      ),
    };
  }

  private async getStickerStatus(
    districtCode: string,
    putOutDate: string | null,
  ): Promise<PlanProposal['stickerStatus']> {
    if ((await this.fees.listItems(districtCode)).length === 0) {
      return 'table_missing';
    }
    const { isStickerSaleOpen } = await this.districts.getProfile(this.manager, districtCode);
    if (!isStickerSaleOpen) {
      return 'sale_closed';
    }
    return putOutDate ? 'available' : 'no_put_out_date';
  }
}

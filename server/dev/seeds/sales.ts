import { randomUUID } from 'node:crypto';
import type { CreateSaleListingRequest } from '@holgabun/contracts/sales/sales';
import { addDuration, getSeoulDate, HOUR_MS } from '@holgabun/contracts/common/seoul-time';
import { EntityManager } from 'typeorm';
import { OperatorPartnersService } from '../../src/partners/accounts/operator-partners.service.ts';
import { PayoutsService } from '../../src/partners/payouts/payouts.service.ts';
import { BidsService } from '../../src/services/sales/bids.service.ts';
import { SaleAssignmentsService } from '../../src/services/sales/sale-assignments.service.ts';
import { SaleListingsService } from '../../src/services/sales/sale-listings.service.ts';
import { UsersService } from '../../src/identity/users/users.service.ts';
import { SAMPLE_OPERATOR, SAMPLE_USERS, type SampleUserName } from '../sample-accounts.ts';
import { getSampleAddressId } from './addresses.ts';
import { createApprovedPartner } from './partners.ts';
import { uploadSamplePhoto } from './sample-photos.ts';
import { getSampleUserId, type SeedContext } from './seed-context.ts';

/** Keyed by the name of the item's drawing. */
const SAMPLE_ITEMS = {
  refrigerator: {
    category: 'refrigerator',
    brand: 'LG 디오스',
    ageYears: 4,
    condition: 'A',
    description: '양문형 821L예요. 냉장, 냉동 모두 잘 되고 엘리베이터가 있어요.',
  },
  washer: {
    category: 'washing_machine',
    brand: '삼성 그랑데',
    ageYears: 5,
    condition: 'B',
    description: '드럼 21kg이고 옆면에 작은 흠집이 있어요.',
  },
  sofa: {
    category: 'sofa',
    brand: '한샘',
    ageYears: 3,
    condition: 'B',
    description: '3인용 패브릭 소파예요.',
  },
  desk: {
    category: 'desk',
    brand: '이케아',
    ageYears: 8,
    condition: 'C',
    description: '상판 모서리가 조금 벗겨졌어요.',
  },
} satisfies Record<string, Omit<CreateSaleListingRequest, 'photoIds' | 'addressId'>>;

type SampleItemName = keyof typeof SAMPLE_ITEMS;

async function createListing(
  context: SeedContext,
  sellerName: SampleUserName,
  itemName: SampleItemName,
  hoursAgo: number,
): Promise<string> {
  context.clock.moveTo(addDuration(context.referenceClock.now(), -hoursAgo * HOUR_MS));
  const userId = await getSampleUserId(context, sellerName);
  const { id } = await context.application
    .get(SaleListingsService)
    .createListing(userId, randomUUID(), {
      ...SAMPLE_ITEMS[itemName],
      photoIds: [await uploadSamplePhoto(context, userId, itemName)],
      addressId: await getSampleAddressId(context, sellerName),
    });
  return id;
}

export async function addBankAccount(
  context: SeedContext,
  userName: SampleUserName,
): Promise<void> {
  await context.application
    .get(UsersService)
    .saveBankAccount(
      context.application.get(EntityManager),
      await getSampleUserId(context, userName),
      {
        bank: 'kookmin',
        accountNo: '00000000001234',
        holderName: SAMPLE_USERS[userName].displayName,
      },
    );
}

export async function seedSales(context: SeedContext): Promise<void> {
  const { application, clock } = context;
  const bids = application.get(BidsService);
  const assignments = application.get(SaleAssignmentsService);
  const payouts = application.get(PayoutsService);
  const residentId = await getSampleUserId(context, 'resident');
  const neighborId = await getSampleUserId(context, 'neighbor');
  const buyerId = await getSampleUserId(context, 'partner');
  await addBankAccount(context, 'resident');
  await addBankAccount(context, 'neighbor');

  async function placeBid(
    partnerUserId: string,
    listingId: string,
    amountKrw: number,
  ): Promise<string> {
    clock.advanceBy(HOUR_MS);
    const { id } = await bids.placeBid(partnerUserId, randomUUID(), { listingId, amountKrw });
    return id;
  }

  async function completeSale(
    sellerId: string,
    listingId: string,
    amountKrw: number,
  ): Promise<void> {
    await bids.acceptBid(sellerId, await placeBid(buyerId, listingId, amountKrw), {});
    clock.advanceBy(24 * HOUR_MS);
    await assignments.collectItem(buyerId, listingId);
    await payouts.recordTransfer(buyerId, listingId);
  }

  await completeSale(residentId, await createListing(context, 'resident', 'washer', 120), 180_000);

  const reportedId = await createListing(context, 'neighbor', 'sofa', 96);
  await completeSale(neighborId, reportedId, 70_000);
  clock.advanceBy(24 * HOUR_MS);
  await payouts.reportMissingPayout(neighborId, reportedId);

  const unpaidId = await createListing(context, 'neighbor', 'desk', 80);
  const debtorPartnerId = await createApprovedPartner(context, 'suspendedPartner');
  const debtorId = await getSampleUserId(context, 'suspendedPartner');
  await bids.acceptBid(neighborId, await placeBid(debtorId, unpaidId, 40_000), {});
  await assignments.collectItem(debtorId, unpaidId);
  clock.advanceBy(48 * HOUR_MS);
  await application
    .get(OperatorPartnersService)
    .applyDecision(SAMPLE_OPERATOR.id, debtorPartnerId, {
      action: 'suspend',
      reason: '판매 대금을 보내지 않았어요.',
    });

  const missedId = await createListing(context, 'resident', 'washer', 72);
  await bids.acceptBid(residentId, await placeBid(buyerId, missedId, 110_000), {});
  await assignments.scheduleCollection(buyerId, missedId, {
    collectionDate: getSeoulDate(addDuration(context.referenceClock.now(), -24 * HOUR_MS)),
    collectionSlot: 'morning',
  });

  await createListing(context, 'resident', 'desk', 60);

  const acceptedId = await createListing(context, 'resident', 'sofa', 30);
  await bids.acceptBid(residentId, await placeBid(buyerId, acceptedId, 90_000), {});
  await assignments.scheduleCollection(buyerId, acceptedId, {
    collectionDate: getSeoulDate(context.referenceClock.now()),
    collectionSlot: 'evening',
  });
  clock.moveTo(context.referenceClock.now());
  await assignments.proposePrice(buyerId, acceptedId, {
    amountKrw: 75_000,
    reason: '왼쪽 팔걸이에 사진에 없던 얼룩이 있어요.',
  });

  const biddingId = await createListing(context, 'resident', 'refrigerator', 7);
  await placeBid(buyerId, biddingId, 320_000);
  await placeBid(await getSampleUserId(context, 'secondPartner'), biddingId, 350_000);
  await placeBid(await getSampleUserId(context, 'thirdPartner'), biddingId, 285_000);
}

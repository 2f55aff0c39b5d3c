import { randomUUID } from 'node:crypto';
import type { DonationKind } from '@holgabun/contracts/donations/donation-rules';
import {
  addCalendarDays,
  addDuration,
  DAY_MS,
  getSeoulDate,
} from '@holgabun/contracts/common/seoul-time';
import { DonationsService } from '../../src/services/donations/donations.service.ts';
import { OperatorDonationsService } from '../../src/services/donations/operator-donations.service.ts';
import { OperatorReceiptsService } from '../../src/services/donations/operator-receipts.service.ts';
import { UsersService } from '../../src/identity/users/users.service.ts';
import { SAMPLE_OPERATOR, SAMPLE_USERS } from '../sample-accounts.ts';
import { getSampleAddressId } from './addresses.ts';
import { getSampleUserId, type SeedContext } from './seed-context.ts';

const SAMPLE_VALUATION = [
  { itemName: '겨울 코트', qty: 2, unitPriceKrw: 18_000 },
  { itemName: '니트', qty: 6, unitPriceKrw: 4500 },
  { itemName: '청바지', qty: 4, unitPriceKrw: 5000 },
];

export async function seedDonations(context: SeedContext): Promise<void> {
  const { application, clock } = context;
  const operatorDonations = application.get(OperatorDonationsService);
  const userId = await getSampleUserId(context, 'resident');
  const addressId = await getSampleAddressId(context, 'resident');
  await application.get(UsersService).updateUser(userId, { taxId: '9001012000000' });

  /** Books a donation, and leaves the clock on its pickup date. */
  async function bookDonation(daysAgo: number, kind: DonationKind, boxes: number): Promise<string> {
    clock.moveTo(addDuration(context.referenceClock.now(), -daysAgo * DAY_MS));
    const { id } = await application.get(DonationsService).createDonation(userId, randomUUID(), {
      addressId,
      kind,
      boxes,
      pickupDate: addCalendarDays(getSeoulDate(clock.now()), 3),
      isReceiptRequested: true,
      donorName: SAMPLE_USERS.resident.displayName,
    });
    clock.advanceBy(3 * DAY_MS);
    return id;
  }

  const receiptedId = await bookDonation(30, 'clothes', 3);
  await operatorDonations.collectDonation(SAMPLE_OPERATOR.id, receiptedId, {});
  clock.advanceBy(4 * DAY_MS);
  await application.get(OperatorReceiptsService).issueReceipt(SAMPLE_OPERATOR.id, receiptedId, {
    items: SAMPLE_VALUATION,
  });

  const collectedId = await bookDonation(6, 'books', 2);
  await operatorDonations.collectDonation(SAMPLE_OPERATOR.id, collectedId, {});

  await bookDonation(1, 'clothes', 1);
}

import { randomUUID } from 'node:crypto';
import {
  addCalendarDays,
  addDuration,
  DAY_MS,
  getSeoulDate,
  HOUR_MS,
} from '@holgabun/contracts/common/seoul-time';
import { ClothesAssignmentsService } from '../../src/services/clothes/clothes-assignments.service.ts';
import { ClothesPickupsService } from '../../src/services/clothes/clothes-pickups.service.ts';
import { PayoutsService } from '../../src/partners/payouts/payouts.service.ts';
import { getSampleAddressId } from './addresses.ts';
import { uploadSamplePhoto } from './sample-photos.ts';
import { getSampleUserId, type SeedContext } from './seed-context.ts';

const BOOKING_DAYS_AHEAD = 2;

export async function seedClothes(context: SeedContext): Promise<void> {
  const { application, clock } = context;
  const assignments = application.get(ClothesAssignmentsService);
  const userId = await getSampleUserId(context, 'resident');
  const partnerUserId = await getSampleUserId(context, 'partner');
  const addressId = await getSampleAddressId(context, 'resident');

  async function bookPickup(daysAgo: number, bags: number, estKg: number): Promise<string> {
    clock.moveTo(addDuration(context.referenceClock.now(), -daysAgo * DAY_MS));
    const pickupDate = addCalendarDays(getSeoulDate(clock.now()), BOOKING_DAYS_AHEAD);
    const { id } = await application.get(ClothesPickupsService).createPickup(userId, randomUUID(), {
      addressId,
      bags,
      estKg,
      pickupDate,
      pickupWindow: 'evening',
    });
    clock.advanceBy(HOUR_MS);
    return id;
  }

  const photoIds = [await uploadSamplePhoto(context, partnerUserId, 'scale')];
  const paidId = await bookPickup(5, 3, 15);
  await assignments.claimAssignment(partnerUserId, paidId);
  clock.advanceBy(BOOKING_DAYS_AHEAD * DAY_MS);
  await assignments.weighClothes(partnerUserId, paidId, { actualKg: 12.5, photoIds });
  await application.get(PayoutsService).recordTransfer(partnerUserId, paidId);

  const weighedId = await bookPickup(4, 3, 14);
  await assignments.claimAssignment(partnerUserId, weighedId);
  clock.advanceBy(BOOKING_DAYS_AHEAD * DAY_MS);
  await assignments.weighClothes(partnerUserId, weighedId, { actualKg: 132, photoIds: [] });

  await assignments.claimAssignment(partnerUserId, await bookPickup(3, 2, 8));
  await bookPickup(3, 1, 4);
  await assignments.claimAssignment(partnerUserId, await bookPickup(2, 4, 20));
  await bookPickup(1, 2, 10);
}

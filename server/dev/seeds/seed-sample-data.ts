import type { INestApplicationContext } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { UserEntity } from '../../src/identity/users/user.entity.ts';
import { AdjustableClock } from '../adjustable-clock.ts';
import { runAllJobs } from '../run-jobs.ts';
import { SAMPLE_USERS } from '../sample-accounts.ts';
import { signInSampleOperator, signInUser } from '../sample-sessions.ts';
import { seedAccountDeletion } from './account-deletion.ts';
import { seedAccounts } from './accounts.ts';
import { seedAddresses } from './addresses.ts';
import { seedCarryOut } from './carry-out.ts';
import { seedClothes } from './clothes.ts';
import { seedConstruction } from './construction.ts';
import { seedDictionary } from './dictionary.ts';
import { seedDisposalPlans } from './disposal-plans.ts';
import { seedDistricts } from './districts.ts';
import { seedDonations } from './donations.ts';
import { seedFees } from './fees.ts';
import { seedOrders } from './orders.ts';
import { seedPartners } from './partners.ts';
import { seedSales } from './sales.ts';
import { seedSettings } from './settings.ts';
import { seedSettlements } from './settlements.ts';
import { seedShare } from './share.ts';
import { seedSupport } from './support.ts';

/** In order: a seed may use the records of those before it. */
const SEEDS = [
  seedAddresses,
  seedDistricts,
  seedFees,
  seedSettings,
  seedPartners,
  seedOrders,
  seedShare,
  seedCarryOut,
  seedSettlements,
  seedSales,
  seedClothes,
  seedDonations,
  seedConstruction,
  seedDisposalPlans,
  seedDictionary,
  seedSupport,
  seedAccounts,
  seedAccountDeletion,
];

/** Fills a database that has no users. Any other database is left as it is. */
export async function seedSampleData(
  application: INestApplicationContext,
  clock: AdjustableClock,
): Promise<void> {
  if (await application.get(EntityManager).exists(UserEntity)) {
    return;
  }
  await signInSampleOperator(application);
  for (const profile of Object.values(SAMPLE_USERS)) {
    await signInUser(application, profile);
  }
  const referenceClock = new AdjustableClock();
  referenceClock.moveTo(clock.now());
  for (const seed of SEEDS) {
    await seed({ application, clock, referenceClock });
    clock.moveTo(referenceClock.now());
  }
  await runAllJobs(application);
}

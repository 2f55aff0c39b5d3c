import type { INestApplicationContext } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { UserEntity } from '../../src/identity/users/user.entity.ts';
import type { Clock } from '../../src/platform/clock.ts';
import type { AdjustableClock } from '../adjustable-clock.ts';
import { SAMPLE_USERS, type SampleUserName } from '../sample-accounts.ts';

/** A seed calls the real services. It may move the clock back to create finished records. */
export interface SeedContext {
  application: INestApplicationContext;
  clock: AdjustableClock;
  /** Keeps the present time while `clock` is moved. */
  referenceClock: Clock;
}

export async function getSampleUserId(
  { application }: SeedContext,
  name: SampleUserName,
): Promise<string> {
  const { phone } = SAMPLE_USERS[name];
  const user = await application.get(EntityManager).findOneByOrFail(UserEntity, { phone });
  return user.id;
}

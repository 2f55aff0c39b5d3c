import type { INestApplicationContext } from '@nestjs/common';
import type { AdjustableClock } from '../adjustable-clock.ts';
import { SAMPLE_USERS, type SampleUserName } from '../sample-accounts.ts';
import { signInUser } from '../sample-sessions.ts';

/** A seed calls the real services. It may move the clock back to create finished records. */
export interface SeedContext {
  application: INestApplicationContext;
  clock: AdjustableClock;
}

export async function getSampleUserId(
  { application }: SeedContext,
  name: SampleUserName,
): Promise<string> {
  const { user } = await signInUser(application, SAMPLE_USERS[name]);
  return user.id;
}

import type { DeletionSource } from '@holgabun/contracts/aggregation/account-deletion';
import { addDuration, DAY_MS } from '@holgabun/contracts/common/seoul-time';
import { AccountDeletionService } from '../../src/aggregation/account-deletion/account-deletion.service.ts';
import { signInUser } from '../sample-sessions.ts';
import type { SeedContext } from './seed-context.ts';

interface SampleRequest {
  phone: string;
  displayName: string;
  source: DeletionSource;
  ageInDays: number;
}

const SAMPLE_REQUESTS: SampleRequest[] = [
  { phone: '01020000901', displayName: '문서아', source: 'app', ageInDays: 29 },
  { phone: '01020000902', displayName: '배준호', source: 'web', ageInDays: 9 },
  { phone: '01020000903', displayName: '송예린', source: 'app', ageInDays: 2 },
];

export async function seedAccountDeletion({
  application,
  clock,
  referenceClock,
}: SeedContext): Promise<void> {
  for (const { phone, displayName, source, ageInDays } of SAMPLE_REQUESTS) {
    clock.moveTo(addDuration(referenceClock.now(), -ageInDays * DAY_MS));
    const { user } = await signInUser(application, { phone, displayName, role: 'resident' });
    await application.get(AccountDeletionService).requestDeletion(user.id, source);
  }
}

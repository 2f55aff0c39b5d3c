import { randomUUID } from 'node:crypto';
import { isDistrictRole, OPERATOR_ROLES } from '@holgabun/contracts/identity/permissions';
import { UserSanctionsService } from '../../src/aggregation/user-sanctions/user-sanctions.service.ts';
import { SAMPLE_DISTRICT_CODE, SAMPLE_OPERATOR } from '../sample-accounts.ts';
import { createIdleAccount, signInSampleOperator, signInUser } from '../sample-sessions.ts';
import type { SeedContext } from './seed-context.ts';

const IDLE_USER_PHONE = '01020000801';
const SUSPENDED_USER = { phone: '01020000802', displayName: '장태오', role: 'picker' } as const;

/** An operator of each role, an idle user and a suspended one. */
export async function seedAccounts({ application }: SeedContext): Promise<void> {
  for (const role of OPERATOR_ROLES) {
    const districtCodes = isDistrictRole(role) ? [SAMPLE_DISTRICT_CODE] : [];
    await signInSampleOperator(application, { role, districtCodes });
  }
  await createIdleAccount(application, IDLE_USER_PHONE);
  const { user } = await signInUser(application, SUSPENDED_USER);
  await application.get(UserSanctionsService).applySanction({
    id: randomUUID(),
    userId: user.id,
    operatorId: SAMPLE_OPERATOR.id,
    action: 'suspend',
    reason: '나눔 받은 물건을 되판다는 신고가 반복됐어요.',
  });
}

import type { Address } from '@holgabun/contracts/addresses/addresses';
import type { PartnerKind, PartnerStatus } from '@holgabun/contracts/partners/partner-rules';
import { GANGNAM_ADDRESS } from './addresses';
import { createUser, devApi, type TestAccount } from './api';

export interface Resident extends TestAccount {
  address: Address;
}

export async function createResident(
  addressFields = GANGNAM_ADDRESS,
  profile = {},
): Promise<Resident> {
  const account = await createUser(profile);
  return { ...account, address: await account.api.post('/addresses', addressFields) };
}

interface PartnerFields {
  kinds: PartnerKind[];
  regions: string[];
  status?: PartnerStatus;
  businessName?: string;
}

export async function createPartner(fields: PartnerFields) {
  const account = await createUser();
  await devApi.post('/dev/partners', { userId: account.user.id, status: 'approved', ...fields });
  return account;
}

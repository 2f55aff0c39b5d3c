import { createAddress } from './addresses.ts';
import { getSuccessBody } from './api-client.ts';

export async function postConstructionReport(user, overrides = {}) {
  return user.apiClient.post('/construction-reports', {
    addressId: overrides.addressId ?? (await createAddress(user)).id,
    startDate: '2027-01-11',
    endDate: '2027-01-15',
    wasteTypes: ['concrete', 'wood'],
    weightKg: 4000,
    transportMethod: 'hauler',
    vehicleNo: '80바1234',
    ...overrides,
  });
}

export function createConstructionReport(user, overrides) {
  return getSuccessBody(postConstructionReport(user, overrides));
}

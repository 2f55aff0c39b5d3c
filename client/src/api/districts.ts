import type { DistrictProfile } from '@holgabun/contracts/districts/profiles';
import type { PutOutDateList } from '@holgabun/contracts/districts/put-out-dates';
import { getJson } from './client';

/** An order keeps its own copy of the address, which the address book may no longer hold. */
export type PutOutDateSource = { addressId: string } | { orderId: string };

export const districtKeys = {
  root: 'districts',
  getProfileKey: (districtCode: string | undefined) => ['districts', 'profile', districtCode],
  getPutOutDatesKey: (source: PutOutDateSource) => ['districts', 'put-out-dates', source],
};

export function getDistrictProfile(districtCode: string): Promise<DistrictProfile> {
  return getJson(`/districts/${districtCode}`);
}

export function listPutOutDates(source: PutOutDateSource): Promise<PutOutDateList> {
  const path = 'orderId' in source ? `/orders/${source.orderId}` : `/addresses/${source.addressId}`;
  return getJson(`${path}/put-out-dates`);
}

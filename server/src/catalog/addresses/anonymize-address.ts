import type { AddressSnapshot } from '@holgabun/contracts/addresses/address-snapshot';

/** Keeps only the district, for a record that outlives its owner's account. */
export function anonymizeAddress(address: AddressSnapshot): AddressSnapshot {
  return { ...address, roadAddress: '', unitDetail: '', neighborhood: '', lat: 0, lng: 0 };
}

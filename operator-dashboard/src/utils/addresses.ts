import type { AddressSnapshot } from '@holgabun/contracts/address-snapshot';

export function formatAddress({ roadAddress, unitDetail }: AddressSnapshot): string {
  return unitDetail ? `${roadAddress}, ${unitDetail}` : roadAddress;
}

import type { AddressSnapshot } from '@holgabun/contracts/addresses/address-snapshot';
import {
  findDistrict,
  formatDistrictName,
  getDistrict,
} from '@holgabun/contracts/addresses/districts';
import { getLanguage } from './i18n';

/** `강남구 역삼동` or `Gangnam-gu`. */
export function formatAreaName(address: AddressSnapshot): string {
  const englishName = findDistrict(address.districtCode)?.englishName;
  return getLanguage() === 'en' && englishName ? englishName : formatNeighborhood(address);
}

export function formatNeighborhood({
  districtName,
  neighborhood,
}: Pick<AddressSnapshot, 'districtName' | 'neighborhood'>): string {
  return `${districtName} ${neighborhood}`;
}

export function formatDistrict(districtCode: string): string {
  return formatDistrictName(getDistrict(districtCode), getLanguage());
}

import type { AddressSnapshot } from '@holgabun/contracts/address-snapshot';
import { findDistrict } from '@holgabun/contracts/districts';
import { getLanguage } from './i18n';

/** `강남구 역삼동` or `Gangnam-gu`. */
export function formatAreaName({
  districtCode,
  districtName,
  neighborhood,
}: AddressSnapshot): string {
  const englishName = findDistrict(districtCode)?.englishName;
  return getLanguage() === 'en' && englishName ? englishName : `${districtName} ${neighborhood}`;
}

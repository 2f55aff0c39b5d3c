import type { AddressSnapshot } from '@holgabun/contracts/addresses/address-snapshot';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { i18n } from '../localization/i18n';
import { showErrorToast } from './feedback';

/** The map app searches for the road address, because a stored point can be a road's centre. */
function buildMapUrl({ roadAddress, lat, lng }: AddressSnapshot): string {
  const query = encodeURIComponent(roadAddress);
  return Platform.OS === 'ios'
    ? `maps://?q=${query}&sll=${lat},${lng}`
    : `geo:${lat},${lng}?q=${query}`;
}

/** Opens `address`, without its unit, in the phone's map app. */
export async function openMapApp(address: AddressSnapshot): Promise<void> {
  try {
    await openURL(buildMapUrl(address));
  } catch {
    showErrorToast(i18n.t('partners.contact.mapUnavailable'));
  }
}

import { addCalendarDays, getSeoulDate } from '@holgabun/contracts/seoul-time';
import type { TestAccount } from './api';

const ADDRESS = {
  label: '집',
  roadAddress: '서울특별시 강남구 테헤란로 152',
  lat: 37.5,
  lng: 127.0365,
};

/** Gives the account a record that Home and Activity list as `헌옷 <bags>봉투`. */
export async function bookClothesPickup({ api }: TestAccount, bags: number) {
  const addresses = await api.get('/addresses');
  const address = addresses.items[0] ?? (await api.post('/addresses', ADDRESS));
  const pickupDate = addCalendarDays(getSeoulDate(new Date()), 3);
  return api.post('/clothes-pickups', { addressId: address.id, bags, estKg: 20, pickupDate });
}

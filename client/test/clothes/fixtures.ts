import { createBuyer } from '../sales/fixtures';
import { createResident, getDateFromToday, PICKUP_DATE, type Resident } from '../support';

/** Home and Activity list the pickup as `헌옷 <bags>봉투`. */
export function bookClothesPickup({ api, address }: Resident, bags: number) {
  return api.post('/clothes-pickups', {
    addressId: address.id,
    bags,
    estKg: 15,
    pickupDate: PICKUP_DATE,
  });
}

/** Moves a claimed pickup to today, so that its partner can record the weight. */
export function movePickupToToday({ api }: Resident, path: string) {
  return api.post(`${path}/reschedule`, { pickupDate: getDateFromToday(0) });
}

export async function createPickup() {
  const seller = await createResident();
  const pickup = await bookClothesPickup(seller, 3);
  return { seller, path: `/clothes-pickups/${pickup.id}` };
}

export async function createClaimedPickup() {
  const fixture = await createPickup();
  const buyer = await createBuyer();
  await buyer.api.post(`${fixture.path}/claim`);
  await movePickupToToday(fixture.seller, fixture.path);
  return { ...fixture, buyer };
}

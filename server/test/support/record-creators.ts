import { postCarryOut } from './carry-out.ts';
import { buildClothesPickupRequest } from './clothes.ts';
import { postConstructionReport } from './construction.ts';
import { buildListingRequest } from './sales.ts';

/** Each sends one valid create request for a user and one of their addresses, and returns the response. */
export const RECORD_CREATORS = {
  carry_out: (user, { id }) => postCarryOut(user, { addressId: id }),
  sale_listing: async (user, { id }) =>
    user.apiClient.post('/sale-listings', await buildListingRequest(user, { addressId: id })),
  clothes_pickup: async (user, { id }) =>
    user.apiClient.post(
      '/clothes-pickups',
      await buildClothesPickupRequest(user, { addressId: id }),
    ),
  donation: (user, { id }) =>
    user.apiClient.post('/donations', {
      addressId: id,
      kind: 'clothes',
      boxes: 3,
      pickupDate: '2027-01-12',
      isReceiptRequested: false,
    }),
  construction_report: (user, { id }) => postConstructionReport(user, { addressId: id }),
};

import { bookClothesPickup, createClaimedPickup } from '../clothes/fixtures';
import { createReport } from '../construction/fixtures';
import { createPaidPlan } from '../disposal-plans/fixtures';
import { suggestChair } from '../orders/fixtures';
import { createAcceptedListing, createListing } from '../sales/fixtures';
import { createPost } from '../share/fixtures';
import { createPartner, PICKUP_DATE } from '../support';

/** A resident with one record of each type, and the partner who is the other party of each. */
export async function createAllRecords() {
  const { seller: resident, listing } = await createListing();
  const { api } = resident;
  const addressId = resident.address.id;
  const partner = await createPartner({
    kinds: ['carry_out', 'purchase', 'clothes'],
    regions: ['11680'],
    businessName: '튼튼운반',
  });
  partner.user = await partner.api.get('/me');

  const plan = await createPaidPlan(resident);
  const post = await createPost(resident, { title: '원목 협탁' });
  const request = await partner.api.post('/pickup-requests', { postId: post.id });
  const { threadId } = await api.post(`/pickup-requests/${request.id}/accept`);
  await partner.api.post(`/chat/${threadId}/messages`, { text: '7시에 갈게요' });
  const carryOutFields = { addressId, floor: 3, hasLift: false, date: PICKUP_DATE };
  const carryOut = await api.post('/carry-out', { ...carryOutFields, items: '돌침대' });
  await partner.api.post('/quotes', { requestId: carryOut.id, priceKrw: 50_000 });
  const pickup = await bookClothesPickup(resident, 3);
  await partner.api.post(`/clothes-pickups/${pickup.id}/claim`);
  const donation = await api.post('/donations', {
    addressId,
    kind: 'books',
    boxes: 2,
    pickupDate: PICKUP_DATE,
    isReceiptRequested: false,
  });
  const report = await createReport(resident);
  const ticket = await api.post('/support-tickets', { text: '도와주세요' });
  await suggestChair(resident);

  /** Each key is the path segment before a route's `[id]`. */
  const ids = {
    addresses: addressId,
    'carry-out': carryOut.id,
    chat: threadId,
    'clothes-pickups': pickup.id,
    'construction-reports': report.id,
    dictionary: await api.findId('/dictionary?q=소파'),
    'disposal-plans': plan.id,
    donations: donation.id,
    orders: plan.orderId,
    partners: (await partner.api.get('/partner')).partner.id,
    'pickup-requests': request.id,
    'sale-listings': listing.id,
    'share-posts': plan.items[0].recordId,
    'support-tickets': ticket.id,
  };
  return { resident, partner, ids };
}

export async function createCollectedListing() {
  const trade = await createAcceptedListing();
  await trade.buyer.api.post(`/partner${trade.path}/collect`);
  return trade;
}

export async function createWeighedPickup() {
  const trade = await createClaimedPickup();
  await trade.buyer.api.post(`${trade.path}/weigh`, { actualKg: 12.5 });
  return trade;
}

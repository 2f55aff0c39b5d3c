import { createResident, markIdle, signInOperator, signInWithCode } from '../support/accounts.ts';
import { createAddress } from '../support/addresses.ts';
import { getSuccessBody } from '../support/api-client.ts';
import { postCarryOut, selectAndPay } from '../support/carry-out.ts';
import { buildClothesPickupRequest } from '../support/clothes.ts';
import { postVisit } from '../support/collections.ts';
import { createConstructionReport } from '../support/construction.ts';
import { findEntry } from '../support/dictionary.ts';
import { bookDonation, createReceiptedDonation } from '../support/donations.ts';
import { createPaidOrder, createScheduledOrder, createUnpaidOrder } from '../support/orders.ts';
import { prepareApplication } from '../support/partners.ts';
import { uploadPhoto } from '../support/photos.ts';
import { buildListingRequest, placeBid } from '../support/sales.ts';
import { settleBalance } from '../support/settlements.ts';
import { createSharePost } from '../support/share.ts';

/** Each is the value of every text that the person types, or that someone types about them. */
const RESIDENT_TEXT = '제갈누리';
const PARTNER_TEXT = '선우가람';

function post(user, path, body) {
  return getSuccessBody(user.apiClient.post(path, body));
}

async function uploadPhotoIds(user) {
  const photo = await uploadPhoto(user);
  return [photo.id];
}

async function createUser(testContext, { text, accountNo, taxId }) {
  const user = await createResident(testContext, { displayName: text });
  await getSuccessBody(user.apiClient.patch('/me', { taxId }));
  await getSuccessBody(
    user.apiClient.put('/me/bank-account', { bank: 'kookmin', accountNo, holderName: text }),
  );
  return { ...user, personalValues: [text, user.phone, accountNo, taxId] };
}

async function becomePartner({ testContext, partner, operator }) {
  const application = await prepareApplication(testContext, partner, {
    kinds: ['carry_out', 'purchase', 'clothes'],
    businessName: PARTNER_TEXT,
    representativeName: PARTNER_TEXT,
    introduction: PARTNER_TEXT,
  });
  const { id } = await post(partner, '/partner/application', application);
  const checks = { idDoc: true, record: true, recordCheckDate: '2027-01-07' };
  await getSuccessBody(operator.apiClient.patch(`/operator/partners/${id}/verification`, checks));
  await post(operator, `/operator/partners/${id}/approve`);
  partner.personalValues.push(
    application.businessNo,
    application.businessEmail,
    '025550134',
    '올림픽로',
    '1980-01-31',
  );
}

async function useOrders({ testContext, resident, operator, addressId }) {
  const fields = { addressId, putOutLocation: RESIDENT_TEXT };
  const order = await createScheduledOrder(testContext, resident, fields);
  await post(resident, `/orders/${order.id}/amendments`, {
    items: [{ feeItemId: order.items[0].feeItemId, qty: 1 }],
    putOutLocation: `${RESIDENT_TEXT} 옆`,
  });
  await post(operator, `/operator/orders/${order.id}/collection-failure`, {
    reason: 'other',
    note: RESIDENT_TEXT,
  });
  const refundedOrder = await createPaidOrder(testContext, resident, fields);
  await post(operator, `/operator/orders/${refundedOrder.id}/refund`, { reason: RESIDENT_TEXT });
  const visitId = crypto.randomUUID();
  await getSuccessBody(postVisit(operator, refundedOrder, { id: visitId }));
  await post(operator, `/operator/collection-discrepancies/${visitId}/decide`, {
    status: 'waived',
    reason: RESIDENT_TEXT,
  });
  await createUnpaidOrder(testContext, resident, fields);
}

async function useShare({ testContext, resident, neighbor, addressId }) {
  const ownPost = await createSharePost(testContext, resident, {
    addressId,
    title: RESIDENT_TEXT,
    description: RESIDENT_TEXT,
    photoIds: await uploadPhotoIds(resident),
  });
  const request = await post(neighbor, '/pickup-requests', {
    postId: ownPost.id,
    message: '갈게요',
  });
  const { threadId } = await post(resident, `/pickup-requests/${request.id}/accept`);
  const message = await post(resident, `/chat/${threadId}/messages`, { text: RESIDENT_TEXT });
  await post(neighbor, `/chat/${threadId}/messages`, { text: '곧 도착해요' });
  await post(neighbor, '/content-reports', {
    targetType: 'chat_message',
    targetId: message.id,
    reason: 'spam',
  });

  const otherPost = await createSharePost(testContext, neighbor);
  await post(resident, '/pickup-requests', { postId: otherPost.id, message: RESIDENT_TEXT });
  await post(resident, '/content-reports', {
    targetType: 'share_post',
    targetId: otherPost.id,
    reason: 'spam',
    note: RESIDENT_TEXT,
  });
  await post(resident, '/keyword-alerts', { keyword: '유모차', addressId, radiusKm: 3 });
  await post(resident, '/blocks', { userId: (await createResident(testContext)).id });
}

async function createQuotedCarryOut({ resident, partner, addressId }) {
  const fields = {
    addressId,
    items: RESIDENT_TEXT,
    date: '2027-01-08',
    photoIds: await uploadPhotoIds(resident),
  };
  const request = await getSuccessBody(postCarryOut(resident, fields));
  const quote = await post(partner, '/quotes', {
    requestId: request.id,
    priceKrw: 50_000,
    note: PARTNER_TEXT,
  });
  return { resident, request, quote };
}

async function createBooking(fixture) {
  const booking = await createQuotedCarryOut(fixture);
  await selectAndPay(booking);
  return booking;
}

async function useCarryOut(fixture) {
  const { testContext, resident, partner, operator } = fixture;
  await createQuotedCarryOut(fixture);
  await createBooking(fixture);
  const declinedBooking = await createBooking(fixture);
  await post(partner, `/partner/carry-out/${declinedBooking.request.id}/cancel`, {
    reason: PARTNER_TEXT,
  });
  const cancelledBooking = await createBooking(fixture);
  await post(operator, `/operator/carry-out/${cancelledBooking.request.id}/cancel`, {
    reason: `${RESIDENT_TEXT} ${PARTNER_TEXT}`,
  });

  const { request, quote } = await createBooking(fixture);
  const path = `/carry-out/${request.id}`;
  testContext.clock.moveTo('2027-01-08T00:10:00+09:00');
  await post(partner, `/partner${path}/start`);
  const charge = await post(partner, `/partner${path}/extra-charges`, {
    amountKrw: 20_000,
    reason: `${RESIDENT_TEXT} ${PARTNER_TEXT}`,
    photoIds: await uploadPhotoIds(partner),
  });
  await post(resident, `${path}/extra-charges/${charge.id}/decline`);
  await post(partner, `/partner${path}/complete`, { photoIds: await uploadPhotoIds(partner) });
  await post(resident, `${path}/confirm`);
  await post(resident, `${path}/review`, { rating: 5, text: RESIDENT_TEXT });
  await settleBalance(testContext, quote, PARTNER_TEXT);
  const claim = await post(resident, `${path}/price-claim`, {
    lowerPriceKrw: 42_000,
    reason: RESIDENT_TEXT,
    photoIds: await uploadPhotoIds(resident),
  });
  await post(operator, `/operator/claims/${claim.id}/reject`, { reason: RESIDENT_TEXT });
}

async function useSales({ resident, partner, operator, addressId }) {
  const request = await buildListingRequest(resident, {
    addressId,
    brand: RESIDENT_TEXT,
    description: RESIDENT_TEXT,
  });
  await getSuccessBody(placeBid(partner, await post(resident, '/sale-listings', request)));

  const { id } = await post(resident, '/sale-listings', request);
  const bid = await getSuccessBody(placeBid(partner, { id }));
  await post(resident, `/bids/${bid.id}/accept`);
  await post(partner, `/partner/sale-listings/${id}/propose-price`, {
    amountKrw: 100_000,
    reason: `${RESIDENT_TEXT} ${PARTNER_TEXT}`,
  });
  await post(resident, `/sale-listings/${id}/approve-price`);
  await post(partner, `/partner/sale-listings/${id}/collect`);
  await resolveMissingPayout({ resident, partner, operator }, id);
  await post(resident, `/sale-listings/${id}/review`, { rating: 4, text: RESIDENT_TEXT });
}

async function resolveMissingPayout({ resident, partner, operator }, id) {
  await post(partner, `/payouts/${id}/transfer`);
  await post(resident, `/payouts/${id}/report-missing`);
  await post(operator, `/operator/payouts/${id}/resolve`, {
    outcome: 'paid',
    reason: `${RESIDENT_TEXT} ${PARTNER_TEXT}`,
  });
}

async function useClothes({ resident, partner, operator, addressId }) {
  const request = await buildClothesPickupRequest(resident, { addressId });
  await post(resident, '/clothes-pickups', request);

  const { id } = await post(resident, '/clothes-pickups', request);
  await post(partner, `/clothes-pickups/${id}/claim`);
  await post(resident, `/clothes-pickups/${id}/reschedule`, { pickupDate: '2027-01-07' });
  await post(partner, `/clothes-pickups/${id}/weigh`, {
    actualKg: 12.5,
    photoIds: await uploadPhotoIds(partner),
  });
  await resolveMissingPayout({ resident, partner, operator }, id);
}

async function useDonations({ testContext, resident, addressId }) {
  const booking = { addressId, donorName: RESIDENT_TEXT };
  await createReceiptedDonation(testContext, resident, { booking });
  await getSuccessBody(bookDonation(resident, booking));
}

async function useConstruction({ resident, operator, addressId }) {
  const { id } = await createConstructionReport(resident, { addressId });
  await post(operator, `/operator/construction-reports/${id}/reject`, { reason: RESIDENT_TEXT });
  await createConstructionReport(resident, { addressId });
  resident.personalValues.push('80바1234');
}

async function useSupport({ resident, operator, addressId }) {
  const text = RESIDENT_TEXT;
  const photoIds = await uploadPhotoIds(resident);
  const { id } = await post(resident, '/support-tickets', { text, photoIds, addressId });
  await post(operator, `/operator/support-tickets/${id}/messages`, { text });
  await post(operator, `/operator/support-tickets/${id}/notes`, { text });
  await getSuccessBody(operator.apiClient.get('/operator/search', { q: resident.phone }));
}

async function usePlan({ resident, addressId }) {
  const entry = await findEntry(resident.apiClient, '자전거');
  const { id } = await post(resident, '/disposal-plans', {
    addressId,
    deadlineDate: '2027-01-15',
    items: [{ dictionaryEntryId: entry.id, optionType: 'share', qty: 1 }],
  });
  await post(resident, `/disposal-plans/${id}/cancel`);
}

/** Leaves open and finished records of each feature. `personalValues` lists what a purge must remove. */
export async function useEveryFeature(testContext) {
  // The operator's session must last until the carry-out after midnight.
  testContext.clock.moveTo('2027-01-07T18:00:00+09:00');
  const resident = await createUser(testContext, {
    text: RESIDENT_TEXT,
    accountNo: '12345678901234',
    taxId: '9001012234567',
  });
  const partner = await createUser(testContext, {
    text: PARTNER_TEXT,
    accountNo: '98765432109876',
    taxId: '8001311234567',
  });
  const neighbor = await createResident(testContext);
  const { id: addressId } = await createAddress(resident, {
    label: RESIDENT_TEXT,
    unitDetail: RESIDENT_TEXT,
    roadAddress: '서울특별시 강남구 영동대로 513',
    lat: 37.511823,
    lng: 127.059159,
  });
  resident.personalValues.push('영동대로', '삼성동', '37.511823', '127.059159');

  const operator = await signInOperator(testContext);
  const fixture = { testContext, resident, partner, neighbor, operator, addressId };
  for (const useFeature of [
    becomePartner,
    useOrders,
    useShare,
    useSales,
    useClothes,
    useDonations,
    useConstruction,
    useSupport,
    usePlan,
    useCarryOut,
  ]) {
    await useFeature(fixture);
  }
  await post(resident, '/dictionary/suggestions', { name: RESIDENT_TEXT, note: RESIDENT_TEXT });
  await resident.apiClient.withHeaders({ 'idempotency-key': 'key' }).post('/notifications/read');
  await post(operator, `/operator/users/${resident.id}/warn`, { reason: RESIDENT_TEXT });
  await resident.apiClient.patch('/me/sms-settings', { isUrgentSmsEnabled: false });
  await markIdle(testContext, resident);
  await signInWithCode(testContext, resident.phone);
  return fixture;
}

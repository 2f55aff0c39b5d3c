import { expect, it } from 'vitest';
import { DonationsPersonalDataService } from '../../src/services/donations/donations-personal-data.service.ts';
import { createResident, signInOperator } from '../support/accounts.ts';
import { getSuccessBody, listItems } from '../support/api-client.ts';
import {
  bookDonation,
  createCollectedDonation,
  createDonor,
  createReceiptedDonation,
} from '../support/donations.ts';
import { bindDataProvider } from '../support/personal-data.ts';
import { createTestContext } from '../support/test-context.ts';

const testContext = createTestContext();
const personalData = bindDataProvider(testContext, DonationsPersonalDataService);

async function listValuationQueueIds() {
  const operator = await signInOperator(testContext);
  const items = await listItems(operator, '/operator/donations', { status: 'awaiting_valuation' });
  return items.map((donation) => donation.id);
}

it('rejects a booking with a receipt from a donor without a tax ID', async () => {
  const response = await bookDonation(await createResident(testContext));

  expect(response).toMatchObject({ status: 422, body: { code: 'TAX_ID_REQUIRED' } });
});

it('books without a receipt for a donor without a tax ID', async () => {
  const response = await bookDonation(await createResident(testContext), {
    isReceiptRequested: false,
  });

  expect(response.body).toMatchObject({ status: 'booked', receiptUrl: null, amountKrw: null });
});

it("accepts a foreign resident's tax ID", async () => {
  const donor = await createDonor(testContext, '900101-5234567');

  expect((await bookDonation(donor)).status).toBe(201);
});

it('cancels a booked donation', async () => {
  const donor = await createDonor(testContext);
  const { id } = await getSuccessBody(bookDonation(donor));

  expect((await donor.apiClient.post(`/donations/${id}/cancel`)).body.status).toBe('cancelled');
});

it('does not cancel a collected donation', async () => {
  const donor = await createDonor(testContext);
  const { id } = await createCollectedDonation(testContext, donor);

  expect((await donor.apiClient.post(`/donations/${id}/cancel`)).status).toBe(409);
});

it("shows the donor the reason for an operator's cancellation", async () => {
  const donor = await createDonor(testContext);
  const { id } = await getSuccessBody(bookDonation(donor));
  const operator = await signInOperator(testContext);

  await operator.apiClient.post(`/operator/donations/${id}/cancel`, { reason: '상자가 없었어요' });

  const { body } = await donor.apiClient.get(`/donations/${id}`);
  expect(body.history.at(-1)).toMatchObject({ status: 'cancelled', reason: '상자가 없었어요' });
});

it.each(['2027-01-06', '2027-01-08'])(
  'rejects the collection date %s, which is before the booking or after today',
  async (collectedDate) => {
    const { id } = await getSuccessBody(bookDonation(await createDonor(testContext)));
    const operator = await signInOperator(testContext);

    const response = await operator.apiClient.post(`/operator/donations/${id}/collect`, {
      collectedDate,
    });

    expect(response.status).toBe(422);
  },
);

it('leaves a donation without a receipt request out of the valuation queue', async () => {
  const donor = await createDonor(testContext);
  const { id } = await createCollectedDonation(testContext, donor, { isReceiptRequested: false });

  expect(await listValuationQueueIds()).not.toContain(id);
});

it('queues a donation for valuation when the donor requests a receipt later', async () => {
  const donor = await createDonor(testContext);
  const { id } = await createCollectedDonation(testContext, donor, { isReceiptRequested: false });

  await donor.apiClient.post(`/donations/${id}/request-receipt`, { donorName: '김하늘' });

  expect(await listValuationQueueIds()).toContain(id);
});

it('totals the receipts by the Seoul year of their collection', async () => {
  const donor = await createDonor(testContext);
  for (const now of [
    '2026-12-31T23:59:00+09:00',
    '2027-01-01T00:00:00+09:00',
    '2027-01-07T10:00:00+09:00',
  ]) {
    testContext.clock.freezeAt(now);
    await createReceiptedDonation(testContext, donor);
  }

  const { body } = await donor.apiClient.get('/donations/year-totals');

  expect(body.items).toEqual([
    { year: 2027, receiptCount: 2, amountKrw: 126_000 },
    { year: 2026, receiptCount: 1, amountKrw: 63_000 },
  ]);
});

it('cancels a booked donation at the deletion request', async () => {
  const donor = await createDonor(testContext);
  await bookDonation(donor);

  await personalData.closeOpenRecords(donor);

  expect(await listItems(donor, '/donations')).toMatchObject([{ status: 'cancelled' }]);
});

it('rejects a later request for a receipt without a tax ID', async () => {
  const donor = await createResident(testContext);
  const { id } = await getSuccessBody(bookDonation(donor, { isReceiptRequested: false }));

  const response = await donor.apiClient.post(`/donations/${id}/request-receipt`, {
    donorName: '김하늘',
  });

  expect(response.body.code).toBe('TAX_ID_REQUIRED');
});

it('notifies the donor of the date that an operator chose', async () => {
  const donor = await createDonor(testContext);
  const { id } = await getSuccessBody(bookDonation(donor));
  const operator = await signInOperator(testContext);

  await operator.apiClient.post(`/operator/donations/${id}/reschedule`, {
    pickupDate: '2027-01-15',
    reason: '폭설',
  });

  expect(await listItems(donor, '/notifications')).toMatchObject([
    { type: 'donation_rescheduled', params: { title: 'clothes', date: '2027-01-15' } },
  ]);
});

import { beforeEach, describe, expect, it } from 'vitest';
import { listAuditEntries, signInOperator } from '../support/accounts.ts';
import { getSuccessBody, listItems } from '../support/api-client.ts';
import { createClaimedPickup, createDuePickup, createWeighedPickup } from '../support/clothes.ts';
import { createPartner } from '../support/partners.ts';
import { uploadPhoto } from '../support/photos.ts';
import { addBankAccount } from '../support/sales.ts';
import { updateSettings } from '../support/settings.ts';
import { createTestContext } from '../support/test-context.ts';

const testContext = createTestContext();

beforeEach(() => updateSettings(testContext, { clothesRatePerKg: 300 }));

it.each([
  [12.5, 300, 3750],
  [8.04, 300, 2412],
  [2.3, 200, 460],
])('pays for %s kg at %i KRW %i KRW', async (actualKg, clothesRatePerKg, payoutKrw) => {
  await updateSettings(testContext, { clothesRatePerKg });
  const { resident, partner, pickupPath } = await createDuePickup(testContext);

  await partner.apiClient.post(`${pickupPath}/weigh`, { actualKg });

  const { body } = await resident.apiClient.get(pickupPath);
  expect(body).toMatchObject({ status: 'collected', actualKg, payoutKrw });
});

it('keeps the rate of the booking after the operator changes it', async () => {
  const { partner, pickupPath } = await createDuePickup(testContext);
  await updateSettings(testContext, { clothesRatePerKg: 100 });

  const response = await partner.apiClient.post(`${pickupPath}/weigh`, { actualKg: 12.5 });

  expect(response.body).toMatchObject({ ratePerKg: 300, payoutKrw: 3750 });
});

it.each([0, -1, 'abc'])('rejects the weight %j with an error on its field', async (actualKg) => {
  const { partner, pickupPath } = await createDuePickup(testContext);

  const response = await partner.apiClient.post(`${pickupPath}/weigh`, { actualKg });

  expect(response).toMatchObject({
    status: 400,
    body: { fieldErrors: { actualKg: { code: 'INVALID_WEIGHT' } } },
  });
});

it('shows the resident the photo of the scale', async () => {
  const { resident, partner, pickupPath } = await createDuePickup(testContext);
  const photo = await uploadPhoto(partner);

  await partner.apiClient.post(`${pickupPath}/weigh`, { actualKg: 12.5, photoIds: [photo.id] });

  expect((await resident.apiClient.get(pickupPath)).body.scalePhotos).toMatchObject([
    { id: photo.id },
  ]);
});

it('rejects a weight from a partner who did not claim the pickup', async () => {
  const { pickupPath } = await createDuePickup(testContext);
  const otherPartner = await createPartner(testContext);

  expect((await otherPartner.apiClient.post(`${pickupPath}/weigh`, { actualKg: 1 })).status).toBe(
    404,
  );
});

it('rejects a second weight', async () => {
  const { partner, pickupPath } = await createWeighedPickup(testContext);

  expect((await partner.apiClient.post(`${pickupPath}/weigh`, { actualKg: 1 })).status).toBe(409);
});

it('marks the pickup paid when the partner records the transfer', async () => {
  const { resident, partner, pickup, pickupPath } = await createWeighedPickup(testContext);
  await addBankAccount(resident);

  await partner.apiClient.post(`/payouts/${pickup.id}/transfer`);

  expect((await resident.apiClient.get(pickupPath)).body.status).toBe('paid');
});

it.each([
  ['2027-01-08T23:59:59.999+09:00', 422],
  ['2027-01-09T00:00:00+09:00', 201],
])('responds to a weight at %s for a pickup on January 9 with %i', async (now, expectedStatus) => {
  const { partner, pickupPath } = await createClaimedPickup(testContext);
  testContext.clock.freezeAt(now);

  const response = await partner.apiClient.post(`${pickupPath}/weigh`, { actualKg: 12.5 });

  expect(response.status).toBe(expectedStatus);
});

describe('a corrected weight', () => {
  const CORRECTION = { actualKg: 10.5, reason: '잘못 입력했어요' };

  async function createReportedPickup() {
    const booking = await createWeighedPickup(testContext);
    await addBankAccount(booking.resident);
    testContext.clock.moveTo('2027-01-10T10:00:00+09:00');
    await getSuccessBody(
      booking.resident.apiClient.post(`/payouts/${booking.pickup.id}/report-missing`),
    );
    return booking;
  }

  it('changes the amount of the payout', async () => {
    const { resident, partner, pickupPath } = await createWeighedPickup(testContext);

    await partner.apiClient.post(`${pickupPath}/correct-weight`, CORRECTION);

    expect((await resident.apiClient.get(pickupPath)).body).toMatchObject({
      actualKg: 10.5,
      payoutKrw: 3150,
      payout: { amountKrw: 3150 },
    });
  });

  it('notifies the resident of both amounts', async () => {
    const { resident, partner, pickupPath } = await createWeighedPickup(testContext);

    await partner.apiClient.post(`${pickupPath}/correct-weight`, CORRECTION);

    expect((await listItems(resident, '/notifications'))[0]).toMatchObject({
      type: 'clothes_weight_corrected',
      params: { previousAmountKrw: 3750, amountKrw: 3150 },
    });
  });

  it('is rejected after the transfer', async () => {
    const { resident, partner, pickup, pickupPath } = await createWeighedPickup(testContext);
    await addBankAccount(resident);
    await partner.apiClient.post(`/payouts/${pickup.id}/transfer`);

    expect((await partner.apiClient.post(`${pickupPath}/correct-weight`, CORRECTION)).status).toBe(
      409,
    );
  });

  it('is rejected from a partner whom the resident reported', async () => {
    const { partner, pickupPath } = await createReportedPickup();

    expect((await partner.apiClient.post(`${pickupPath}/correct-weight`, CORRECTION)).status).toBe(
      409,
    );
  });

  it('is audited when an operator enters it', async () => {
    const { pickup, pickupPath } = await createReportedPickup();
    const operator = await signInOperator(testContext);

    await operator.apiClient.post(`/operator${pickupPath}/correct-weight`, CORRECTION);

    expect(await listAuditEntries(operator, 'clothes_pickup')).toMatchObject([
      {
        action: 'correct_weight',
        targetId: pickup.id,
        details: { previousAmountKrw: 3750, amountKrw: 3150 },
      },
    ]);
  });
});

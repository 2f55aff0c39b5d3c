import { beforeEach, expect, it } from 'vitest';
import { createClaimedPickup, createWeighedPickup } from '../support/clothes.ts';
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
  const { resident, partner, pickupPath } = await createClaimedPickup(testContext);

  await partner.apiClient.post(`${pickupPath}/weigh`, { actualKg });

  const { body } = await resident.apiClient.get(pickupPath);
  expect(body).toMatchObject({ status: 'collected', actualKg, payoutKrw });
});

it('keeps the rate of the booking after the operator changes it', async () => {
  const { partner, pickupPath } = await createClaimedPickup(testContext);
  await updateSettings(testContext, { clothesRatePerKg: 100 });

  const response = await partner.apiClient.post(`${pickupPath}/weigh`, { actualKg: 12.5 });

  expect(response.body).toMatchObject({ ratePerKg: 300, payoutKrw: 3750 });
});

it.each([0, -1, 'abc'])('rejects the weight %j with an error on its field', async (actualKg) => {
  const { partner, pickupPath } = await createClaimedPickup(testContext);

  const response = await partner.apiClient.post(`${pickupPath}/weigh`, { actualKg });

  expect(response).toMatchObject({
    status: 400,
    body: { fieldErrors: { actualKg: { code: 'INVALID_WEIGHT' } } },
  });
});

it('shows the resident the photo of the scale', async () => {
  const { resident, partner, pickupPath } = await createClaimedPickup(testContext);
  const photo = await uploadPhoto(partner);

  await partner.apiClient.post(`${pickupPath}/weigh`, { actualKg: 12.5, photoIds: [photo.id] });

  expect((await resident.apiClient.get(pickupPath)).body.scalePhotos).toMatchObject([
    { id: photo.id },
  ]);
});

it('rejects a weight from a partner who did not claim the pickup', async () => {
  const { pickupPath } = await createClaimedPickup(testContext);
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

import { expect, it } from 'vitest';
import { ClothesPersonalDataService } from '../../src/services/clothes/clothes-personal-data.service.ts';
import {
  createBookedPickup,
  createClaimedPickup,
  createWeighedPickup,
} from '../support/clothes.ts';
import { bindDataProvider } from '../support/personal-data.ts';
import { createTestContext } from '../support/test-context.ts';

const testContext = createTestContext();
const personalData = bindDataProvider(testContext, ClothesPersonalDataService);

it('cancels a claimed pickup at the deletion request', async () => {
  const { resident, pickupPath } = await createClaimedPickup(testContext);

  await personalData.closeOpenRecords(resident);

  expect((await resident.apiClient.get(pickupPath)).body.status).toBe('cancelled');
});

it('deletes a pickup that nobody claimed in the purge', async () => {
  const { resident } = await createBookedPickup(testContext);

  await personalData.purgeRecords(resident);

  expect(await personalData.exportRecords(resident)).toEqual({ clothesPickups: [] });
});

it("keeps the partner's job without the resident's address", async () => {
  const { resident, partner, pickupPath } = await createWeighedPickup(testContext);

  await personalData.purgeRecords(resident);

  expect((await partner.apiClient.get(`/partner${pickupPath}`)).body).toMatchObject({
    payoutKrw: 3750,
    assignment: { customer: { address: { roadAddress: '', unitDetail: '' } } },
  });
});

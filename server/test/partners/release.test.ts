import { expect, it } from 'vitest';
import { createClaimedPickup } from '../support/clothes.ts';
import { createAcceptedSale } from '../support/sales.ts';
import { createTestContext } from '../support/test-context.ts';

const testContext = createTestContext();

it.each([
  ['a sale', createAcceptedSale, ({ assignmentPath }) => `${assignmentPath}/release`],
  ['a clothes pickup', createClaimedPickup, ({ pickupPath }) => `${pickupPath}/release`],
])('releases %s for a partner who has left its region', async (_name, createJob, getPath) => {
  const job = await createJob(testContext);
  await job.partner.apiClient.put('/partner/coverage', { regions: ['26'] });

  const response = await job.partner.apiClient.post(getPath(job), { reason: '지역 변경' });

  expect(response).toMatchObject({ status: 201, body: { assignment: null } });
});

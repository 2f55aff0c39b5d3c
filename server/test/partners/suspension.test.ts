import { expect, it } from 'vitest';
import { getSuccessBody } from '../support/api-client.ts';
import { createBookedAssignment } from '../support/carry-out.ts';
import { createPartner, suspendPartner } from '../support/partners.ts';
import { connectSocket } from '../support/sockets.ts';
import { createTestContext, startReplica } from '../support/test-context.ts';

const testContext = createTestContext();

it('rejects a suspended partner at once on another replica', async () => {
  const replica = await startReplica(testContext);
  const { partner, request } = await createBookedAssignment(replica);
  await getSuccessBody(partner.apiClient.get(`/partner/carry-out/${request.id}`));

  await suspendPartner(testContext, partner);

  const response = await partner.apiClient.get(`/partner/carry-out/${request.id}`);
  expect(response.body.code).toBe('PARTNER_NOT_APPROVED');
});

it('publishes the suspension to the socket of the partner on another replica', async () => {
  const partner = await createPartner(testContext);
  const { changes } = await connectSocket(await startReplica(testContext), partner);

  await suspendPartner(testContext, partner);

  await expect
    .poll(() => changes)
    .toEqual([{ recordType: 'partner', recordId: partner.partnerId }]);
});

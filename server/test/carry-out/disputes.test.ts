import { describe, expect, it } from 'vitest';
import { signInOperator } from '../support/accounts.ts';
import { getSuccessBody, listItems } from '../support/api-client.ts';
import {
  createCompletedAssignment,
  getAssignment,
  postDispute,
  postPartnerAction,
} from '../support/carry-out.ts';
import { uploadPhoto } from '../support/photos.ts';
import { createTestContext } from '../support/test-context.ts';

const testContext = createTestContext();

async function createDisputedAssignment() {
  const fixture = await createCompletedAssignment(testContext);
  return { ...fixture, claim: await getSuccessBody(postDispute(fixture)) };
}

async function createRefundInFebruary() {
  const fixture = await createDisputedAssignment();
  testContext.clock.moveTo('2027-02-01T10:00:00+09:00');
  const operator = await signInOperator(testContext);
  await getSuccessBody(
    operator.apiClient.post(`/operator/claims/${fixture.claim.id}/approve`, { refundKrw: 15_000 }),
  );
  return { ...fixture, operator };
}

describe('a pending dispute', () => {
  it('is shown to the partner', async () => {
    const { booking } = await getAssignment(await createDisputedAssignment());

    expect(booking.dispute).toMatchObject({ status: 'pending', reason: '벽이 긁혔어요' });
  });

  it.each([
    ['2027-01-09T00:59:59.999Z', 409],
    ['2027-01-09T01:00:00.000Z', 201],
  ])('without a response, responds to an approval at %s with %i', async (now, expectedStatus) => {
    testContext.clock.freezeAt('2027-01-07T01:00:00Z');
    const { claim } = await createDisputedAssignment();
    testContext.clock.freezeAt(now);
    const { apiClient } = await signInOperator(testContext);

    const response = await apiClient.post(`/operator/claims/${claim.id}/approve`, {});

    expect(response.status).toBe(expectedStatus);
  });

  it("shows an operator the partner's response", async () => {
    const fixture = await createDisputedAssignment();
    const photo = await uploadPhoto(fixture.partner);
    await postPartnerAction(fixture, 'dispute-response', {
      reason: '원래 있던 흠집이에요',
      photoIds: [photo.id],
    });
    const operator = await signInOperator(testContext);

    const response = await operator.apiClient.get(`/operator/claims/${fixture.claim.id}`);

    expect(response.body).toMatchObject({
      response: '원래 있던 흠집이에요',
      responsePhotos: [{ id: photo.id }],
    });
  });

  it('marks the earnings as disputed', async () => {
    const { partner } = await createDisputedAssignment();

    const response = await partner.apiClient.get('/partner/earnings/totals');

    expect(response.body).toMatchObject({ pendingKrw: 0, disputedKrw: 50_000 });
  });
});

describe('a January dispute that is refunded in February', () => {
  it('is a refund and no assignment in the February totals', async () => {
    const { partner } = await createRefundInFebruary();

    const response = await partner.apiClient.get('/partner/earnings/totals');

    expect(response.body).toMatchObject({ jobCount: 0, refundKrw: 15_000 });
  });

  it("lowers the amount in both parties' lists", async () => {
    const { resident, partner } = await createRefundInFebruary();

    expect(await listItems(resident, '/activity')).toMatchObject([{ amountKrw: 35_000 }]);
    expect(await listItems(partner, '/partner/jobs', { state: 'finished' })).toMatchObject([
      { amountKrw: 35_000 },
    ]);
  });

  it('rejects a late response', async () => {
    const response = await postPartnerAction(await createRefundInFebruary(), 'dispute-response', {
      reason: '아니에요',
    });

    expect(response.status).toBe(409);
  });
});

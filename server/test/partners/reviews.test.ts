import { describe, expect, it } from 'vitest';
import { createResident } from '../support/accounts.ts';
import { createBookedAssignment, createCompletedAssignment } from '../support/carry-out.ts';
import { getSortedStatuses, runConcurrently } from '../support/concurrency.ts';
import { createPartner } from '../support/partners.ts';
import { createTestContext } from '../support/test-context.ts';

const testContext = createTestContext();

function postReview({ resident, request }, rating = 5) {
  return resident.apiClient.post(`/carry-out/${request.id}/review`, { rating, text: '친절해요' });
}

describe('reviews', () => {
  it('rates a partner by the mean of their reviews', async () => {
    const partner = await createPartner(testContext);
    await postReview(await createCompletedAssignment(testContext, { partner }), 5);
    await postReview(await createCompletedAssignment(testContext, { partner }), 4);

    const response = await partner.apiClient.get(`/partners/${partner.partnerId}`);

    expect(response.body).toMatchObject({ rating: 4.5, reviewCount: 2 });
  });

  it("lists a review on the partner's profile", async () => {
    const fixture = await createCompletedAssignment(testContext);
    await postReview(fixture);

    const response = await fixture.resident.apiClient.get(
      `/partners/${fixture.partner.partnerId}/reviews`,
    );

    expect(response.body.items).toMatchObject([{ rating: 5, text: '친절해요', kind: 'carry_out' }]);
  });

  it('accepts one of several concurrent reviews of a job', async () => {
    const fixture = await createCompletedAssignment(testContext);

    const responses = await runConcurrently(3, () => postReview(fixture));

    expect(getSortedStatuses(responses)).toEqual([201, 422, 422]);
  });

  it('returns the first review for a repeated Idempotency-Key', async () => {
    const { resident, request } = await createCompletedAssignment(testContext);
    const apiClient = resident.apiClient.withHeaders({ 'idempotency-key': 'review-1' });
    const firstResponse = await postReview({ resident: { apiClient }, request });

    const secondResponse = await postReview({ resident: { apiClient }, request });

    expect(secondResponse).toMatchObject({ status: 201, body: firstResponse.body });
  });

  it('rejects a review before completion', async () => {
    const response = await postReview(await createBookedAssignment(testContext));

    expect(response.status).toBe(409);
  });

  it("rejects a review of another resident's job", async () => {
    const { request } = await createCompletedAssignment(testContext);

    const response = await postReview({ request, resident: await createResident(testContext) });

    expect(response.status).toBe(404);
  });
});

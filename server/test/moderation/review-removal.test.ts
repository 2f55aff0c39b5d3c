import { expect, it } from 'vitest';
import { listNotificationTypes, signInOperator } from '../support/accounts.ts';
import { getSuccessBody, listItems } from '../support/api-client.ts';
import { createCompletedAssignment } from '../support/carry-out.ts';
import { createTestContext } from '../support/test-context.ts';

const testContext = createTestContext();

function postReview({ resident, request }, rating) {
  return resident.apiClient.post(`/carry-out/${request.id}/review`, { rating, text: '욕설' });
}

async function createRemovedReview() {
  const fixture = await createCompletedAssignment(testContext);
  const review = await getSuccessBody(postReview(fixture, 1));
  const reportFields = { targetType: 'review', targetId: review.id, reason: 'abuse' };
  const report = await getSuccessBody(
    fixture.partner.apiClient.post('/content-reports', reportFields),
  );
  const operator = await signInOperator(testContext);
  const removalPath = `/operator/reviews/${review.id}/remove`;
  await getSuccessBody(operator.apiClient.post(removalPath));
  return { ...fixture, operator, removalPath, report };
}

it("hides a removed review from the partner's profile", async () => {
  const { partner } = await createRemovedReview();

  expect(await listItems(partner, `/partners/${partner.partnerId}/reviews`)).toEqual([]);
});

it('subtracts a review from the rating once, however often it is removed', async () => {
  const { operator, partner, removalPath } = await createRemovedReview();
  await postReview(await createCompletedAssignment(testContext, { partner }), 5);

  await operator.apiClient.post(removalPath);

  const response = await partner.apiClient.get(`/partners/${partner.partnerId}`);
  expect(response.body).toMatchObject({ rating: 5, reviewCount: 1 });
});

it('resolves the report, which keeps the rating and the text', async () => {
  const { operator, report } = await createRemovedReview();

  const response = await operator.apiClient.get(`/operator/content-reports/${report.id}`);

  expect(response.body).toMatchObject({ status: 'resolved', content: '★ 1\n욕설' });
});

it('notifies the author', async () => {
  const { resident } = await createRemovedReview();

  expect(await listNotificationTypes(resident)).toContain('review_removed');
});

it('accepts no second review of the assignment', async () => {
  const fixture = await createRemovedReview();

  expect((await postReview(fixture, 1)).body.code).toBe('ALREADY_EXISTS');
});

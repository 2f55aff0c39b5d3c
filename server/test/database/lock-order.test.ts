import { DAY_MS } from '@holgabun/contracts/common/seoul-time';
import { expect, it } from 'vitest';
import { signInOperator } from '../support/accounts.ts';
import { createQuotedRequest } from '../support/carry-out.ts';
import { createApplicant, createPartner, prepareApplication } from '../support/partners.ts';
import { runBehindRowLock } from '../support/row-locks.ts';
import { createPendingRequest, createSharePost, postPickupRequest } from '../support/share.ts';
import { createTestContext, runDueJobs } from '../support/test-context.ts';

const testContext = createTestContext();

it('accepts a reapplication during the deletion of the old documents', async () => {
  const applicant = await createApplicant(testContext);
  const operator = await signInOperator(testContext);
  await operator.apiClient.post(`/operator/partners/${applicant.partnerId}/reject`, {
    reason: '서명이 없어요',
  });
  testContext.clock.advanceBy(31 * DAY_MS);
  const application = await prepareApplication(testContext, applicant);

  const [response] = await runBehindRowLock(
    testContext,
    { table: 'partners', ids: [applicant.partnerId] },
    [
      () => applicant.apiClient.post('/partner/application', application),
      () => runDueJobs(testContext),
    ],
  );

  expect(response.status).toBe(201);
});

it('deletes the account of a partner during their reinstatement', async () => {
  const partner = await createPartner(testContext, { status: 'suspended' });
  const operator = await signInOperator(testContext);

  const responses = await runBehindRowLock(
    testContext,
    { table: 'partners', ids: [partner.partnerId] },
    [
      () => operator.apiClient.post(`/operator/partners/${partner.partnerId}/reinstate`),
      () => partner.apiClient.delete('/me'),
    ],
  );

  // The reinstatement reads the partner again for its response, which can follow the deletion.
  expect(responses[0].status).toBeOneOf([201, 404]);
  expect(responses[1].status).toBe(200);
});

it("deletes two accounts at once that requested each other's posts", async () => {
  const { owner, picker, post } = await createPendingRequest(testContext);
  const pickerPost = await createSharePost(testContext, picker);
  await postPickupRequest(owner, pickerPost);

  const responses = await runBehindRowLock(
    testContext,
    { table: 'share_posts', ids: [post.id, pickerPost.id] },
    [() => owner.apiClient.delete('/me'), () => picker.apiClient.delete('/me')],
  );

  expect(responses.map((response) => response.status)).toEqual([200, 200]);
});

it('rejects the withdrawal of a quote during the purge of its request', async () => {
  const { resident, partner, request, quote } = await createQuotedRequest(testContext);
  await resident.apiClient.delete('/me');
  testContext.clock.advanceBy(30 * DAY_MS);

  const [, response] = await runBehindRowLock(
    testContext,
    { table: 'carry_out_requests', ids: [request.id] },
    [() => runDueJobs(testContext), () => partner.apiClient.delete(`/quotes/${quote.id}`)],
  );

  expect(response.status).toBe(404);
});

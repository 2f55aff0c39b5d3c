import { addDuration, DAY_MS } from '@holgabun/contracts/common/seoul-time';
import { signInOperator } from './accounts.ts';
import { getSuccessBody } from './api-client.ts';
import { runDueJobs } from './test-context.ts';

export function requestDeletion(user) {
  return getSuccessBody(user.apiClient.delete('/me'));
}

export function runJobsAfterDays(testContext, dayCount) {
  testContext.clock.moveTo(addDuration(testContext.clock.now(), dayCount * DAY_MS).toISOString());
  return runDueJobs(testContext);
}

/** Requests deletion, moves the clock 30 days, and runs the jobs once. */
export async function purgeAccount(testContext, user) {
  await requestDeletion(user);
  await runJobsAfterDays(testContext, 30);
}

/** Reads as an operator, because a deleted user cannot open their payments. */
export async function listPaymentStatuses(testContext, orderRef) {
  const operator = await signInOperator(testContext);
  const { items } = await getSuccessBody(
    operator.apiClient.get('/operator/payments', { orderRef }),
  );
  return items.map((payment) => payment.status);
}

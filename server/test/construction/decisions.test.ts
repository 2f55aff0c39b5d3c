import { beforeEach, describe, expect, it } from 'vitest';
import {
  createResident,
  listAuditEntries,
  listNotificationTypes,
  signInOperator,
} from '../support/accounts.ts';
import { listItems } from '../support/api-client.ts';
import { getSortedStatuses } from '../support/concurrency.ts';
import { createConstructionReport } from '../support/construction.ts';
import { createTestContext } from '../support/test-context.ts';

const testContext = createTestContext();
let resident;
let operator;
let report;

beforeEach(async () => {
  resident = await createResident(testContext, { displayName: '김하늘' });
  operator = await signInOperator(testContext);
  report = await createConstructionReport(resident);
});

function postDecision(action, body) {
  return operator.apiClient.post(`/operator/construction-reports/${report.id}/${action}`, body);
}

async function findQueuedReport() {
  const items = await listItems(operator, '/operator/construction-reports', {
    status: 'submitted',
  });
  return items.find(({ id }) => id === report.id);
}

it('queues a filed report with the name of its reporter', async () => {
  expect(await findQueuedReport()).toMatchObject({ displayName: '김하늘' });
});

it('takes an accepted report out of the queue', async () => {
  await postDecision('accept');

  expect(await findQueuedReport()).toBeUndefined();
});

it('notifies the resident of an acceptance', async () => {
  await postDecision('accept');

  expect(await listNotificationTypes(resident)).toEqual(['construction_report_accepted']);
});

it('shows the resident why a report was rejected', async () => {
  await postDecision('reject', { reason: '차량 번호가 달라요' });

  const response = await resident.apiClient.get(`/construction-reports/${report.id}`);
  expect(response.body).toMatchObject({
    rejectionReason: '차량 번호가 달라요',
    history: [{ status: 'submitted' }, { status: 'rejected' }],
  });
});

it('rejects a rejection without a reason', async () => {
  expect((await postDecision('reject', {})).status).toBe(400);
});

it('records one of two concurrent decisions', async () => {
  const responses = await Promise.all([
    postDecision('accept'),
    postDecision('reject', { reason: '중복' }),
  ]);

  expect(getSortedStatuses(responses)).toEqual([200, 409]);
});

it('audits a decision', async () => {
  await postDecision('accept');

  const entries = await listAuditEntries(operator, 'construction_report');
  expect(entries).toContainEqual(
    expect.objectContaining({ action: 'approve', targetId: report.id }),
  );
});

function withdrawReport() {
  return resident.apiClient.post(`/construction-reports/${report.id}/withdraw`);
}

it('refuses a decision on a withdrawn report', async () => {
  await withdrawReport();

  expect((await postDecision('accept')).status).toBe(409);
});

it('withdraws an accepted report', async () => {
  await postDecision('accept');

  expect((await withdrawReport()).body.status).toBe('withdrawn');
});

it('shows the report of a deleted account as withdrawn', async () => {
  await resident.apiClient.delete('/me');

  const response = await operator.apiClient.get(`/operator/construction-reports/${report.id}`);
  expect(response.body).toMatchObject({ status: 'withdrawn', displayName: null });
});

describe('reopening', () => {
  function reopenReport() {
    return postDecision('reopen', { reason: '다른 신고와 혼동' });
  }

  it.each(['accept', 'reject'])('returns a report to the queue after %s', async (action) => {
    await postDecision(action, { reason: '중복' });

    await reopenReport();

    expect(await findQueuedReport()).toMatchObject({ rejectionReason: null });
  });

  it("shows its reason on the resident's timeline", async () => {
    await postDecision('accept');

    await reopenReport();

    const { body } = await resident.apiClient.get(`/construction-reports/${report.id}`);
    expect(body.history.at(-1)).toMatchObject({ status: 'reopened', reason: '다른 신고와 혼동' });
  });

  it('notifies the resident', async () => {
    await postDecision('accept');

    await reopenReport();

    expect(await listNotificationTypes(resident)).toContain('construction_report_reopened');
  });

  it('is audited', async () => {
    await postDecision('accept');

    await reopenReport();

    expect(await listAuditEntries(operator, 'construction_report')).toContainEqual(
      expect.objectContaining({ action: 'reopen', targetId: report.id }),
    );
  });

  it('is refused for a withdrawn report', async () => {
    await withdrawReport();

    expect((await reopenReport()).status).toBe(409);
  });

  it('leaves the report of a deleted account closed', async () => {
    await postDecision('accept');
    await resident.apiClient.delete('/me');

    await reopenReport();

    expect(await findQueuedReport()).toBeUndefined();
  });
});

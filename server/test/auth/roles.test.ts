import { OPERATOR_ROLES } from '@holgabun/contracts/identity/permissions';
import { describe, expect, it, onTestFinished } from 'vitest';
import { OperatorAuditLogController } from '../../src/aggregation/audit-entries/operator-audit-log.controller.ts';
import { RequiresPermission } from '../../src/platform/http/route-decorators.ts';
import { createResident, signInOperator } from '../support/accounts.ts';
import { listItems } from '../support/api-client.ts';
import { createConstructionReport } from '../support/construction.ts';
import { createPaidOrder } from '../support/orders.ts';
import { createTestContext } from '../support/test-context.ts';

const testContext = createTestContext();

function signInClerk(districtCode) {
  return signInOperator(testContext, { role: 'district_clerk', districtCodes: [districtCode] });
}

async function listAdmittedRoles(path) {
  const admittedRoles = [];
  for (const role of OPERATOR_ROLES) {
    const operator = await signInOperator(testContext, { role });
    if ((await operator.apiClient.get(path)).status === 200) {
      admittedRoles.push(role);
    }
  }
  return admittedRoles;
}

it.each([
  ['auth/me', ['admin', 'support', 'finance', 'district_clerk', 'crew']],
  ['accounts', ['admin']],
  ['settings', ['admin']],
  ['audit-log', ['admin']],
  ['partners', ['admin', 'support']],
  ['content-reports', ['admin', 'support']],
  ['donations', ['admin', 'support']],
  ['deletion-requests', ['admin', 'support']],
  ['refunds', ['admin', 'support', 'finance']],
  ['payments', ['admin', 'finance']],
  ['payouts', ['admin', 'finance']],
  ['settlements', ['admin', 'finance']],
  ['overview/statistics', ['admin', 'finance']],
  ['district-totals?month=2027-01', ['admin', 'finance', 'district_clerk']],
  ['orders', ['admin', 'support', 'district_clerk']],
  ['construction-reports', ['admin', 'support', 'district_clerk']],
  ['overview/due-collections', ['admin', 'district_clerk', 'crew']],
])('opens /operator/%s to %j', async (path, expected) => {
  expect(await listAdmittedRoles(`/operator/${path}`)).toEqual(expected);
});

it('closes a route without a permission, even to an admin', async () => {
  const handler = OperatorAuditLogController.prototype.listEntries;
  Reflect.deleteMetadata(RequiresPermission.KEY, handler);
  onTestFinished(() => Reflect.defineMetadata(RequiresPermission.KEY, 'read_audit_log', handler));
  const admin = await signInOperator(testContext);

  expect((await admin.apiClient.get('/operator/audit-log')).status).toBe(403);
});

it('counts only the queues of the role', async () => {
  const operator = await signInOperator(testContext, { role: 'finance' });

  const { body } = await operator.apiClient.get('/operator/overview/queue-counts');

  expect(body).toHaveProperty('settlements');
  expect(body).not.toHaveProperty('contentReports');
});

describe.each([
  ['11680', true],
  ['11440', false],
])('a record of 11680 is visible to a clerk of %s: %s', (districtCode, isVisible) => {
  it('in the construction reports', async () => {
    const report = await createConstructionReport(await createResident(testContext));

    const reports = await listItems(
      await signInClerk(districtCode),
      '/operator/construction-reports',
    );

    expect(reports.some(({ id }) => id === report.id)).toBe(isVisible);
  });

  it('for a decision', async () => {
    const report = await createConstructionReport(await createResident(testContext));
    const clerk = await signInClerk(districtCode);

    const response = await clerk.apiClient.post(
      `/operator/construction-reports/${report.id}/accept`,
    );

    expect(response.status).toBe(isVisible ? 200 : 404);
  });

  it('in the queue counts', async () => {
    await createConstructionReport(await createResident(testContext));
    const clerk = await signInClerk(districtCode);

    const { body } = await clerk.apiClient.get('/operator/overview/queue-counts');

    expect(body.constructionReports > 0).toBe(isVisible);
  });

  it('in the due collections', async () => {
    const order = await createPaidOrder(testContext, await createResident(testContext));
    testContext.clock.moveTo(`${order.putOutDate}T09:00:00+09:00`);

    const rows = await listItems(
      await signInClerk(districtCode),
      '/operator/overview/due-collections',
    );

    expect(rows.length > 0).toBe(isVisible);
  });
});

describe('development sign-in', () => {
  it.each([
    ['127.0.0.1', {}, 200],
    ['::1', {}, 200],
    ['::ffff:127.0.0.1', {}, 200],
    ['192.0.2.7', {}, 404],
    ['192.0.2.7', { 'x-forwarded-for': '127.0.0.1' }, 404],
    ['127.0.0.1', { 'x-forwarded-for': '192.0.2.7' }, 404],
  ])('answers the peer %s with the headers %j with %i', async (remoteAddress, headers, status) => {
    const response = await testContext.application.inject({
      method: 'POST',
      url: '/dev/operator-sign-in',
      remoteAddress,
      headers,
    });

    expect(response.statusCode).toBe(status);
  });
});

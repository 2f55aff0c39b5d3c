import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { requestDeletion, runJobsAfterDays } from '../support/account-deletion.ts';
import {
  createResident,
  generatePhone,
  listAuditEntries,
  signInOperator,
  suspendUser,
} from '../support/accounts.ts';
import { getSuccessBody, listItems } from '../support/api-client.ts';
import { createConstructionReport } from '../support/construction.ts';
import { createDonor, createReceiptedDonation } from '../support/donations.ts';
import { createFeeItem } from '../support/fees.ts';
import { createPaidOrder } from '../support/orders.ts';
import { createPayableAssignment, reserveBatch } from '../support/settlements.ts';
import { createTestContext, silenceLog } from '../support/test-context.ts';

const testContext = createTestContext();
let operator;
let resident;

beforeEach(async () => {
  operator = await signInOperator(testContext, { role: 'support' });
  resident = await createResident(testContext, { displayName: '박순자' });
});

describe('the access log', () => {
  async function listResidentEntries(query = {}) {
    return listItems(await signInOperator(testContext), '/operator/access-log', {
      userId: resident.id,
      ...query,
    });
  }

  function readResident() {
    return operator.apiClient.get(`/operator/users/${resident.id}`);
  }

  it('records the operator, the time, the IP address and the subject', async () => {
    await readResident();

    expect(await listResidentEntries()).toMatchObject([
      {
        operatorName: '서다온',
        createdAt: expect.stringMatching(/^2027-01-07T01:00/),
        ipAddress: '127.0.0.1',
        subjects: [{ id: resident.id, name: '박순자' }],
      },
    ]);
  });

  it('records a resident inside an exported collection list', async () => {
    const { putOutDate } = await createPaidOrder(testContext, resident);
    const admin = await signInOperator(testContext);

    await admin.apiClient.get('/operator/collection-lists/export', {
      districtCode: '11680',
      putOutDate,
    });

    expect(await listResidentEntries()).toHaveLength(1);
  });

  it('records a payee inside an exported transfer file', async () => {
    const { partner } = await createPayableAssignment(testContext);
    await reserveBatch(testContext, partner);
    const admin = await signInOperator(testContext);

    await admin.apiClient.get('/operator/settlements/export');

    const entries = await listItems(admin, '/operator/access-log', { userId: partner.id });
    expect(entries.map((entry) => entry.url)).toContain('/operator/settlements/export');
  });

  it('records the donor of a receipt that is opened from the register', async () => {
    const donor = await createDonor(testContext);
    await createReceiptedDonation(testContext, donor);
    const admin = await signInOperator(testContext);
    const [{ id }] = await listItems(admin, '/operator/donation-receipts');

    await admin.apiClient.get(`/operator/donation-receipts/${id}/file`);

    const entries = await listItems(admin, '/operator/access-log', { userId: donor.id });
    expect(entries.map((entry) => entry.url)).toContain(`/operator/donation-receipts/${id}/file`);
  });

  it('records a search without its text', async () => {
    await operator.apiClient.get('/operator/search', { q: resident.phone });

    expect(await listResidentEntries()).toMatchObject([{ url: '/operator/search' }]);
  });

  it('records a response that is replayed for an Idempotency-Key', async () => {
    const apiClient = operator.apiClient.withHeaders({ 'idempotency-key': 'key' });
    const request = { phone: generatePhone() };

    await apiClient.post(`/operator/users/${resident.id}/reattach`, request);
    await apiClient.post(`/operator/users/${resident.id}/reattach`, request);

    expect(await listResidentEntries()).toHaveLength(2);
  });

  it('withholds the response when the entry cannot be stored', async () => {
    silenceLog(testContext);
    const { dataSource } = testContext;
    await dataSource.query(
      'ALTER TABLE access_log_entries ADD CONSTRAINT no_rows CHECK (false) NOT VALID',
    );
    onTestFinished(() =>
      dataSource.query('ALTER TABLE access_log_entries DROP CONSTRAINT no_rows'),
    );

    expect((await readResident()).status).toBe(500);
  });

  it.each([
    ['2027-01-06', 0],
    ['2027-01-07', 1],
  ])('lists, up to %s, %i entries of 7 January', async (endDate, expectedCount) => {
    await readResident();

    expect(await listResidentEntries({ endDate })).toHaveLength(expectedCount);
  });

  it.each([
    [730, 1],
    [732, 0],
  ])('holds, after %i days, %i entries', async (dayCount, expectedCount) => {
    await readResident();

    await runJobsAfterDays(testContext, dayCount);

    expect(await listResidentEntries()).toHaveLength(expectedCount);
  });
});

describe('the audit log', () => {
  async function getAuditTarget(targetType, targetId) {
    const entries = await listAuditEntries(await signInOperator(testContext), targetType);
    return entries.find((entry) => entry.targetId === targetId).target;
  }

  it('names a construction report by its number', async () => {
    const { id, reportNo } = await createConstructionReport(resident);

    await getSuccessBody(operator.apiClient.post(`/operator/construction-reports/${id}/accept`));

    expect(await getAuditTarget('construction_report', id)).toEqual({
      type: 'construction_report',
      id,
      name: reportNo,
    });
  });

  it('links a deleted fee row to its district’s table', async () => {
    const { id } = await createFeeItem(testContext);
    const admin = await signInOperator(testContext);

    await admin.apiClient.delete(`/operator/fee-items/${id}`);

    expect(await getAuditTarget('fee_item', id)).toEqual({
      type: 'fee_table',
      id: '11680',
      name: '강남구',
    });
  });

  it('does not name a user who requested deletion', async () => {
    await suspendUser(testContext, resident);

    await requestDeletion(resident);

    expect(await getAuditTarget('user', resident.id)).toEqual({
      type: 'user',
      id: resident.id,
      name: '',
    });
  });
});

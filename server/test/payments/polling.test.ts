import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it, vi } from 'vitest';
import { PaymentEntity } from '../../src/billing/payments/payment.entity.ts';
import { createTestContext, runScheduledJob, startReplica } from '../support/test-context.ts';

const testContext = createTestContext();
let findCharge;

beforeEach(async () => {
  const { manager } = testContext.dataSource;
  const payments = Array.from({ length: 200 }, () => randomUUID()).map((id) => ({
    id,
    orderRef: id,
    recordId: id,
    payableType: 'order',
    amountKrw: 7000,
    status: 'pending',
    createdAt: testContext.clock.now(),
  }));
  await manager.delete(PaymentEntity, { status: 'pending' });
  await manager.insert(PaymentEntity, payments);
  findCharge = vi
    .spyOn(testContext.paymentGateway, 'findCharge')
    .mockRejectedValue(new Error('timeout'));
});

function pollPayments(replica = testContext) {
  return runScheduledJob(replica, 'refresh_pending_payments');
}

async function isAdvisoryLockAwaited() {
  const rows = await testContext.dataSource.query(
    `SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'`,
  );
  return rows.length > 0;
}

it('ends a run over 200 pending payments after at most 11 gateway timeouts', async () => {
  await pollPayments();

  expect(findCharge.mock.calls.length).toBeGreaterThanOrEqual(8);
  expect(findCharge.mock.calls.length).toBeLessThanOrEqual(11);
});

it('continues with other payments in the next run', async () => {
  await pollPayments();

  await pollPayments();

  const paymentIds = findCharge.mock.calls.flat();
  expect(new Set(paymentIds).size).toBe(paymentIds.length);
});

it("waits for another replica's run before it calls the gateway", async () => {
  const replica = await startReplica(testContext);
  const rejectCalls = [];
  findCharge.mockImplementation(() => new Promise((_resolve, reject) => rejectCalls.push(reject)));
  const runs = [pollPayments(), pollPayments(replica)];

  await expect.poll(() => rejectCalls.length).toBeGreaterThanOrEqual(4);
  await expect.poll(isAdvisoryLockAwaited).toBe(true);

  expect.soft(findCharge).toHaveBeenCalledTimes(4);
  findCharge.mockRejectedValue(new Error('timeout'));
  rejectCalls.forEach((reject) => reject(new Error('timeout')));
  await Promise.all(runs);
});

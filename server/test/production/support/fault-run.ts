import { createHmac, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { addCalendarDays, getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import pMap from 'p-map';
import pg from 'pg';
import { vi } from 'vitest';
import { FakeSmsSender } from '../../../dev/fake-sms-sender.ts';
import { createAddress } from '../../support/addresses.ts';
import { getSuccessBody } from '../../support/api-client.ts';
import { runConcurrently } from '../../support/concurrency.ts';
import { createFirstOperator, createSofaFee, signUpResident } from './accounts.ts';
import { Deployment } from './deployment.ts';
import { FaultyGateway } from './faulty-gateway.ts';

const CLIENT_COUNT = 24;
const FAULT_INTERVAL_MS = 1500;
const MAX_CANCELLATION_DELAY_MS = 500;
const RAISED_LIMITS = {
  REQUESTS_PER_MINUTE_PER_IP: 10_000_000,
  REQUESTS_PER_MINUTE_PER_ACCOUNT: 10_000_000,
  LOG_LEVEL: 'error',
};

// Not seeded: the order of concurrent requests and the moment of each kill differ between runs anyway.
function hasChance(probability) {
  return Math.random() < probability;
}

/** Runs checkouts on two replicas while they are killed and their database and gateway fail. */
export class FaultRun {
  /** The furthest step that the API confirmed for each order: created, paid or cancelled. */
  acknowledgedSteps = new Map();
  /** The ids of the amendments that the API confirmed as applied. */
  acknowledgedAmendmentIds = [];
  counts = { kills: 0, connectionDrops: 0 };
  gateway = new FaultyGateway({
    hasChance,
    sendWebhook: (paymentId) => this.sendWebhook(paymentId),
  });
  deployment = new Deployment({ paymentGateway: this.gateway, smsSender: new FakeSmsSender() });

  async start() {
    const { deployment } = this;
    await deployment.start();
    this.replicas = await runConcurrently(2, () => deployment.startReplica(RAISED_LIMITS));
    this.database = new pg.Client({ connectionString: deployment.variables.DATABASE_URL });
    await this.database.connect();
    deployment.cleanupSteps.push(() => this.database.end());

    const { apiClient } = this.replicas[0];
    const operator = await createFirstOperator(deployment, apiClient);
    this.operatorHeaders = operator.apiClient.headers;
    this.sofa = await createSofaFee(operator);
    this.residents = await runConcurrently(CLIENT_COUNT, async () => {
      const resident = await signUpResident(deployment, apiClient);
      return { headers: resident.apiClient.headers, addressId: (await createAddress(resident)).id };
    });
  }

  async runCheckouts(checkoutCount) {
    const indexes = Array.from({ length: checkoutCount }).keys();
    this.isRunning = true;
    const checkouts = pMap(indexes, (index) => this.runCheckout(index), {
      concurrency: CLIENT_COUNT,
    });
    await Promise.all([checkouts.finally(() => (this.isRunning = false)), this.injectFaults()]);
    this.gateway.stopFaults();
  }

  /** The server's own minutely jobs must finish whatever the faults left pending. */
  async waitUntilSettled() {
    const sql = `SELECT id FROM payments WHERE status = 'pending' UNION SELECT id FROM refunds WHERE status = 'pending'`;
    await vi.waitUntil(async () => (await this.database.query(sql)).rowCount === 0, {
      timeout: 4 * 60_000,
      interval: 1000,
    });
  }

  /** Reads through the API every month that has an entry, because a run can cross a month's end. */
  async readStatements() {
    const { rows } = await this.database.query('SELECT DISTINCT month FROM statement_entries');
    const districtTotals = [];
    const statementEntries = [];
    for (const { month } of rows) {
      districtTotals.push(...(await this.listAllItems('/operator/district-totals', { month })));
      statementEntries.push(
        ...(await this.listAllItems('/operator/statements/11680/entries', { month, limit: 100 })),
      );
    }
    return { districtTotals, statementEntries };
  }

  async listAllItems(path, query) {
    const apiClient = this.chooseReplica().apiClient.withHeaders(this.operatorHeaders);
    const { items, nextCursor } = await getSuccessBody(apiClient.get(path, query));
    return nextCursor
      ? [...items, ...(await this.listAllItems(path, { ...query, cursor: nextCursor }))]
      : items;
  }

  async runCheckout(index) {
    const { headers, addressId } = this.residents[index % CLIENT_COUNT];
    const items = [{ feeItemId: this.sofa.id, qty: 2 + (index % 17) }];
    const putOutDate = addCalendarDays(getSeoulDate(new Date()), 3);
    const order = await this.post(headers, '/orders', { addressId, items, putOutDate });
    this.acknowledgedSteps.set(order.id, 'created');

    const payOrder = () =>
      this.post(headers, '/payments', { orderRef: order.id, amountKrw: order.totalKrw });
    const payments = await runConcurrently(hasChance(0.1) ? 3 : 1, payOrder);
    const isPaid =
      payments.some((payment) => payment.status === 'paid') ||
      (hasChance(0.5) && (await payOrder()).status === 'paid');
    if (!isPaid) {
      return;
    }
    this.acknowledgedSteps.set(order.id, 'paid');

    // An order that is both amended and cancelled receives the two requests concurrently.
    const isCancelled = index % 10 === 0;
    await Promise.all([
      index % 3 === 0 && this.amendOrder(headers, order, { isCancelled }),
      isCancelled && this.cancelOrder(headers, order),
    ]);
  }

  async amendOrder(headers, order, { isCancelled }) {
    const [{ feeItemId, qty }] = order.items;
    const items = [{ feeItemId, qty: qty + (hasChance(0.5) ? 2 : -1) }];
    const { id, amountDueKrw, appliedAt } = await this.post(
      headers,
      `/orders/${order.id}/amendments`,
      { items },
    );
    const payment =
      amountDueKrw > 0 &&
      (await this.post(headers, '/payments', { orderRef: id, amountKrw: amountDueKrw }));
    if (appliedAt || (payment.status === 'paid' && !isCancelled)) {
      this.acknowledgedAmendmentIds.push(id);
    }
  }

  async cancelOrder(headers, order) {
    // The delay lets a cancellation arrive before, during or after an amendment's payment.
    await sleep(Math.random() * MAX_CANCELLATION_DELAY_MS);
    await runConcurrently(2, () => this.post(headers, `/orders/${order.id}/cancel`));
    this.acknowledgedSteps.set(order.id, 'cancelled');
  }

  /** Retries as the app does: with the same Idempotency-Key, on whichever replica answers. */
  post(headers, path, body) {
    const requestHeaders = { ...headers, 'idempotency-key': randomUUID() };
    const sendRequest = async () => {
      const response = await this.chooseReplica()
        .apiClient.withHeaders(requestHeaders)
        .post(path, body);
      // A repeated cancellation gets 409, as does a change to a cancelled order.
      if (response.status >= 400 && response.status !== 409) {
        throw new Error(
          `POST ${path} responded with ${response.status}: ${JSON.stringify(response.body)}`,
        );
      }
      return response.body;
    };
    return vi.waitFor(sendRequest, { timeout: 120_000, interval: 20 });
  }

  sendWebhook(paymentId) {
    const signature = createHmac('sha256', this.deployment.variables.PAYMENT_WEBHOOK_SECRET)
      .update(paymentId)
      .digest('hex');
    return this.post({ 'x-signature': signature }, '/payments/webhook', { paymentId });
  }

  chooseReplica() {
    return this.replicas[hasChance(0.5) ? 0 : 1];
  }

  async injectFaults() {
    while (this.isRunning) {
      await sleep(FAULT_INTERVAL_MS);
      const replica = this.replicas[this.counts.kills % 2];
      await replica.stop('SIGKILL');
      await replica.start();
      this.counts.kills += 1;

      await sleep(FAULT_INTERVAL_MS);
      await this.database.query(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND pid <> pg_backend_pid() AND backend_type = 'client backend'`,
      );
      this.counts.connectionDrops += 1;
    }
  }
}

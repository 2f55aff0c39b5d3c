import { randomUUID } from 'node:crypto';
import { signInOperator } from './accounts.ts';
import { listItems } from './api-client.ts';

/** Collects each line of `order`, except those whose index has an entry in `failures`. */
export function buildVisit(order, { failures = [], ...overrides } = {}) {
  const results = order.items.map(({ id, feeItemId, qty }, index) => ({
    lineId: id,
    feeItemId,
    qty,
    failure: failures[index] ?? null,
  }));
  return { id: randomUUID(), results, ...overrides };
}

export function postVisit(operator, order, options) {
  return operator.apiClient.post(`/operator/stops/${order.id}/visits`, buildVisit(order, options));
}

export async function listDiscrepancies(testContext, order) {
  const operator = await signInOperator(testContext);
  const items = await listItems(operator, '/operator/collection-discrepancies', { limit: 100 });
  return items.filter((discrepancy) => discrepancy.orderId === order.id);
}

import { signInOperator } from './accounts.ts';
import { getSuccessBody } from './api-client.ts';

/** Signs in for each request, because a session ends when a test moves the clock by a month. */
export async function getAsFinance(testContext, path, query) {
  const { apiClient } = await signInOperator(testContext, { role: 'finance' });
  return getSuccessBody(apiClient.get(`/operator/${path}`, query));
}

export async function postAsFinance(testContext, path, body) {
  const { apiClient } = await signInOperator(testContext, { role: 'finance' });
  return apiClient.post(`/operator/${path}`, body);
}

/** A closed month stays closed, so each test that moves the clock back starts without money records. */
export function deleteMoneyRecords({ dataSource }) {
  return dataSource.query(`
    DELETE FROM statement_closings; DELETE FROM statement_entries; DELETE FROM remittances;
    DELETE FROM ledger_entries; DELETE FROM settlements; DELETE FROM refunds; DELETE FROM payments`);
}

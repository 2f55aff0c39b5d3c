import { randomUUID } from 'node:crypto';
import { StatementEntryEntity } from '../../../src/billing/statements/statement-entry.entity.ts';
import { getSuccessBody } from '../../support/api-client.ts';
import { getAsFinance, postAsFinance } from '../../support/statements.ts';
import { OPERATOR } from '../access-rules.ts';
import { defineCases } from '../route-case.ts';

const params = { districtCode: '11680' };
const query = { month: '2026-11' };

/** Returns a request that remits part of a closed statement. */
async function createClosedStatement(testContext) {
  await testContext.dataSource.manager.insert(StatementEntryEntity, {
    ...params,
    ...query,
    id: randomUUID(),
    orderId: randomUUID(),
    reservationNo: '116800000013',
    type: 'charge',
    amountKrw: 7000,
    occurredAt: new Date('2026-11-10'),
  });
  const { remittedKrw } = await getAsFinance(testContext, 'statements/11680', query);
  return {
    ...params,
    ...query,
    amountKrw: 7000,
    previousRemittedKrw: remittedKrw,
    date: '2026-12-10',
    note: '11월분',
  };
}

export const STATEMENT_CASES = defineCases(OPERATOR, createClosedStatement, {
  'GET /operator/district-totals': () => ({ query }),
  'GET /operator/district-totals/export': () => ({ query }),
  'GET /operator/statements/:districtCode': () => ({ params, query }),
  'GET /operator/statements/:districtCode/entries': () => ({ params, query }),
  'GET /operator/statements/:districtCode/export': () => ({ params, query }),
  'POST /operator/remittances': (body) => ({ body }),
  'POST /operator/remittances/:id/void': async (body, testContext) => {
    const { id } = await getSuccessBody(postAsFinance(testContext, 'remittances', body));
    return { id, body: { reason: '잘못 입력' } };
  },
});

import { randomUUID } from 'node:crypto';
import { createResident } from '../../support/accounts.ts';
import { createFeeItem } from '../../support/fees.ts';
import { createCsv } from '../../support/spreadsheets.ts';
import { ANY_USER, OPERATOR } from '../access-rules.ts';
import { createEmptyFixture, defineCases } from '../route-case.ts';

const IMPORT_REQUEST = {
  query: { districtCode: '11440', itemName: 1, feeKrw: 2 },
  file: { name: 'fees.csv', bytes: createCsv('품목,수수료', '의자,2000') },
};

/** A table refuses a row that equals another, so each request has a name and a size of its own. */
function createFeeItemBody() {
  return {
    category: '가구류',
    itemName: `책상 ${randomUUID()}`,
    sizeLabel: `규격 ${randomUUID()}`,
    feeKrw: 4000,
  };
}

export const FEE_CASES = [
  ...defineCases(ANY_USER, createFeeItem, {
    'GET /fee-items': async ({ districtCode }, testContext) => ({
      caller: await createResident(testContext),
      query: { districtCode },
    }),
    'GET /fee-items/search': async ({ districtCode }, testContext) => ({
      caller: await createResident(testContext),
      query: { districtCode, q: '소파' },
    }),
  }),
  ...defineCases(OPERATOR, createFeeItem, {
    'GET /operator/fee-tables': () => ({}),
    'GET /operator/fee-tables/:districtCode': ({ districtCode }) => ({ params: { districtCode } }),
    'GET /operator/fee-tables/:districtCode/export': ({ districtCode }) => ({
      params: { districtCode },
    }),
    'POST /operator/fee-items': ({ districtCode }) => ({
      body: { ...createFeeItemBody(), districtCode },
    }),
    'PATCH /operator/fee-items/:id': ({ id }) => ({ id, body: createFeeItemBody() }),
    'DELETE /operator/fee-items/:id': ({ id }) => ({ id }),
  }),
  ...defineCases(OPERATOR, createEmptyFixture, {
    'POST /operator/fee-imports/preview': () => IMPORT_REQUEST,
    'POST /operator/fee-imports': () => IMPORT_REQUEST,
  }),
];

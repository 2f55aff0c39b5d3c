import { createResident } from '../../support/accounts.ts';
import { createAddress } from '../../support/addresses.ts';
import { createOrderOnClosedDate } from '../../support/districts.ts';
import { createUnpaidOrder } from '../../support/orders.ts';
import { createCsv } from '../../support/spreadsheets.ts';
import { ANY_USER, OPERATOR, OWNER } from '../access-rules.ts';
import { createEmptyFixture, defineCases } from '../route-case.ts';

// No other case orders in this district, so its calendar can change.
const params = { districtCode: '36110' };
const IMPORT_REQUEST = {
  query: { districtName: 1, departmentName: 2, departmentPhone: 3 },
  file: { name: 'rules.csv', bytes: createCsv('시군구,부서,전화', '세종시,청소과,044-555-0100') },
};

export const DISTRICT_CASES = [
  ...defineCases(ANY_USER, createResident, {
    'GET /geo/neighborhoods': (caller) => ({ caller, query: params }),
    'GET /districts/:districtCode': (caller) => ({ caller, params }),
  }),
  ...defineCases(OWNER, createResident, {
    'GET /orders/:id/put-out-dates': async (caller, testContext) => ({
      caller,
      id: (await createUnpaidOrder(testContext, caller)).id,
    }),
    'GET /addresses/:id/put-out-dates': async (caller) => ({
      caller,
      id: (await createAddress(caller)).id,
    }),
  }),
  ...defineCases(OPERATOR, createEmptyFixture, {
    'GET /operator/districts': () => ({}),
    'GET /operator/districts/:districtCode': () => ({ params }),
    'GET /operator/districts/:districtCode/neighborhoods': () => ({ params }),
    'PATCH /operator/districts/:districtCode': () => ({
      params,
      body: { departmentPhone: '044-555-0100', websiteUrl: 'https://example.com', notice: '안내' },
    }),
    'PUT /operator/districts/:districtCode/calendar': () => ({
      params,
      body: {
        putOutWeekdays: [1],
        isClosedOnHolidays: true,
        neighborhoodOverrides: [{ neighborhoods: ['연동면'], putOutWeekdays: [3] }],
        closedDates: ['2027-01-20'],
        leadDayCount: 2,
      },
    }),
    'GET /operator/districts/:districtCode/closed-dates': async (_fixture, testContext) => {
      await createOrderOnClosedDate(testContext, await createResident(testContext), '2027-01-20');
      return { params };
    },
    'POST /operator/districts/:districtCode/move-orders': () => ({
      params,
      body: { closedDate: '2027-01-20', earliestDate: '2027-01-21' },
    }),
    'POST /operator/district-imports/preview': () => IMPORT_REQUEST,
    'POST /operator/district-imports': () => IMPORT_REQUEST,
  }),
];

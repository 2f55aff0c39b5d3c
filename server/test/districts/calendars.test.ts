import { beforeEach, expect, it } from 'vitest';
import { listHolidays } from '../../src/catalog/districts/holidays.ts';
import { createResident, signInOperator } from '../support/accounts.ts';
import { createAddress, SEJONG_ADDRESS } from '../support/addresses.ts';
import { getSuccessBody } from '../support/api-client.ts';
import { SEJONG_CALENDAR, SEJONG_PATH, setSejongCalendar } from '../support/districts.ts';
import { createTestContext } from '../support/test-context.ts';

const testContext = createTestContext();
let resident;

beforeEach(async () => {
  resident = await createResident(testContext);
});

async function getPutOutDates(addressFields) {
  const address = await createAddress(resident, addressFields);
  return getSuccessBody(resident.apiClient.get(`/addresses/${address.id}/put-out-dates`));
}

it('offers all 90 dates from tomorrow in a district without a calendar', async () => {
  const { items } = await getPutOutDates();

  expect([items.length, items[0]]).toEqual([
    90,
    { date: '2027-01-08', expectedCollectionDate: '2027-01-13' },
  ]);
});

it('offers only the weekday of a neighbourhood override', async () => {
  await setSejongCalendar(testContext);

  const { items } = await getPutOutDates(SEJONG_ADDRESS);

  expect(items.slice(0, 3).map(({ date }) => date)).toEqual([
    '2027-01-13',
    '2027-01-20',
    '2027-01-27',
  ]);
});

it('skips 설날 and its substitute day when it counts working days', async () => {
  const { items } = await getPutOutDates();

  expect(items).toContainEqual({ date: '2027-02-05', expectedCollectionDate: '2027-02-12' });
});

it('omits and names a holiday on which the district is closed', async () => {
  await setSejongCalendar(testContext, { neighborhoodOverrides: [] });

  const { items, holidays } = await getPutOutDates(SEJONG_ADDRESS);

  expect(items.map(({ date }) => date)).not.toContain('2027-02-08');
  expect(holidays[0]).toEqual({ date: '2027-02-08', name: '설날', englishName: 'Seollal' });
});

it('keeps the closed dates when a request omits them', async () => {
  await setSejongCalendar(testContext, { closedDates: ['2027-01-20'] });
  const operator = await signInOperator(testContext);

  const response = await operator.apiClient.put(`${SEJONG_PATH}/calendar`, SEJONG_CALENDAR);

  expect(response.body.closedDates).toEqual(['2027-01-20']);
});

it.each([
  ['no weekday', { putOutWeekdays: [] }],
  ['weekday 0', { putOutWeekdays: [0] }],
  [
    'a neighbourhood of another district',
    { neighborhoodOverrides: [{ neighborhoods: ['역삼동'], putOutWeekdays: [1] }] },
  ],
])('rejects a calendar with %s', async (_description, overrides) => {
  const operator = await signInOperator(testContext);

  const response = await operator.apiClient.put(`${SEJONG_PATH}/calendar`, {
    ...SEJONG_CALENDAR,
    ...overrides,
  });

  expect(response.body.code).toBe('VALIDATION_FAILED');
});

it.each([
  [2026, ['2026-03-02', '2026-05-25', '2026-08-17', '2026-10-05']],
  [
    2027,
    [
      '2027-02-09',
      '2027-05-03',
      '2027-07-19',
      '2027-08-16',
      '2027-10-04',
      '2027-10-11',
      '2027-12-27',
    ],
  ],
  [2028, ['2028-10-05']],
])('lists the substitute holidays of %i', async (year, expectedDates) => {
  const holidays = await listHolidays(year);

  const dates = holidays.filter(({ name }) => name === '대체공휴일').map(({ date }) => date);

  expect(new Set(dates)).toEqual(new Set(expectedDates));
});

it('includes 노동절 in a year that the gazette does not cover', async () => {
  const holidays = await listHolidays(2028);

  expect(holidays.filter(({ name }) => name === '노동절')).toMatchObject([{ date: '2028-05-01' }]);
});

it('calculates all three days of 설날 for a year that the gazette does not cover', async () => {
  const holidays = await listHolidays(2028);

  const dates = holidays.filter(({ name }) => name === '설날').map(({ date }) => date);

  expect(dates).toEqual(['2028-01-26', '2028-01-27', '2028-01-28']);
});

import { signInOperator } from './accounts.ts';
import { getSuccessBody } from './api-client.ts';

export const SEJONG_PATH = '/operator/districts/36110';

/** Monday to Friday without holidays, and only Wednesday in 연동면. */
export const SEJONG_CALENDAR = {
  putOutWeekdays: [1, 2, 3, 4, 5],
  isClosedOnHolidays: true,
  neighborhoodOverrides: [{ neighborhoods: ['연동면'], putOutWeekdays: [3] }],
};

export async function setSejongCalendar(testContext, overrides = {}) {
  const operator = await signInOperator(testContext);
  const defaults = { closedDates: [], leadDayCount: 1, collectionDayCount: 3 };
  return getSuccessBody(
    operator.apiClient.put(`${SEJONG_PATH}/calendar`, {
      ...SEJONG_CALENDAR,
      ...defaults,
      ...overrides,
    }),
  );
}

import { signInOperator } from './accounts.ts';
import { createAddress, SEJONG_ADDRESS } from './addresses.ts';
import { getSuccessBody } from './api-client.ts';
import { createFeeItem } from './fees.ts';
import { createPaidOrder } from './orders.ts';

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

export async function buildSejongOrderRequest(testContext, resident, putOutDate) {
  const address = await createAddress(resident, SEJONG_ADDRESS);
  const feeItem = await createFeeItem(testContext, { districtCode: '36110' });
  return { addressId: address.id, items: [{ feeItemId: feeItem.id, qty: 1 }], putOutDate };
}

/** Pays an order in 연동면 for the Wednesday `putOutDate`, and then closes that date. */
export async function createOrderOnClosedDate(testContext, resident, putOutDate) {
  await setSejongCalendar(testContext);
  const request = await buildSejongOrderRequest(testContext, resident, putOutDate);
  const order = await createPaidOrder(testContext, resident, request);
  await setSejongCalendar(testContext, { closedDates: [putOutDate] });
  return order;
}

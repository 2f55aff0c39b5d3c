import { expect, it } from 'vitest';
import { getCurrentSaleStatus } from '../src/sales/sale-rules.ts';

const closesAt = new Date('2027-01-09T01:00:00Z');

it.each([
  ['bidding', 0, '2027-01-09T00:59:59.999Z', 'bidding'],
  ['bidding', 0, '2027-01-09T01:00:00.000Z', 'closed_no_bid'],
  ['bidding', 2, '2027-01-12T00:59:59.999Z', 'bidding'],
  ['bidding', 2, '2027-01-12T01:00:00.000Z', 'expired'],
  ['accepted', 2, '2027-02-01T00:00:00.000Z', 'accepted'],
])('reports a stored %s with %i bids at %s as %s', (status, bidCount, now, expectedStatus) => {
  expect(getCurrentSaleStatus({ status, closesAt, bidCount }, new Date(now))).toBe(expectedStatus);
});

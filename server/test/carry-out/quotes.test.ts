import { describe, expect, it } from 'vitest';
import { createResident } from '../support/accounts.ts';
import { getSuccessBody } from '../support/api-client.ts';
import {
  createOpenRequest,
  createQuotedRequest,
  getCarryOut,
  listQuotes,
  postQuote,
  postCarryOut,
} from '../support/carry-out.ts';
import { getSortedStatuses, runConcurrently } from '../support/concurrency.ts';
import { createPartner, suspendPartner } from '../support/partners.ts';
import { connectSocket } from '../support/sockets.ts';
import { createTestContext } from '../support/test-context.ts';

const testContext = createTestContext();

describe('quotes', () => {
  it.each([
    [9_999, 400],
    [10_000, 201],
    ['30,000', 201],
    [5_000_000, 201],
    [5_000_001, 400],
    [10_000.5, 400],
  ])('responds to a price of %s with %i', async (priceKrw, expectedStatus) => {
    const { partner, request } = await createOpenRequest(testContext);

    const response = await postQuote(partner, request, priceKrw);

    expect(response.status).toBe(expectedStatus);
  });

  it('pages from the lowest price', async () => {
    const { resident, request } = await createQuotedRequest(testContext);
    await postQuote(await createPartner(testContext), request, 70_000);
    await postQuote(await createPartner(testContext), request, 30_000);
    const query = { requestId: request.id, limit: 2 };

    const firstPage = await getSuccessBody(resident.apiClient.get('/quotes', query));
    const secondPage = await getSuccessBody(
      resident.apiClient.get('/quotes', { ...query, cursor: firstPage.nextCursor }),
    );

    const quotes = [...firstPage.items, ...secondPage.items];
    expect(quotes.map((quote) => quote.priceKrw)).toEqual([30_000, 50_000, 70_000]);
  });

  it("shows the partner's rating and badge", async () => {
    const quotes = await listQuotes(await createQuotedRequest(testContext));

    expect(quotes).toMatchObject([{ partner: { rating: 0, reviewCount: 0, isVerified: true } }]);
  });

  it("notifies the resident's open app about a new quote", async () => {
    const { resident, partner, request } = await createOpenRequest(testContext);
    const { changes } = await connectSocket(testContext, resident);

    await postQuote(partner, request);

    await expect
      .poll(() => changes)
      .toContainEqual({ recordType: 'carry_out', recordId: request.id });
  });

  it("rejects a quote on the partner's own request", async () => {
    const partner = await createPartner(testContext);
    const request = await getSuccessBody(postCarryOut(partner));

    const response = await postQuote(partner, request);

    expect(response.status).toBe(404);
  });

  it("accepts one of a partner's concurrent quotes", async () => {
    const { partner, request } = await createOpenRequest(testContext);

    const responses = await runConcurrently(3, () => postQuote(partner, request));

    expect(getSortedStatuses(responses)).toEqual([201, 422, 422]);
  });

  it('shows the resident an edited price', async () => {
    const fixture = await createQuotedRequest(testContext);

    await fixture.partner.apiClient.put(`/quotes/${fixture.quote.id}`, { priceKrw: 45_000 });

    expect(await listQuotes(fixture)).toMatchObject([{ priceKrw: 45_000 }]);
  });

  it("rejects an edit of another partner's quote", async () => {
    const { quote } = await createQuotedRequest(testContext);
    const otherPartner = await createPartner(testContext);

    const response = await otherPartner.apiClient.put(`/quotes/${quote.id}`, { priceKrw: 90_000 });

    expect(response.status).toBe(404);
  });

  it('rejects a selection by another resident', async () => {
    const { quote } = await createQuotedRequest(testContext);
    const otherResident = await createResident(testContext);

    const response = await otherResident.apiClient.post(`/quotes/${quote.id}/select`);

    expect(response.status).toBe(404);
  });

  it('reopens the request when its last quote is withdrawn', async () => {
    const fixture = await createQuotedRequest(testContext);

    await fixture.partner.apiClient.delete(`/quotes/${fixture.quote.id}`);

    expect(await getCarryOut(fixture)).toMatchObject({ status: 'open' });
  });

  it('opens the request for another 24 hours when its last quote is withdrawn late', async () => {
    const fixture = await createQuotedRequest(testContext, { date: '2027-01-12' });
    testContext.clock.moveTo('2027-01-09T10:00:00+09:00');

    await fixture.partner.apiClient.delete(`/quotes/${fixture.quote.id}`);

    expect(await getCarryOut(fixture)).toMatchObject({
      status: 'open',
      expiresAt: expect.stringContaining('2027-01-10T01:00'),
    });
  });

  it('leaves no quote from a partner who is suspended while quoting', async () => {
    const partner = await createPartner(testContext);
    const fixtures = await runConcurrently(12, () => createOpenRequest(testContext, { partner }));

    await Promise.all([
      suspendPartner(testContext, partner),
      ...fixtures.map(({ request }) => postQuote(partner, request)),
    ]);

    const quotes = await Promise.all(fixtures.map(listQuotes));
    expect(quotes.flat()).toEqual([]);
  });
});

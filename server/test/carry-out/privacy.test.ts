import { describe, expect, it } from 'vitest';
import { getSuccessBody } from '../support/api-client.ts';
import {
  createBookedAssignment,
  createCompletedAssignment,
  createQuotedRequest,
  postQuote,
  selectAndPay,
} from '../support/carry-out.ts';
import { createPartner } from '../support/partners.ts';
import { createTestContext } from '../support/test-context.ts';

const testContext = createTestContext();

/** Returns everything that the partner can read about the request, as JSON text. */
async function readPartnerViews(partner, request) {
  const paths = [
    '/partner/job-board?limit=100',
    '/partner/jobs?state=offered',
    `/partner/carry-out/${request.id}`,
    '/notifications',
  ];
  return JSON.stringify(
    await Promise.all(paths.map((path) => getSuccessBody(partner.apiClient.get(path)))),
  );
}

describe('what a partner sees', () => {
  it('has no address or phone number while the chosen quote is unpaid', async () => {
    const { resident, partner, request, quote } = await createQuotedRequest(testContext);
    await resident.apiClient.post(`/quotes/${quote.id}/select`);

    const text = await readPartnerViews(partner, request);

    expect(text).toContain('역삼동');
    expect(text).not.toMatch(/테헤란로|1203호|127\.0365/);
    expect(text).not.toContain(resident.phone);
  });

  it('has the address and phone number once the job is theirs', async () => {
    const { resident, partner, request } = await createBookedAssignment(testContext);

    const response = await partner.apiClient.get(`/partner/carry-out/${request.id}`);

    expect(response.body.booking.customer).toMatchObject({
      phone: resident.phone,
      address: { unitDetail: '101동 1203호' },
    });
  });

  it('loses the address when the booking is cancelled', async () => {
    const { resident, partner, request } = await createBookedAssignment(testContext);

    await resident.apiClient.post(`/carry-out/${request.id}/cancel`);

    expect(await readPartnerViews(partner, request)).not.toContain('테헤란로');
  });

  it('loses the address a week after completion', async () => {
    const { partner, request } = await createCompletedAssignment(testContext);

    testContext.clock.moveTo('2027-01-14T11:00:00+09:00');

    expect(await readPartnerViews(partner, request)).not.toContain('테헤란로');
  });

  it("has no other partner's price while the request is open", async () => {
    const { request } = await createQuotedRequest(testContext);

    expect(await readPartnerViews(await createPartner(testContext), request)).not.toContain(
      ':50000',
    );
  });

  it('has neither the price nor the address of a job that another partner won', async () => {
    const fixture = await createQuotedRequest(testContext);
    const otherPartner = await createPartner(testContext);
    await postQuote(otherPartner, fixture.request, 60_000);

    await selectAndPay(fixture);

    expect(await readPartnerViews(otherPartner, fixture.request)).not.toMatch(/:50000|테헤란로/);
  });

  it.each(['/quotes?requestId=', '/carry-out/'])(
    "excludes the resident's route %s",
    async (path) => {
      const { partner, request } = await createQuotedRequest(testContext);

      const response = await partner.apiClient.get(`${path}${request.id}`);

      expect(response.status).toBe(404);
    },
  );
});

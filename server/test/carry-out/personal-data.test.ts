import { describe, expect, it } from 'vitest';
import { CarryOutPersonalDataService } from '../../src/services/carry-out/carry-out-personal-data.service.ts';
import { PartnersPersonalDataService } from '../../src/partners/accounts/partners-personal-data.service.ts';
import {
  createBookedAssignment,
  createCompletedAssignment,
  createQuotedRequest,
  getCarryOut,
  postDispute,
} from '../support/carry-out.ts';
import { createApplicant } from '../support/partners.ts';
import { bindDataProvider } from '../support/personal-data.ts';
import { createTestContext } from '../support/test-context.ts';

const testContext = createTestContext();
const carryOutData = bindDataProvider(testContext, CarryOutPersonalDataService);
const partnersData = bindDataProvider(testContext, PartnersPersonalDataService);

describe("a resident's carry-out data", () => {
  it('summarizes the refund that deletion causes', async () => {
    const { resident } = await createBookedAssignment(testContext);

    const summaries = await carryOutData.summarizeOpenRecords(resident);

    expect(summaries).toEqual([{ recordType: 'carry_out', count: 1, refundKrw: 50_000 }]);
  });

  it('cancels and refunds a booking', async () => {
    const fixture = await createBookedAssignment(testContext);

    await carryOutData.closeOpenRecords(fixture.resident);

    expect(await getCarryOut(fixture)).toMatchObject({ status: 'cancelled', refundKrw: 50_000 });
  });

  it('deletes an unpaid request', async () => {
    const { resident } = await createQuotedRequest(testContext);

    await carryOutData.purgeRecords(resident);

    const records = await carryOutData.exportRecords(resident);
    expect(records.carryOutRequests).toEqual([]);
  });

  it('keeps a paid request without its address and texts', async () => {
    const fixture = await createCompletedAssignment(testContext);
    await postDispute(fixture);

    await carryOutData.purgeRecords(fixture.resident);

    expect(await carryOutData.exportRecords(fixture.resident)).toMatchObject({
      carryOutRequests: [
        { priceKrw: 50_000, items: '', address: { roadAddress: '', unitDetail: '', lat: 0 } },
      ],
      carryOutClaims: [{ reason: '' }],
    });
  });
});

describe("a partner's data", () => {
  it('cancels and refunds their bookings', async () => {
    const fixture = await createBookedAssignment(testContext);

    await partnersData.closeOpenRecords(fixture.partner);

    expect(await getCarryOut(fixture)).toMatchObject({ status: 'cancelled', refundKrw: 50_000 });
  });

  it('hides their profile at once', async () => {
    const { resident, partner } = await createCompletedAssignment(testContext);

    await partnersData.closeOpenRecords(partner);

    const response = await resident.apiClient.get(`/partners/${partner.partnerId}`);
    expect(response.status).toBe(404);
  });

  it('erases their business details and birth date', async () => {
    const applicant = await createApplicant(testContext);

    await partnersData.purgeRecords(applicant);

    const { partner } = await partnersData.exportRecords(applicant);
    expect(partner).toMatchObject({
      businessName: '',
      businessNo: '',
      businessAddress: '',
      representativeName: '',
      birthDate: null,
    });
  });
});

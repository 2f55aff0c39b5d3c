import { describe, expect, it } from 'vitest';
import { createResident, signInOperator } from '../support/accounts.ts';
import { getSuccessBody, listItems } from '../support/api-client.ts';
import {
  BUSINESS_CHANGE,
  createApplicant,
  createPartner,
  createPartnerWithChange,
  prepareApplication,
} from '../support/partners.ts';
import { createTestContext } from '../support/test-context.ts';

const testContext = createTestContext();

async function postApplication(overrides) {
  const user = await createResident(testContext);
  return user.apiClient.post(
    '/partner/application',
    await prepareApplication(testContext, user, overrides),
  );
}

async function recordChecks({ partnerId }, checks) {
  const operator = await signInOperator(testContext);
  return operator.apiClient.patch(`/operator/partners/${partnerId}/verification`, checks);
}

async function postDecision({ partnerId }, action, body) {
  const operator = await signInOperator(testContext);
  return operator.apiClient.post(`/operator/partners/${partnerId}/${action}`, body);
}

async function approveApplicant(applicant) {
  await recordChecks(applicant, { idDoc: true, record: true });
  return postDecision(applicant, 'approve');
}

function getProfile({ apiClient, partnerId }) {
  return getSuccessBody(apiClient.get(`/partners/${partnerId}`));
}

describe('an application', () => {
  it("is rejected with an active partner's business number", async () => {
    const { businessNo } = await getProfile(await createPartner(testContext));

    const response = await postApplication({ businessNo });

    expect(response.body.fieldErrors.businessNo.code).toBe('BUSINESS_NO_IN_USE');
  });

  it('cannot be approved after another with its business number', async () => {
    const firstApplicant = await createApplicant(testContext);
    const secondApplicant = await createApplicant(testContext, {
      businessNo: firstApplicant.application.businessNo,
    });
    await approveApplicant(firstApplicant);

    const response = await approveApplicant(secondApplicant);

    expect(response.body.code).toBe('BUSINESS_NO_IN_USE');
  });

  it.each([
    ['2027-01-06', 422],
    ['2008-01-08', 422],
    ['2008-01-07', 201],
  ])('with the birth date %s gets status %i', async (birthDate, expectedStatus) => {
    expect((await postApplication({ birthDate })).status).toBe(expectedStatus);
  });

  it.each(['2072-01-07', '2027-01-08', '2017-01-07'])(
    'rejects a record check dated %s',
    async (recordCheckDate) => {
      const response = await recordChecks(await createApplicant(testContext), {
        record: true,
        recordCheckDate,
      });

      expect(response.body.fieldErrors.recordCheckDate.code).toBe('INVALID_DATE');
    },
  );
});

describe('a change of business details', () => {
  it('leaves the partner approved, with their current details, until the decision', async () => {
    const profile = await getProfile(await createPartnerWithChange(testContext));

    expect(profile).toMatchObject({
      isVerified: true,
      businessName: '튼튼운반',
      kinds: ['carry_out'],
    });
  });

  it('is listed with the pending applications', async () => {
    const { partnerId } = await createPartnerWithChange(testContext);

    const partners = await listItems(await signInOperator(testContext), '/operator/partners', {
      status: 'pending',
      limit: 100,
    });

    expect(partners.map(({ id }) => id)).toContain(partnerId);
  });

  it('adds the service and publishes the details on approval', async () => {
    const partner = await createPartnerWithChange(testContext);

    await postDecision(partner, `changes/${partner.changeId}/approve`);

    expect(await getProfile(partner)).toMatchObject({
      kinds: ['carry_out', 'purchase'],
      businessPhone: '15880134',
      businessEmail: 'office@example.com',
      mailOrderNo: '2027-서울마포-0001',
    });
  });

  it('shows the partner the reason of a rejection', async () => {
    const partner = await createPartnerWithChange(testContext);

    await postDecision(partner, `changes/${partner.changeId}/reject`, {
      reason: '등록증과 달라요',
    });

    const response = await partner.apiClient.get('/partner');
    expect(response.body.partner).toMatchObject({
      status: 'approved',
      pendingChange: null,
      changeRejectionReason: '등록증과 달라요',
    });
  });

  it('cannot be approved after it was replaced', async () => {
    const partner = await createPartnerWithChange(testContext);
    await partner.apiClient.post('/partner/change', {
      ...BUSINESS_CHANGE,
      businessName: '다른 상호',
    });

    const response = await postDecision(partner, `changes/${partner.changeId}/approve`);

    expect(response.status).toBe(409);
  });
});

import { beforeEach, describe, expect, it } from 'vitest';
import { listAuditEntries, listNotificationTypes, signInOperator } from '../support/accounts.ts';
import { getSuccessBody } from '../support/api-client.ts';
import {
  createCollectedDonation,
  createDonor,
  createReceiptedDonation,
} from '../support/donations.ts';
import { createTestContext } from '../support/test-context.ts';

const REASON = '다른 기부와 혼동';

const testContext = createTestContext();
let donor;
let operator;

beforeEach(async () => {
  donor = await createDonor(testContext);
  operator = await signInOperator(testContext);
});

function postAction({ id }, action) {
  return operator.apiClient.post(`/operator/donations/${id}/${action}`, { reason: REASON });
}

describe('reopening a collected donation', () => {
  let donation;

  beforeEach(async () => {
    const collectedDonation = await createCollectedDonation(testContext, donor);
    const { id } = await getSuccessBody(postAction(collectedDonation, 'reopen'));
    donation = await getSuccessBody(donor.apiClient.get(`/donations/${id}`));
  });

  it('books it again', () => {
    expect(donation).toMatchObject({ status: 'booked', collectedDate: null });
  });

  it("shows its reason on the donor's timeline", () => {
    expect(donation.history.at(-1)).toMatchObject({ status: 'reopened', reason: REASON });
  });

  it('notifies the donor', async () => {
    expect(await listNotificationTypes(donor)).toContain('donation_reopened');
  });

  it('is audited', async () => {
    expect(await listAuditEntries(operator, 'donation')).toContainEqual(
      expect.objectContaining({ action: 'reopen', targetId: donation.id }),
    );
  });
});

it.each(['reopen', 'collect'])('refuses to %s a donation with a valid receipt', async (action) => {
  const donation = await createReceiptedDonation(testContext, donor);

  expect((await postAction(donation, action)).status).toBe(409);
});

it('books no pickup for a donor who deleted their account', async () => {
  const donation = await createCollectedDonation(testContext, donor);
  await donor.apiClient.delete('/me');

  await postAction(donation, 'reopen');

  const { body } = await operator.apiClient.get(`/operator/donations/${donation.id}`);
  expect(body.status).toBe('collected');
});

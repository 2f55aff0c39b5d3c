import pino from 'pino';
import { expect, it, vi } from 'vitest';
import { createDonor, createReceiptedDonation } from '../support/donations.ts';
import { addBankAccount, createCollectedSale } from '../support/sales.ts';
import { createTestContext, startReplica } from '../support/test-context.ts';

const testContext = createTestContext();

it('logs no tax ID, account number, legal name or receipt signature', async () => {
  const writeSpy = vi.fn();
  vi.spyOn(pino, 'destination').mockReturnValue({ write: writeSpy });
  const replica = await startReplica(testContext, { logLevel: 'trace' });

  const donor = await createDonor(replica);
  const { receiptUrl } = await createReceiptedDonation(replica, donor);
  await replica.apiClient.get(receiptUrl);
  await donor.apiClient.patch('/me', { taxId: '901301-2234567' });
  const { seller, partner, payoutPath } = await createCollectedSale(replica);
  await addBankAccount(seller);
  await partner.apiClient.get(`${payoutPath}/account`);

  const logText = writeSpy.mock.calls.map(([line]) => line).join('');
  expect(logText).toContain('/payouts/:id/account');
  expect(logText).not.toMatch(/01-?2234567|123456-?78-?901234|남궁하늘|signature=/);
});

import { DAY_MS } from '@holgabun/contracts/common/seoul-time';
import { describe, expect, it } from 'vitest';
import { SAMPLE_CHARITY } from '../../dev/seeds/settings.ts';
import { createResident } from '../support/accounts.ts';
import { createDonor, createReceiptedDonation } from '../support/donations.ts';
import { uploadPhoto } from '../support/photos.ts';
import { updateSettings } from '../support/settings.ts';
import { createTestContext } from '../support/test-context.ts';

const BROWSER_ACCEPT = 'text/html,application/xhtml+xml,application/xml;q=0.9,*/*;q=0.8';

const testContext = createTestContext();

async function createReceiptLink() {
  await updateSettings(testContext, { charity: SAMPLE_CHARITY });
  return (await createReceiptedDonation(testContext, await createDonor(testContext))).receiptUrl;
}

async function createPhotoLink() {
  return (await uploadPhoto(await createResident(testContext))).url;
}

describe.each([
  ['receipt', createReceiptLink],
  ['photo', createPhotoLink],
])('an expired %s link', (_name, createLink) => {
  async function openExpiredLink(headers) {
    const url = await createLink();
    testContext.clock.advanceBy(365 * DAY_MS);
    return testContext.apiClient.withHeaders(headers).get(url);
  }

  it.each([
    ['ko-KR', '<h1>링크가 만료됐어요</h1>'],
    ['en-US', '<h1>This link has expired</h1>'],
  ])('shows a page to a browser in %s', async (language, expectedHeading) => {
    const response = await openExpiredLink({ accept: BROWSER_ACCEPT, 'accept-language': language });

    expect(response.status).toBe(404);
    expect(response.headers.get('content-type')).toBe('text/html; charset=utf-8');
    expect(response.body.toString()).toContain(expectedHeading);
  });

  it('responds with JSON to a client that accepts any type', async () => {
    const response = await openExpiredLink({ accept: '*/*' });

    expect(response.body.code).toBe('NOT_FOUND');
  });
});

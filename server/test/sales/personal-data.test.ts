import { expect, it } from 'vitest';
import { SalesPersonalDataService } from '../../src/services/sales/sales-personal-data.service.ts';
import { listItems } from '../support/api-client.ts';
import { bindDataProvider } from '../support/personal-data.ts';
import {
  createAcceptedSale,
  createCollectedSale,
  createOpenSale,
  createSaleWithBid,
  getListing,
} from '../support/sales.ts';
import { createTestContext } from '../support/test-context.ts';

const testContext = createTestContext();
const personalData = bindDataProvider(testContext, SalesPersonalDataService);

it('counts the listings that a deletion request would cancel', async () => {
  const { seller } = await createOpenSale(testContext);

  expect(await personalData.summarizeOpenRecords(seller)).toEqual([
    { recordType: 'sale_listing', count: 1, refundKrw: 0 },
  ]);
});

it('cancels an accepted listing at the deletion request', async () => {
  const sale = await createAcceptedSale(testContext);

  await personalData.closeOpenRecords(sale.seller);

  expect((await getListing(sale)).status).toBe('cancelled');
});

it('deletes an unsold listing in the purge', async () => {
  const { seller } = await createSaleWithBid(testContext);

  await personalData.purgeRecords(seller);

  expect(await listItems(seller, '/sale-listings')).toEqual([]);
});

it("keeps the partner's job without the seller's personal data", async () => {
  const { seller, partner, assignmentPath } = await createCollectedSale(testContext, {
    description: '1203호로 오세요',
  });

  await personalData.purgeRecords(seller);

  expect((await partner.apiClient.get(assignmentPath)).body).toMatchObject({
    description: '',
    photos: [],
    assignment: { priceKrw: 120_000, customer: { address: { roadAddress: '', unitDetail: '' } } },
  });
});

it("exports a partner's bids", async () => {
  const { partner } = await createSaleWithBid(testContext);

  expect(await personalData.exportRecords(partner)).toMatchObject({
    saleListings: [],
    bids: [{ amountKrw: 120_000 }],
  });
});

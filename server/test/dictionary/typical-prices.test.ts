import { describe, expect, it } from 'vitest';
import {
  findTypicalCarryOutPrice,
  findTypicalSalePrice,
} from '../../src/aggregation/disposal-options/typical-price-queries.ts';
import { MAPO_ADDRESS } from '../support/addresses.ts';
import { createCompletedAssignment } from '../support/carry-out.ts';
import { createAcceptedSale, createCollectedSale } from '../support/sales.ts';
import { createTestContext } from '../support/test-context.ts';

const testContext = createTestContext();

describe('typical carry-out price', () => {
  it('is the median of three completed jobs', async () => {
    for (const priceKrw of [30_000, 200_000, 40_000]) {
      await createCompletedAssignment(testContext, { priceKrw });
    }

    const typicalPrice = await findTypicalCarryOutPrice(testContext.dataSource.manager, '11680');

    expect(typicalPrice).toEqual({ medianKrw: 40_000, jobCount: 3 });
  });

  it('is null for a district with two completed jobs', async () => {
    await createCompletedAssignment(testContext, { address: MAPO_ADDRESS });
    await createCompletedAssignment(testContext, { address: MAPO_ADDRESS });

    expect(await findTypicalCarryOutPrice(testContext.dataSource.manager, '11440')).toBeNull();
  });
});

describe('typical sale price', () => {
  it('is the median of the collected sales', async () => {
    for (const amountKrw of [30_000, 900_000, 50_000]) {
      await createCollectedSale(testContext, { category: 'sofa', amountKrw });
    }
    await createAcceptedSale(testContext, { category: 'sofa', amountKrw: 1000 });

    const typicalPrice = await findTypicalSalePrice(testContext.dataSource.manager, 'sofa');

    expect(typicalPrice).toEqual({ medianKrw: 50_000, jobCount: 3 });
  });

  it('is null for a category with one sale', async () => {
    await createCollectedSale(testContext, { category: 'bed' });

    expect(await findTypicalSalePrice(testContext.dataSource.manager, 'bed')).toBeNull();
  });
});

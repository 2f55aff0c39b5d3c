import { describe, expect, it } from 'vitest';
import { CarryOutPricesService } from '../../src/carry-out/carry-out-prices.service.ts';
import { MAPO_ADDRESS } from '../support/addresses.ts';
import { createCompletedJob } from '../support/carry-out.ts';
import { createTestContext } from '../support/test-context.ts';

const testContext = createTestContext();

function findTypicalPrice(districtCode) {
  return testContext.application
    .get(CarryOutPricesService)
    .findTypicalPrice(testContext.dataSource.manager, districtCode);
}

describe('typical carry-out price', () => {
  it('is the median of three completed jobs', async () => {
    for (const priceKrw of [30_000, 200_000, 40_000]) {
      await createCompletedJob(testContext, { priceKrw });
    }

    expect(await findTypicalPrice('11680')).toEqual({ medianKrw: 40_000, jobCount: 3 });
  });

  it('is null for a district with two completed jobs', async () => {
    await createCompletedJob(testContext, { address: MAPO_ADDRESS });
    await createCompletedJob(testContext, { address: MAPO_ADDRESS });

    expect(await findTypicalPrice('11440')).toBeNull();
  });
});

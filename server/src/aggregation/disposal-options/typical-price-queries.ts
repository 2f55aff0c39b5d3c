import type { TypicalPrice } from '@holgabun/contracts/catalog/disposal-options';
import type { SaleCategory } from '@holgabun/contracts/sales/sale-rules';
import type { EntityManager } from 'typeorm';
import { queryRows } from '../../platform/database/sql.ts';

const MIN_JOB_COUNT = 3;
const MAX_JOB_COUNT = 100;

/** Returns the median of the first rows of `latestPricesSql`, or null when there are too few. */
async function findMedianPrice(
  manager: EntityManager,
  latestPricesSql: string,
  parameters: unknown[],
): Promise<TypicalPrice | null> {
  const [typicalPrice = null] = await queryRows<TypicalPrice>(
    manager,
    `SELECT percentile_disc(0.5) WITHIN GROUP (ORDER BY "priceKrw") AS "medianKrw",
            count(*) AS "jobCount"
     FROM (${latestPricesSql} LIMIT ${MAX_JOB_COUNT}) latest_prices
     HAVING count(*) >= ${MIN_JOB_COUNT}`,
    parameters,
  );
  return typicalPrice;
}

export function findTypicalSalePrice(
  manager: EntityManager,
  category: SaleCategory,
): Promise<TypicalPrice | null> {
  return findMedianPrice(
    manager,
    `SELECT "priceKrw" FROM sale_listings
     WHERE status = 'collected' AND category = $1 ORDER BY "collectedAt" DESC`,
    [category],
  );
}

export function findTypicalCarryOutPrice(
  manager: EntityManager,
  districtCode: string,
): Promise<TypicalPrice | null> {
  return findMedianPrice(
    manager,
    `SELECT "priceKrw" FROM carry_out_requests
     WHERE status = 'done' AND "districtCode" = $1 ORDER BY "completedAt" DESC`,
    [districtCode],
  );
}

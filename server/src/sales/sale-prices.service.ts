import type { SaleCategory } from '@holgabun/contracts/sale-rules';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { queryRow } from '../database/sql.ts';

const MIN_SALE_COUNT = 3;
const MAX_SALE_COUNT = 100;

export interface TypicalPrice {
  medianKrw: number;
  saleCount: number;
}

@Injectable()
export class SalePricesService {
  /** Returns the median of the latest completed sales, or null when there are too few for one. */
  async findTypicalPrice(
    manager: EntityManager,
    category: SaleCategory,
  ): Promise<TypicalPrice | null> {
    const price = await queryRow<TypicalPrice>(
      manager,
      `SELECT percentile_disc(0.5) WITHIN GROUP (ORDER BY "priceKrw") AS "medianKrw",
         count(*) AS "saleCount"
       FROM (
         SELECT "priceKrw" FROM sale_listings WHERE category = $1 AND status = 'collected'
         ORDER BY "collectedAt" DESC LIMIT $2
       ) latest_sales`,
      [category, MAX_SALE_COUNT],
    );
    return price.saleCount >= MIN_SALE_COUNT ? price : null;
  }
}

import type { TypicalPrice } from '@holgabun/contracts/disposal-options';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { queryRows } from '../database/sql.ts';

const MIN_JOB_COUNT = 3;
const MAX_JOB_COUNT = 100;

@Injectable()
export class CarryOutPricesService {
  /** Returns the median price of the district's latest completed jobs, or null when there are too few. */
  async findTypicalPrice(
    manager: EntityManager,
    districtCode: string,
  ): Promise<TypicalPrice | null> {
    const [typicalPrice] = await queryRows<TypicalPrice>(
      manager,
      `SELECT percentile_disc(0.5) WITHIN GROUP (ORDER BY "priceKrw") AS "medianKrw", count(*) AS "jobCount"
       FROM (
         SELECT "priceKrw" FROM carry_out_requests WHERE status = 'done' AND "districtCode" = $1
         ORDER BY "completedAt" DESC LIMIT $2
       ) latest_jobs
       HAVING count(*) >= $3`,
      [districtCode, MAX_JOB_COUNT, MIN_JOB_COUNT],
    );
    return typicalPrice ?? null;
  }
}

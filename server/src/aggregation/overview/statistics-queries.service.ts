import {
  METRIC_NAMES,
  type Statistics,
  type StatisticsQuery,
} from '@holgabun/contracts/aggregation/overview';
import {
  addCalendarDays,
  getSeoulDate,
  toSeoulInstant,
} from '@holgabun/contracts/common/seoul-time';
import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { queryRow } from '../../platform/database/sql.ts';

/**
 * One row for each district and source on `day`. Each day is its own index range, so no instant
 * is converted to a Seoul date row by row.
 */
const DAY_METRICS_SQL = `
  SELECT "districtCode", count(*) AS "orderCount", sum("totalKrw") AS "revenueKrw", 0 AS "reusedCount"
  FROM orders
  WHERE status IN ('paid', 'scheduled', 'collected')
    AND "createdAt" >= day."startsAt" AND "createdAt" < day."endsAt"
  GROUP BY "districtCode"
  UNION ALL
  SELECT "districtCode", count(*), sum("priceKrw" + "extraKrw" - "refundKrw"), 0
  FROM carry_out_requests
  WHERE status IN ('booked', 'done') AND "createdAt" >= day."startsAt" AND "createdAt" < day."endsAt"
  GROUP BY "districtCode"
  UNION ALL
  SELECT "districtCode", 0, 0, count(*)
  FROM (
    SELECT "districtCode" FROM share_posts
    WHERE "pickedUpAt" >= day."startsAt" AND "pickedUpAt" < day."endsAt"
    UNION ALL
    SELECT "districtCode" FROM sale_listings
    WHERE "collectedAt" >= day."startsAt" AND "collectedAt" < day."endsAt"
    UNION ALL
    SELECT "districtCode" FROM clothes_pickups
    WHERE "collectedAt" >= day."startsAt" AND "collectedAt" < day."endsAt"
    UNION ALL
    SELECT address ->> 'districtCode' FROM donations WHERE "collectedDate" = day.date
  ) reused_items
  GROUP BY "districtCode"`;

const METRIC_SUMS_SQL = METRIC_NAMES.map((name) => `coalesce(sum("${name}"), 0) AS "${name}"`).join(
  ', ',
);

const STATISTICS_SQL = `
  WITH days AS (
    SELECT date, "startsAt", "startsAt" + interval '24 hours' AS "endsAt"
    FROM unnest($1::date[], $2::timestamptz[]) period (date, "startsAt")
  ), metrics AS (
    SELECT day.date, day_metrics.* FROM days day, LATERAL (${DAY_METRICS_SQL}) day_metrics
    WHERE $3::text IS NULL OR "districtCode" = $3
  ), by_day AS (
    SELECT date, ${METRIC_SUMS_SQL} FROM days LEFT JOIN metrics USING (date) GROUP BY date
  ), by_district AS (
    SELECT "districtCode", ${METRIC_SUMS_SQL} FROM metrics GROUP BY "districtCode"
  )
  SELECT (SELECT json_agg(by_day ORDER BY date) FROM by_day) AS days,
    (SELECT coalesce(json_agg(by_district ORDER BY "districtCode"), '[]') FROM by_district) AS districts`;

@Injectable()
export class StatisticsQueriesService {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
  ) {}

  getStatistics({ dayCount, districtCode }: StatisticsQuery): Promise<Statistics> {
    const firstDate = addCalendarDays(getSeoulDate(this.clock.now()), 1 - dayCount);
    const dates = Array.from({ length: dayCount }, (_, index) => addCalendarDays(firstDate, index));
    const startInstants = dates.map((date) => toSeoulInstant(date));
    return queryRow(this.manager, STATISTICS_SQL, [dates, startInstants, districtCode]);
  }
}

import type { CollectionListSummary } from '@holgabun/contracts/collections/collection-lists';
import type { EntityManager } from 'typeorm';
import { queryRows } from '../../../platform/database/sql.ts';
import type { DistrictScope } from '../../../platform/http/district-scope.ts';

export function summarizeCollectionLists(
  manager: EntityManager,
  scope: DistrictScope,
  putOutDate: string,
): Promise<CollectionListSummary[]> {
  return queryRows(
    manager,
    `SELECT "districtCode", count(*) AS "orderCount",
       count(*) FILTER (WHERE status <> 'collected') AS "uncollectedCount"
     FROM orders
     WHERE "putOutDate" = $1 AND status IN ('paid', 'scheduled', 'collected')
       AND ($2::text[] IS NULL OR "districtCode" = ANY($2))
     GROUP BY "districtCode" ORDER BY "districtCode"`,
    [putOutDate, scope],
  );
}

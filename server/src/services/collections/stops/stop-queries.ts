import { MAX_STOP_COUNT, type Stop } from '@holgabun/contracts/collections/stops';
import type { EntityManager } from 'typeorm';
import { queryRows } from '../../../platform/database/sql.ts';
import type { OrderLineEntity } from '../../orders/order.entity.ts';

const MAX_MATCH_COUNT = 10;
/** Older finished orders would produce near matches for many numbers that were never issued. */
const SIMILAR_MATCH_DAY_COUNT = 30;

export type StopRow = Omit<Stop, 'items' | 'photos' | 'validity'>;

const STOPS_SQL = `
  SELECT id, "reservationNo", status, address, "putOutDate", "expectedCollectionDate",
    "putOutLocation", "overdueReport"
  FROM orders`;
const IS_OPEN_SQL = `status IN ('paid', 'scheduled')`;

export function listDueStopRows(
  manager: EntityManager,
  districtCode: string,
  today: string,
): Promise<StopRow[]> {
  return queryRows(
    manager,
    `${STOPS_SQL} WHERE ${IS_OPEN_SQL} AND "districtCode" = $1 AND "putOutDate" <= $2
     ORDER BY "overdueReport" IS NULL, "putOutDate" DESC LIMIT ${MAX_STOP_COUNT}`,
    [districtCode, today],
  );
}

export function findRowsByNumber(
  manager: EntityManager,
  districtCodes: string[],
  reservationNos: string[],
): Promise<StopRow[]> {
  return queryRows(
    manager,
    `${STOPS_SQL} WHERE "districtCode" = ANY($1) AND "reservationNo" = ANY($2)`,
    [districtCodes, reservationNos],
  );
}

/** Open orders come first. Materializing the matches keeps the plan on the unique index of the number. */
export function findRecentRowsByNumber(
  manager: EntityManager,
  districtCodes: string[],
  reservationNos: string[],
  today: string,
): Promise<StopRow[]> {
  return queryRows(
    manager,
    `WITH matches AS MATERIALIZED (${STOPS_SQL} WHERE "reservationNo" = ANY($2))
     SELECT * FROM matches
     WHERE address ->> 'districtCode' = ANY($1)
       AND (${IS_OPEN_SQL} OR "putOutDate" >= $3::date - ${SIMILAR_MATCH_DAY_COUNT})
     ORDER BY ${IS_OPEN_SQL} DESC, abs("putOutDate" - $3::date) LIMIT ${MAX_MATCH_COUNT}`,
    [districtCodes, reservationNos, today],
  );
}

/** Without materializing, the plan also reads the index entries of every order of the district. */
export function findOpenRowsByLastDigits(
  manager: EntityManager,
  districtCodes: string[],
  lastDigits: string,
): Promise<StopRow[]> {
  return queryRows(
    manager,
    `WITH matches AS MATERIALIZED (
       ${STOPS_SQL} WHERE ${IS_OPEN_SQL} AND right("reservationNo", 4) = $2
     )
     SELECT * FROM matches WHERE address ->> 'districtCode' = ANY($1)
     ORDER BY "putOutDate" LIMIT ${MAX_MATCH_COUNT}`,
    [districtCodes, lastDigits],
  );
}

export function findRowsById(manager: EntityManager, id: string): Promise<StopRow[]> {
  return queryRows(manager, `${STOPS_SQL} WHERE id = $1`, [id]);
}

/** The lateral subquery keeps the plan on the index, where a long `ANY` list scans the table. */
export function listLineRows(
  manager: EntityManager,
  orderIds: string[],
): Promise<OrderLineEntity[]> {
  return queryRows(
    manager,
    `SELECT line.* FROM unnest($1::uuid[]) AS stop (id),
       LATERAL (SELECT * FROM order_lines WHERE "orderId" = stop.id ORDER BY position) line
     ORDER BY line.position`,
    [orderIds],
  );
}

import type { EntityManager } from 'typeorm';
import type { UserEntity } from '../../identity/users/user.entity.ts';
import { queryRow, queryRows } from '../../platform/database/sql.ts';

/** The tables whose rows hold personal data that a session can read, each with its user column. */
const USER_COLUMNS_BY_TABLE = {
  addresses: 'userId',
  carry_out_requests: 'userId',
  clothes_pickups: 'userId',
  construction_reports: 'userId',
  content_reports: 'reporterId',
  dictionary_suggestions: 'userId',
  disposal_plans: 'userId',
  donations: 'userId',
  keyword_alerts: 'userId',
  orders: 'userId',
  partners: 'userId',
  photos: 'ownerId',
  pickup_requests: 'pickerId',
  sale_listings: 'userId',
  share_posts: 'userId',
  support_tickets: 'userId',
  user_blocks: 'blockerId',
  user_sanctions: 'userId',
};

const HAS_RECORDS_SQL = Object.entries(USER_COLUMNS_BY_TABLE)
  .map(([table, column]) => `EXISTS (SELECT 1 FROM ${table} WHERE "${column}" = $1)`)
  .join(' OR ');

/** False for an account that holds nothing beyond its display name. */
export async function hasPersonalData(manager: EntityManager, user: UserEntity): Promise<boolean> {
  if (user.encryptedTaxId || user.encryptedBankAccount) {
    return true;
  }
  const sql = `SELECT ${HAS_RECORDS_SQL} AS "hasRecords"`;
  const { hasRecords } = await queryRow<{ hasRecords: boolean }>(manager, sql, [user.id]);
  return hasRecords;
}

export async function listRoadAddresses(manager: EntityManager, userId: string): Promise<string[]> {
  const sql = 'SELECT "roadAddress" FROM addresses WHERE "userId" = $1';
  const rows = await queryRows<{ roadAddress: string }>(manager, sql, [userId]);
  return rows.map((row) => row.roadAddress);
}

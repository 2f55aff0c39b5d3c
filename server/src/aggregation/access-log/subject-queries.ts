import { Readable } from 'node:stream';
import { StreamableFile } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { validate as isUuid } from 'uuid';
import { queryRows } from '../../platform/database/sql.ts';
import { listExportedRows } from '../../platform/spreadsheets/table-export.ts';

const USER_KEY_PATTERN = /^(userId|\w+UserId|pickerId|reporterId|senderId)$/;
const RECORD_KEY_PATTERN = /^(id|\w+Id|orderRef)$/;

/** The tables whose rows hold personal data, each with the columns that name its users. */
const USER_COLUMNS_BY_TABLE = {
  carry_out_requests: ['userId'],
  chat_messages: ['senderId'],
  clothes_pickups: ['userId'],
  construction_reports: ['userId'],
  content_reports: ['reportedUserId', 'reporterId'],
  dictionary_suggestions: ['userId'],
  donations: ['userId'],
  orders: ['userId'],
  partners: ['userId'],
  pickup_requests: ['pickerId'],
  reviews: ['userId'],
  sale_listings: ['userId'],
  share_posts: ['userId'],
  support_tickets: ['userId'],
  users: ['id'],
};

const RECEIPT_OWNERS_SQL = `SELECT "userId" FROM donation_receipts receipt
  JOIN donations ON donations.id = receipt."donationId" WHERE receipt.id = ANY($1)`;
const RECORD_OWNERS_SQL = Object.entries(USER_COLUMNS_BY_TABLE)
  .flatMap(([table, columns]) =>
    columns.map((column) => `SELECT "${column}" AS "userId" FROM ${table} WHERE id = ANY($1)`),
  )
  .concat(RECEIPT_OWNERS_SQL)
  .join(' UNION ALL ');
const ORDER_OWNERS_SQL = 'SELECT "userId" FROM orders WHERE "reservationNo" = ANY($1)';

interface References {
  userIds: Set<string>;
  recordIds: Set<string>;
  reservationNos: Set<string>;
}

/** The fields of a JSON object or array, or the rows of an export. Another file or a scalar has none. */
function listFields(value: unknown): [string, unknown][] {
  if (value instanceof StreamableFile) {
    return Object.entries(listExportedRows(value));
  }
  const isFile = value instanceof Readable || Buffer.isBuffer(value);
  return typeof value === 'object' && value !== null && !isFile ? Object.entries(value) : [];
}

function collectReferences(value: unknown, references: References): void {
  const fields = listFields(value);
  const hasUserId = fields.some(([key]) => key === 'userId');
  const reservationNo = fields.find(([key]) => key === 'reservationNo')?.[1];
  // All parts of an order have its owner. A crew's list has thousands of line and photo ids.
  if (typeof reservationNo === 'string' && !hasUserId) {
    references.reservationNos.add(reservationNo);
    return;
  }
  for (const [key, field] of fields) {
    // A record that names its user needs no look-up.
    const isResolved = hasUserId && key === 'id';
    if (typeof field !== 'string') {
      collectReferences(field, references);
    } else if (USER_KEY_PATTERN.test(key) && isUuid(field)) {
      references.userIds.add(field);
    } else if (RECORD_KEY_PATTERN.test(key) && isUuid(field) && !isResolved) {
      references.recordIds.add(field);
    }
  }
}

async function findOwnerIds(
  manager: EntityManager,
  sql: string,
  keys: Set<string>,
): Promise<string[]> {
  const owners =
    keys.size > 0 ? await queryRows<{ userId: string }>(manager, sql, [[...keys]]) : [];
  return owners.map((owner) => owner.userId);
}

/** Returns the users that `values` name at any depth, and the owners of the records that they name. */
export async function findSubjectIds(manager: EntityManager, values: unknown[]): Promise<string[]> {
  const references: References = {
    userIds: new Set(),
    recordIds: new Set(),
    reservationNos: new Set(),
  };
  collectReferences(values, references);
  const { userIds, recordIds, reservationNos } = references;
  const recordOwnerIds = await findOwnerIds(manager, RECORD_OWNERS_SQL, recordIds);
  const orderOwnerIds = await findOwnerIds(manager, ORDER_OWNERS_SQL, reservationNos);
  return [...new Set([...userIds, ...recordOwnerIds, ...orderOwnerIds])];
}

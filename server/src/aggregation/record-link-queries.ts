import { findDistrict } from '@holgabun/contracts/addresses/districts';
import type { LinkedRecordType, RecordLink } from '@holgabun/contracts/aggregation/record-links';
import { idSchema } from '@holgabun/contracts/common/fields';
import type { RecordType } from '@holgabun/contracts/common/records';
import type { AuditTargetType } from '@holgabun/contracts/identity/audit-log';
import type { EntityManager } from 'typeorm';
import { queryRows } from '../platform/database/sql.ts';

export interface LinkSource {
  type: AuditTargetType | RecordType;
  id: string;
}

/** The `*Sql` fields are expressions over the row `source` of `table`. */
interface LinkDefinition {
  table: string;
  type: LinkedRecordType;
  nameSql: string;
  /** The id of the linked record, when that is not the row itself. */
  idSql?: string;
}

function buildUserNameSql(userIdSql: string): string {
  return `(SELECT "displayName" FROM users WHERE id = ${userIdSql} AND "deletionRequestedAt" IS NULL)`;
}

function defineUserRecord(
  table: string,
  type: LinkedRecordType,
  userColumn = 'userId',
): LinkDefinition {
  return { table, type, nameSql: buildUserNameSql(`source."${userColumn}"`) };
}

function definePartnerRecord(table: string): LinkDefinition {
  const nameSql = '(SELECT "businessName" FROM partners WHERE id = source."partnerId")';
  return { table, type: 'partner', idSql: '"partnerId"', nameSql };
}

const ORDER_NAME_SQL = `concat_ws(' · ',
  regexp_replace("reservationNo", '(.{4})(.{4})', '\\1 \\2 '),
  (SELECT "itemName" FROM order_lines WHERE "orderId" = source.id ORDER BY position LIMIT 1))`;
const CLAIM_NAME_SQL = '(SELECT items FROM carry_out_requests WHERE id = source."requestId")';

const ORDER: LinkDefinition = { table: 'orders', type: 'order', nameSql: ORDER_NAME_SQL };
const CARRY_OUT: LinkDefinition = {
  table: 'carry_out_requests',
  type: 'carry_out',
  nameSql: 'items',
};
const SALE_LISTING = defineUserRecord('sale_listings', 'sale_listing');
const CLOTHES_PICKUP = defineUserRecord('clothes_pickups', 'clothes_pickup');

const LINK_DEFINITIONS: Partial<Record<LinkSource['type'], LinkDefinition>> = {
  order: ORDER,
  carry_out: CARRY_OUT,
  carry_out_job: CARRY_OUT,
  sale_listing: SALE_LISTING,
  sale_job: SALE_LISTING,
  clothes_pickup: CLOTHES_PICKUP,
  clothes_job: CLOTHES_PICKUP,
  share_post: { table: 'share_posts', type: 'share_post', nameSql: 'title' },
  disposal_plan: {
    table: 'disposal_plans',
    type: 'order',
    idSql: '"orderId"',
    nameSql: `(SELECT string_agg(name, ', ' ORDER BY position) FROM disposal_plan_items WHERE "planId" = source.id)`,
  },
  pickup_request: {
    table: 'pickup_requests',
    type: 'share_post',
    idSql: '"postId"',
    nameSql: '(SELECT title FROM share_posts WHERE id = source."postId")',
  },
  construction_report: {
    table: 'construction_reports',
    type: 'construction_report',
    nameSql: '"reportNo"',
  },
  price_claim: { table: 'carry_out_claims', type: 'price_claim', nameSql: CLAIM_NAME_SQL },
  dispute: { table: 'carry_out_claims', type: 'dispute', nameSql: CLAIM_NAME_SQL },
  donation: defineUserRecord('donations', 'donation'),
  payout: defineUserRecord('payouts', 'payout'),
  support_ticket: defineUserRecord('support_tickets', 'support_ticket'),
  content_report: defineUserRecord('content_reports', 'content_report', 'reportedUserId'),
  chat_message: { ...defineUserRecord('chat_messages', 'user', 'senderId'), idSql: '"senderId"' },
  user: defineUserRecord('users', 'user', 'id'),
  partner: { table: 'partners', type: 'partner', nameSql: '"businessName"' },
  review: definePartnerRecord('reviews'),
  settlement: definePartnerRecord('settlements'),
  operator: { table: 'operators', type: 'operator', nameSql: 'name' },
  dictionary_entry: {
    table: 'dictionary_entries',
    type: 'dictionary_entry',
    nameSql: `fields->>'name'`,
  },
  dictionary_suggestion: {
    table: 'dictionary_suggestions',
    type: 'dictionary_suggestion',
    nameSql: 'name',
  },
  prohibited_term: { table: 'prohibited_terms', type: 'prohibited_term', nameSql: 'term' },
};

function buildColumnsSql({ type, idSql = 'source.id', nameSql }: LinkDefinition): string {
  return `'${type}' AS type, ${idSql}::text AS id, coalesce(${nameSql}, '') AS name`;
}

/** A payment or a refund links to the order or the carry-out that it belongs to. */
function buildTransactionSqls(table: string): string[] {
  return [ORDER, CARRY_OUT].map(
    (definition) => `
      SELECT ${table}.id AS "sourceId", ${buildColumnsSql(definition)}
      FROM ${table} JOIN ${definition.table} source ON source.id = ${table}."recordId"
      WHERE ${table}.id = ANY($1)`,
  );
}

function buildSelectSqls(type: LinkSource['type']): string[] {
  if (type === 'payment' || type === 'refund') {
    return buildTransactionSqls(`${type}s`);
  }
  const definition = LINK_DEFINITIONS[type];
  if (!definition) {
    return [];
  }
  return [
    `SELECT source.id AS "sourceId", ${buildColumnsSql(definition)}
     FROM ${definition.table} source WHERE source.id = ANY($1)`,
  ];
}

/** Names and locates records of any types in one statement. The result is keyed by source id. */
export async function findRecordLinks(
  manager: EntityManager,
  sources: LinkSource[],
): Promise<Map<string, RecordLink>> {
  const selectSqls = [...new Set(sources.map(({ type }) => type))].flatMap(buildSelectSqls);
  if (selectSqls.length === 0) {
    return new Map();
  }
  const ids = sources.map(({ id }) => id).filter((id) => idSchema.safeParse(id).success);
  const rows = await queryRows<RecordLink & { sourceId: string }>(
    manager,
    selectSqls.join(' UNION ALL '),
    [ids],
  );
  // A plan that needs no sticker has no order to link to.
  const linkedRows = rows.filter((row) => row.id);
  return new Map(linkedRows.map(({ sourceId, ...link }) => [sourceId, link]));
}

/** A district and its fee table have a code and no row. */
export function findDistrictLink({ type, id }: LinkSource): RecordLink | undefined {
  const district = findDistrict(id);
  return district && (type === 'district' || type === 'fee_table')
    ? { type, id, name: district.name }
    : undefined;
}

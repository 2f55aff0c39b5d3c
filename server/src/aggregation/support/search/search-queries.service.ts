import {
  MAX_SEARCH_RESULT_COUNT,
  type OperatorSearchResult,
  type RecordMatch,
  type UserMatch,
} from '@holgabun/contracts/support/search';
import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { queryRows } from '../../../platform/database/sql.ts';
import { findRecordLinks, type LinkSource } from '../../record-link-queries.ts';
import { parseSearchTerms, type SearchTerms } from './search-terms.ts';

type UserRow = Omit<UserMatch, 'lastActiveAt'> & { lastActiveAt: Date };
type RecordRow = LinkSource & Omit<RecordMatch, 'record' | 'createdAt'> & { createdAt: Date };

// The extra row shows that the result is truncated.
const ROW_LIMIT = MAX_SEARCH_RESULT_COUNT + 1;

function buildNameKeySql(nameSql: string): string {
  return `lower(replace(${nameSql}, ' ', ''))`;
}

const NAME_KEY_SQL = buildNameKeySql('"displayName"');
const SEARCH_KEY_SQL = buildNameKeySql('$1');

/** `keySql` must be an indexed expression. The scan then stops at the limit, however common the prefix. */
function buildPrefixScanSql(keySql: string, prefixSql: string, conditionSql = 'true'): string {
  return `(
    SELECT id FROM users
    WHERE "deletionRequestedAt" IS NULL AND ${conditionSql}
      AND ${keySql} COLLATE "C" BETWEEN ${prefixSql} AND ${prefixSql} || U&'\\+10FFFF'
    ORDER BY ${keySql} COLLATE "C" LIMIT ${ROW_LIMIT})`;
}

// Partners are few enough to scan, which finds a word in the middle of a business name.
const PARTNER_USERS_SQL = `(
  SELECT "userId" FROM partners
  WHERE strpos(${buildNameKeySql('"businessName"')}, ${SEARCH_KEY_SQL}) > 0
    OR "representativeName" = $1 OR "businessNo" = $5
  ORDER BY length("businessName") LIMIT ${ROW_LIMIT})`;

// The reversed name finds a given name without the family name.
const USERS_SQL = `
  SELECT users.id AS "userId", "displayName", phone, "formerPhone", "lastActiveAt",
    (SELECT "businessName" FROM partners WHERE "userId" = users.id),
    (SELECT "districtCode" FROM addresses WHERE "userId" = users.id ORDER BY "createdAt" DESC LIMIT 1)
  FROM users
  WHERE "deletionRequestedAt" IS NULL AND id = ANY(ARRAY(
    ${buildPrefixScanSql(NAME_KEY_SQL, SEARCH_KEY_SQL)}
    UNION ${buildPrefixScanSql(`reverse(${NAME_KEY_SQL})`, `reverse(${SEARCH_KEY_SQL})`)}
    UNION ${buildPrefixScanSql('reverse(phone)', 'reverse($2::text)', `strpos(${NAME_KEY_SQL}, ${buildNameKeySql('$3')}) > 0`)}
    UNION SELECT id FROM users WHERE "formerPhone" = $4
    UNION ${PARTNER_USERS_SQL}))
  ORDER BY ${NAME_KEY_SQL} = ${SEARCH_KEY_SQL} DESC, "lastActiveAt" DESC, id LIMIT ${ROW_LIMIT}`;

/** The expression of the index `orders_by_digit_group`. */
const DIGIT_GROUPS_SQL = `ARRAY[${[5, 6, 7, 8, 9].map((start) => `substr("reservationNo", ${start}, 4)`).join(', ')}]`;

// MATERIALIZED keeps the planner from walking all orders by date in search of a match.
const RECORDS_SQL = `
  WITH matches AS MATERIALIZED (
    SELECT 'order' AS type, id, "userId", "districtCode", "createdAt" FROM orders
    WHERE strpos("reservationNo", $1) > 0 AND ${DIGIT_GROUPS_SQL} @> $2
      AND "reservationNo" IS NOT NULL
    UNION ALL
    SELECT 'construction_report', id, "userId", "districtCode", "createdAt" FROM construction_reports
    WHERE "reportNo" = $3)
  SELECT *, (SELECT "displayName" FROM users WHERE id = "userId" AND "deletionRequestedAt" IS NULL)
  FROM matches ORDER BY "createdAt" DESC, id LIMIT ${ROW_LIMIT}`;

@Injectable()
export class SearchQueriesService {
  constructor(private readonly manager: EntityManager) {}

  async findMatches(text: string): Promise<OperatorSearchResult> {
    const terms = parseSearchTerms(text);
    const users = await this.findUsers(terms);
    const records = await this.findRecords(terms);
    return {
      users: users.slice(0, MAX_SEARCH_RESULT_COUNT),
      records: records.slice(0, MAX_SEARCH_RESULT_COUNT),
      isTruncated: Math.max(users.length, records.length) > MAX_SEARCH_RESULT_COUNT,
    };
  }

  private async findUsers({
    name,
    phoneSuffix,
    phoneOwnerName = '',
    phone,
    businessNo,
  }: SearchTerms): Promise<UserMatch[]> {
    const parameters = [name, phoneSuffix, phoneOwnerName, phone, businessNo];
    const rows = await queryRows<UserRow>(this.manager, USERS_SQL, parameters);
    return rows.map((row) => ({ ...row, lastActiveAt: row.lastActiveAt.toISOString() }));
  }

  private async findRecords({
    reservationPart,
    reservationDigitGroups,
    reportNo,
  }: SearchTerms): Promise<RecordMatch[]> {
    if (!reservationPart && !reportNo) {
      return [];
    }
    const parameters = [reservationPart, reservationDigitGroups, reportNo];
    const rows = await queryRows<RecordRow>(this.manager, RECORDS_SQL, parameters);
    const linksById = await findRecordLinks(this.manager, rows);
    return rows.flatMap(({ type, id, createdAt, ...fields }) => {
      const record = linksById.get(id);
      return record ? { ...fields, record, createdAt: createdAt.toISOString() } : [];
    });
  }
}

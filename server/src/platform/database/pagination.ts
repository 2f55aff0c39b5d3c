import { idSchema, instantSchema } from '@holgabun/contracts/common/fields';
import type { Page, PageQuery } from '@holgabun/contracts/common/pagination';
import type { SelectQueryBuilder } from 'typeorm';
import { MAX as MAX_UUID } from 'uuid';
import { z } from 'zod';
import { ApiError } from '../http/api-error.ts';

interface CreatedRow {
  id: string;
  createdAt: Date;
}

export const cursorInstantSchema = instantSchema.transform((text) => new Date(text));
const newestFirstCursorSchema = z.tuple([cursorInstantSchema, idSchema]);

/** Reads a cursor that `toPage` wrote. `schema` describes its sort key. */
export function decodeCursor<SortKey>(cursor: string, schema: z.ZodType<SortKey>): SortKey {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError('VALIDATION_FAILED', 'cursor must be the nextCursor of an earlier page');
  }
}

/** Builds a page from up to `limit + 1` rows. The extra row shows that another page follows. */
export function toPage<Row>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => unknown[],
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || !lastItem) {
    return { items, nextCursor: null };
  }
  return {
    items,
    nextCursor: Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url'),
  };
}

export function mapPage<Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> {
  return { items: page.items.map((row) => toItem(row)), nextCursor: page.nextCursor };
}

/** Returns the values for `("createdAt", id) < ($1, $2)`. Without a cursor every row passes. */
export function decodeNewestFirstCursor(
  cursor: string | undefined,
): [createdAt: string, id: string] {
  if (!cursor) {
    return ['infinity', MAX_UUID];
  }
  const [createdAt, id] = decodeCursor(cursor, newestFirstCursorSchema);
  return [createdAt.toISOString(), id];
}

export function toNewestFirstPage<Row extends CreatedRow>(rows: Row[], limit: number): Page<Row> {
  return toPage(rows, limit, (row) => [row.createdAt, row.id]);
}

/** Pages a query by `(createdAt, id)`, newest first. */
export async function findNewestFirstPage<Row extends CreatedRow>(
  queryBuilder: SelectQueryBuilder<Row>,
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  const { alias } = queryBuilder;
  const [cursorCreatedAt, cursorId] = decodeNewestFirstCursor(cursor);
  const rows = await queryBuilder
    .andWhere(`(${alias}.createdAt, ${alias}.id) < (:cursorCreatedAt, :cursorId)`, {
      cursorCreatedAt,
      cursorId,
    })
    .orderBy(`${alias}.createdAt`, 'DESC')
    .addOrderBy(`${alias}.id`, 'DESC')
    .limit(limit + 1)
    .getMany();
  return toNewestFirstPage(rows, limit);
}

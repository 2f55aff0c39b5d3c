import { idSchema } from '@holgabun/contracts/common/fields';
import type { Page } from '@holgabun/contracts/common/pagination';
import type { FeedPost, FeedQuery } from '@holgabun/contracts/share/share-posts';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { MAX as MAX_UUID } from 'uuid';
import { z } from 'zod';
import { BlocksService } from '../../messaging/blocks/blocks.service.ts';
import { Clock } from '../../platform/clock.ts';
import {
  cursorInstantSchema,
  decodeCursor,
  mapPage,
  toPage,
} from '../../platform/database/pagination.ts';
import { queryRow, queryRows } from '../../platform/database/sql.ts';
import { DictionaryCache } from '../../catalog/dictionary/dictionary-cache.service.ts';
import { ApiError } from '../../platform/http/api-error.ts';
import { getCellDistanceMeters, listCellIdsByDistance, METERS_PER_KILOMETER } from './grid.ts';
import { SharePostQueriesService } from './share-post-queries.service.ts';
import { type PublicPostRow, toSharePost } from './share-responses.ts';
import { buildTitleQuery } from './title-terms.ts';

const DISTANCE_STEP_METERS = 100;
// A keyword is rare when it matches less than 1% of a sample of the open posts.
const KEYWORD_SAMPLE_SIZE = 1000;
const MIN_COMMON_KEYWORD_MATCH_COUNT = 10;

/**
 * Reads the cells of $1 in order, each newest first, and stops when the page is full. The cost
 * therefore depends on neither the number of posts nor the number of earlier pages.
 */
const FEED_PAGE_SQL = `
  SELECT post.*
  FROM unnest($1::integer[]) WITH ORDINALITY AS cell (id, rank)
  CROSS JOIN LATERAL (
    SELECT id, "userId", title, description, "photoIds", neighborhood, "cellId",
      "availableUntil", status, "completesAt", "createdAt"
    FROM share_posts
    WHERE status = 'open' AND "cellId" = cell.id
      AND ("createdAt", id) < (CASE WHEN cell.id = $2 THEN $3::timestamptz ELSE 'infinity' END, $4)
      AND "availableUntil" > $5 AND "userId" <> ALL($6)
      AND NOT EXISTS (SELECT FROM users WHERE users.id = "userId" AND "suspendedAt" IS NOT NULL)
      AND ($7::tsquery IS NULL OR "titleTerms" @@ $7)
    ORDER BY "createdAt" DESC, id DESC LIMIT $8
  ) post
  ORDER BY cell.rank, post."createdAt" DESC, post.id DESC LIMIT $8`;

/** Selects the cells that hold a match for a rare keyword, and NULL for a common one. */
const RARE_KEYWORD_CELLS_SQL = `
  SELECT CASE WHEN count(*) < $3 THEN ARRAY(
    SELECT "cellId" FROM share_posts WHERE status = 'open' AND "titleTerms" @@ $1::tsquery
  ) END AS "matchingCellIds"
  FROM (SELECT "titleTerms" FROM share_posts WHERE status = 'open' LIMIT $2) sample
  WHERE "titleTerms" @@ $1::tsquery`;

const feedCursorSchema = z.tuple([z.int32(), cursorInstantSchema, idSchema]);

interface FeedRange {
  /** The cells that earlier pages have not finished, nearest first. */
  cellIds: number[];
  sortKey: [cellId: number | null, createdAt: Date | null, id: string];
}

function getFeedRange(query: FeedQuery): FeedRange {
  const cellIds = listCellIdsByDistance(query, query.radius * METERS_PER_KILOMETER);
  if (!query.cursor) {
    return { cellIds, sortKey: [null, null, MAX_UUID] };
  }
  const [cellId, createdAt, id] = decodeCursor(query.cursor, feedCursorSchema);
  const cellIndex = cellIds.indexOf(cellId);
  if (cellIndex === -1) {
    throw new ApiError('VALIDATION_FAILED', 'cursor must come from the same lat, lng and radius');
  }
  return { cellIds: cellIds.slice(cellIndex), sortKey: [cellId, createdAt, id] };
}

/** The feed reads a post's grid cell and never its address, so no query can locate a home. */
@Injectable()
export class FeedQueriesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly blocks: BlocksService,
    private readonly clock: Clock,
    private readonly dictionaryCache: DictionaryCache,
    private readonly postQueries: SharePostQueriesService,
  ) {}

  /** Nearest cell first, and newest first within a cell. */
  async listNearbyPosts(userId: string, query: FeedQuery): Promise<Page<FeedPost>> {
    const rows = await this.findRows(userId, query);
    const page = toPage(rows, query.limit, (row) => [row.cellId, row.createdAt, row.id]);
    const context = await this.postQueries.loadPostContext(page.items);
    return mapPage(page, (row) => {
      const stepCount = Math.round(getCellDistanceMeters(query, row.cellId) / DISTANCE_STEP_METERS);
      return { ...toSharePost(row, context), distanceMeters: stepCount * DISTANCE_STEP_METERS };
    });
  }

  private async findRows(userId: string, query: FeedQuery): Promise<PublicPostRow[]> {
    const { manager } = this.dataSource;
    const { cellIds, sortKey } = getFeedRange(query);
    const titleQuery = query.q ? this.buildKeywordQuery(query.q) : null;
    // A keyword of punctuation only has no word to match.
    if (titleQuery === '') {
      return [];
    }
    const candidateCellIds = titleQuery
      ? await this.filterCellsByKeyword(cellIds, titleQuery)
      : cellIds;
    return queryRows<PublicPostRow>(manager, FEED_PAGE_SQL, [
      // An array literal, because pg would quote and escape each of up to 3,500 numbers.
      `{${candidateCellIds.join()}}`,
      ...sortKey,
      this.clock.now(),
      await this.blocks.findHiddenUserIds(manager, userId),
      titleQuery,
      query.limit + 1,
    ]);
  }

  private buildKeywordQuery(keyword: string): string {
    const { search } = this.dictionaryCache.getDictionary();
    return buildTitleQuery(keyword, (name) => search.listSynonyms(name));
  }

  /**
   * A rare keyword would make the page query read every post in the radius, so the title index
   * first finds the cells that hold a match. A common keyword fills a page early without that.
   */
  private async filterCellsByKeyword(cellIds: number[], titleQuery: string): Promise<number[]> {
    const { matchingCellIds } = await queryRow<{ matchingCellIds: number[] | null }>(
      this.dataSource.manager,
      RARE_KEYWORD_CELLS_SQL,
      [titleQuery, KEYWORD_SAMPLE_SIZE, MIN_COMMON_KEYWORD_MATCH_COUNT],
    );
    if (!matchingCellIds) {
      return cellIds;
    }
    const matchingCellIdSet = new Set(matchingCellIds);
    return cellIds.filter((cellId) => matchingCellIdSet.has(cellId));
  }
}

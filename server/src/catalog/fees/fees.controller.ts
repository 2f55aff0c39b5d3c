import {
  type FeeItemQuery,
  feeItemQuerySchema,
  feeItemSchema,
  type FeeSearchQuery,
  feeSearchQuerySchema,
  type FeeSearchResult,
  feeSearchResultSchema,
} from '@holgabun/contracts/catalog/fees';
import { createPageSchema } from '@holgabun/contracts/common/pagination';
import { Controller, Get, HttpStatus, Query, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { Operation } from '../../platform/http/route-decorators.ts';
import { FeeListCache } from './fee-list-cache.service.ts';
import { FeesService } from './fees.service.ts';

@Controller('fee-items')
export class FeesController {
  constructor(
    private readonly feeListCache: FeeListCache,
    private readonly fees: FeesService,
  ) {}

  @Get('search')
  @Operation('Search fee items by any name of an item', feeSearchResultSchema)
  searchFeeItems(
    @Query({ schema: feeSearchQuerySchema }) query: FeeSearchQuery,
  ): Promise<FeeSearchResult> {
    return this.fees.searchItems(query);
  }

  /** The ETag is a hash of the response, so no edit of a fee or of the dictionary can leave it stale. */
  @Get()
  @Operation('List fee items', createPageSchema(feeItemSchema))
  async listFeeItems(
    @Query({ schema: feeItemQuerySchema }) { districtCode }: FeeItemQuery,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const { body, etag } = await this.feeListCache.getResponse(districtCode);
    reply.headers({ etag, 'cache-control': 'private, no-cache' });
    // A compressing proxy prefixes the tag with W/, and a client may send several tags.
    if (reply.request.headers['if-none-match']?.includes(etag)) {
      await reply.status(HttpStatus.NOT_MODIFIED).send();
      return;
    }
    await reply.type('application/json; charset=utf-8').send(body);
  }
}

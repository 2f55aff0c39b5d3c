import { idSchema } from '@holgabun/contracts/common/fields';
import type { Page, PageQuery } from '@holgabun/contracts/common/pagination';
import type { Bid, BidQuery } from '@holgabun/contracts/sales/sales';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { z } from 'zod';
import { cursorInstantSchema, decodeCursor, toPage } from '../../platform/database/pagination.ts';
import { NotFoundError } from '../../platform/http/api-error.ts';
import { PartnersService } from '../../partners/accounts/partners.service.ts';
import { BidEntity } from './bid.entity.ts';
import { SaleListingEntity } from './sale-listing.entity.ts';

const bidCursorSchema = z.tuple([z.int32(), cursorInstantSchema, idSchema]);

@Injectable()
export class BidQueriesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly partners: PartnersService,
  ) {}

  /** Bids are sealed: the seller sees all of them, and a partner only their own. */
  async listBids(userId: string, { listingId, ...pageQuery }: BidQuery): Promise<Page<Bid>> {
    const { manager } = this.dataSource;
    const listing = await manager.findOneBy(SaleListingEntity, { id: listingId });
    if (listing?.userId === userId) {
      return this.findBidPage({ listingId }, pageQuery);
    }
    const partner = await this.partners.findPartner(manager, userId);
    if (!listing || partner?.status !== 'approved') {
      throw new NotFoundError('sale listing', listingId);
    }
    await this.partners.assertJobVisible(manager, partner, listing);
    return this.findBidPage({ listingId, partnerId: partner.id }, pageQuery);
  }

  /** Highest first, and the earlier of two equal bids first. */
  async findBidPage(
    where: { listingId: string; partnerId?: string },
    { cursor, limit }: PageQuery,
  ): Promise<Page<Bid>> {
    const queryBuilder = this.dataSource
      .createQueryBuilder(BidEntity, 'bid')
      .where(where)
      .orderBy({ 'bid.amountKrw': 'DESC', 'bid.createdAt': 'ASC', 'bid.id': 'ASC' })
      .limit(limit + 1);
    if (cursor) {
      const [amountKrw, createdAt, id] = decodeCursor(cursor, bidCursorSchema);
      queryBuilder.andWhere(
        '(bid.amountKrw < :amountKrw OR (bid.amountKrw = :amountKrw AND (bid.createdAt, bid.id) > (:createdAt, :id)))',
        { amountKrw, createdAt, id },
      );
    }
    const page = toPage(await queryBuilder.getMany(), limit, (bid) => [
      bid.amountKrw,
      bid.createdAt,
      bid.id,
    ]);
    return { ...page, items: await this.addPartners(this.dataSource.manager, page.items) };
  }

  async getBid(manager: EntityManager, id: string): Promise<Bid> {
    const [bid] = await this.addPartners(manager, await manager.findBy(BidEntity, { id }));
    if (!bid) {
      throw new NotFoundError('bid', id);
    }
    return bid;
  }

  private async addPartners(manager: EntityManager, bids: BidEntity[]): Promise<Bid[]> {
    const partnersById = await this.partners.findSummaries(
      manager,
      bids.map((bid) => bid.partnerId),
    );
    return bids.flatMap((bid) => {
      const partner = partnersById.get(bid.partnerId);
      return partner ? [{ ...bid, partner, createdAt: bid.createdAt.toISOString() }] : [];
    });
  }
}

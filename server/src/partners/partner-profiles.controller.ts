import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@holgabun/contracts/pagination';
import { type PartnerProfile, partnerProfileSchema } from '@holgabun/contracts/partners';
import { type Review, reviewSchema } from '@holgabun/contracts/reviews';
import { Controller, Get, Query } from '@nestjs/common';
import { IdParam, Returns } from '../http/route-decorators.ts';
import { PartnersService } from './partners.service.ts';
import { ReviewsService } from './reviews.service.ts';

@Controller('partners')
export class PartnerProfilesController {
  constructor(
    private readonly partners: PartnersService,
    private readonly reviews: ReviewsService,
  ) {}

  @Get(':id')
  @Returns(partnerProfileSchema)
  getProfile(@IdParam() id: string): Promise<PartnerProfile> {
    return this.partners.getProfile(id);
  }

  @Get(':id/reviews')
  @Returns(createPageSchema(reviewSchema))
  async listReviews(
    @IdParam() id: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Review>> {
    const profile = await this.partners.getProfile(id);
    return this.reviews.listReviews(profile.id, query);
  }
}

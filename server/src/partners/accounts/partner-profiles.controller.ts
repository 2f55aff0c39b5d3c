import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@holgabun/contracts/common/pagination';
import { type PartnerProfile, partnerProfileSchema } from '@holgabun/contracts/partners/partners';
import { type Review, reviewSchema } from '@holgabun/contracts/partners/reviews';
import { Controller, Get, Query } from '@nestjs/common';
import { IdParam, Operation } from '../../platform/http/route-decorators.ts';
import { PartnersService } from './partners.service.ts';
import { ReviewsService } from './reviews.service.ts';

@Controller('partners')
export class PartnerProfilesController {
  constructor(
    private readonly partners: PartnersService,
    private readonly reviews: ReviewsService,
  ) {}

  @Get(':id')
  @Operation('Get a partner profile', partnerProfileSchema)
  getProfile(@IdParam() id: string): Promise<PartnerProfile> {
    return this.partners.getProfile(id);
  }

  @Get(':id/reviews')
  @Operation('List reviews', createPageSchema(reviewSchema))
  async listReviews(
    @IdParam() id: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Review>> {
    const profile = await this.partners.getProfile(id);
    return this.reviews.listReviews(profile.id, query);
  }
}

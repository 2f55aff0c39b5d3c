import { type ReasonRequest, reasonRequestSchema } from '@holgabun/contracts/common/fields';
import { createPageSchema, type Page } from '@holgabun/contracts/common/pagination';
import {
  type OperatorSaleListing,
  type OperatorSaleListingDetail,
  operatorSaleListingDetailSchema,
  operatorSaleListingSchema,
  type OperatorSaleQuery,
  operatorSaleQuerySchema,
  type OperatorScheduleRequest,
  operatorScheduleRequestSchema,
} from '@holgabun/contracts/sales/sales';
import { Body, Get, Post, Query } from '@nestjs/common';
import {
  IdParam,
  Operation,
  OperatorController,
  OperatorId,
  RequiresPermission,
} from '../../platform/http/route-decorators.ts';
import { Idempotent } from '../../platform/idempotency/idempotent.decorator.ts';
import { OperatorSalesService } from './operator-sales.service.ts';

@OperatorController('sale-listings')
export class OperatorSalesController {
  constructor(private readonly listings: OperatorSalesService) {}

  @Get()
  @RequiresPermission('read_records')
  @Operation('List sale listings', createPageSchema(operatorSaleListingSchema))
  listListings(
    @Query({ schema: operatorSaleQuerySchema }) query: OperatorSaleQuery,
  ): Promise<Page<OperatorSaleListing>> {
    return this.listings.listListings(query);
  }

  @Get(':id')
  @RequiresPermission('read_records')
  @Operation('Get a sale listing', operatorSaleListingDetailSchema)
  getListing(@IdParam() id: string): Promise<OperatorSaleListingDetail> {
    return this.listings.getListing(id);
  }

  @Post(':id/reschedule')
  @Idempotent()
  @RequiresPermission('correct_records')
  @Operation('Move the date of a sale listing', operatorSaleListingDetailSchema)
  rescheduleListing(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
    @Body({ schema: operatorScheduleRequestSchema }) request: OperatorScheduleRequest,
  ): Promise<OperatorSaleListingDetail> {
    return this.listings.rescheduleListing(operatorId, id, request);
  }

  @Post(':id/cancel')
  @Idempotent()
  @RequiresPermission('correct_records')
  @Operation('Cancel a sale listing', operatorSaleListingDetailSchema)
  cancelListing(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
    @Body({ schema: reasonRequestSchema }) { reason }: ReasonRequest,
  ): Promise<OperatorSaleListingDetail> {
    return this.listings.cancelListing(operatorId, id, reason);
  }
}
